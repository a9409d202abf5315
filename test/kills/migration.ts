/** Kills a launch while it migrates version 1, which must leave all of the old data or of the new. */
import assert from 'node:assert/strict';

import { openWorkspace } from '@/services/startup';

import { freshDevice } from '../device';
import type { Random } from '../random';
import { bareContents, installVersion1 } from '../version1';
import { CLOCK } from './writer';

const COPIES = 2_000;

export async function migrateUntilKilled() {
  setInterval(() => undefined, 1_000);
  await openWorkspace(CLOCK, () => console.log('migrating'));
}

/** Resolves to how long it took. */
async function migrate() {
  const start = performance.now();
  const workspace = await openWorkspace(CLOCK);
  assert(typeof workspace !== 'string', `The data did not open: ${workspace}.`);
  await workspace.db.close();
  return performance.now() - start;
}

export async function killMigrations(
  kills: number,
  random: Random,
  killAfter: (ms: number) => Promise<void>,
) {
  await installVersion1(COPIES);
  const old = await bareContents();
  const tookMs = await migrate();
  const migrated = await bareContents();
  let undone = 0;
  for (let kill = 0; kill < kills; kill += 1) {
    await installVersion1(COPIES);
    await killAfter(kill === 0 ? 0 : random.between(0, Math.ceil(tookMs * 1.2)));
    const left = await bareContents();
    assert.deepEqual(left, left.version === 1 ? old : migrated);
    undone += Number(left.version === 1);
    await migrate();
    assert.deepEqual(await bareContents(), migrated);
  }
  freshDevice();
  assert(undone > 0, 'No kill fell into a migration.');
  console.log(
    `${kills} kills of a migration, ${undone} of them before its commit. No row was lost.`,
  );
}
