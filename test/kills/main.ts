/** `main <kills> <seed>` kills a child at seeded moments. With a role, it is that child. */
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { keyStore } from '@/platform/crypto/keyStore';

import { deviceFolder, freshDevice } from '../device';
import { device } from '../fakes/deviceState';
import { randomFor } from '../random';
import { killMigrations, migrateUntilKilled } from './migration';
import { driveUntilKilled, killTours } from './road';
import { checkSurvivors, type Stored } from './survivors';
import { writeUntilKilled } from './writer';

/** Each phone's first kill falls into its first launch. */
const KILLS_PER_PHONE = 10;

const journalFile = () => join(deviceFolder(), 'journal');

async function killChild(role: string, name: string, cue: string, delayMs: number) {
  writeFileSync(journalFile(), '');
  const phone = JSON.stringify({ folder: deviceFolder(), keys: [...device.secureStore] });
  const writer = spawn(process.execPath, [process.argv[1], role, name, phone], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(writer, 'exit');
  for await (const line of createInterface(writer.stdout)) if (line === cue) break;
  await sleep(delayMs);
  writer.kill('SIGKILL');
  assert.deepEqual(await ended, [null, 'SIGKILL'], 'The writer ended by itself.');
}

async function killRepeatedly(kills: number, seed: string) {
  const random = randomFor(seed);
  const counts = { acknowledged: 0, inWrite: 0 };
  let stored: Stored = new Map();
  for (let kill = 0; kill < kills; kill += 1) {
    const isFirstLaunch = kill % KILLS_PER_PHONE === 0;
    if (isFirstLaunch) {
      freshDevice();
      // The fake secure store does not outlive a process, so the key is made here.
      await keyStore.create();
      stored = new Map();
    }
    const delayMs = random.between(0, isFirstLaunch ? 40 : 200);
    await killChild('write', `${seed} ${kill}`, isFirstLaunch ? 'opening' : 'writing', delayMs);
    const found = await checkSurvivors(stored, readFileSync(journalFile(), 'utf8'));
    stored = found.stored;
    counts.acknowledged += found.acknowledged;
    counts.inWrite += Number(found.wasInWrite);
  }
  freshDevice();
  console.log(
    `${kills} kills, ${counts.inWrite} of them during a database write. ` +
      `All ${counts.acknowledged} acknowledged writes were kept.`,
  );
  await killMigrations(Math.ceil(kills / 2), random, (ms) =>
    killChild('migrate', seed, 'migrating', ms),
  );
  await killTours(
    Math.ceil(kills / 2),
    random,
    (ms) => killChild('drive', seed, 'driving', ms),
    journalFile,
  );
}

const [first, ...rest] = process.argv.slice(2);
const role = {
  write: () => writeUntilKilled(rest[0], journalFile()),
  migrate: migrateUntilKilled,
  drive: () => driveUntilKilled(journalFile()),
}[first];
if (role) {
  const { folder, keys } = JSON.parse(rest[1]);
  Object.assign(device, { folder, secureStore: new Map(keys) });
  void role();
} else {
  void killRepeatedly(Number(first), rest[0]);
}
