/**
 * A correction reaches the database only with its reason. Until then it waits in a sealed file, so
 * that it outlives the app: Android may end that whenever the camera is open.
 */
import { sameContent } from '@/domain/record/lifecycle';
import type { JobRecord } from '@/domain/record/types';
import { seal, unseal } from '@/platform/crypto/cipher';
import { files } from '@/platform/storage/files';

import { fileNumbers } from '../numberedFiles';
import type { Workspace } from '../workspace';
import { loadRecord } from './read';

const FOLDER = 'corrections';
const SEAL_ID = 'unfinished-corrections';

export interface UnfinishedCorrection {
  uncorrected: JobRecord;
  record: JobRecord;
}

const newest = async (): Promise<number> => Math.max(0, ...(await fileNumbers(FOLDER)));

/** Replaces all that were kept before. */
export async function keepUnfinished(
  { key }: Workspace,
  corrections: readonly UnfinishedCorrection[],
): Promise<void> {
  const earlier = await files.list(FOLDER);
  if (corrections.length > 0) {
    const plain = new TextEncoder().encode(JSON.stringify(corrections));
    // Under a new name, since a phone deletes a file before it overwrites it.
    await files.write(`${FOLDER}/${(await newest()) + 1}`, await seal(key, SEAL_ID, plain));
  }
  for (const path of earlier) await files.remove(path);
}

/** Leaves out those whose record has changed since, by a saved correction or a restore. */
export async function loadUnfinished(workspace: Workspace): Promise<UnfinishedCorrection[]> {
  const sealed = await files.read(`${FOLDER}/${await newest()}`);
  if (!sealed) return [];
  const plain = await unseal(workspace.key, SEAL_ID, sealed);
  const kept = plain ? (JSON.parse(new TextDecoder().decode(plain)) as UnfinishedCorrection[]) : [];
  const current: UnfinishedCorrection[] = [];
  for (const correction of kept) {
    const stored = await loadRecord(workspace, correction.record.id).catch(() => null);
    if (stored && sameContent(stored, correction.uncorrected)) current.push(correction);
  }
  if (current.length === 0) await keepUnfinished(workspace, []);
  return current;
}
