import type { ExportRequest } from '@/domain/exports/request';
import type { RecordFilter } from '@/domain/listing';
import { patchRow } from '@/domain/record/rows';
import type { JobRecord } from '@/domain/record/types';

import { allRows } from '../../../test/allRows';
import {
  aMaterial,
  anExpense,
  aRecord,
  aSegment,
  aTimeEntry,
  signedBy,
} from '../../../test/builders';
import { exportCsv, exportPdf } from '../../../test/exporting';
import {
  addClient,
  addDraft,
  addFinal,
  addLock,
  addVehicle,
  freshWorkspace,
  type TestWorkspace,
} from '../../../test/workspace';
import { unmarkBilled } from '../records/billed';
import { correctRecord, voidRecord } from '../records/commands';
import { listRecords } from '../records/lists';
import { undoStep } from '../tour/steps';
import { markBilled } from './billing';

let workspace: TestWorkspace;
let clientId: string;

const job = (start: string, end: string) => ({ clientId, times: [aTimeEntry(start, end)] });
const pdf = async (request: Partial<ExportRequest> = {}) =>
  (await exportPdf(workspace, { kind: 'billing', ...request })).text;
const listed = async (filter: RecordFilter) =>
  (await listRecords(workspace, { filter })).records.map(({ id }) => id);
const endAt = (record: JobRecord, end: string) =>
  correctRecord(
    workspace,
    patchRow(record, 'times', record.times[0].id, { end: aTimeEntry('0:00', end).end }),
    'Longer',
  );

beforeEach(async () => {
  workspace = await freshWorkspace();
  clientId = await addClient(workspace);
});

it('marks each doubt on its line and beside the total, under the whole work text', async () => {
  const signed = await addFinal(
    workspace,
    signedBy('Kim', aRecord({ ...job('8:00', '9:00'), workText: 'Roof\nGutter' })),
  );
  await endAt(signed, '10:00');
  const open = await addFinal(workspace, {
    ...job('13:00', '15:00'),
    materials: [aMaterial({ unitPrice: null })],
  });
  await addFinal(workspace, {
    ...job('14:00', '16:00'),
    clientId: await addClient(workspace, 'Other'),
  });
  const filter = { clientId };
  expect(await pdf({ filter })).toMatch(
    /Roof Gutter Changed after signing.*Check before billing: No price \(1\) · Overlaps other hours \(1\) · Changed after signing \(1\)/,
  );
  expect(
    (await exportCsv(workspace, { kind: 'billing', filter })).rows.map(({ Note }) => Note),
  ).toEqual(['Changed after signing', 'Overlaps other hours', 'No price']);
  await addFinal(workspace, signedBy('Kim', aRecord(job('17:00', '18:00'))));
  expect(await listed({ clientId, unsigned: true })).toEqual([open.id, signed.id]);
});

it('shows how three times 50 minutes make 2.50 h', async () => {
  for (const hour of [8, 9, 10]) await addFinal(workspace, job(`${hour}:00`, `${hour}:50`));
  for (const request of [
    {},
    { kind: 'project' },
    { kind: 'project', filter: { clientId } },
  ] as const)
    expect(await pdf(request)).toMatch(/( 0:50 .*){3}2:30.*added up in minutes/);
});

it('marks the final records, leaves them out and says so, until that is undone', async () => {
  const final = await addFinal(workspace, signedBy('Kim', aRecord(job('8:00', '9:00'))));
  const draft = await addDraft(workspace, job('10:00', '12:00'));
  const before = await allRows(workspace);
  const batch = await markBilled(workspace, {});
  expect([batch.count, await listed({ unbilled: true })]).toEqual([1, [draft.id]]);
  expect({ ...(await allRows(workspace)), billed_marks: [] }).toEqual(before);
  expect(await pdf()).toMatch(/leaves out 1 billed record.*Hours 2.00 h/);
  expect(await pdf({ withBilled: true })).toMatch(/Billed on 10\/03\/2026.*Hours 3.00 h/);
  await unmarkBilled(workspace, batch);
  expect(await listed({ unbilled: true })).toEqual([draft.id, final.id]);
});

it('brings back what is corrected or voided after billing, but not what is only signed', async () => {
  const first = await addFinal(workspace, job('8:00', '9:00'));
  await markBilled(workspace, {});
  const { record } = await correctRecord(workspace, signedBy('Kim', first), 'Signed');
  expect(await listed({ unbilled: true })).toEqual([]);
  await endAt(record, '10:00');
  expect(await pdf()).toMatch(/Changed since it was billed on 10\/03\/2026.*1.00 h → 2.00 h/);
  await markBilled(workspace, {});
  await expect(pdf()).rejects.toThrow('nothingToExport');
  await voidRecord(workspace, record.id, 'Twice');
  expect(await pdf()).toContain('voided');
  expect(await pdf()).not.toContain('2.00 h');
});

it('marks no record of which a vehicle filter hid a trip', async () => {
  const vehicleId = await addVehicle(workspace);
  await addFinal(workspace, { clientId, segments: [aSegment({ vehicleId }), aSegment()] });
  expect((await markBilled(workspace, { vehicleId })).count).toBe(0);
});

it("keeps a tour's Undo from taking back a billed or locked trip", async () => {
  const vehicleId = await addVehicle(workspace);
  const after = await addFinal(workspace, {
    clientId,
    stopRank: 1,
    segments: [aSegment({ vehicleId })],
  });
  const batch = await markBilled(workspace, {});
  await expect(undoStep(workspace, [{ before: null, after }])).rejects.toThrow('recordFinal');
  await unmarkBilled(workspace, batch);
  await addLock(workspace, vehicleId, '2026-03');
  await expect(undoStep(workspace, [{ before: null, after }])).rejects.toThrow('periodLocked');
});

it('tells two clients of one name apart', async () => {
  for (const address of ['Oak Road', 'Elm Street'])
    await addFinal(workspace, {
      ...job('8:00', '9:00'),
      clientId: await addClient(workspace, 'Baker', address),
    });
  const text = await pdf();
  for (const name of ['Baker · Oak Road', 'Baker · Elm Street']) expect(text).toContain(name);
});

it("brings a change into a later period's preparation, unless it concerns an own cost", async () => {
  const lunch = anExpense({ category: 'Meals', ownCost: true });
  const billed = await addFinal(workspace, { ...job('8:00', '9:00'), expenses: [lunch] });
  await markBilled(workspace, {});
  const dearer = patchRow(billed, 'expenses', lunch.id, { amount: 1_300 });
  await correctRecord(workspace, dearer, 'Misread');
  expect(await listed({ unbilled: true })).toEqual([]);

  await correctRecord(
    workspace,
    patchRow(dearer, 'expenses', lunch.id, { ownCost: false }),
    'Agreed',
  );
  const filter = { from: '2026-04-01', to: '2026-04-30' };
  expect(await pdf({ filter })).toContain('Changed since it was billed');
  await markBilled(workspace, filter);
  await expect(pdf({ filter })).rejects.toThrow('nothingToExport');
});
