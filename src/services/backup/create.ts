import { SCHEMA_VERSION } from '@/db/migrations/versions';
import { attachments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { isLongEnough, MIN_PASSWORD_LENGTH, type Watcher } from '@/domain/backup';
import { dayOf } from '@/domain/moments';
import type { Attachment } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';
import { seal, unseal } from '@/platform/crypto/cipher';
import { randomKey } from '@/platform/crypto/randomKey';
import { outbox } from '@/platform/sharing/outbox';
import type { Append, OutgoingFile } from '@/platform/sharing/outboxContract';
import { files } from '@/platform/storage/files';

import { type ImageSize, sealedFile } from '../attachments';
import { pacer } from '../pace';
import type { Workspace } from '../workspace';
import { newArchiveKey } from './archiveKey';
import { packed } from './columns';
import { frameWriter, type Table, type WriteFrame } from './frames';
import { newHeader, ROUNDS } from './header';
import { describeTables, eachPage } from './tables';

/** Characters of rows in a frame. Once packed, a phone encrypts them in about a fortieth of a second. */
const FRAME_CHARACTERS = 196_608;
/** For the progress bar: an image takes about as long as this many rows. */
const IMAGE_WEIGHT = 200;

export interface MadeBackup {
  file: OutgoingFile;
  createdAt: number;
  /** Images that are missing or damaged on this device, and so not in the backup. */
  unreadableImages: number;
}

interface Output {
  append: Append;
  writeFrame: WriteFrame;
  /** Counts work as done, in rows. */
  advance(work: number): Promise<void>;
}

type ImageFile = Pick<Attachment, 'id' | 'path'>;

async function writeTable(sql: Sql, { writeFrame, advance }: Output, table: Table): Promise<void> {
  let rows: unknown[][] = [];
  let characters = 0;
  const flush = async (): Promise<void> => {
    await writeFrame({
      kind: 'columns',
      table: table.name,
      count: rows.length,
      columns: packed(rows),
    });
    await advance(rows.length);
    rows = [];
    characters = 0;
  };
  await eachPage(sql, table, async (page) => {
    for (const row of page) {
      rows.push(JSON.parse(row) as unknown[]);
      characters += row.length;
      if (characters >= FRAME_CHARACTERS) await flush();
    }
  });
  if (rows.length > 0) await flush();
}

/** False when the file cannot be read, which must not cost the user the rest of the backup. */
async function writeImage(
  { append, writeFrame }: Output,
  keys: { device: string; backup: string },
  image: ImageFile,
  size: ImageSize,
): Promise<boolean> {
  const file = sealedFile(image, size);
  const stored = await files.read(file.path).catch(() => null);
  const plain = stored && (await unseal(keys.device, file.id, stored));
  if (!plain) return false;
  const sealed = await seal(keys.backup, file.id, plain);
  await writeFrame({ kind: 'image', id: image.id, size, length: sealed.length });
  await append(sealed);
  return true;
}

function workIn(tables: readonly Table[]): number {
  return tables.reduce(
    (sum, { name, rows }) => sum + rows * (name === 'attachments' ? 1 + IMAGE_WEIGHT : 1),
    0,
  );
}

/** The app never passes `rounds`. Fewer keep tests and benchmarks quick. */
export async function createBackup(
  { db, key, clock }: Workspace,
  password: string,
  watcher: Watcher,
  rounds = ROUNDS,
): Promise<MadeBackup> {
  if (!isLongEnough(password)) throw new Refusal('passwordShort', { limit: MIN_PASSWORD_LENGTH });
  const pace = pacer(watcher);
  const header = await newHeader(rounds);
  const { key: frameKey, box } = await newArchiveKey(password, header, pace);
  const keys = { device: key, backup: await randomKey() };
  const now = clock.now();
  const name = `mileage-backup-${dayOf(now)}.mwbackup`;
  let unreadableImages = 0;

  const file = await outbox.write({ name, mime: 'application/octet-stream' }, async (append) => {
    const progress = { done: 0, total: 1 };
    const output: Output = {
      append,
      writeFrame: frameWriter(frameKey, header, append),
      advance: (work) => pace('data', (progress.done += work) / progress.total),
    };
    await append(header.bytes);
    await append(box);

    // One job on the queue, so that no write lands between two tables.
    const images = await db.read(async (sql) => {
      const tables = await describeTables(sql);
      progress.total = workIn(tables);
      await output.writeFrame({
        kind: 'manifest',
        schemaVersion: SCHEMA_VERSION,
        createdAt: now.at,
        attachmentKey: keys.backup,
        tables,
      });
      for (const table of tables) await writeTable(sql, output, table);
      return sql.select({ id: attachments.id, path: attachments.path }).from(attachments);
    });

    // An image's files never change, and are deleted only at launch.
    for (const image of images) {
      if (!(await writeImage(output, keys, image, 'full'))) unreadableImages += 1;
      await writeImage(output, keys, image, 'thumbnail');
      await output.advance(IMAGE_WEIGHT);
    }
    await output.writeFrame({ kind: 'end', unreadableImages });
  });
  return { file, createdAt: now.at, unreadableImages };
}
