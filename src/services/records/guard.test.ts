import { sql as raw } from 'drizzle-orm';

import { corrections } from '@/db/schema';
import { patchRow } from '@/domain/record/rows';
import { moveToDate } from '@/domain/record/time';
import type { JobRecord } from '@/domain/record/types';

import {
  addClient,
  addDraft,
  addFinal,
  addLock,
  addVehicle,
  aMaterial,
  aSegment,
  aTimeEntry,
  freshWorkspace,
  type TestWorkspace,
} from '../../../test/workspace';
import { BERLIN } from '../../../test/zones';
import { correctRecord, deleteRecord, finalizeRecord, saveDraft, voidRecord } from './commands';
import { loadHistory } from './history';
import { listRecords, tallyRecords } from './lists';
import { loadRecord } from './read';

let workspace: TestWorkspace;
let clientId: string;
let strictId: string;
let final: JobRecord;

const stored = () => loadRecord(workspace, final.id);
const correct = (record: JobRecord, reason = 'Typo') => correctRecord(workspace, record, reason);
const withSegment = (values = {}) => patchRow(final, 'segments', final.segments[0].id, values);

beforeEach(async () => {
  workspace = await freshWorkspace();
  clientId = await addClient(workspace);
  strictId = await addVehicle(workspace, { mode: 'strict', startOdo: 45_210 });
  final = await addFinal(workspace, {
    clientId,
    segments: [aSegment({ vehicleId: strictId, odoStart: 45_210, odoEnd: 45_230 })],
    times: [aTimeEntry('08:00', '12:00')],
  });
});

describe('Finalize', () => {
  it('lists the problems and leaves the draft as it is', async () => {
    const draft = await addDraft(workspace, { segments: [aSegment({ to: ' ' })] });
    const { problems } = await finalizeRecord(workspace, draft.id);
    expect(problems.map(({ field }) => field)).toEqual(['clientId', 'to']);
    expect(await loadRecord(workspace, draft.id)).toEqual(draft);
  });

  it('happens once on a double tap, and drops empty rows', async () => {
    const empty = aMaterial({ name: '', unit: '', quantity: null, unitPrice: null });
    const { id } = await addDraft(workspace, {
      clientId,
      segments: [aSegment()],
      materials: [empty],
    });
    const taps = await Promise.allSettled([1, 2].map(() => finalizeRecord(workspace, id)));
    expect(taps).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'recordFinal' } }]);
    expect(await loadRecord(workspace, id)).toMatchObject({ status: 'final', materials: [] });
  });

  it('cannot be skipped by saving a draft as final', async () => {
    const draft = await addDraft(workspace);
    await expect(saveDraft(workspace, draft, { ...draft, status: 'final' })).rejects.toThrow(
      'recordFinal',
    );
  });
});

describe('a final record', () => {
  it('refuses a save, also one from an editor that still holds the draft', async () => {
    const stale = { ...final, status: 'draft' as const };
    for (const before of [final, stale, null]) {
      await expect(saveDraft(workspace, before, { ...stale, workText: 'x' })).rejects.toThrow(
        'recordFinal',
      );
    }
    expect(await stored()).toEqual(final);
  });

  it('keeps one set of changes under one reason', async () => {
    await correct(
      { ...withSegment({ odoEnd: 45_228 }), materials: [aMaterial()] },
      ' Misread  dial ',
    );
    const history = await loadHistory(workspace, final.id);
    const shared = {
      groupId: history[0].groupId,
      reason: 'Misread dial',
      at: workspace.clock.now(),
    };
    expect(history).toMatchObject(
      ['odoEnd', 'distance', 'row'].map((field) => ({ ...shared, field })),
    );
    expect((await tallyRecords(workspace, {})).distance.km).toBe(18_000);
  });

  it('is not corrected without a reason, or into something that Finalize would refuse', async () => {
    await expect(correct({ ...final, workText: 'x' }, ' ')).rejects.toThrow('reasonNeeded');
    await expect(correct({ ...final, workText: 'x' }, 'x'.repeat(201))).rejects.toThrow('tooLong');
    expect((await correct({ ...final, times: [] })).problems).toMatchObject([
      { code: 'timeMissing' },
    ]);
    expect([await stored(), await loadHistory(workspace, final.id)]).toEqual([final, []]);
  });

  it('keeps what the history has no words for', async () => {
    await correct({ ...final, workText: 'x', currency: 'USD', status: 'draft', voidedAt: 1 });
    expect(await stored()).toEqual({ ...final, workText: 'x' });
  });

  it('is the only kind that is corrected or voided', async () => {
    const draft = await addDraft(workspace, { clientId, segments: [aSegment()] });
    await expect(correct({ ...draft, workText: 'x' })).rejects.toThrow('recordNotFinal');
    await expect(voidRecord(workspace, draft.id, 'Twice')).rejects.toThrow('recordNotFinal');
  });

  it('takes its history along when it may be deleted', async () => {
    const simple = await addFinal(workspace, { clientId, segments: [aSegment()] });
    await correct({ ...simple, quoteRef: 'Q-1' });
    await deleteRecord(workspace, simple.id);
    expect(await workspace.db.read((sql) => sql.select().from(corrections))).toEqual([]);
    await expect(saveDraft(workspace, simple, simple)).rejects.toThrow('notFound');
  });
});

describe('a final record with strict segments', () => {
  it('is voided with a reason, stays in the list and leaves the totals', async () => {
    await expect(deleteRecord(workspace, final.id)).rejects.toThrow('mustVoid');
    await expect(voidRecord(workspace, final.id, '')).rejects.toThrow('reasonNeeded');
    await voidRecord(workspace, final.id, 'Entered twice');
    expect(await loadHistory(workspace, final.id)).toMatchObject([
      { kind: 'void', reason: 'Entered twice' },
    ]);
    expect((await listRecords(workspace, { filter: {} })).records).toMatchObject([
      { isVoided: true },
    ]);
    expect(await tallyRecords(workspace, {})).toEqual({
      count: 0,
      minutes: 0,
      distance: { km: 0, mi: 0 },
    });
  });

  it('takes no write once voided', async () => {
    await voidRecord(workspace, final.id, 'Entered twice');
    await expect(correct({ ...final, workText: 'x' })).rejects.toThrow('recordVoided');
    await expect(voidRecord(workspace, final.id, 'Again')).rejects.toThrow('recordVoided');
    await expect(deleteRecord(workspace, final.id)).rejects.toThrow('recordVoided');
  });
});

describe('a locked month', () => {
  const driven = (vehicleId: string | null, date = '2026-03-20') => ({
    clientId,
    date,
    segments: [aSegment({ vehicleId })],
  });

  beforeEach(() => addLock(workspace, strictId, '2026-03'));

  it.each<[string, () => Promise<unknown>]>([
    ['editing', () => correct(withSegment({ odoEnd: 45_228 }))],
    ['adding a record', () => addDraft(workspace, driven(strictId))],
    [
      'adding a segment',
      () => correct({ ...final, segments: [...final.segments, ...driven(strictId).segments] }),
    ],
    ['moving out', () => correct(moveToDate(final, '2026-04-01', BERLIN))],
    ['moving within', () => correct(moveToDate(final, '2026-03-11', BERLIN))],
    ['taking the vehicle away', () => correct(withSegment({ vehicleId: null }))],
    ['voiding', () => voidRecord(workspace, final.id, 'Twice')],
    ['deleting', () => deleteRecord(workspace, final.id)],
    [
      'back-dating',
      async () => {
        const april = await addDraft(workspace, driven(strictId, '2026-04-01'));
        await saveDraft(workspace, april, { ...april, date: '2026-03-31' });
      },
    ],
    [
      'putting the vehicle in',
      async () => {
        const other = await addFinal(workspace, driven(null));
        await correct(patchRow(other, 'segments', other.segments[0].id, { vehicleId: strictId }));
      },
    ],
  ])('refuses %s', async (_, attempt) => {
    await expect(attempt()).rejects.toThrow('periodLocked');
    expect([await stored(), await loadHistory(workspace, final.id)]).toEqual([final, []]);
  });

  it('leaves the work text and other vehicles open', async () => {
    const { id, ...rest } = final.segments[0];
    await correct({ ...final, workText: 'Added', segments: [{ ...rest, id }] });
    expect((await stored()).workText).toBe('Added');
    await addFinal(workspace, driven(await addVehicle(workspace)));
  });
});

describe('the database itself', () => {
  it.each([
    ["UPDATE corrections SET reason = 'Other'", 'append-only'],
    ['DELETE FROM corrections', 'append-only'],
    ['REPLACE INTO corrections SELECT * FROM corrections', 'append-only'],
    ["UPDATE records SET status = 'draft'", 'stays final'],
    ['DELETE FROM clients WHERE built_in', 'built-in'],
    ['DELETE FROM clients WHERE NOT built_in', 'FOREIGN KEY'],
  ])('refuses %s', async (statement, why) => {
    await correct({ ...final, workText: 'Added' });
    await expect(workspace.db.write((sql) => sql.run(raw.raw(statement)))).rejects.toMatchObject({
      cause: { message: expect.stringContaining(why) },
    });
  });
});
