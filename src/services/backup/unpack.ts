/** Reads a backup's frames into an empty database of its version, and checks that nothing is missing. */
import { eq, sql as raw } from 'drizzle-orm';

import { SCHEMA_VERSION } from '@/db/migrations/versions';
import { attachments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { Refusal } from '@/domain/refusal';
import { seal, unseal } from '@/platform/crypto/cipher';
import { files } from '@/platform/storage/files';

import { sealedFile } from '../attachments';
import type { Pace } from '../pace';
import { unpacked } from './columns';
import { damaged, type Frame, type FrameReader, type Manifest, type Table } from './frames';
import { describeTables, fillTable } from './tables';

export interface Unpacking {
  reader: FrameReader;
  manifest: Manifest;
  deviceKey: string;
  /** The start of every path that this restore writes an image to. */
  pathPrefix: string;
  pace: Pace;
}

export async function readManifest(reader: FrameReader): Promise<Manifest> {
  const frame = await reader.frame();
  if (frame.kind !== 'manifest') throw damaged();
  if (frame.schemaVersion > SCHEMA_VERSION) throw new Refusal('backupNewer');
  return frame;
}

function tableNamed(wanted: string, { tables }: Manifest): Table {
  const table = tables.find(({ name }) => name === wanted);
  if (!table) throw damaged();
  return table;
}

async function unpackImage(
  sql: Sql,
  { reader, manifest, deviceKey }: Unpacking,
  { id, size, length }: Frame & { kind: 'image' },
): Promise<void> {
  const [row] = await sql
    .select({ id: attachments.id, path: attachments.path })
    .from(attachments)
    .where(eq(attachments.id, id));
  if (!row) throw damaged();
  const file = sealedFile(row, size);
  const plain = await unseal(manifest.attachmentKey, file.id, await reader.bytes(length));
  if (!plain) throw damaged();
  await files.write(file.path, await seal(deviceKey, file.id, plain));
}

/** Resolves to the number of images that were already unreadable when the backup was made. */
export async function unpack(sql: Sql, unpacking: Unpacking): Promise<number> {
  const { reader, manifest, pathPrefix, pace } = unpacking;
  const shapeOf = (tables: Table[]): string =>
    JSON.stringify(tables.map(({ name, columns }) => [name, columns]).sort());
  if (shapeOf(manifest.tables) !== shapeOf(await describeTables(sql))) throw damaged();

  let frame = await reader.frame();
  while (frame.kind !== 'end') {
    if (frame.kind === 'manifest') throw damaged();
    if (frame.kind === 'image') await unpackImage(sql, unpacking, frame);
    // SQLite stores these rows on its own thread, while the next are decrypted.
    const storing =
      frame.kind === 'image' ||
      fillTable(
        sql,
        tableNamed(frame.table, manifest),
        frame.kind === 'rows' ? frame.rows : unpacked(frame.columns, frame.count),
        pathPrefix,
      );
    const reading: Promise<Frame> = pace('data', reader.share()).then(reader.frame);
    await Promise.allSettled([storing, reading]);
    await storing;
    frame = await reading;
  }

  const filled = await describeTables(sql);
  const isWhole = filled.every(({ name, rows }) => rows === tableNamed(name, manifest).rows);
  const orphans = await sql.values(raw`PRAGMA foreign_key_check`);
  if (!isWhole || orphans.length > 0 || reader.share() !== 1) throw damaged();
  return frame.unreadableImages;
}
