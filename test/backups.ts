/** Makes, picks and restores backups on the fake phone, and reads back all that is stored. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql as raw } from 'drizzle-orm';

import type { Watcher } from '@/domain/backup';
import { inbox } from '@/platform/sharing/inbox';
import { loadImage } from '@/services/attachments';
import { createBackup } from '@/services/backup/create';
import { stageRestore } from '@/services/backup/restore';
import { loadSettings } from '@/services/settings';
import type { Workspace } from '@/services/workspace';

import { chooseDocumentNext, deviceFolder } from './device';
import { reopenWorkspace } from './workspace';

export const PASSWORD = 'Grüße aus Köln';
export const FEW_ROUNDS = 1_000;
export const UNWATCHED: Watcher = { onProgress() {}, signal: { aborted: false } };

export async function backupOf(workspace: Workspace, password = PASSWORD) {
  const { file } = await createBackup(workspace, password, UNWATCHED, FEW_ROUNDS);
  return readFileSync(fileURLToPath(file.uri));
}

export async function picked(bytes: Uint8Array) {
  chooseDocumentNext(bytes);
  return (await inbox.pick())!;
}

export async function stage(current: Workspace | null, bytes: Uint8Array, password = PASSWORD) {
  return stageRestore(current, await picked(bytes), password, UNWATCHED);
}

export async function restore(current: Workspace | null, bytes: Uint8Array, password = PASSWORD) {
  await (
    await stage(current, bytes, password)
  ).switchOver(current && (await loadSettings(current)));
  return reopenWorkspace();
}

type Row = Record<string, unknown>;

/** Every row of every table in its order, with an image's bytes in place of its path. */
export async function contentsOf(workspace: Workspace) {
  const tables: Record<string, Row[]> = {};
  await workspace.db.read(async (sql) => {
    const listed = async (query: string) => (await sql.values<[string]>(raw.raw(query))).flat();
    for (const name of await listed(`SELECT name FROM sqlite_master WHERE type = 'table'`)) {
      const columns = await listed(`SELECT name FROM pragma_table_info('${name}')`);
      const rows = await sql.values(raw.raw(`SELECT * FROM ${name} ORDER BY rowid`));
      tables[name] = rows.map((row) => Object.fromEntries(columns.map((c, i) => [c, row[i]])));
    }
  });
  for (const row of tables.attachments) {
    const image = row as { id: string; path: string; mime: string };
    row.full = await loadImage(workspace, image, 'full');
    row.thumbnail = await loadImage(workspace, image, 'thumbnail');
    delete row.path;
  }
  for (const row of tables.settings) delete row.last_backup_at;
  return tables;
}

/** The files in the app's documents, apart from SQLite's side files. */
export function storedFiles() {
  return readdirSync(join(deviceFolder(), 'documents'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !/-(wal|shm)$/.test(entry.name))
    .map(({ name }) => name)
    .sort();
}
