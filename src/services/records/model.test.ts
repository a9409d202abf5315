/** Random sequences of the things that a user does, beside a model of plain numbers. */
import { tally } from '@/domain/listing';
import { recordTotals } from '@/domain/record/totals';
import type { JobRecord } from '@/domain/record/types';

import { fc } from '../../../test/properties';
import {
  addClient,
  addDraft,
  aSegment,
  aTimeEntry,
  freshWorkspace,
  reopenWorkspace,
  type TestWorkspace,
} from '../../../test/workspace';
import { correctRecord, deleteRecord, finalizeRecord, saveDraft } from './commands';
import { loadHistory } from './history';
import { listRecords, tallyRecords } from './lists';
import { loadRecord } from './read';

/** Rows by number, so that two contents can share some and differ in others. */
interface Content {
  drives: [row: number, km: number][];
  shifts: [row: number, minutes: number][];
}

interface Modelled extends Content {
  /** The distance at Finalize, from which the history must lead to the present one. */
  finalKm: number | null;
  reasons: string[];
}

const rows = fc.uniqueArray(fc.tuple(fc.nat(3), fc.constantFrom(7, 50, 120)), {
  selector: ([row]) => row,
  maxLength: 3,
});
const steps = fc.array(
  fc.record({
    action: fc.constantFrom(
      'create',
      'create',
      'edit',
      'finalize',
      'finalize',
      'correct',
      'correct',
      'correct',
      'delete',
      'reopen',
    ),
    target: fc.nat(2),
    content: fc.record({ drives: rows, shifts: rows }),
  }),
  { minLength: 15, maxLength: 30 },
);

const sum = (list: Content['drives']) => list.reduce((total, [, value]) => total + value, 0);
const isComplete = ({ drives, shifts }: Content) => drives.length > 0 && shifts.length > 0;
const figures = (all: Content[]) => ({
  minutes: sum(all.flatMap(({ shifts }) => shifts)),
  distance: { km: sum(all.flatMap(({ drives }) => drives)) * 1_000, mi: 0 },
});

function filled(record: JobRecord, { drives, shifts }: Content): JobRecord {
  return {
    ...record,
    segments: drives.map(([row, km]) =>
      aSegment({ id: `${record.id}-drive-${row}`, distance: km * 1_000 }),
    ),
    times: shifts.map(([row, minutes]) => ({
      ...aTimeEntry('8:00', `8:${minutes}`),
      id: `${record.id}-shift-${row}`,
    })),
  };
}

async function expectAgreement(
  workspace: TestWorkspace,
  model: Map<string, Modelled>,
  ids: string[],
) {
  const { records } = await listRecords(workspace, { filter: {} });
  const whole = { count: model.size, ...figures([...model.values()]) };
  expect([tally(records), await tallyRecords(workspace, {})]).toEqual([whole, whole]);

  for (const [id, expected] of [...model].filter(([id]) => ids.includes(id))) {
    const record = await loadRecord(workspace, id);
    expect(record).toEqual(filled(record, expected));
    expect(recordTotals(record)).toMatchObject(figures([expected]));
    expect(records.find((summary) => summary.id === id)).toMatchObject({
      ...figures([expected]),
      status: expected.finalKm === null ? 'draft' : 'final',
      isCorrected: expected.reasons.length > 0,
    });

    const history = await loadHistory(workspace, id);
    expect([...new Set(history.map(({ reason }) => reason))]).toEqual(expected.reasons);
    const kmIn = (side: 'oldValue' | 'newValue') =>
      history
        .flatMap((entry) => entry[side])
        .reduce((km, part) => km + (part.kind === 'distance' ? part.distance.milli / 1_000 : 0), 0);
    const km = sum(expected.drives);
    expect(kmIn('newValue') - kmIn('oldValue')).toBe(km - (expected.finalKm ?? km));
  }
}

it('keeps totals and history in agreement through any sequence of actions', async () => {
  let corrections = 0;
  const property = fc.asyncProperty(steps, async (sequence) => {
    let workspace = await freshWorkspace();
    const clientId = await addClient(workspace);
    const model = new Map<string, Modelled>();

    for (const [index, { action, target, content }] of sequence.entries()) {
      const [id, known] = [...model][target % model.size] ?? [];
      if (action === 'reopen') {
        workspace = await reopenWorkspace(workspace);
      } else if (action === 'create' || !known) {
        const blank = await addDraft(workspace, { type: 'combined', clientId });
        await saveDraft(workspace, blank, filled(blank, content));
        model.set(blank.id, { ...content, finalKm: null, reasons: [] });
      } else {
        const before = await loadRecord(workspace, id);
        const reason = `Reason ${index}`;
        const attempt = {
          edit: () => saveDraft(workspace, before, filled(before, content)),
          finalize: () => finalizeRecord(workspace, id),
          correct: () => correctRecord(workspace, filled(before, content), reason),
          delete: () => deleteRecord(workspace, id),
        }[action]();
        const isFinal = known.finalKm !== null;
        if (action !== 'delete' && isFinal !== (action === 'correct')) {
          await expect(attempt).rejects.toThrow(isFinal ? 'recordFinal' : 'recordNotFinal');
        } else {
          await attempt;
          const changed = { ...known, ...content };
          if (action === 'delete') model.delete(id);
          if (action === 'edit') model.set(id, changed);
          if (action === 'finalize' && isComplete(known)) known.finalKm = sum(known.drives);
          if (
            action === 'correct' &&
            isComplete(content) &&
            JSON.stringify(changed) !== JSON.stringify(known)
          ) {
            model.set(id, { ...changed, reasons: [...known.reasons, reason] });
            corrections += 1;
          }
        }
      }
      await expectAgreement(workspace, model, [id]);
    }
    await expectAgreement(await reopenWorkspace(workspace), model, [...model.keys()]);
  });
  await fc.assert(property, { numRuns: 15 });
  expect(corrections).toBeGreaterThan(5);
});
