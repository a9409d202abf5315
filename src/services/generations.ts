/**
 * A restore builds a second database beside the live one, as the next generation. The highest
 * generation that has a marker file is live, so writing one new file switches all data at once.
 * The first generation, 0, needs no marker.
 */
import { databases } from '@/platform/database/databases';
import { files } from '@/platform/storage/files';

import { fileNumbers } from './numberedFiles';

const FOLDER = 'generations';

const markerOf = (generation: number): string => `${FOLDER}/${generation}`;

async function generations(): Promise<number[]> {
  return [0, ...(await fileNumbers(FOLDER))];
}

export function databaseOf(generation: number): string {
  return generation === 0 ? 'records.db' : `records-${generation}.db`;
}

export async function liveGeneration(): Promise<number> {
  return Math.max(...(await generations()));
}

export function makeLive(generation: number): Promise<void> {
  return files.write(markerOf(generation), new TextEncoder().encode(databaseOf(generation)));
}

/** Deletes the databases that a restore replaced or left unfinished. None of them may be open. */
export async function removeOtherGenerations(live: number): Promise<void> {
  for (const generation of [...(await generations()), live + 1]) {
    if (generation === live || !(await databases.exists(databaseOf(generation)))) continue;
    await databases.remove(databaseOf(generation));
    await files.remove(markerOf(generation));
  }
}
