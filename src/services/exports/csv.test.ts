import { PRIVATE_CLIENT_ID } from '@/domain/directory';
import { csvWriter } from '@/domain/exports/csv';
import { fileStem } from '@/domain/exports/fileName';
import { guardedText } from '@/domain/exports/guardedText';

import { BRITISH, exportCsv, GERMAN } from '../../../test/exporting';
import { fc } from '../../../test/properties';
import {
  addClient,
  addDraft,
  addFinal,
  addProject,
  addVehicle,
  aMaterial,
  anExpense,
  aRecord,
  aSegment,
  aTimeEntry,
  freshWorkspace,
  signedBy,
} from '../../../test/workspace';
import { voidRecord } from '../records/commands';
import { loadCoverage } from './selection';

const pick = (rows: Record<string, string>[], ...titles: string[]) =>
  rows.map((row) => titles.map((title) => row[title]));

async function threeJobs() {
  const workspace = await freshWorkspace();
  const clientId = await addClient(workspace, '=1+1');
  const projectId = await addProject(workspace, clientId, 'Łódź; "Иванов", Müller');
  const job = { clientId, projectId };
  await addFinal(workspace, {
    ...job,
    date: '2026-03-03',
    segments: [aSegment({ distance: 1_234_500 }), aSegment({ tripClass: 'private' })],
    expenses: [anExpense({ amount: -500 })],
  });
  await addFinal(workspace, {
    ...job,
    date: '2026-03-02',
    times: [aTimeEntry('08:00', '12:30', { breakMin: 30, date: '2026-03-02' })],
    materials: [aMaterial({ quantity: 2_300, unitPrice: 85 }), aMaterial({ unitPrice: 123_456 })],
  });
  await addDraft(workspace, { ...job, segments: [aSegment({ unit: 'mi' })], currency: 'JPY' });
  await addDraft(workspace, { segments: [aSegment()] });
  return { workspace, filter: job };
}

describe('a project summary', () => {
  it('has a row for each record of the project, and no other line', async () => {
    const { workspace, filter } = await threeJobs();
    const { rows, text, name } = await exportCsv(workspace, { kind: 'project', filter });
    expect(
      pick(rows, 'Date', 'Hours', 'Distance', 'Unit', 'Materials', 'Expenses', 'Status'),
    ).toEqual([
      ['2026-03-02', '4.00', '0', 'km', '2471.08', '0.00', 'Final'],
      ['2026-03-03', '0.00', '1234.5', 'km', '0.00', '-5.00', 'Final'],
      ['2026-03-10', '0.00', '12', 'mi', '0', '0', 'Draft'],
    ]);
    expect(rows[0]).toMatchObject({ Client: "'=1+1", Project: 'Łódź; "Иванов", Müller' });
    expect(text).toMatch(/^\uFEFFDate,([^\r\n]+\r\n){4}$/);
    expect(name).toBe('Project-summary_1-1-Łódź-Иванов-Müller_2026-03-02_2026-03-10.csv');
  });

  it('takes semicolons and a decimal comma in Germany', async () => {
    const { workspace, filter } = await threeJobs();
    const scope = { kind: 'project', filter: { ...filter, status: 'final' } } as const;
    const { rows } = await exportCsv(workspace, scope, GERMAN);
    expect(pick(rows, 'Datum', 'Stunden', 'Strecke', 'Material', 'Auslagen', 'Projekt')).toEqual([
      ['2026-03-02', '4,00', '0', '2471,08', '0,00', 'Łódź; "Иванов", Müller'],
      ['2026-03-03', '0,00', '1234,5', '0,00', '-5,00', 'Łódź; "Иванов", Müller'],
    ]);
  });

  it('is refused when nothing matches', async () => {
    const { workspace } = await threeJobs();
    const scope = { kind: 'project', filter: { from: '2027-01-01' } } as const;
    await expect(exportCsv(workspace, scope)).rejects.toMatchObject({ code: 'nothingToExport' });
  });
});

it('writes a single report with its line breaks and quotes, and no formula', async () => {
  const workspace = await freshWorkspace();
  const workText = '=HYPERLINK("x")\nSecond line, "quoted"';
  const { id } = await addDraft(
    workspace,
    signedBy(
      '@Anna',
      aRecord({
        workText,
        orderRef: '+49-7',
        times: [aTimeEntry('22:00', '25:30')],
        expenses: [anExpense({ amount: 11_900 })],
        segments: [aSegment({ tripClass: 'commute', to: 'Home' })],
      }),
    ),
  );
  const { rows } = await exportCsv(workspace, { kind: 'report', recordId: id });
  expect(pick(rows, 'Item', 'Description', 'End', 'Hours', 'VAT included', 'Order no.')).toEqual([
    ['Work done', `'${workText}`, '', '', '', "'+49-7"],
    ['Time', '', '2026-03-11 01:30', '3.50', '', "'+49-7"],
    ['Signature', "'@Anna", '', '', '', "'+49-7"],
    ['Expense', 'Parking', '', '', '19.00', "'+49-7"],
  ]);
});

it('prepares billing by client and project, without what no customer pays', async () => {
  const workspace = await freshWorkspace();
  const [zander, abel] = [await addClient(workspace, 'Zander'), await addClient(workspace, 'Abel')];
  const roof = await addProject(workspace, abel);
  const times = ['08', '10', '12'].map((hour) => aTimeEntry(`${hour}:00`, `${hour}:50`));
  await addFinal(workspace, { clientId: zander, times });
  await addFinal(workspace, { clientId: abel, projectId: roof, segments: [aSegment()] });
  await addDraft(workspace, { clientId: abel, materials: [aMaterial()] });
  await addFinal(workspace, { clientId: PRIVATE_CLIENT_ID, segments: [aSegment()] });
  await addFinal(workspace, { clientId: abel, segments: [aSegment({ tripClass: 'commute' })] });

  const { rows } = await exportCsv(workspace, { kind: 'billing' });
  expect(pick(rows, 'Client', 'Project', 'Item', 'Hours', 'Distance', 'Unit', 'Amount')).toEqual([
    ['Abel', '', 'Material', '', '', 'm', '3.00'],
    ['Abel', 'Roof', 'Trip', '', '12', 'km', ''],
    ['Zander', '', 'Time', '2.50', '', '', ''],
  ]);
  expect((await loadCoverage(workspace, { kind: 'billing', filter: {} })).count).toBe(3);
});

it('lists segments by vehicle, hides where private ones went, and adds nothing voided', async () => {
  const workspace = await freshWorkspace();
  const clientId = await addClient(workspace);
  const vehicleId = await addVehicle(workspace, { mode: 'strict', startOdo: 100 });
  const drive = (odoStart: number, odoEnd: number) => aSegment({ vehicleId, odoStart, odoEnd });
  const segments = [aSegment(), { ...drive(120, 125), tripClass: 'private' as const }];
  await addFinal(workspace, { clientId, segments: [...segments, drive(100, 120)] });
  const slip = await addFinal(workspace, { clientId, segments: [drive(125, 130)] });
  await voidRecord(workspace, slip.id, 'Entered twice');

  const { rows } = await exportCsv(workspace, { kind: 'mileage' });
  expect(pick(rows, 'Vehicle', 'To', 'Client', 'End odometer', 'Distance', 'Status')).toEqual([
    ['Van', 'Site', 'Müller', '120', '20', 'Final'],
    ['Van', '', '', '125', '5', 'Final'],
    ['Van', 'Site', 'Müller', '130', '', 'Voided'],
    ['', 'Site', 'Müller', '', '12', 'Final'],
  ]);
  const summary = await exportCsv(workspace, { kind: 'project', filter: { vehicleId } });
  expect(pick(summary.rows, 'Distance')).toEqual([['20']]);
});

it('starts no text with what a spreadsheet would run', () => {
  const columns = [{ title: 'Text', cell: (text: string) => text }];
  const { rows } = csvWriter(columns, BRITISH.format.region);
  const texts = fc.string({ unit: fc.constantFrom(...'=+-@ \t\r\n1.a('), minLength: 1 });
  fc.assert(
    fc.property(texts, (text) => {
      expect(rows([text])).not.toMatch(/^"?\s*([=+@]|-(?!\d+(\.\d+)?\r\n$))/);
    }),
  );
});

it('names files with letters, digits and dashes only, and short enough', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (name) => {
      const stem = fileStem('Abrechnungshilfe', [`../${name}`], ['2026-01-01', '2026-12-31']);
      expect(stem).toMatch(/^[\p{L}\p{M}\p{N}_-]+$/u);
      expect(Buffer.byteLength(`${stem}-99.csv`)).toBeLessThan(255);
    }),
  );
});

describe('text in a spreadsheet', () => {
  it.each([
    '004120',
    '3-12',
    '1E5',
    '1234567890123456',
    '1.50',
    '1/2',
    '12:30',
    'MAR-12',
    '5%',
    '(7)',
    'TRUE',
    '2027-011',
  ])('%s is guarded', (text) => {
    expect(guardedText(text)).toBe(`'${text}`);
  });

  it.each(['4120', '-5', 'PO-412', '3 sockets', 'May', 'Иванов 2', ''])('"%s" is not', (text) => {
    expect(guardedText(text)).toBe(text);
  });
});

it('keeps the columns of version 1 in their places', async () => {
  const { workspace, filter } = await threeJobs();
  const { id } = await addDraft(workspace, { orderRef: '004120' });
  const head = 'Date,Client,Project,Quote no.,Order no.,Claim no.,Item,Description';
  const tail =
    'Minutes,Hours,Distance,Quantity,Unit,Unit price,Amount,VAT rate,VAT included,Currency,Status';
  for (const ownCopy of [false, true]) {
    for (const [kind, titles] of [
      ['report', `${head},Start,End,Break (min),${tail}`],
      ['billing', `${head},${tail}`],
      [
        'project',
        'Date,Client,Project,Description,Minutes,Hours,Distance,Unit,Materials,Expenses,Currency,Status',
      ],
    ] as const) {
      const { text } = await exportCsv(workspace, { kind, filter, recordId: id, ownCopy });
      expect(text).toContain(`\uFEFF${titles},Report no.,`);
    }
  }
  const { rows } = await exportCsv(workspace, { kind: 'report', recordId: id });
  expect(pick(rows, 'Order no.')).toEqual([["'004120"]]);
});
