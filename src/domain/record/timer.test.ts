import { aRecord, signedBy, TODAY } from '../../../test/builders';
import { BERLIN, localMoment, minutesOf } from '../../../test/zones';
import { momentAt } from '../moments';
import { findProblems } from './problems';
import { patchRow } from './rows';
import { endsLater, setBreak, setClock, shiftsOf } from './time';
import {
  doubtAboutEnd,
  moveTimerStart,
  pauseTimer,
  resumeTimer,
  startTimer,
  stopTimer,
  stopTimerWithoutEnd,
  timedEntry,
  wasPausedOvernight,
  workedMs,
} from './timer';
import { recordTotals } from './totals';

const at = (clock: string) => localMoment(`${TODAY} ${clock}`);
const running = startTimer(aRecord({ clientId: 'client' }), 'entry', at('08:00'));

it('adds resumed pauses to the break, and ends at one that was never resumed', () => {
  const resumed = resumeTimer(pauseTimer(running, at('10:00')), at('10:15'));
  const paused = pauseTimer(pauseTimer(resumed, at('12:00')), at('12:10'));
  expect(workedMs(timedEntry(paused)!, at('12:20').at)).toBe(225 * 60_000);
  expect(shiftsOf(stopTimer(paused, at('12:30'), BERLIN))).toMatchObject([
    { start: 480, end: 720, breakMin: 15 },
  ]);
});

it('takes another start while it runs, but none that is yet to come', () => {
  const moved = moveTimerStart(running, 7 * 60 + 30, at('09:00'), BERLIN);
  expect(workedMs(timedEntry(moved)!, at('09:00').at)).toBe(90 * 60_000);
  expect(() => moveTimerStart(running, 9 * 60 + 1, at('09:00'), BERLIN)).toThrow('startNotPast');
  const paused = pauseTimer(running, at('08:30'));
  expect(() => moveTimerStart(paused, 8 * 60 + 45, at('09:00'), BERLIN)).toThrow('startNotPast');
});

it('keeps a break that was typed while it ran', () => {
  const paused = pauseTimer(patchRow(running, 'times', 'entry', { breakMin: 30 }), at('12:00'));
  expect(stopTimer(resumeTimer(paused, at('12:10')), at('13:00'), BERLIN).times[0].breakMin).toBe(
    40,
  );
});

it('ends at the pause when it is stopped the next morning', () => {
  const stopped = stopTimer(pauseTimer(running, at('14:00')), at('30:00'), BERLIN);
  expect(shiftsOf(stopped)).toMatchObject([{ start: 480, end: 840, breakMin: null }]);
});

it('drops the pauses after an end that is moved back, unless the break was typed', () => {
  const lunch = resumeTimer(pauseTimer(running, at('12:00')), at('12:45'));
  const open = stopTimerWithoutEnd(resumeTimer(pauseTimer(lunch, at('17:00')), at('19:00')));
  const endingAt = (clock: string, record = open) =>
    setClock(record, 'entry', 'end', minutesOf(clock), BERLIN);
  const breaks = ['20:00', '17:00', '12:15', '11:00'].map(
    (clock) => endingAt(clock, endingAt('01:00')).times[0].breakMin,
  );
  expect(breaks).toEqual([165, 45, 15, null]);
  expect(recordTotals(endingAt('17:00')).minutes).toBe(495);
  expect(endingAt('11:00', setBreak(open, 'entry', 20)).times[0].breakMin).toBe(20);
});

it.each([
  ['17:00', '31:00', true],
  ['23:50', '24:20', false],
  ['09:00', '18:00', false],
])("takes a pause from %s to %s for the end of the day's work: %s", (from, to, expected) => {
  expect(wasPausedOvernight(pauseTimer(running, at(from)), at(to))).toBe(expected);
});

it('leaves no entry when it is stopped at once', () => {
  expect(stopTimer(running, momentAt(at('08:00').at + 59_000, BERLIN), BERLIN).times).toEqual([]);
});

it('starts once on a double tap', () => {
  expect(startTimer(running, 'other', at('08:00'))).toBe(running);
});

it('leaves hours that agree with the clock times it shows', () => {
  const started = startTimer(aRecord(), 'entry', momentAt(at('08:00').at + 50_000, BERLIN));
  const stopped = stopTimer(started, momentAt(at('09:00').at + 10_000, BERLIN), BERLIN);
  expect(recordTotals(stopped).minutes).toBe(60);
});

it('ends on the next day when it is stopped past midnight', () => {
  const stopped = stopTimer(running, at('25:00'), BERLIN);
  expect([stopped.date, endsLater(stopped.times[0])]).toEqual([TODAY, true]);
});

it('leaves the end to the user when the clock was set back', () => {
  expect(doubtAboutEnd(running, at('07:00'), BERLIN)).toBe('clockSetBack');
  expect(stopTimer(running, at('07:00'), BERLIN).times).toMatchObject([
    { start: at('08:00'), end: null },
  ]);
});

it('keeps the second occurrence of a repeated time when the other end is edited', () => {
  const started = startTimer(
    aRecord({ date: '2026-10-25' }),
    'entry',
    localMoment('2026-10-25 01:00'),
  );
  const stopped = stopTimer(started, momentAt(Date.parse('2026-10-25T01:30Z'), BERLIN), BERLIN);
  expect(recordTotals(stopped).minutes).toBe(150);
  expect(
    recordTotals(setClock(stopped, 'entry', 'start', minutesOf('00:30'), BERLIN)).minutes,
  ).toBe(180);
});

it('must be stopped before signing or Finalize', () => {
  expect(findProblems(running)).toMatchObject([{ code: 'timerRunning' }]);
  expect(() => signedBy('Signer', running)).toThrow('timerRunning');
});
