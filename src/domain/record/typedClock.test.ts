import { aRecord, aTimeEntry } from '../../../test/builders';
import { BERLIN, GERMANY, US } from '../../../test/zones';
import { clockKind, isBareClock } from '../input/clock';
import type { Region } from '../region';
import { blankTimeEntry } from './blankRows';
import { addRow, patchRow, withMarks } from './rows';
import { minutesInto, setEndsNextDay, type TimeEnd } from './time';
import { recordTotals } from './totals';
import {
  meantClock,
  withFlipped,
  withKind,
  withoutClock,
  withSameNight,
  withTypedClock,
} from './typedClock';
import type { JobRecord, TimeEntry } from './types';

/** Types as the Work tab does: key by key, into the last entry. */
function workTab(region: Region) {
  const { hour12 } = region;
  let record = aRecord({ clientId: 'client' });
  const last = () => record.times.at(-1)!;
  const tab = {
    type(which: TimeEnd, text: string) {
      const original = last();
      for (let keys = 1; keys <= text.length; keys += 1) {
        const typed = text.slice(0, keys);
        const kind = clockKind(which, (bare) => meantClock(record, last(), which, bare, hour12));
        const clock = kind.read(typed, region).value;
        record =
          clock === null
            ? withoutClock(record, original, which)
            : withTypedClock(
                record,
                original,
                { which, clock, isBare: isBareClock(typed) },
                hour12,
                BERLIN,
              );
      }
      return tab;
    },
    add(start: string, end: string) {
      record = addRow(record, 'times', blankTimeEntry(String(record.times.length)));
      return tab.type('start', start).type('end', end);
    },
    tap(edit: (record: JobRecord, entry: TimeEntry) => JobRecord) {
      record = edit(record, last());
      return tab;
    },
    confirm: () => tab.tap((draft, entry) => setEndsNextDay(draft, entry, true, BERLIN)),
    flip: (which: TimeEnd) =>
      tab.tap((draft, entry) => withFlipped(draft, entry, which, hour12, BERLIN)),
    /** The last entry in hours into the record's day, and the record's net hours. */
    hours: () => [
      ...[last().start!, last().end!].map((end) => minutesInto(record.date, end) / 60),
      recordTotals(record).minutes / 60,
    ],
  };
  return tab;
}

it.each([
  [GERMANY, '08:00', '5', [8, 17, 9]],
  [GERMANY, '8', '05', [8, 5, 0]],
  [GERMANY, '8', '1230', [8, 12.5, 4.5]],
  [GERMANY, '8', '8', [8, 20, 12]],
  [GERMANY, '18', '12', [18, 24, 6]],
  [GERMANY, '21', '1230', [21, 12.5, 0]],
  [GERMANY, '1', '3', [1, 3, 2]],
  [US, '130', '215', [13.5, 14.25, 0.75]],
  [US, '6', '12', [6, 12, 6]],
  [US, '12', '5', [12, 17, 5]],
  [US, '5', '9', [17, 21, 4]],
  [US, '05', '9', [5, 9, 4]],
  [US, '9 pm', '1230', [21, 0.5, 0]],
])('reads a pair %#: %j, %s to %s', (region, start, end, expected) => {
  expect(workTab(region).add(start, end).hours()).toEqual(expected);
});

it('starts at or after the end of the entry before, of the same kind', () => {
  expect(workTab(US).add('8', '12').add('1', '430').hours()).toEqual([13, 16.5, 7.5]);
  expect(workTab(GERMANY).add('8', '12').add('1', '430').hours()).toEqual([13, 16.5, 7.5]);
  expect(workTab(US).add('8', '5').add('7', '9').hours()).toEqual([19, 21, 11]);
  const helper = workTab(US)
    .add('8', '5')
    .add('', '')
    .tap((record, { id }) => patchRow(record, 'times', id, { kind: 'Helper' }));
  expect(helper.type('start', '8').type('end', '5').hours()).toEqual([8, 17, 18]);
});

it('reads bare times again when the kind is picked after them', () => {
  const tab = workTab(US).add('8', '5').add('8', '12');
  expect(
    tab.tap((record, entry) => withKind(record, entry, 'Helper', true, BERLIN)).hours(),
  ).toEqual([8, 12, 13]);
});

it('leaves overtime in the evening in which it was shown', () => {
  const tab = workTab(US).add('8', '4').add('6', '8');
  expect(
    tab.tap((record, entry) => withKind(record, entry, 'Overtime', true, BERLIN)).hours(),
  ).toEqual([18, 20, 10]);
});

it('gives hours alone back when a stray digit is deleted from Start', () => {
  const entry = { ...blankTimeEntry('a'), length: 60 };
  const stray = { which: 'start', clock: 540, isBare: true } as const;
  const typed = withTypedClock(aRecord({ times: [entry] }), entry, stray, false, BERLIN);
  expect(withoutClock(typed, entry, 'start').times).toEqual([entry]);
});

it('drops a suggested break with the last of its times', () => {
  const day = aRecord({ times: [aTimeEntry('8:00', '16:00', { breakMin: 30 })] });
  const suggested = withMarks(day, day.times[0].id, ['breakMin'], 'suggested');
  const half = withoutClock(suggested, suggested.times[0], 'start');
  expect(half.times[0].breakMin).toBe(30);
  expect(withoutClock(half, half.times[0], 'end').times[0].breakMin).toBeNull();
});

it('makes 9 PM to 1230 3.50 h once confirmed', () => {
  expect(workTab(US).add('9', '').flip('start').type('end', '1230').confirm().hours()).toEqual([
    21, 24.5, 3.5,
  ]);
});

it('takes a bare end along with a flipped start, and with no other change of the start', () => {
  expect(workTab(US).add('7', '9').flip('start').hours()).toEqual([19, 21, 2]);
  expect(workTab(US).add('5', '1').flip('start').hours()).toEqual([5, 13, 8]);
  expect(workTab(GERMANY).add('8', '5').type('start', '4').hours()).toEqual([4, 17, 13]);
  expect(workTab(GERMANY).add('', '5').type('start', '830').hours()).toEqual([8.5, 17, 8.5]);
  expect(workTab(GERMANY).add('8', '5').flip('end').confirm().hours()).toEqual([8, 29, 21]);
});

it('keeps "Ends next day" while it is needed, and no longer', () => {
  const night = () => workTab(GERMANY).add('22', '6').confirm();
  expect(night().type('start', '2130').hours()).toEqual([21.5, 30, 8.5]);
  expect(night().type('start', '030').hours()).toEqual([0.5, 6, 5.5]);
  expect(night().type('end', '2330').hours()).toEqual([22, 23.5, 1.5]);
  expect(workTab(GERMANY).add('22', '24').type('end', '130').hours()).toEqual([22, 1.5, 0]);
});

it('puts an early start into the night of the entry before it', () => {
  const split = workTab(GERMANY).add('22', '2345').add('030', '2');
  expect(split.hours()).toEqual([24.5, 26, 3.25]);
  expect(split.tap((record, entry) => withSameNight(record, entry, false, BERLIN)).hours()).toEqual(
    [0.5, 2, 3.25],
  );
  expect(workTab(GERMANY).add('2215', '130').confirm().add('2', '245').hours()).toEqual([
    26, 26.75, 4,
  ]);
  expect(workTab(US).add('22', '1145').add('1230', '2').hours()).toEqual([24.5, 26, 3.25]);
  expect(workTab(GERMANY).add('8', '19').add('5', '7').hours()).toEqual([5, 7, 13]);
});
