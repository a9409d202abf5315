/** SQLite plans without statistics here, so a small database shows the plans of a large one. */
import type { RecordFilter } from '@/domain/listing';
import { moveToDate } from '@/domain/record/time';
import { withSuggestedPrice } from '@/domain/suggestions/marking';

import { type Statement, watchedWorkspace } from '../../test/sqlLog';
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
  TODAY,
} from '../../test/workspace';
import { BERLIN } from '../../test/zones';
import { loadUseCount, saveClient, saveProject, saveVehicle } from './directory';
import { explainGap } from './logbook/commands';
import { lockMonth } from './logbook/locking';
import { loadDrivenMonths } from './logbook/read';
import { loadIsLogbookFixed } from './logbook/strictMode';
import { loadHabits } from './memory/habits';
import { findLastSigner } from './memory/job';
import { findMaterials, findPlaces } from './memory/olderPhrases';
import { loadMemory } from './memory/recall';
import { correctRecord, deleteRecord } from './records/commands';
import { loadHistory } from './records/history';
import { countDrafts, listRecords, markDays, tallyMatches, tallyRecords } from './records/lists';
import { loadNearbyEntries } from './records/nearby';
import { sumOtherDriving } from './records/otherDriving';
import { repeatRecord } from './records/repeat';
import { sumSpending } from './records/spending';
import { loadTourFacts } from './tour/facts';

const plans: [Statement, string[]][] = [];

beforeAll(async () => {
  const statements: Statement[] = [];
  const workspace = await watchedWorkspace(await freshWorkspace({ proActive: true }), (next) =>
    statements.push(next),
  );
  const clientId = await addClient(workspace);
  const projectId = await addProject(workspace, clientId);
  const vehicleId = await addVehicle(workspace);
  const day = aRecord({
    clientId,
    projectId,
    segments: [aSegment({ vehicleId })],
    times: [aTimeEntry('08:00', '12:00')],
    materials: [aMaterial()],
    expenses: [anExpense()],
  });
  const final = await addFinal(workspace, signedBy('Signer', day));
  const open = { recordId: 'new', date: TODAY };
  await correctRecord(workspace, moveToDate(final, '2026-03-09', BERLIN), 'Typo');
  await loadHistory(workspace, final.id);
  await loadTourFacts(workspace);
  await loadHabits(workspace, 'new');
  const material = aMaterial();
  const asked = aRecord({
    clientId,
    projectId,
    segments: [aSegment({ from: 'a' })],
    materials: [material],
  });
  await loadMemory(workspace, withSuggestedPrice(asked, material.id));
  await findLastSigner(workspace, clientId);
  await loadNearbyEntries(workspace, open);

  await findPlaces(workspace, { ...open, typed: 's' });
  await findMaterials(workspace, { ...open, typed: 'c' });
  await saveClient(workspace, { id: clientId, name: 'New', address: '', contactNote: '' });
  await saveProject(workspace, { id: projectId, clientId, name: 'New', code: '' });
  await saveVehicle(workspace, {
    id: vehicleId,
    name: 'New',
    plate: '',
    startOdo: null,
    unit: 'km',
    isDefault: true,
  });
  await loadUseCount(workspace, { kind: 'vehicle', id: vehicleId });
  await repeatRecord(workspace, final.id);
  await deleteRecord(workspace, (await addDraft(workspace, asked)).id);
  const strictId = await addVehicle(workspace, { mode: 'strict', startOdo: 0 });
  await explainGap(workspace, {
    vehicleId: strictId,
    gap: { expected: 0, found: 5 },
    reason: 'Yard',
  });
  await addFinal(workspace, {
    clientId,
    segments: [aSegment({ vehicleId: strictId, odoStart: 5, odoEnd: 9 })],
  });
  await loadIsLogbookFixed(workspace, strictId);
  await loadDrivenMonths(workspace, strictId);
  await lockMonth(workspace, { vehicleId: strictId, month: '2026-03' });
  const filters: RecordFilter[] = [
    {},
    { clientId },
    { clientId, projectId },
    { type: 'trip' },
    { status: 'draft' },
    { status: 'final' },
    { vehicleId },
    { clientId, type: 'trip', status: 'draft' },
  ];
  for (const filter of filters) {
    const month = { ...filter, from: '2026-03-01', to: '2026-03-31' };
    await listRecords(workspace, { filter });
    await listRecords(workspace, { filter: month, search: 'word muller' }, TODAY);
    await tallyRecords(workspace, month);
    await markDays(workspace, month);
    await tallyMatches(workspace, { filter: month, search: 'word' });
    await countDrafts(workspace, { filter });
    await sumSpending(workspace, month);
    await sumOtherDriving(workspace, month);
  }
  for (const statement of statements) {
    plans.push([statement, await workspace.plan(statement)]);
  }
});

const statementsWith = (step: RegExp) =>
  plans.filter(([, plan]) => plan.some((line) => step.test(line))).map(([statement]) => statement);

it('walks no growing table, but for the newest records up to a limit', () => {
  const walks = statementsWith(/^SCAN (?!settings|vehicles|json_each|records USING .*_by_date)/);
  const searchesNames =
    /^select "id" from "(clients|projects)" where instr|FROM "clients" WHERE \? COLLATE|from "clients"$/;
  expect(walks.filter(({ sql }) => !searchesNames.test(sql))).toEqual([]);
  const newest = statementsWith(/^SCAN records/).map(({ sql }) => sql);
  expect(newest).not.toEqual([]);
  for (const sql of newest) expect(sql).toMatch(/order by "records"."date" desc.* limit \?/);
});

it('never looks among all final records for a few', () => {
  for (const { params } of statementsWith(/records_by_status/)) expect(params).toContain('draft');
  expect(statementsWith(/records_by_status/)).not.toEqual([]);
});

it.each([
  'records_signed_for_client',
  'segments_with_readings',
  'corrections_by_entity',
  'segments_not_business',
  'one_timer',
])('uses the index %s', (index) =>
  expect(statementsWith(new RegExp(`INDEX ${index}`))).not.toEqual([]),
);
