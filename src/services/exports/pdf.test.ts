import { addRow, patchRow, removeRow } from '@/domain/record/rows';
import type { JobRecord } from '@/domain/record/types';
import { files } from '@/platform/storage/files';

import { AMERICAN, exportCsv, exportPdf } from '../../../test/exporting';
import {
  addClient,
  addDraft,
  addFinal,
  addLock,
  addProject,
  addVehicle,
  aMaterial,
  anExpense,
  aRecord,
  aSegment,
  aTimeEntry,
  freshWorkspace,
  signedBy,
  type TestWorkspace,
} from '../../../test/workspace';
import { storeImage, sweepOrphans } from '../attachments';
import { explainGap } from '../logbook/commands';
import { setLogo } from '../logo';
import { correctRecord, voidRecord } from '../records/commands';

const png = (text: string) => ({ mime: 'image/png', bytes: new TextEncoder().encode(text) });
const imagesIn = (html: string) =>
  Array.from(html.matchAll(/base64,([^"]+)/g), ([, data]) => atob(data!));

async function correct(workspace: TestWorkspace, record: JobRecord, reason: string) {
  const { problems } = await correctRecord(workspace, record, reason);
  expect(problems).toEqual([]);
}

describe('a single report', () => {
  it('prints text as typed, on the paper of the region, under the company header', async () => {
    const workspace = await freshWorkspace({ companyName: 'Tom & <i>Sons' });
    await setLogo(workspace, png('old logo'));
    await setLogo(workspace, png('logo'));
    await sweepOrphans(workspace);
    const clientId = await addClient(workspace, '<b>&');
    const { id } = await addDraft(workspace, { clientId, workText: '<img src="//x">' });

    const scope = { kind: 'report', recordId: id } as const;
    const { text, html, width } = await exportPdf(workspace, scope);
    for (const part of ['Tom & <i>Sons', '<b>&', '<img src="//x">', 'Draft'])
      expect(text).toContain(part);
    expect(imagesIn(html)).toEqual(['logo']);
    expect(await files.list('attachments')).toHaveLength(1);
    expect([width, (await exportPdf(workspace, scope, AMERICAN)).width]).toEqual([595, 612]);
  });

  it('keeps corrections and private drives for the own copy', async () => {
    const workspace = await freshWorkspace();
    const secret = () => aSegment({ tripClass: 'private', to: 'Clinic' });
    const [business, kept, removed, reclassed] = [aSegment(), secret(), secret(), secret()];
    const draft = aRecord({
      clientId: await addClient(workspace),
      times: [aTimeEntry('08:00', '12:00')],
      segments: [business, kept, removed, reclassed],
    });
    let record = await addFinal(workspace, signedBy('Anna', draft));
    record = patchRow(record, 'segments', business.id, { distance: 18_000 });
    record = patchRow(record, 'segments', kept.id, { distance: 77_000 });
    record = patchRow(record, 'segments', reclassed.id, { tripClass: 'business', to: 'Yard' });
    record = addRow(removeRow(record, 'segments', removed.id), 'materials', aMaterial());
    await correct(workspace, { ...record, segments: [...record.segments].reverse() }, 'Detour');

    const scope = { kind: 'report', recordId: record.id } as const;
    const { text } = await exportPdf(workspace, scope);
    for (const part of ['Corrected on 10/03/2026', 'Distance driven 30 km', 'after signing'])
      expect(text).toContain(part);
    expect(text).not.toMatch(/Clinic|Yard|Detour|77 km|12 km/);
    const own = await exportPdf(workspace, { ...scope, ownCopy: true });
    for (const part of ['~12 km~ → 18 km', 'Reason: Detour', 'Total 107 km', 'Clinic'])
      expect(own.text).toContain(part);
    // The drawing of this signature has no file.
    expect(text).toContain('Image damaged');
  });

  it('names no other client that the record was first filed under', async () => {
    const workspace = await freshWorkspace();
    const times = [aTimeEntry('08:00', '12:00')];
    const clientId = await addClient(workspace, 'Neighbour');
    const record = await addFinal(workspace, { clientId, orderRef: 'THEIR-1', times });
    const moved = { ...record, clientId: await addClient(workspace, 'Miller'), orderRef: 'OWN-1' };
    await correct(workspace, moved, 'Wrong client');
    await correct(workspace, { ...moved, orderRef: 'OWN-2' }, 'New order');

    const scope = { kind: 'report', recordId: record.id } as const;
    const { text } = await exportPdf(workspace, scope);
    expect(text).toContain('Order no. OWN-2');
    expect(text).not.toMatch(/Neighbour|THEIR-1|OWN-1/);
  });

  it('falls back on thumbnails rather than outgrow a web view', async () => {
    const workspace = await freshWorkspace();
    const large = { ...png('x'.repeat(3_000_000)), thumbnail: png('small').bytes };
    const attachments = [];
    while (attachments.length < 3) attachments.push(await storeImage(workspace, 'photo', large));
    const { id } = await addDraft(workspace, { attachments });
    const { html } = await exportPdf(workspace, { kind: 'report', recordId: id });
    expect(imagesIn(html).map(({ length }) => length)).toEqual([3_000_000, 3_000_000, 5]);
  });
});

it('adds minutes before rounding, converts once, and keeps currencies apart', async () => {
  const workspace = await freshWorkspace();
  const clientId = await addClient(workspace);
  const job = { clientId, projectId: await addProject(workspace, clientId), orderRef: 'PO-7' };
  for (const [hour, values] of [
    ['08', { segments: [aSegment({ distance: 10_000 })] }],
    ['10', { segments: [aSegment({ distance: 10_000, unit: 'mi' })] }],
    ['12', { currency: 'GBP', materials: [aMaterial()] }],
  ] as [string, Partial<JobRecord>][]) {
    await addDraft(workspace, {
      ...job,
      times: [aTimeEntry(`${hour}:00`, `${hour}:50`)],
      ...values,
    });
  }
  const expenses = [499, 499, 499].map((amount) => anExpense({ amount }));
  await addDraft(workspace, { ...job, expenses: [...expenses, anExpense({ vatRate: null })] });

  const project = await exportPdf(workspace, { kind: 'project' });
  expect(project.text).toContain(
    'Total 2.50 h 2:30 26.09 km Total in GBP £3.00 £0.00 Total in EUR €0.00 €19.97',
  );
  const { text } = await exportPdf(workspace, { kind: 'billing' });
  for (const part of [
    'This is not an invoice.',
    'Müller · Roof',
    'Order no. PO-7',
    'Hours 2.50 h (2:30) Distance 26.09 km',
    'Materials in GBP £3.00 Expenses in EUR €19.97',
    'at 0%: €5.00 net and €0.00 VAT €5.00 at 19%: €12.57 net and €2.40 VAT €14.97',
  ])
    expect(text).toContain(part);
});

it('totals a lone refund without lines of zero', async () => {
  const workspace = await freshWorkspace();
  await addDraft(workspace, { expenses: [anExpense({ amount: -11_900 })] });
  const { text } = await exportPdf(workspace, { kind: 'billing' });
  expect(text).toContain('Expenses -€119.00 at 19%: -€100.00 net and -€19.00 VAT');
  expect(text).not.toMatch(/Hours|Distance|Materials/);
});

it('shortens a work text in the overview PDF, and never for billing or in a CSV', async () => {
  const workspace = await freshWorkspace();
  const workText = 'New boiler\nOld one taken away';
  await addDraft(workspace, { workText, times: [aTimeEntry('08:00', '12:00')] });
  for (const kind of ['project', 'billing'] as const) {
    expect((await exportPdf(workspace, { kind })).text).toContain(
      kind === 'project' ? 'New boiler …' : 'New boiler Old one taken away',
    );
    expect((await exportCsv(workspace, { kind })).rows).toMatchObject([{ Description: workText }]);
  }
});

it('shows the gaps, reasons, locks and struck-out values of the logbook', async () => {
  const workspace = await freshWorkspace();
  const clientId = await addClient(workspace);
  const vehicleId = await addVehicle(workspace, { mode: 'strict', startOdo: 45_210 });
  const day = (date: string, odoStart: number, odoEnd: number, rest = {}) => ({
    clientId,
    date,
    segments: [aSegment({ vehicleId, odoStart, odoEnd, ...rest })],
  });
  const edit = (record: JobRecord, values: object) =>
    patchRow(record, 'segments', record.segments[0]!.id, values);
  const first = await addFinal(workspace, day('2026-02-02', 45_210, 45_230));
  await correct(workspace, edit(first, { odoEnd: 45_228 }), 'Misread');
  const gap = { expected: 45_228, found: 45_300 };
  await explainGap(workspace, { vehicleId, gap, reason: 'Garage' });
  const own = await addFinal(workspace, day('2026-02-03', 45_300, 45_306, { to: 'Clinic' }));
  await correct(workspace, edit(own, { tripClass: 'private', to: 'Dentist' }), 'Own errand');
  const slip = await addFinal(workspace, day('2026-02-04', 45_306, 45_400));
  await voidRecord(workspace, slip.id, 'Entered twice');
  await addLock(workspace, vehicleId, '2026-02');
  await addDraft(workspace, day('2026-03-02', 45_310, 45_320));

  const { text } = await exportPdf(workspace, { kind: 'mileage', filter: { status: 'final' } });
  for (const part of [
    '~20 km~ → 18 km Reason: Misread',
    'Gap of 72 km between 45,228 and 45,300. Reason: Garage',
    '03/02/2026 45,300 45,306 6 km Private',
    'Record voided Reason: Entered twice',
    'Gap of 4 km between 45,306 and 45,310. No reason is recorded.',
    'Business 18 km Commute 0 km Private 6 km Total 24 km Locked',
    'Covers 2 records and 1 voided',
    'Business End odometer: ~45,230~ → 45,228',
    'Locked months: February 2026',
  ])
    expect(text).toContain(part);
  expect(text).not.toMatch(/Clinic|Dentist|Own errand|45,320|Segment:/);
  expect((await exportPdf(workspace, { kind: 'mileage' })).text).toContain(
    'Not recorded 76 km Total 110 km Business share 25.5%',
  );

  const { rows } = await exportCsv(workspace, { kind: 'mileage' });
  expect(rows.map(({ Note }) => Note)).toEqual([
    'Corrected: Misread',
    'Gap of 72 km between 45,228 and 45,300. Reason: Garage · Corrected',
    'Voided: Entered twice',
    'Gap of 4 km between 45,306 and 45,310. No reason is recorded.',
  ]);
});

it('shows the corrections of a trip without a vehicle too', async () => {
  const workspace = await freshWorkspace();
  const segments = [aSegment(), aSegment({ tripClass: 'private', to: 'Clinic', distance: 7_000 })];
  const record = await addFinal(workspace, { clientId: await addClient(workspace), segments });
  await correct(workspace, { ...record, segments: [segments[0]!] }, 'Cancelled');
  await correct(workspace, { ...record, segments: [{ ...segments[0]!, distance: 9_000 }] }, 'Map');
  const { text } = await exportPdf(workspace, { kind: 'mileage' });
  expect(text).toMatch(/~12 km~ → 9 km Reason: Map .* Segment removed: ~7 km · Private~/);
  expect(text).not.toMatch(/Clinic|Cancelled/);
});

it('makes no empty file of a draft whose only row is empty', async () => {
  const workspace = await freshWorkspace();
  const segments = [aSegment({ from: '', to: '', purpose: '', distance: null })];
  await addDraft(workspace, { segments });
  for (const kind of ['billing', 'mileage'] as const) {
    for (const make of [exportPdf, exportCsv])
      await expect(make(workspace, { kind })).rejects.toMatchObject({ code: 'nothingToExport' });
  }
});
