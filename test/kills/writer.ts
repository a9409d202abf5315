/** Writes records and photos until it is killed, and notes each write before and after it. */
import { createHash, randomBytes } from 'node:crypto';
import { appendFileSync } from 'node:fs';

import { PRIVATE_CLIENT_ID } from '@/domain/directory';
import { withImage } from '@/domain/record/images';
import { addRow } from '@/domain/record/rows';
import type { JobRecord } from '@/domain/record/types';
import { storeImage } from '@/services/attachments';
import {
  correctRecord,
  deleteRecord,
  finalizeRecord,
  saveDraft,
} from '@/services/records/commands';
import { createSettings } from '@/services/settings';
import { openWorkspace } from '@/services/startup';
import type { Workspace } from '@/services/workspace';

import { aMaterial, aRecord, aSegment, aTimeEntry } from '../builders';
import { type Random, randomFor } from '../random';

/** What a write will leave: the record, or null once deleted, and the length of its history. */
export interface Intent {
  id: string;
  record: JobRecord | null;
  historyLength: number;
}

export const ACKNOWLEDGED = 'acknowledged';

const NOW = { at: Date.parse('2026-03-10T18:00Z'), offset: 60 };
export const CLOCK = { now: () => NOW, zone: () => NOW.offset };

export const digest = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** Its caption holds the digests of its two files. */
async function storePhoto(workspace: Workspace, random: Random) {
  const [bytes, thumbnail] = [randomBytes(random.between(1, 300_000)), randomBytes(2_000)];
  const photo = await storeImage(workspace, 'photo', { mime: 'image/jpeg', bytes, thumbnail });
  return { ...photo, caption: `${digest(bytes)} ${digest(thumbnail)}` };
}

async function writeOneRecord(workspace: Workspace, random: Random, journal: string) {
  let saved: JobRecord | null = null;
  let draft = aRecord({
    clientId: PRIVATE_CLIENT_ID,
    times: [aTimeEntry('8:00', '12:00')],
    segments: [aSegment()],
  });
  const { id } = draft;
  const noted = async (intent: Omit<Intent, 'id'>, write: () => Promise<unknown>) => {
    appendFileSync(journal, `${JSON.stringify({ id, ...intent })}\n`);
    await write();
    appendFileSync(journal, `${ACKNOWLEDGED}\n`);
  };

  for (let edits = random.between(1, 5); edits > 0; edits -= 1) {
    // A long text makes the transaction span several pages.
    const workText = 'x'.repeat(random.between(1, 12_000));
    draft = addRow({ ...draft, workText }, 'materials', aMaterial());
    if (random.chance(0.5)) draft = withImage(draft, await storePhoto(workspace, random));
    await noted({ record: draft, historyLength: 0 }, () => saveDraft(workspace, saved, draft));
    saved = draft;
  }
  const final: JobRecord = { ...draft, status: 'final', finalizedAt: NOW.at };
  await noted({ record: final, historyLength: 0 }, () => finalizeRecord(workspace, id));
  const corrected = { ...final, orderRef: 'O-1', quoteRef: 'Q-1' };
  await noted({ record: corrected, historyLength: 2 }, () =>
    correctRecord(workspace, corrected, 'Came later'),
  );
  if (random.chance(0.7))
    await noted({ record: null, historyLength: 0 }, () => deleteRecord(workspace, id));
}

/** Prints a line as it starts to open the data, and another once its first record is through. */
export async function writeUntilKilled(name: string, journal: string) {
  console.log('opening');
  const workspace = await openWorkspace(CLOCK);
  if (typeof workspace === 'string') throw new Error(`The data did not open: ${workspace}.`);
  await createSettings(workspace, { currency: 'EUR', unit: 'km' });
  const random = randomFor(name);
  await writeOneRecord(workspace, random, journal);
  console.log('writing');
  for (;;) await writeOneRecord(workspace, random, journal);
}
