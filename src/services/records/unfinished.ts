/**
 * A correction reaches the database only with its reason. Until then it waits in a sealed file, so
 * that it outlives the app: Android may end that whenever the camera is open.
 */
import { SCHEMA_VERSION } from '@/db/migrations/versions';
import { byId } from '@/domain/directory';
import { sameContent } from '@/domain/record/lifecycle';
import { withNewerFields } from '@/domain/record/olderShape';
import type { JobRecord } from '@/domain/record/types';
import { seal, unseal } from '@/platform/crypto/cipher';
import { files } from '@/platform/storage/files';

import { liveGeneration } from '../generations';
import { fileNumbers } from '../numberedFiles';
import type { Workspace } from '../workspace';
import { readRecords } from './read';

const FOLDER = 'corrections';
const SEAL_ID = 'unfinished-corrections';

export interface UnfinishedCorrection {
  uncorrected: JobRecord;
  record: JobRecord;
}

interface KeptFile {
  /** Of the stored format, whose shape the records have. */
  version: number;
  /** Of the data that they correct, which a restore replaces. Version 1 did not note it. */
  generation?: number;
  corrections: readonly UnfinishedCorrection[];
}

function parsed(plain: Uint8Array): KeptFile {
  const kept = JSON.parse(new TextDecoder().decode(plain)) as KeptFile | UnfinishedCorrection[];
  return Array.isArray(kept) ? { version: 1, corrections: kept } : kept;
}

const newest = async (): Promise<number> => Math.max(0, ...(await fileNumbers(FOLDER)));

/** Replaces all that were kept before. */
export async function keepUnfinished(
  { key }: Workspace,
  corrections: readonly UnfinishedCorrection[],
): Promise<void> {
  const earlier = await files.list(FOLDER);
  if (corrections.length > 0) {
    const file: KeptFile = {
      version: SCHEMA_VERSION,
      generation: await liveGeneration(),
      corrections,
    };
    const plain = new TextEncoder().encode(JSON.stringify(file));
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
  const file: Partial<KeptFile> = plain ? parsed(plain) : {};
  const live = await liveGeneration();
  const { version, generation = live } = file;
  const corrections = (generation === live && file.corrections) || [];
  const ids = corrections.map(({ record }) => record.id);
  const found = await workspace.db.read((sql) => readRecords(sql, ids));
  const current = corrections.flatMap((kept): UnfinishedCorrection[] => {
    const stored = byId(found, kept.record.id);
    if (!stored) return [];
    const upToDate = (record: JobRecord): JobRecord =>
      version === SCHEMA_VERSION ? record : withNewerFields(record, stored);
    const uncorrected = upToDate(kept.uncorrected);
    return sameContent(stored, uncorrected) ? [{ uncorrected, record: upToDate(kept.record) }] : [];
  });
  if (current.length === 0) await keepUnfinished(workspace, []);
  return current;
}
