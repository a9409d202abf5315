import { copyToSign } from '@/domain/exports/copies';
import { isBillable } from '@/domain/record/billing';
import { blankTimeEntry } from '@/domain/record/blankRows';
import { addRow, patchRow } from '@/domain/record/rows';
import { signState } from '@/domain/record/signing';
import type { JobRecord, Material } from '@/domain/record/types';

import { exportCsv, exportPdf } from '../../../test/exporting';
import {
  addClient,
  addFinal,
  addProject,
  aMaterial,
  anAttachment,
  anExpense,
  aRecord,
  aSegment,
  aTimeEntry,
  freshWorkspace,
  signedBy,
} from '../../../test/workspace';
import { loadDirectory, saveClient, saveProject } from '../directory';
import { correctRecord } from '../records/commands';
import { loadHistory } from '../records/history';

const morning = () => [aTimeEntry('08:00', '12:30', { breakMin: 30 })];
const reportOf = ({ id }: JobRecord) => ({ kind: 'report', recordId: id }) as const;

it('puts the signature under what was signed, and all else under a heading that says so', async () => {
  const workspace = await freshWorkspace();
  const job = aRecord({
    clientId: await addClient(workspace),
    times: morning(),
    materials: [aMaterial()],
  });
  const record = await addFinal(workspace, { ...job, expenses: [anExpense()] });
  const signed = signedBy('Anna', record);
  await correctRecord(workspace, signed, 'Signed');
  expect((await exportPdf(workspace, reportOf(record))).text).not.toMatch(
    /Corrected|Photos|Work done|Distance/,
  );

  await correctRecord(workspace, addRow(signed, 'attachments', anAttachment()), 'Photo');
  const { text, feet, name } = await exportPdf(workspace, reportOf(record));
  expect(text).toMatch(
    /08:00–12:30.*Cable.*Anna.*Not covered by the signature Expenses.*Parking.*Photos/,
  );
  expect(feet[1]).toBe('Work report 2026-001 · Tue, 10 Mar 2026 2 / 2');
  expect(name).toBe('Report-2026-001_Müller_2026-03-10.pdf');
  const { rows } = await exportCsv(workspace, reportOf(record));
  expect(rows.map(({ Item, Signed }) => `${Item} ${Signed}`.trim())).toEqual([
    'Time Yes',
    'Material Yes',
    'Signature Yes',
    'Expense',
    'Photo',
  ]);
});

it('lets prices that the signer did not see change, and prints them after the signature', async () => {
  const workspace = await freshWorkspace();
  const material = aMaterial();
  const job = aRecord({
    clientId: await addClient(workspace),
    times: morning(),
    materials: [material],
  });
  const change = (hidPrices: boolean, values: Partial<Material>) =>
    patchRow(signedBy('Anna', job, { hidPrices }), 'materials', material.id, values);
  const repriced = change(true, { unitPrice: 999 });
  expect(
    [repriced, change(true, { quantity: 1 }), change(false, { unitPrice: 999 })].map(signState),
  ).toEqual(['signed', 'changed', 'changed']);
  const { text } = await exportPdf(workspace, reportOf(await addFinal(workspace, repriced)));
  expect(text).toMatch(/^[^€]*Cable[^€]*Not covered by the signature Material prices.*€9\.99/);
});

it('keeps the names that were signed, and gives an unsigned report the new ones alone', async () => {
  const workspace = await freshWorkspace();
  const clientId = await addClient(workspace, 'Baker (slow payer)', 'Old Road 1');
  const projectId = await addProject(workspace, clientId);
  const job = aRecord({ clientId, projectId, times: morning() });
  const { party } = copyToSign(job, await loadDirectory(workspace));
  const signed = await addFinal(workspace, signedBy('Anna', job, { party }));
  const unsigned = await addFinal(workspace, { clientId, projectId, times: morning() });
  await saveClient(workspace, {
    id: clientId,
    name: 'Baker Ltd',
    address: 'New Road 2',
    contactNote: '',
  });
  await saveProject(workspace, { id: projectId, clientId, name: 'Attic', code: '' });

  const namesIn = async (record: JobRecord) =>
    (await exportPdf(workspace, reportOf(record))).text.match(
      /slow payer|Ltd|\w+ Road|Roof|Attic|Cellar|Corrected/g,
    );
  expect(await namesIn(unsigned)).toEqual(['Ltd', 'New Road', 'Attic']);
  expect(await namesIn(signed)).toEqual(['slow payer', 'Old Road', 'Roof']);
  expect(
    (await loadHistory(workspace, signed.id)).map(({ entity, field }) => `${entity} ${field}`),
  ).toEqual(['client name', 'client address', 'project name']);

  await correctRecord(
    workspace,
    { ...signed, projectId: await addProject(workspace, clientId, 'Cellar') },
    'Moved',
  );
  expect(await namesIn(signed)).toEqual(['slow payer', 'Old Road', 'Cellar', 'Corrected']);
});

it('makes a timesheet of one client’s records', async () => {
  const workspace = await freshWorkspace();
  const clientId = await addClient(workspace);
  const workText = 'New boiler\nOld one taken away';
  await addFinal(
    workspace,
    signedBy('Anna', aRecord({ clientId, workText, orderRef: 'PO-7', times: morning() })),
  );
  await addFinal(workspace, {
    clientId,
    date: '2026-03-11',
    times: [{ ...blankTimeEntry('alone'), kind: 'travel', length: 50 }],
  });
  await addFinal(workspace, { clientId, segments: [aSegment({ tripClass: 'commute' })] });

  const scope = { kind: 'project', filter: { clientId } } as const;
  const { text } = await exportPdf(workspace, scope);
  for (const part of [
    '2 records',
    '2026-001 Signed by Anna 08:00–12:30 Work 30 4.00 h 4:00 New boiler Old one taken away Order no. PO-7',
    '2026-002 Not signed – Travel 0.83 h 0:50',
    'Hours 4.83 h (4:50) Work 4.00 h (4:00) Travel 0.83 h (0:50)',
  ])
    expect(text).toContain(part);
  expect((await exportCsv(workspace, scope)).rows).toMatchObject([
    {
      Times: '08:00–12:30',
      'Break (min)': '30',
      Description: workText,
      'Order no.': 'PO-7',
      Signed: 'Yes',
    },
    { Times: '', 'h:min': '0:50', 'Hours: Work': '0.00', 'Hours: Travel': '0.83', Signed: '' },
  ]);
});

it('keeps own costs out of what is to be billed, and sums them apart', async () => {
  const workspace = await freshWorkspace();
  const clientId = await addClient(workspace);
  const lunch = (amount: number) => anExpense({ category: 'Lunch', amount, ownCost: true });
  await addFinal(workspace, {
    clientId,
    times: morning(),
    expenses: [anExpense(), lunch(900), lunch(250)],
  });
  expect(isBillable(aRecord({ clientId, expenses: [lunch(900)] }))).toBe(false);

  const { text } = await exportPdf(workspace, { kind: 'billing' });
  expect(text).toMatch(/Expenses €5\.00 .* Own costs, not to be billed €11\.50/);
  expect(text).not.toContain('Lunch');
  const { rows } = await exportCsv(workspace, { kind: 'billing' });
  expect(rows.slice(1).map((row) => [row.Amount, row['Own cost']])).toEqual([
    ['5.00', ''],
    ['', '9.00'],
    ['', '2.50'],
  ]);
});
