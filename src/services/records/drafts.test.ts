import { moveRow, patchRow, removeRow, withUnread } from '@/domain/record/rows';
import { moveToDate, shiftsOf } from '@/domain/record/time';
import { pauseTimer, startTimer, stopTimer } from '@/domain/record/timer';
import type { JobRecord } from '@/domain/record/types';
import { toFailure } from '@/domain/refusal';

import { fillDisk } from '../../../test/device';
import { watchedWorkspace } from '../../../test/sqlLog';
import {
  addClient,
  addDraft,
  aMaterial,
  anAttachment,
  anExpense,
  aRecord,
  aSegment,
  aTimeEntry,
  freshWorkspace,
  reopenWorkspace,
  signedBy,
  type TestWorkspace,
} from '../../../test/workspace';
import { AUCKLAND, BERLIN, LOS_ANGELES } from '../../../test/zones';
import { changeSettings } from '../settings';
import { loadTourFacts } from '../tour/facts';
import { correctRecord, deleteRecord, finalizeRecord, saveDraft } from './commands';
import { loadHistory } from './history';
import { hasRecords } from './lists';
import { loadRecord } from './read';

let workspace: TestWorkspace;
let draft: JobRecord;

beforeEach(async () => {
  workspace = await freshWorkspace();
  const receipt = anAttachment({ kind: 'receipt' });
  const day = aRecord({
    clientId: await addClient(workspace),
    quoteRef: "Q-1'; DROP TABLE records; --",
    workText: 'Łódź, Иванов\n<b>& 🔧',
    segments: [aSegment(), aSegment({ odoStart: 10, odoEnd: 18, unit: 'mi' })],
    times: [aTimeEntry('22:00', '25:30', { breakMin: 15 })],
    materials: Array.from({ length: 50 }, () => aMaterial()),
    expenses: [anExpense({ amount: -9_999_999_900, vatRate: 88_750, receiptId: receipt.id })],
    attachments: [receipt, anAttachment({ caption: 'Before' })],
  });
  draft = await addDraft(workspace, signedBy('Signer', day));
});

describe('a draft', () => {
  it('comes back whole after a restart, with its half-typed text', async () => {
    const [{ id }] = draft.times;
    const half = withUnread(patchRow(draft, 'times', id, { end: null }), id, 'end', '7:');
    await saveDraft(workspace, draft, half);
    expect(await loadRecord(await reopenWorkspace(), draft.id)).toEqual(half);
  });

  it.each([LOS_ANGELES, AUCKLAND])(
    'keeps its date and times, saved often abroad (%#)',
    async (zone) => {
      await saveDraft(workspace, draft, moveToDate(draft, '2026-03-01', BERLIN));
      workspace.clock.zone = zone;
      for (const workText of ['a', 'ab', 'abc']) {
        const stored = await loadRecord(workspace, draft.id);
        await saveDraft(workspace, stored, { ...stored, workText });
      }
      const stored = await loadRecord(workspace, draft.id);
      expect([stored.date, shiftsOf(stored)]).toEqual(['2026-03-01', shiftsOf(draft)]);
    },
  );

  it('keeps its currency when the setting changes', async () => {
    await changeSettings(workspace, { currency: 'JPY' });
    expect((await finalizeRecord(workspace, draft.id)).record.currency).toBe('EUR');
  });

  it('comes back whole when its deletion is undone', async () => {
    await deleteRecord(workspace, draft.id);
    expect(await hasRecords(workspace)).toBe(false);
    await saveDraft(workspace, null, draft);
    expect(await loadRecord(workspace, draft.id)).toEqual(draft);
  });

  it('takes a new signature and loses a receipt in one save', async () => {
    const after = signedBy('Another', removeRow(draft, 'expenses', draft.expenses[0].id));
    await saveDraft(workspace, draft, after);
    expect(await loadRecord(workspace, draft.id)).toEqual(after);
  });

  it('is stored at every limit, and refused unchanged beyond one', async () => {
    const segments = Array.from({ length: 200 }, () => aSegment({ to: 'x'.repeat(200) }));
    const full = { ...draft, segments, workText: 'x'.repeat(20_000) };
    await saveDraft(workspace, draft, full);
    const over = { ...full, segments: [...segments, aSegment()] };
    await expect(saveDraft(workspace, full, over)).rejects.toThrow('tooManyRows');
    expect(await loadRecord(workspace, draft.id)).toEqual(full);
  });
});

describe('saving', () => {
  async function writesFor(after: JobRecord) {
    const writes: string[] = [];
    const watched = await watchedWorkspace(workspace, ({ sql }) => {
      if (/^(update|insert|delete)/.test(sql)) writes.push(sql.replace(/ where.*|"| = \?/g, ''));
    });
    await saveDraft(watched, draft, after);
    return writes;
  }

  it('writes one column of one row for one changed price', async () => {
    expect(
      await writesFor(patchRow(draft, 'materials', draft.materials[7].id, { unitPrice: 1 })),
    ).toEqual([
      `update records set updated_at, net_minutes, km_milli, mi_milli, sign_state, headline, billable, search_text`,
      'update materials set unit_price',
    ]);
  });

  it('writes only the order of two rows that swapped', async () => {
    expect((await writesFor(moveRow(draft, 'materials', 0, 1))).slice(1)).toEqual([
      'update materials set seq',
      'update materials set seq',
    ]);
  });
});

describe('a full disk', () => {
  /** Lets the disk fill up at each statement of a job in turn, until the job gets through. */
  async function failAtEveryStep(job: (watched: TestWorkspace) => Promise<unknown>) {
    let left = Infinity;
    workspace = await watchedWorkspace(workspace, () => fillDisk((left -= 1) < 0));
    const stored = async () => [
      await loadRecord(workspace, draft.id),
      await loadHistory(workspace, draft.id),
    ];
    const before = await stored();
    for (let steps = 0; ; steps += 1) {
      left = steps;
      const failure = await job(workspace).then(() => null, toFailure);
      left = Infinity;
      if (!failure) return steps;
      expect([failure, await stored()]).toEqual([{ code: 'storageFull' }, before]);
    }
  }

  it('loses nothing of a draft, and the retry saves it', async () => {
    const after = { ...draft, workText: 'More', segments: [aSegment()], materials: [] };
    expect(await failAtEveryStep((watched) => saveDraft(watched, draft, after))).toBeGreaterThan(3);
    expect(await loadRecord(await reopenWorkspace(), draft.id)).toEqual(after);
  });

  it('never leaves a correction without its history', async () => {
    await failAtEveryStep((watched) => finalizeRecord(watched, draft.id));
    const corrected = { ...draft, workText: 'More', orderRef: 'O-1' };
    await failAtEveryStep((watched) => correctRecord(watched, corrected, 'Forgotten'));
    expect(await loadHistory(workspace, draft.id)).toHaveLength(2);
  });
});

describe('the timer', () => {
  const started = (record = aRecord()) =>
    startTimer(record, `${record.id}-timer`, workspace.clock.now());

  it('survives a restart while paused', async () => {
    const running = started();
    workspace.clock.advanceMinutes(90);
    const paused = pauseTimer(running, workspace.clock.now());
    await saveDraft(workspace, null, paused);
    expect((await loadTourFacts(await reopenWorkspace())).timed).toEqual(paused);
  });

  it('runs in one record at a time', async () => {
    const first = await addDraft(workspace, started());
    await expect(saveDraft(workspace, null, started())).rejects.toThrow('timerRunning');
    const twice = { ...first, times: [...first.times, ...started().times] };
    await expect(saveDraft(workspace, first, twice)).rejects.toThrow('timerRunning');
    await saveDraft(
      workspace,
      first,
      stopTimer(first, workspace.clock.now(), workspace.clock.zone),
    );
    expect((await loadTourFacts(workspace)).timed).toBeNull();
    await saveDraft(workspace, null, started());
  });

  it('may be stopped, signed for and started again within one save', async () => {
    const first = await addDraft(workspace, started());
    const now = workspace.clock.now();
    const again = startTimer(
      signedBy('Signer', stopTimer(first, now, workspace.clock.zone)),
      'again',
      now,
    );
    await saveDraft(workspace, first, again);
    expect((await loadTourFacts(workspace)).timed).toEqual(again);
  });
});
