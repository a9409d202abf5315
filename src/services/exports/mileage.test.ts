import { monthRange } from '@/domain/days';
import type { ExportRequest } from '@/domain/exports/request';
import { patchRow } from '@/domain/record/rows';
import type { Segment } from '@/domain/record/types';

import { aSegment, aTimeEntry, TODAY } from '../../../test/builders';
import { exportCsv, exportPdf } from '../../../test/exporting';
import {
  addClient,
  addDraft,
  addFinal,
  addVehicle,
  freshWorkspace,
  type TestWorkspace,
} from '../../../test/workspace';
import { BERLIN, localMoment } from '../../../test/zones';
import { saveClient, saveVehicle } from '../directory';
import { noteReading } from '../logbook/commands';
import { lockMonth } from '../logbook/locking';
import { correctRecord } from '../records/commands';
import { loadRecord } from '../records/read';

let workspace: TestWorkspace;
let clientId: string;
let vehicleId: string;

const drive = (
  odoStart: number | null,
  odoEnd: number | null,
  values: Partial<Segment> = {},
  date = TODAY,
) => ({
  clientId,
  date,
  segments: [aSegment({ vehicleId, odoStart, odoEnd, unit: 'mi', ...values })],
});
const pdf = async (request: Partial<ExportRequest> = {}) =>
  (await exportPdf(workspace, { kind: 'mileage', ...request })).text;
const csv = (request: Partial<ExportRequest> = {}) =>
  exportCsv(workspace, { kind: 'mileage', ...request });

beforeEach(async () => {
  workspace = await freshWorkspace({ proActive: true });
  clientId = await addClient(workspace);
  vehicleId = await addVehicle(workspace, { unit: 'mi', startOdo: null });
});

it('gives 4.3% for 100 + 100 mi between 500 and 5,100, in every form', async () => {
  await addFinal(workspace, drive(500, 600, {}, '2026-01-05'));
  await addFinal(workspace, drive(5_000, 5_100));
  const sums =
    'First reading 500 Last reading 5,100 Business 200 mi Commute 0 mi Private 0 mi Not recorded 4,400 mi Total 4,600 mi Business share 4.3%';
  expect(await pdf()).toContain(sums);
  expect(await pdf({ byMonth: true })).toContain(sums);
  expect((await csv()).rows.map((row) => row['Not recorded (mi)'])).toEqual(['', '4400']);
  expect((await csv({ byMonth: true })).rows).toMatchObject([
    { Month: '2026-01', 'Total (mi)': '100' },
    { Month: '2026-03', 'First reading': '600', 'Total (mi)': '4500', 'Business share (%)': '2.2' },
  ]);
});

it('labels a share without readings', async () => {
  await addFinal(workspace, drive(null, null, { distance: 12_000 }));
  expect(await pdf()).toContain('Business share of the recorded distance 100%');
});

it.each(['mileage', 'billing', 'project', 'report'] as const)(
  'prints no unconfirmed distance in the %s',
  async (kind) => {
    const { id } = await addDraft(workspace, drive(45_210, 452_300));
    const request = { kind, recordId: id, ownCopy: true };
    expect((await pdf(request)) + (await csv(request)).text).not.toMatch(/407,?090|655,?14/);
  },
);

it('gives no share for an extract, and says why', async () => {
  await addFinal(workspace, drive(0, 50));
  expect(await pdf({ filter: { status: 'final' } })).toContain('Business share 100%');
  await addDraft(workspace, drive(50, 100, { tripClass: 'private' }));
  for (const filter of [{ clientId }, { status: 'final' as const }]) {
    for (const byMonth of [false, true]) {
      const text = await pdf({ filter, byMonth });
      expect(text).toContain('This is an extract');
      expect(text).not.toContain('%');
      const { name, rows } = await csv({ filter, byMonth });
      expect(name).toContain('Extract');
      expect(rows[0]).toMatchObject({
        Note: expect.stringContaining('Extract'),
        'Not recorded (mi)': '',
      });
    }
  }
});

it("marks a simple vehicle's overlap", async () => {
  await addFinal(workspace, drive(0, 200));
  await addFinal(workspace, drive(100, 300));
  expect(await pdf()).toMatch(/Overlap of 100 mi.*Of the total, in overlaps 100 mi/);
  expect((await csv()).rows[1].Note).toContain('Overlap of 100 mi');
});

it('spans the noted readings too, and prints a period that has nothing else', async () => {
  await addFinal(workspace, drive(500, 600, {}, '2026-01-05'));
  await noteReading(workspace, { vehicleId, readOn: '2026-02-20', reading: 900 });
  expect(await pdf()).toContain('05/01/2026 – 20/02/2026');
  const filter = { vehicleId, ...monthRange('2026-02') };
  expect(await pdf({ filter })).toContain('Not recorded 300 mi');
  expect((await csv({ filter })).rows).toHaveLength(1);
});

it("shows a month without distance in its vehicle's unit", async () => {
  await noteReading(workspace, { vehicleId, readOn: '2026-01-10', reading: 500 });
  await addFinal(workspace, drive(500, 600));
  expect(await pdf({ byMonth: true })).not.toContain(' km');
});

describe('a private trip gives nothing away', () => {
  const both = async () => (await pdf()) + (await csv()).text;
  const correct = async (id: string, reason: string, ...patches: Partial<Segment>[]) => {
    const record = await loadRecord(workspace, id);
    const segments = record.segments.map((leg, index) => ({ ...leg, ...patches[index] }));
    expect((await correctRecord(workspace, { ...record, segments }, reason)).problems).toEqual([]);
  };

  it.each([
    ['at once', [{ vehicleId: null, tripClass: 'private' }]],
    ['afterwards', [{ vehicleId: null }, { tripClass: 'private' }]],
  ] as const)('when it leaves a strict logbook and is made private %s', async (_, steps) => {
    vehicleId = await addVehicle(workspace, { unit: 'mi', mode: 'strict', startOdo: 0 });
    const { id } = await addFinal(workspace, drive(0, 10, { to: 'Clinic' }));
    for (const patch of steps) await correct(id, 'Oncologist', patch);
    expect((await both()).match(/Taken out by a correction/g)).toHaveLength(2);
    expect(await both()).not.toMatch(/Clinic|Oncologist/);
  });

  it("under another vehicle's trip that was corrected with it", async () => {
    const own = aSegment({ tripClass: 'private' });
    const day = drive(0, 10);
    const { id } = await addFinal(workspace, { ...day, segments: [...day.segments, own] });
    await correct(id, 'Misread', { odoEnd: 11 });
    await correct(id, 'Oncologist', { odoEnd: 12 }, { distance: 7_000 });
    await correct(id, 'Wrong class', {}, { tripClass: 'commute' });
    expect(await pdf({ filter: { vehicleId } })).toContain('Misread');
    expect(await pdf({ filter: { vehicleId } })).not.toContain('Oncologist');
  });

  it("in the period of the client's timesheet", async () => {
    await addFinal(workspace, drive(0, 10, {}, '2026-03-02'));
    await addFinal(workspace, drive(10, 20, { tripClass: 'private' }));
    const { name, text, feet } = await exportPdf(workspace, {
      kind: 'project',
      filter: { clientId },
    });
    expect(name + text.replace(/Created \S+/, '') + feet).not.toMatch(/03-10|10\/03/);
  });
});

it("shows a drive's times, until it is corrected to private for a personal reason", async () => {
  const [departure, arrival] = ['07:40', '08:05'].map((clock) =>
    localMoment(`${TODAY} ${clock}`, BERLIN),
  );
  await addFinal(workspace, drive(0, 10));
  const trip = await addFinal(workspace, drive(10, 30, { departure, arrival }));
  expect(await pdf()).toContain('07:40–08:05');
  expect((await csv()).rows[1].Times).toBe('07:40–08:05');
  await correctRecord(
    workspace,
    patchRow(trip, 'segments', trip.segments[0].id, { tripClass: 'private', arrival: null }),
    'Oncologist',
  );
  expect((await pdf()) + (await csv()).text).not.toMatch(/Oncologist|07:40|08:05/);
  for (const ownCopy of [false, true])
    expect((await csv({ kind: 'project', filter: { clientId }, ownCopy })).rows).toHaveLength(1);
});

it("keeps a private trip's reason from the neighbour whose reading follows it", async () => {
  vehicleId = await addVehicle(workspace, { unit: 'mi', mode: 'strict', startOdo: 0 });
  const trip = await addFinal(workspace, drive(0, 10, { tripClass: 'private' }));
  await addFinal(workspace, drive(10, 30));
  await correctRecord(
    workspace,
    patchRow(trip, 'segments', trip.segments[0].id, { odoEnd: 12 }),
    'Oncologist',
  );
  expect(await pdf()).toContain('~20 mi~ → 18 mi');
  expect(await pdf()).not.toContain('Oncologist');
});

it('prints a locked month with the names that it was locked with, in a year too', async () => {
  vehicleId = await addVehicle(workspace, {
    name: 'Bus',
    plate: 'OLD 1',
    unit: 'mi',
    mode: 'strict',
    startOdo: 0,
  });
  await addFinal(workspace, drive(0, 10, {}, '2026-02-10'));
  await addFinal(workspace, drive(10, 20));
  await lockMonth(workspace, { vehicleId, month: '2026-02' });
  await saveVehicle(workspace, {
    id: vehicleId,
    name: 'Bus',
    plate: 'NEW 2',
    unit: 'mi',
    startOdo: 0,
    isDefault: true,
  });
  await saveClient(workspace, { id: clientId, name: 'Meier', address: '', contactNote: '' });
  expect((await csv()).rows).toMatchObject([
    { Plate: 'OLD 1', Client: 'Müller' },
    { Plate: 'NEW 2', Client: 'Meier' },
  ]);
  expect(await pdf()).toContain('Locked months: February 2026 (Bus · OLD 1)');
  expect(await pdf({ filter: { ...monthRange('2026-02'), clientId, vehicleId } })).not.toMatch(
    /NEW 2|Meier/,
  );
});

it.each(['mileage', 'billing', 'project'] as const)(
  'has a column in one unit in the %s CSV, with either decimal mark',
  async (kind) => {
    await addFinal(workspace, drive(0, 10));
    await addFinal(workspace, drive(0, 10, { vehicleId: null, unit: 'km' }));
    expect((await csv({ kind })).rows.map((row) => row['Distance (km)'])).toEqual([
      '16.09344',
      '10',
    ]);
    expect((await csv({ kind, decimalMark: ',' })).text).toContain(';16,09344;');
  },
);

it('totals more than 500 records by month', async () => {
  for (let n = 0; n < 501; n += 1)
    await addDraft(workspace, { ...drive(n, n + 1), times: [aTimeEntry('8:00', '8:50')] });
  await expect(pdf()).rejects.toThrow('tooManyForPdf');
  expect(await pdf({ byMonth: true })).toContain('Total 501 mi');
  expect(await pdf({ kind: 'project', byMonth: true })).toContain(
    'March 2026 Includes 501 drafts 501 417.50 h 417:30 501 mi',
  );
  expect((await csv({ kind: 'project', byMonth: true })).rows).toMatchObject([
    { Minutes: '25050' },
  ]);
}, 60_000);

it("prints the correction of a strict trip's client", async () => {
  const vehicleId = await addVehicle(workspace, { name: 'Truck', mode: 'strict', startOdo: 100 });
  const trip = await addFinal(workspace, {
    clientId: await addClient(workspace, 'Adler'),
    segments: [aSegment({ vehicleId, odoStart: 100, odoEnd: 120 })],
  });
  await correctRecord(
    workspace,
    { ...trip, clientId: await addClient(workspace, 'Zeller') },
    'Mixed up',
  );
  const { text } = await exportPdf(workspace, { kind: 'mileage', filter: { vehicleId } });
  expect(text).toMatch(/Adler.*Zeller.*Mixed up/);
});
