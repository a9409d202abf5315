import { aRecord, aSegment, aTimeEntry } from '../../../test/builders';
import { usualHours, usualVisits } from './usualDay';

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
