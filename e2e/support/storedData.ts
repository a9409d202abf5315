/** Runs in the twins' page and fills the browser's encrypted storage before the app starts. */
import { sql as raw } from 'drizzle-orm';

import type { JobRecord } from '@/domain/record/types';
import { storeImage } from '@/services/attachments';
import { finalizeRecord, saveDraft } from '@/services/records/commands';
import { createSettings } from '@/services/settings';
import { openWorkspace } from '@/services/startup';
import type { Workspace } from '@/services/workspace';

const ROWS_PER_INSERT = 200;

async function inWorkspace(job: (workspace: Workspace) => Promise<unknown>) {
  const workspace = await openWorkspace();
  if (typeof workspace === 'string') throw new Error(`The data did not open: ${workspace}.`);
  await job(workspace);
  await workspace.db.close();
}

/** Takes JSON that holds each table's rows, as lists of values, under the table's name. */
export function storeTables(json: string) {
  const tables: Record<string, unknown[][]> = JSON.parse(json);
  return inWorkspace(({ db }) =>
    db.write(async (sql) => {
      await sql.run(raw`PRAGMA defer_foreign_keys = ON`);
      for (const [name, rows] of Object.entries(tables)) {
        for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
          const values = rows.slice(start, start + ROWS_PER_INSERT).map((row) => raw`${row}`);
          // The built-in client is there already.
          await sql.run(
            raw`INSERT OR IGNORE INTO ${raw.identifier(name)} VALUES ${raw.join(values, raw`,`)}`,
          );
        }
      }
    }),
  );
}

export function passFirstLaunch() {
  return inWorkspace((workspace) => createSettings(workspace, { currency: 'EUR', unit: 'km' }));
}

/** Blurred noise, which compresses about as well as a photo does. */
async function noisyJpeg(width: number) {
  const noise = new ImageData(128, 96);
  crypto.getRandomValues(noise.data);
  const canvas = new OffscreenCanvas(width, width * 0.75);
  canvas.getContext('2d')!.drawImage(await createImageBitmap(noise), 0, 0, width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}

export function storeRecord(record: JobRecord, photoCount = 0, photoWidth = 1_600) {
  return inWorkspace(async (workspace) => {
    const [bytes, thumbnail] = [await noisyJpeg(photoWidth), await noisyJpeg(photoWidth / 5)];
    const attachments = [];
    while (attachments.length < photoCount) {
      const image = { mime: 'image/jpeg', bytes, thumbnail };
      attachments.push(await storeImage(workspace, 'photo', image));
    }
    await saveDraft(workspace, null, { ...record, status: 'draft', attachments });
    if (record.status === 'final') await finalizeRecord(workspace, record.id);
  });
}
