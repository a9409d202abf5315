/** A van and its driver are simulated beside the app, and the records must tell the same story. */
import { byId } from '@/domain/directory';
import { sumSegments } from '@/domain/distance';
import { unexplainedGaps } from '@/domain/logbook/logbook';
import { dayOf } from '@/domain/moments';
import { hoursByKind, WORK } from '@/domain/record/hoursKinds';
import { patchRow } from '@/domain/record/rows';
import { overlaps } from '@/domain/record/time';
import { timedEntry } from '@/domain/record/timer';
import { toFailure } from '@/domain/refusal';
import { patchHeader } from '@/domain/suggestions/marking';
import { openLeg } from '@/domain/tour/state';
import type { Destination, TourStep } from '@/domain/tour/steps';
import type { StepReceipt } from '@/domain/tour/undo';

import { fc } from '../../../test/properties';
import { everyRecord, touring } from '../../../test/touring';
import {
  addClient,
  addVehicle,
  freshWorkspace,
  reopenWorkspace,
  testClock,
} from '../../../test/workspace';
import { BERLIN, namedZone } from '../../../test/zones';
import { setCountsTravel } from '../directory';
import { loadLogbook } from '../logbook/read';
import { finalizeRecord } from '../records/commands';
import { changeSettings } from '../settings';
import { undoStep } from './steps';

const ACTIONS = [
  'main',
  'main',
  'main',
  'main',
  'main',
  'startDrive',
  'driveHome',
  'arrive',
  'undo',
  'edit',
  'finalize',
  'restart',
  'night',
  'zone',
  'setBack',
] as const;
const action = fc.record({
  name: fc.constantFrom(...ACTIONS),
  pick: fc.nat(11),
  minutes: fc.integer({ min: 1, max: 170 }),
});

const STARTS = ['2026-03-28 18:00', '2026-10-24 20:00', '2026-06-01 07:00'];

it.each(STARTS)(
  'from %s, each minute and kilometre counts once, in a whole chain',
  async (start) => {
    const seen = { finals: 0, undos: 0, minutes: 0 };
    await fc.assert(
      fc.asyncProperty(fc.array(action, { minLength: 30, maxLength: 45 }), async (actions) => {
        const clock = testClock(start);
        let workspace = await freshWorkspace({ homeBase: 'Yard' }, clock);
        const vehicleId = await addVehicle(workspace, { mode: 'strict', startOdo: 1_000 });
        await changeSettings(workspace, { defaultVehicleId: vehicleId });
        const [paying, other] = [await addClient(workspace, 'A'), await addClient(workspace, 'B')];
        await setCountsTravel(workspace, { id: paying, countsTravel: true });
        const places: Destination[] = [
          { kind: 'client', clientId: paying },
          { kind: 'client', clientId: other },
          { kind: 'place', place: 'Depot' },
          { kind: 'home' },
        ];
        let truth = { odometer: 1_000, worked: 0, since: 0 };
        const taken: { receipt: StepReceipt; truth: typeof truth }[] = [];

        async function take(step: TourStep, km: number) {
          const tour = touring(workspace);
          const before = await tour.state();
          const receipt = await tour.take(step);
          if (receipt.length === 0) return;
          taken.push({ receipt, truth });
          truth = { ...truth };
          const now = clock.now();
          if (step.name === 'startWork') truth.since = now.at;
          if (step.name === 'finishJob' && before.name === 'working') {
            const { id, start: began } = before.entry;
            // Asked for the real end, the user says that it was the start.
            if (dayOf(now) > dayOf(began) || now.at < truth.since)
              await tour.editStop((job) =>
                patchRow(job, 'times', id, { end: byId(job.times, id)!.end ?? began }),
              );
            else truth.worked += (now.at - truth.since) / 60_000;
          }
          if (step.name !== 'arrive') return;
          if (before.name === 'driving' && receipt.length > 1 && timedEntry(before.record))
            truth.worked += (before.leg.departure!.at - truth.since) / 60_000;
          truth.odometer += km;
          receipt.at(-1)!.after = (
            await tour.answer({ odoEnd: truth.odometer, tripClass: 'business', purpose: 'Job' })
          )[0].after;
        }

        for (const { name, pick, minutes } of actions) {
          clock.advanceMinutes(minutes);
          const state = await touring(workspace).state();
          const arrive = { name: 'arrive', at: places[pick % 4] } as const;
          const main = {
            idle: 'startDrive',
            arrived: 'startWork',
            working: 'finishJob',
            done: 'nextStop',
          } as const;
          if (name === 'main')
            await take(
              state.name === 'driving'
                ? arrive
                : { name: main[state.record?.isRetold ? 'idle' : state.name] },
              pick + 1,
            );
          if (name === 'arrive') await take(arrive, pick + 1);
          if (name === 'startDrive' || name === 'driveHome') await take({ name }, 0);
          if (name === 'night') clock.advanceMinutes(13 * 60);
          if (name === 'zone') clock.zone = pick % 2 ? BERLIN : namedZone('Europe/Helsinki');
          if (name === 'restart') workspace = await reopenWorkspace({ clock });
          if (name === 'edit' && state.record?.status === 'draft')
            await touring(workspace).editStop((stop) =>
              patchHeader(stop, { quoteRef: `Q-${minutes}` }),
            );
          if (name === 'finalize' && state.name === 'done' && state.record.status === 'draft')
            expect((await finalizeRecord(workspace, state.record.id)).problems).toEqual([]);
          if (name === 'setBack' && state.name === 'working') {
            clock.advanceMinutes(-20_000);
            await take({ name: 'finishJob' }, 0);
            clock.advanceMinutes(20_000);
          }
          const last = name === 'undo' && taken.pop();
          if (last) {
            const refusal = await undoStep(workspace, last.receipt).then(() => null, toFailure);
            if (refusal) expect(['changedSince', 'recordFinal']).toContain(refusal.code);
            if (refusal) taken.length = 0;
            else [truth, seen.undos] = [last.truth, seen.undos + 1];
          }

          const all = await everyRecord(workspace);
          const entries = all.flatMap(({ times }) => times);
          expect(entries.filter((a) => entries.some((b) => a !== b && overlaps(a, b)))).toEqual([]);
          expect(hoursByKind(all).find(({ kind }) => kind === WORK)?.minutes ?? 0).toBe(
            truth.worked,
          );
          expect(sumSegments(all.flatMap(({ segments }) => segments)).km).toBe(
            (truth.odometer - 1_000) * 1_000,
          );
          expect(unexplainedGaps(await loadLogbook(workspace, { vehicleId }))).toEqual([]);
          expect(all.filter(openLeg).length).toBe(
            Number((await touring(workspace).state()).name === 'driving'),
          );
        }
        seen.finals += (await everyRecord(workspace)).filter(
          ({ status }) => status === 'final',
        ).length;
        seen.minutes += truth.worked;
      }),
      { numRuns: 4, seed: STARTS.indexOf(start), endOnFailure: true },
    );
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(1);
  },
);
