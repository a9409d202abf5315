import type { Phrase } from '@/domain/habits';

import {
  addClient,
  addDraft,
  addFinal,
  aMaterial,
  anExpense,
  aRecord,
  aSegment,
  aTimeEntry,
  freshWorkspace,
  signedBy,
  type TestWorkspace,
  TODAY,
} from '../../../test/workspace';
import { voidRecord } from '../records/commands';
import { loadNearbyEntries } from '../records/nearby';
import { loadHabits } from './habits';
import { findLastSigner } from './job';
import { findMaterials, findPlaces } from './olderPhrases';

let workspace: TestWorkspace;
let clientId: string;

const texts = (phrases: Phrase[]) => phrases.map(({ text }) => text);
const driveTo = (to: string, date: string, values = {}) =>
  addFinal(workspace, {
    clientId,
    date,
    segments: [aSegment({ to, purpose: `See ${to}` })],
    ...values,
  });

beforeEach(async () => {
  workspace = await freshWorkspace();
  clientId = await addClient(workspace);
});

describe('habits', () => {
  it('put the recent and frequent first', async () => {
    for (const date of ['2025-01-01', '2025-01-02', '2025-01-03']) await driveTo('Old', date);
    for (const date of ['2026-03-05', '2026-03-06']) await driveTo('Often', date);
    const other = await addClient(workspace, 'Other');
    await driveTo('Once', '2026-03-09', { clientId: other });
    const { places, purposes, routes, clientIds } = await loadHabits(workspace, 'new');
    expect(texts(places)).toEqual(['Workshop', 'Often', 'Once', 'Old']);
    expect(texts(purposes)).toEqual(['See Often', 'See Once', 'See Old']);
    expect(routes[0]).toMatchObject({ to: 'Often', distance: 12_000, clientIds: [clientId] });
    expect(clientIds).toEqual([other, clientId]);
  });

  it('keep a usual route while a draft of it has no distance yet', async () => {
    await driveTo('Site', '2026-03-01', { segments: [aSegment({ odoStart: 10, odoEnd: 25 })] });
    await addDraft(workspace, { segments: [aSegment({ odoStart: 25, distance: null })] });
    expect((await loadHabits(workspace, 'new')).routes).toMatchObject([{ distance: 15_000 }]);
  });

  it('know the last unit, price and VAT rate, whatever the order of entry', async () => {
    const used = (date: string, name: string, unitPrice: number, vatRate: number) =>
      addFinal(workspace, {
        date,
        clientId,
        times: [aTimeEntry('8:00', '9:00')],
        materials: [aMaterial({ name, unitPrice })],
        expenses: [anExpense({ vatRate })],
      });
    await used('2026-03-09', 'Dübel', 20, 70_000);
    await used('2026-03-01', 'dubel', 15, 190_000);
    const known = [{ text: 'Dübel', unit: 'm', unitPrice: 20, currency: 'EUR' }];
    expect(await loadHabits(workspace, 'new')).toMatchObject({
      materials: known,
      categories: [{ text: 'Parking', vatRate: 70_000 }],
      lastVatRate: 70_000,
    });
    expect(await findMaterials(workspace, { recordId: 'new', typed: 'DU' })).toMatchObject(known);
  });

  it('learn nothing from the open record or a voided one', async () => {
    const open = await driveTo('Half typ', TODAY);
    const voided = await addFinal(workspace, { clientId, segments: [aSegment({ to: 'Hamburg' })] });
    await voidRecord(workspace, voided.id, 'Twice');
    expect(Object.values(await loadHabits(workspace, open.id)).flat()).toEqual([null]);
    expect(await findPlaces(workspace, { recordId: open.id, typed: 'ha' })).toEqual([]);
  });
});

it('finds older places by their beginning, each once, with % as text', async () => {
  for (const to of ['Mühlheim', 'München', 'München', 'Mainz', '100% Bio'])
    await driveTo(to, '2019-01-01');
  const found = async (typed: string) =>
    texts(await findPlaces(workspace, { recordId: 'new', typed }));
  expect(await found('mu')).toEqual(['Mühlheim', 'München']);
  expect([await found('100%'), await found('%'), await found(' ')]).toEqual([['100% Bio'], [], []]);
});

it("knows a client's last signer, and no other client's", async () => {
  await addDraft(workspace, signedBy('Caretaker', aRecord({ clientId, date: '2026-01-05' })));
  const moved = signedBy('Stranger', aRecord({ clientId: await addClient(workspace, 'Other') }));
  await addDraft(workspace, { ...moved, clientId });
  expect(await findLastSigner(workspace, clientId)).toBe('Caretaker');
});

it("finds other records' entries that may overlap, also from the night before", async () => {
  const night = aTimeEntry('22:00', '30:00', { date: '2026-03-09' });
  await addDraft(workspace, { clientId, date: '2026-03-09', times: [night] });
  await addDraft(workspace, {
    date: '2026-02-01',
    times: [aTimeEntry('08:00', '09:00', { date: '2026-02-01' })],
  });
  const open = await addDraft(workspace, { times: [aTimeEntry('05:00', '09:00')] });
  expect(await loadNearbyEntries(workspace, { recordId: open.id, date: TODAY })).toMatchObject([
    { clientId, start: night.start, end: night.end },
  ]);
});
