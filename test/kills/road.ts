/** Kills a day on the road, which must then stand exactly before or after the step under way. */
import assert from 'node:assert/strict';
import { appendFileSync, readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { patchRow } from '@/domain/record/rows';
import type { TourStep } from '@/domain/tour/steps';
import { saveClient } from '@/services/directory';
import { changeSettings, createSettings } from '@/services/settings';
import { openWorkspace } from '@/services/startup';

import { freshDevice } from '../device';
import type { Random } from '../random';
import { testClock } from '../testClock';
import { everyRecord, touring } from '../touring';

const AT_CLIENT = { name: 'arrive', at: { kind: 'client', clientId: 'baker' } } as const;
/** A number is a typed distance. Leaving the second call without work writes two records at once. */
const DAY: (TourStep | number)[] = [
  { name: 'startDrive' },
  AT_CLIENT,
  12_000,
  { name: 'completeArrival' },
  { name: 'startWork' },
  { name: 'finishJob' },
  { name: 'driveHome' },
  { name: 'arrive' },
  { name: 'startDrive' },
  AT_CLIENT,
  12_000,
  { name: 'driveHome' },
  { name: 'arrive' },
];

async function open() {
  const clock = testClock();
  const workspace = await openWorkspace(clock);
  assert(typeof workspace !== 'string', `The data did not open: ${workspace}.`);
  return { ...workspace, clock };
}

type Phone = Awaited<ReturnType<typeof open>>;

async function newPhone() {
  freshDevice();
  const phone = await open();
  await createSettings(phone, { currency: 'EUR', unit: 'km' });
  await changeSettings(phone, { homeBase: 'Yard' });
  await saveClient(phone, { id: 'baker', name: 'Baker', address: 'Mill Lane 1', contactNote: '' });
  return phone;
}

function takeStepNumber(phone: Phone, count: number) {
  const step = DAY[count % DAY.length];
  const { take, editStop } = touring(phone);
  return typeof step === 'number'
    ? editStop((stop) => patchRow(stop, 'segments', stop.segments[0].id, { distance: step }))
    : take(step, 10);
}

/** The day's state and records, without the ids, which differ from run to run. */
async function standing(phone: Phone) {
  const stops = (await everyRecord(phone)).map(
    ({ type, status, reportNumber, segments, times }) => ({
      head: [type, status, reportNumber],
      rows: [...segments, ...times].map((row) => ({ ...row, id: '' })),
    }),
  );
  return { state: (await touring(phone).state()).name, stops };
}

export async function driveUntilKilled(journal: string) {
  const phone = await open();
  console.log('driving');
  for (let count = 0; ; count += 1) {
    await takeStepNumber(phone, count);
    appendFileSync(journal, '.');
  }
}

export async function killTours(
  kills: number,
  random: Random,
  killAfter: (ms: number) => Promise<void>,
  journalFile: () => string,
) {
  let steps = 0;
  for (let kill = 0; kill < kills; kill += 1) {
    await (await newPhone()).db.close();
    await killAfter(random.between(100, 900));
    const acknowledged = readFileSync(journalFile(), 'utf8').length;
    const killed = await open();
    const left = await standing(killed);
    await killed.db.close();

    const spared = await newPhone();
    for (let count = 0; count < acknowledged; count += 1) await takeStepNumber(spared, count);
    if (!isDeepStrictEqual(left, await standing(spared)))
      await takeStepNumber(spared, acknowledged);
    assert.deepEqual(left, await standing(spared));
    await spared.db.close();
    steps += acknowledged;
  }
  freshDevice();
  console.log(`${kills} kills on the road. All ${steps} acknowledged steps were kept, each whole.`);
}
