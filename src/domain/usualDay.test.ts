import { aRecord, aSegment, aTimeEntry } from '../../test/builders';
import { standingIn, usualHours, usualVisits, withStanding } from './usualDay';

const visit = (start: string, end: string, segment = {}) =>
  aRecord({
    times: [aTimeEntry(start, end)],
    segments: [aSegment({ distance: 7_000, ...segment })],
  });
const call = (start: string, end: string) => aRecord({ times: [aTimeEntry(start, end)] });

it('is an ordinary day, though the last one was a night call or had a slip', () => {
  const day = visit('07:00', '15:30', { purpose: 'Wiring' });
  const night = visit('22:30', '25:15', { purpose: 'Emergency' });
  const slip = visit('07:00', '15:30', { purpose: 'Wiring', distance: 367_000 });
  for (const records of [
    [night, day],
    [slip, night, day, day],
  ]) {
    expect(usualVisits(records)).toMatchObject([
      { routes: [{ purpose: 'Wiring', distance: 7_000 }], shifts: [{ start: 420, end: 930 }] },
    ]);
  }
});

it("never joins a visit's drive to a call's hours", () => {
  const records = [call('16:00', '17:00'), visit('14:00', '17:00')];
  expect(usualVisits(records)).toMatchObject([{ shifts: [{ start: 840, end: 1_020 }] }]);
  expect(usualHours(records)).toMatchObject([{ start: 960, end: 1_020 }]);
});

it('brings the project and the references that every job had, and replaces nothing', () => {
  const job = (claimRef: string, projectId = 'roof') =>
    aRecord({ projectId, orderRef: 'O-1', claimRef });
  const filled = (earlier: ReturnType<typeof job>[], own = {}) =>
    withStanding(aRecord(own), standingIn(earlier));
  const twice = [job('C-1'), job('C-2')];
  expect(filled(twice)).toMatchObject({ projectId: 'roof', orderRef: 'O-1', claimRef: '' });
  expect(filled(twice, { orderRef: 'O-9' }).orderRef).toBe('O-9');
  expect(filled([job('C-1')])).toMatchObject({ projectId: 'roof', orderRef: '', claimRef: '' });
  expect(filled([job(''), job('', 'cellar')])).toMatchObject({ projectId: null, orderRef: '' });
});
