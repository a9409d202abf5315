import { PRIVATE_CLIENT_ID } from '@/domain/directory';
import { travelsDuringWork, withDriveClock } from '@/domain/record/driveTimes';
import { hoursByKind, TRAVEL, WORK } from '@/domain/record/hoursKinds';
import { headlineOf } from '@/domain/record/lifecycle';
import { moveTimerStart, pauseTimer, resumeTimer } from '@/domain/record/timer';
import { recordTotals } from '@/domain/record/totals';
import type { JobRecord, Segment } from '@/domain/record/types';
import { withClient, withQuickWay } from '@/domain/suggestions/marking';
import { stillToAsk } from '@/domain/tour/arrival';
import { stopLeftOpen } from '@/domain/tour/state';
import type { Destination } from '@/domain/tour/steps';

import { aRecord, aSegment, aTimeEntry, TODAY } from '../../../test/builders';
import { everyRecord, touring } from '../../../test/touring';
import {
  addClient,
  addFinal,
  addProject,
  addVehicle,
  freshWorkspace,
  type TestWorkspace,
} from '../../../test/workspace';
import { localMoment } from '../../../test/zones';
import { loadDirectory, setCountsTravel } from '../directory';
import { readSuggested } from '../memory/recall';
import { finalizeRecord } from '../records/commands';
import { changeSettings } from '../settings';
import { loadTourFacts } from './facts';
import { undoStep } from './steps';

let workspace: TestWorkspace;
let tour: ReturnType<typeof touring>;
let miller: Destination & { clientId: string };
let novak: typeof miller;
const yard = { kind: 'place', place: 'Yard' } as const;
const depot = { kind: 'place', place: 'Depot' } as const;

beforeEach(async () => {
  workspace = await freshWorkspace({ homeBase: 'Yard' });
  tour = touring(workspace);
  miller = { kind: 'client', clientId: await addClient(workspace, 'Miller', 'Mill Lane') };
  novak = { kind: 'client', clientId: await addClient(workspace, 'Novak') };
});

async function driveTo(at: Destination, answer?: Partial<Segment>) {
  await tour.take({ name: (await tour.state()).name === 'done' ? 'nextStop' : 'startDrive' });
  const receipt = await tour.take({ name: 'arrive', at }, 20);
  return answer ? tour.answer(answer) : receipt;
}
async function work(minutes: number) {
  await tour.take({ name: 'startWork' });
  await tour.take({ name: 'finishJob' }, minutes);
}
const day = async () =>
  (await everyRecord(workspace)).map((record) => {
    const { minutes, distance } = recordTotals(record);
    return [
      record.type,
      record.status,
      record.clientId,
      headlineOf(record),
      distance.km / 1_000,
      minutes,
    ];
  });

it('lands each drive of a day on the right record', async () => {
  await driveTo(miller, { distance: 12_000 });
  await work(90);
  await driveTo(novak, { distance: 5_000 });
  await driveTo(depot, { distance: 3_000, tripClass: 'business', purpose: 'Pipes' });
  await tour.take({ name: 'driveHome' });
  await tour.take({ name: 'arrive' }, 15);
  await tour.answer({ distance: 9_000 });

  expect(await day()).toEqual([
    ['combined', 'draft', miller.clientId, 'Yard → Mill Lane', 12, 90],
    ['trip', 'final', novak.clientId, 'Mill Lane → Novak', 5, 0],
    ['trip', 'final', PRIVATE_CLIENT_ID, 'Novak → Depot', 3, 0],
    ['trip', 'final', novak.clientId, 'Depot → Yard', 9, 0],
  ]);
  expect((await tour.state()).name).toBe('idle');
});

it('makes a known drive final on arrival, and takes that back for ten minutes', async () => {
  await addFinal(workspace, {
    date: '2026-03-02',
    clientId: miller.clientId,
    segments: [aSegment({ from: 'Yard', to: 'Depot' })],
  });
  const receipt = await driveTo(depot);
  expect(receipt).toMatchObject([{ after: { status: 'final', clientId: PRIVATE_CLIENT_ID } }]);
  await undoStep(workspace, receipt);
  expect(await tour.state()).toMatchObject({ name: 'driving', record: receipt[0].before });

  const given = await tour.take({ name: 'arrive', at: { ...depot, clientId: novak.clientId } });
  expect(given).toMatchObject([
    { after: { status: 'final', clientId: novak.clientId, segments: [{ purpose: 'Parts' }] } },
  ]);
  workspace.clock.advanceMinutes(11);
  await expect(undoStep(workspace, given)).rejects.toThrow('recordFinal');
});

it('undoes no step whose record has been edited since', async () => {
  await driveTo(miller);
  const receipt = await tour.take({ name: 'startWork' });
  await tour.editStop((record) => ({ ...record, workText: 'Valve' }));
  await expect(undoStep(workspace, receipt)).rejects.toThrow('changedSince');
});

it('keeps a drive for parts in its job, and counts as Travel only what is not work already', async () => {
  await setCountsTravel(workspace, { id: miller.clientId, countsTravel: true });
  await driveTo(miller, { distance: 12_000 });
  await tour.take({ name: 'startWork' });
  await driveTo(depot, { distance: 3_000 });
  await driveTo(miller);
  await tour.take({ name: 'finishJob' }, 20);

  expect(await day()).toEqual([
    ['combined', 'draft', miller.clientId, 'Yard → Mill Lane → Depot → Mill Lane', 18, 80],
  ]);
  expect(hoursByKind(await everyRecord(workspace))).toEqual([
    { kind: WORK, minutes: 60 },
    { kind: TRAVEL, minutes: 20 },
  ]);
});

it('ends a job at the departure, when that drive leads to another customer', async () => {
  await driveTo(miller, { distance: 12_000 });
  await tour.take({ name: 'startWork' });
  workspace.clock.advanceMinutes(60);
  await driveTo(novak, { distance: 5_000 });
  expect((await day()).map((line) => line.slice(3))).toEqual([
    ['Yard → Mill Lane', 12, 60],
    ['Mill Lane → Novak', 5, 0],
  ]);
});

it('ends a job at the departure for home or for another site, and not for parts from the yard', async () => {
  const [north, south] = [
    await addProject(workspace, miller.clientId, 'North'),
    await addProject(workspace, miller.clientId, 'South'),
  ];
  await driveTo({ ...miller, projectId: north }, { distance: 12_000 });
  await tour.take({ name: 'startWork' });
  await driveTo(yard);
  await driveTo({ ...miller, projectId: north });
  workspace.clock.advanceMinutes(20);
  await driveTo({ ...miller, projectId: south }, { to: 'South Road', distance: 5_000 });
  await tour.take({ name: 'startWork' });
  workspace.clock.advanceMinutes(30);
  await driveTo({ kind: 'home' }, { distance: 9_000 });

  expect(await day()).toEqual([
    ['combined', 'draft', miller.clientId, 'Yard → Mill Lane → Yard → Mill Lane', 36, 60],
    ['combined', 'draft', miller.clientId, 'Mill Lane → South Road', 5, 30],
    ['trip', 'final', miller.clientId, 'South Road → Yard', 9, 0],
  ]);
  expect((await everyRecord(workspace)).map(({ projectId }) => projectId)).toEqual([
    north,
    south,
    south,
  ]);
});

it('asks for the class of a drive in a pause, and gives the way back the same', async () => {
  await driveTo(miller, { distance: 12_000 });
  await tour.take({ name: 'startWork' });
  workspace.clock.advanceMinutes(60);
  await tour.editStop((job) => pauseTimer(job, workspace.clock.now()));
  const [{ after }] = await driveTo({ kind: 'place', place: 'Diner' });
  expect(stillToAsk(after!, [])).toEqual(['tripClass', 'distance']);
  await tour.answer({ distance: 2_000, tripClass: 'private' });
  const [{ after: back }] = await driveTo(miller);
  expect(back!.segments.map(({ tripClass, purpose }) => [tripClass, purpose])).toEqual([
    ['business', 'Visit'],
    ['private', ''],
    ['private', ''],
  ]);

  await tour.editStop((job) => resumeTimer(job, workspace.clock.now()));
  const [{ after: parts }] = await driveTo(yard);
  expect(parts!.segments.at(-1)).toMatchObject({ tripClass: 'business', distance: 12_000 });
  await driveTo(miller);
  await tour.editStop((job) => pauseTimer(job, workspace.clock.now()));
  const [{ after: lunchAtHome }] = await driveTo(yard);
  expect(stillToAsk(lunchAtHome!, [])).toEqual(['tripClass']);
  await tour.answer({ tripClass: 'private' });
  await driveTo(miller);
  await tour.take({ name: 'finishJob' });
  expect(await driveTo({ kind: 'home' })).toMatchObject([{ after: { clientId: miller.clientId } }]);
});

it('asks for the real arrival before hours of standing become final as Travel', async () => {
  await setCountsTravel(workspace, { id: miller.clientId, countsTravel: true });
  await driveTo(miller, { distance: 10_000 });
  await work(60);
  await finalizeRecord(workspace, (await tour.state()).record!.id);
  await tour.take({ name: 'driveHome' });
  const [{ after }] = await tour.take({ name: 'arrive' }, 6 * 60);
  expect([after!.status, stillToAsk(after!, [])]).toEqual(['draft', ['arrival']]);
  await tour.editStop((trip) =>
    withDriveClock(trip, trip.segments[0].id, 'arrival', 10 * 60 + 45, workspace.clock.zone),
  );
  await tour.take({ name: 'completeArrival' });
  expect((await day()).at(-1)).toEqual([
    'combined',
    'final',
    miller.clientId,
    'Mill Lane → Yard',
    10,
    25,
  ]);
});

it('takes a forgotten arrival back with the start of the work, so that no minute counts twice', async () => {
  await setCountsTravel(workspace, { id: miller.clientId, countsTravel: true });
  await tour.take({ name: 'startDrive' });
  await tour.take({ name: 'arrive', at: miller }, 120);
  await tour.take({ name: 'startWork' });
  const { now, zone } = workspace.clock;
  await tour.editStop((job) => moveTimerStart(job, 8 * 60, now(), zone));
  await tour.editStop((job) => moveTimerStart(job, 9 * 60 + 10, now(), zone));
  await tour.take({ name: 'finishJob' });
  expect(hoursByKind(await everyRecord(workspace))).toEqual([
    { kind: WORK, minutes: 110 },
    { kind: TRAVEL, minutes: 10 },
  ]);
  const [job] = await everyRecord(workspace);
  const late = withDriveClock(job, job.segments[0].id, 'arrival', 10 * 60, zone);
  expect([job, late].map(travelsDuringWork)).toEqual([false, true]);
});

it('starts a strict vehicle where it was left, or after the drive home that is added next morning', async () => {
  const defaultVehicleId = await addVehicle(workspace, { mode: 'strict', startOdo: 5_000 });
  await changeSettings(workspace, { defaultVehicleId });
  await driveTo(miller, { odoEnd: 5_012 });
  await work(60);
  const leftOpen = async () => stopLeftOpen(await loadTourFacts(workspace), workspace.clock.now());
  expect(await leftOpen()).toBeNull();

  await tour.take({ name: 'startDrive' }, 22 * 60);
  expect(await tour.state()).toMatchObject({ leg: { from: 'Mill Lane', odoStart: 5_012 } });
  await tour.take({ name: 'dropDrive' });
  await tour.take({ name: 'driveHome', retoldAfter: (await leftOpen())! });
  await tour.take({ name: 'arrive' });
  expect(await tour.answer({ odoEnd: 5_024 })).toMatchObject([
    { after: { date: TODAY, status: 'final' } },
  ]);
  expect(await leftOpen()).toBeNull();
  await tour.take({ name: 'startDrive' });
  expect(await tour.state()).toMatchObject({ leg: { from: 'Yard', odoStart: 5_024 } });
});

it('gives no customer the drive home from a private errand', async () => {
  await driveTo(miller, { distance: 12_000 });
  await driveTo({ kind: 'place', place: 'Gym' }, { distance: 2_000, tripClass: 'private' });
  expect(await driveTo({ kind: 'home' })).toMatchObject([
    { after: { clientId: PRIVATE_CLIENT_ID } },
  ]);
});

it('asks a strict vehicle for its end reading, even on a known route', async () => {
  await addFinal(workspace, {
    date: '2026-03-02',
    clientId: miller.clientId,
    segments: [aSegment({ from: 'Yard', to: 'Mill Lane' })],
  });
  await changeSettings(workspace, {
    defaultVehicleId: await addVehicle(workspace, { mode: 'strict', startOdo: 5_000 }),
  });
  const [{ after }] = await driveTo(miller);
  expect(stillToAsk(after!, (await loadDirectory(workspace)).vehicles)).toEqual(['odoEnd']);
  await tour.answer({ odoEnd: 5_013 });
  await tour.take({ name: 'nextStop' });
  expect(await tour.state()).toMatchObject({ leg: { from: 'Mill Lane', odoStart: 5_013 } });
});

it('invents no departure for an arrival without a start', async () => {
  await tour.take({ name: 'arrive', at: miller });
  expect(await tour.state()).toMatchObject({
    name: 'arrived',
    record: { segments: [{ from: 'Yard', departure: null, arrival: workspace.clock.now() }] },
  });
});

it('never counts the night of a drive or a job that was left open', async () => {
  await setCountsTravel(workspace, { id: miller.clientId, countsTravel: true });
  await tour.take({ name: 'startDrive' });
  const [{ after }] = await tour.take({ name: 'arrive', at: miller }, 22 * 60);
  expect([after!.date, stillToAsk(after!, [])]).toEqual([TODAY, ['distance', 'arrival']]);
  await tour.answer({ distance: 12_000 });
  expect(await tour.state()).toMatchObject({ name: 'arrived', record: { isRetold: true } });
  await driveTo(novak);
  await work(22 * 60);
  expect(await everyRecord(workspace)).toMatchObject([
    { status: 'final', times: [] },
    { times: [{ end: null, timer: null }] },
  ]);
});

it('goes on from a typed record of any date with its place, reading, vehicle and time', async () => {
  const [date, vehicleId] = ['2026-03-03', await addVehicle(workspace)];
  const typed = await addFinal(workspace, {
    date,
    clientId: miller.clientId,
    segments: [aSegment({ vehicleId, odoStart: 100, odoEnd: 112 })],
    times: [aTimeEntry('8:00', '10:30', { date })],
  });
  await tour.take({ name: 'nextStop', retoldAfter: typed });
  await tour.take({ name: 'arrive', at: novak });
  await tour.answer({ odoEnd: 120, arrival: localMoment(`${date} 10:50`) });
  await tour.take({ name: 'startWork' });
  expect((await tour.state()).record).toMatchObject({
    date,
    segments: [{ from: 'Site', vehicleId, odoStart: 112, departure: typed.times[0].end }],
    times: [{ start: localMoment(`${date} 10:50`), timer: null }],
  });
});

it('takes a second tap for nothing, and leaves nothing of a discarded drive', async () => {
  await tour.take({ name: 'startDrive' });
  expect(await tour.take({ name: 'startDrive' })).toEqual([]);
  await tour.take({ name: 'dropDrive' });
  expect(await day()).toEqual([]);
});

const suggestedFor = async (draft: JobRecord) =>
  (await workspace.db.read((sql) => readSuggested(sql, draft, workspace.clock.zone))).record;

it('takes the place, distance and Travel hours along when the wrong client was tapped', async () => {
  for (const [{ clientId }, to, distance] of [
    [miller, 'Mill Lane', 22_000],
    [novak, 'Novak', 14_000],
  ] as const)
    await addFinal(workspace, {
      date: '2026-03-02',
      clientId,
      segments: [aSegment({ from: 'Yard', to, distance })],
    });
  await setCountsTravel(workspace, { id: miller.clientId, countsTravel: true });
  await driveTo(novak);
  await work(60);
  const moved = await suggestedFor(withClient((await tour.state()).record!, miller.clientId));
  expect(moved).toMatchObject({
    segments: [{ to: 'Mill Lane', distance: 22_000 }],
    times: [{ kind: TRAVEL }, { kind: WORK }],
  });
  expect(await suggestedFor(withClient(moved, novak.clientId))).toMatchObject({
    segments: [{ to: 'Novak', distance: 14_000 }],
    times: [{ kind: WORK }],
  });
});

it("makes a usual day of the last client's call, and not of the drive home", async () => {
  await driveTo(novak, { distance: 5_000 });
  await driveTo(miller, { distance: 7_000 });
  await work(60);
  await finalizeRecord(workspace, (await tour.state()).record!.id);
  await driveTo({ kind: 'home' }, { distance: 9_000 });
  const blank = aRecord({ type: 'combined', date: '2026-03-11', clientId: miller.clientId });
  expect(await suggestedFor(withQuickWay(blank, { name: 'usual' }))).toMatchObject({
    segments: [{ from: 'Yard', to: 'Mill Lane', distance: 9_000, purpose: 'Visit' }],
  });
});

it('neither guesses a reading that was left out, nor moves its drive behind a later one', async () => {
  const defaultVehicleId = await addVehicle(workspace, { mode: 'strict', startOdo: 5_000 });
  await changeSettings(workspace, { defaultVehicleId });
  const [{ after: unread }] = await driveTo(depot);
  const [{ after: home }] = await driveTo({ kind: 'home' });
  expect(home!.segments[0].odoStart).toBeNull();
  await tour.answer({ odoStart: 5_007, odoEnd: 5_017, tripClass: 'private' });
  expect((await suggestedFor(unread!)).segments[0].odoStart).toBe(5_000);
});
