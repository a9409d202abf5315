import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { sql as raw } from 'drizzle-orm';

import { records } from '@/db/schema';
import { files } from '@/platform/storage/files';
import { loadImage, sweepOrphans } from '@/services/attachments';
import { readHistory } from '@/services/records/history';
import { readRecord } from '@/services/records/read';
import { openWorkspace } from '@/services/startup';
import type { Workspace } from '@/services/workspace';

import { ACKNOWLEDGED, CLOCK, digest, type Intent } from './writer';

export type Stored = Map<string, Intent>;

function applied(stored: Stored, intent: Intent): Stored {
  const next = new Map(stored).set(intent.id, intent);
  if (!intent.record) next.delete(intent.id);
  return next;
}

function readStored({ db }: Workspace) {
  return db.read(async (sql) => {
    assert.deepEqual(await sql.values(raw`PRAGMA integrity_check`), [['ok']]);
    assert.deepEqual(await sql.values(raw`PRAGMA foreign_key_check`), []);
    const stored: Stored = new Map();
    for (const { id } of await sql.select({ id: records.id }).from(records)) {
      const numbered = await readRecord(sql, id);
      // The writer cannot note a number before it is given.
      assert.equal(numbered.reportNumber !== null, numbered.status === 'final');
      const record = { ...numbered, reportNumber: null };
      stored.set(id, { id, record, historyLength: (await readHistory(sql, record)).length });
    }
    return stored;
  });
}

async function assertPhotosWhole(workspace: Workspace, stored: Stored) {
  await sweepOrphans(workspace);
  const photos = [...stored.values()].flatMap(({ record }) => record!.attachments);
  assert.equal((await files.list('attachments')).length, photos.length * 2);
  for (const photo of photos) {
    const digests = [];
    for (const size of ['full', 'thumbnail'] as const) {
      const uri = await loadImage(workspace, photo, size);
      assert(uri, `The ${size} file of ${photo.id} is missing or damaged.`);
      digests.push(digest(Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64')));
    }
    assert.equal(digests.join(' '), photo.caption);
  }
}

/**
 * Opens what a killed writer left. It must hold every acknowledged write, and all or nothing of
 * the one that was under way.
 */
export async function checkSurvivors(before: Stored, journal: string) {
  // The last line is empty, or was cut off by the kill.
  const lines = journal.split('\n').slice(0, -1);
  const intents = lines.filter((line) => line !== ACKNOWLEDGED).map((line) => JSON.parse(line));
  const acknowledged = lines.length - intents.length;
  const [underWay] = intents.splice(acknowledged);
  const expected: Stored = intents.reduce(applied, before);

  const workspace = await openWorkspace(CLOCK);
  assert(typeof workspace !== 'string', `The data did not open: ${workspace}.`);
  const stored = await readStored(workspace);
  const isUnderWayKept = !!underWay && isDeepStrictEqual(stored, applied(expected, underWay));
  if (!isUnderWayKept) assert.deepEqual(stored, expected);
  await assertPhotosWhole(workspace, stored);
  await workspace.db.close();
  return { stored, acknowledged, wasInWrite: !!underWay };
}
