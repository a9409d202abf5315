import { aRecord, aTimeEntry, TODAY } from '../../../test/builders';
import { fc } from '../../../test/properties';
import { AUCKLAND, BERLIN, localMoment, LOS_ANGELES, minutesOf, US } from '../../../test/zones';
import { createFormatter } from '../display/formatter';
import { hundredthsOfHours } from '../display/numbers';
import { clockOf, dayOf } from '../moments';
import { blankTimeEntry } from './blankRows';
import { findProblems } from './problems';
import { withUnread } from './rows';
import {
  clockChange,
  endsLater,
  entryZone,
  likelyAfternoon,
  likelyAfternoonShift,
  likelyLastNight,
  moveToDate,
  overlaps,
  setClock,
  setEndsNextDay,
  shiftsOf,
} from './time';
import { recordTotals } from './totals';
import type { JobRecord } from './types';

const format = createFormatter(US, 'en', 'km');
const hours = (record: JobRecord) => format.hours(recordTotals(record).minutes);
const problems = (record: JobRecord) => findProblems(record).map(({ code }) => code);

function typed(start: string, end: string, { date = TODAY, zone = BERLIN, breakMin = 0 } = {}) {
  const times = [{ ...blankTimeEntry('entry'), breakMin }];
  const started = setClock(
    aRecord({ clientId: 'client', date, times }),
    'entry',
    'start',
    minutesOf(start),
    zone,
  );
  return setClock(started, 'entry', 'end', minutesOf(end), zone);
}

const overnight = (record: JobRecord) => setEndsNextDay(record, record.times[0], true, BERLIN);

describe('net hours', () => {
  it.each([
    ['08:00', '12:30', 30, '4.00 h', []],
    ['08:00', '08:00', 0, '0.00 h', []],
    ['08:00', '08:30', 30, '0.00 h', []],
    ['08:00', '08:30', 31, '0.00 h', ['breakTooLong']],
    ['22:00', '24:00', 0, '2.00 h', []],
    ['22:00', '01:30', 0, '0.00 h', ['endBeforeStart']],
  ])('%s to %s less %i minutes is %s', (start, end, breakMin, expected, found) => {
    const record = typed(start, end, { breakMin });
    expect([hours(record), problems(record)]).toEqual([expected, found]);
  });

  it('adds minutes and rounds once: three entries of 50 minutes are 2.50 h', () => {
    const times = ['08', '09', '10'].map((hour) => aTimeEntry(`${hour}:00`, `${hour}:50`));
    expect(hours(aRecord({ times }))).toBe('2.50 h');
  });

  it('leaves out an entry whose break cannot be read', () => {
    const record = withUnread(typed('08:00', '12:00'), 'entry', 'breakMin', '3o');
    expect([hours(record), problems(record)]).toEqual(['0.00 h', ['unreadable']]);
  });

  it('equals exact arithmetic', () => {
    const shift = fc.tuple(fc.nat(1_439), fc.nat(900), fc.nat(120));
    fc.assert(
      fc.property(fc.array(shift), (shifts) => {
        const times = shifts.map(([start, net, breakMin]) =>
          aTimeEntry(`0:${start}`, `0:${start + net + breakMin}`, { breakMin }),
        );
        const exact = shifts.reduce((sum, [, net]) => sum + BigInt(net), 0n);
        const { minutes } = recordTotals(aRecord({ times }));
        expect([minutes, hundredthsOfHours(minutes)]).toEqual(
          [exact, (exact * 100n + 30n) / 60n].map(Number),
        );
      }),
    );
  });
});

describe('midnight', () => {
  it('makes 22:00 to 01:30 3.50 h on the start date, once confirmed', () => {
    const record = overnight(typed('22:00', '01:30'));
    expect([hours(record), record.date, problems(record)]).toEqual(['3.50 h', TODAY, []]);
    expect(endsLater(record, record.times[0])).toBe(true);
    expect(hours(setEndsNextDay(record, record.times[0], false, BERLIN))).toBe('0.00 h');
  });

  it('offers 17:00 for 08:00 to 5, and nothing for a night shift', () => {
    expect(likelyAfternoon(typed('08:00', '05:00').times[0])).toBe(minutesOf('17:00'));
    expect(likelyAfternoon(typed('22:00', '01:30').times[0])).toBeNull();
    expect(likelyAfternoon(typed('08:00', '09:00').times[0])).toBeNull();
  });

  it.each([
    ['01:00', '17:00', { start: 780, end: 1_020 }],
    ['01:00', '03:00', { start: 780, end: 900 }],
    ['06:00', '22:00', { start: 1_080, end: 1_320 }],
    ['05:00', '13:00', null],
    ['07:00', '11:00', null],
    ['08:00', '17:00', null],
    ['00:30', '03:00', null],
  ])('takes %s to %s on a 12-hour clock for %j', (start, end, meant) => {
    const record = typed(start, end);
    expect(likelyAfternoonShift(record, record.times[0])).toEqual(meant);
  });
});

describe('clock changes in Berlin', () => {
  it.each([
    ['2026-03-28', '7.00 h', 60],
    ['2026-10-24', '9.00 h', -60],
    ['2026-03-10', '8.00 h', 0],
  ])('22:00 to 06:00 from %s is %s', (date, expected, change) => {
    const record = overnight(typed('22:00', '06:00', { date }));
    expect([hours(record), clockChange(record.times[0])]).toEqual([expected, change]);
  });

  it('keeps a time that does not exist as text, and takes it up on a date where it does', () => {
    const record = typed('02:30', '06:00', { date: '2026-03-29' });
    expect([record.unread, problems(record)]).toEqual([{ 'entry:start': '2:30' }, ['unreadable']]);
    const moved = moveToDate(record, '2026-03-30', BERLIN);
    expect([hours(moved), problems(moved)]).toEqual(['3.50 h', []]);
  });

  it('takes the first occurrence of a repeated time', () => {
    const record = typed('02:30', '04:00', { date: '2026-10-25' });
    expect(record.times[0].start).toEqual({ at: Date.parse('2026-10-25T00:30Z'), offset: 120 });
    expect(hours(record)).toBe('2.50 h');
  });
});

describe('dates and time zones', () => {
  it.each([
    ['Los Angeles', LOS_ANGELES],
    ['Auckland', AUCKLAND],
  ])('keeps an entry of 2026-03-01 on that date in %s', (_, zone) => {
    const [{ start, end }] = typed('00:00', '23:59', { date: '2026-03-01', zone }).times;
    expect([dayOf(start!), dayOf(end!)]).toEqual(['2026-03-01', '2026-03-01']);
  });

  it('moves neither the start nor the zone when the end is edited abroad', () => {
    const record = typed('08:00', '12:00');
    const [entry] = record.times;
    const edited = setClock(record, 'entry', 'end', minutesOf('13:00'), entryZone(entry, AUCKLAND));
    expect(edited.times[0].start).toEqual(entry.start);
    expect([clockOf(edited.times[0].end!), hours(edited)]).toEqual([minutesOf('13:00'), '5.00 h']);
  });

  it.each([
    ['at home', BERLIN, '7.00 h'],
    ['abroad', LOS_ANGELES, '8.00 h'],
  ])('keeps the clock times when the date is changed %s', (_, zone, expected) => {
    const record = overnight(typed('22:00', '06:00'));
    const moved = moveToDate(record, '2026-03-28', zone);
    expect(shiftsOf(moved)).toEqual(shiftsOf(record));
    expect([dayOf(moved.times[0].start!), hours(moved)]).toEqual(['2026-03-28', expected]);
  });
});

it('notices overlapping entries, which do not block, and not those that only touch', () => {
  const morning = aTimeEntry('08:00', '12:00');
  const late = aTimeEntry('11:59', '13:00');
  expect(overlaps(morning, late)).toBe(true);
  expect(overlaps(morning, aTimeEntry('12:00', '13:00'))).toBe(false);
  expect(problems(aRecord({ clientId: 'client', times: [morning, late] }))).toEqual([]);
});

it.each([
  ['01:40', '22:30', '25:15', true],
  ['11:00', '22:30', '25:15', true],
  ['00:30', '21:00', '23:30', true],
  ['06:30', '08:00', '16:00', false],
  ['21:00', '22:30', '25:15', false],
])('at %s, takes %s to %s for last night: %s', (now, start, end, isLikely) => {
  const record = aRecord({ times: [aTimeEntry(start, end)] });
  expect(likelyLastNight(record, localMoment(`${TODAY} ${now}`))).toBe(isLikely);
});
