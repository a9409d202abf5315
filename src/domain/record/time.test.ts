import { aRecord, aTimeEntry, TODAY } from '../../../test/builders';
import { fc } from '../../../test/properties';
import { AUCKLAND, BERLIN, localMoment, LOS_ANGELES, minutesOf, US } from '../../../test/zones';
import { sumOf } from '../arithmetic';
import { createFormatter } from '../display/formatter';
import { hundredthsOfHours } from '../display/numbers';
import { clockOf, dayOf } from '../moments';
import { blankTimeEntry } from './blankRows';
import { changesBetween } from './changes';
import { excludeEachOther, hoursByKind, TRAVEL, WORK } from './hoursKinds';
import { findProblems } from './problems';
import { patchRow, withUnread } from './rows';
import {
  clockChange,
  endsLater,
  entryZone,
  moveToDate,
  overlaps,
  setClock,
  setEndsNextDay,
  setLength,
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
    expect(endsLater(record.times[0])).toBe(true);
    expect(hours(setEndsNextDay(record, record.times[0], false, BERLIN))).toBe('0.00 h');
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

it('keeps the length of an entry that crossed time zones when its date changes', () => {
  const flight = {
    ...aTimeEntry('10:00', '12:00'),
    end: localMoment(`${TODAY} 12:00`, LOS_ANGELES),
  };
  const record = aRecord({ times: [flight] });
  for (const zone of [BERLIN, LOS_ANGELES])
    expect([hours(record), hours(moveToDate(record, '2026-03-12', zone))]).toEqual([
      '10.00 h',
      '10.00 h',
    ]);
});

describe('the history', () => {
  const changes = (before: JobRecord, after: JobRecord) =>
    changesBetween(before, after, { clients: [], projects: [], vehicles: [] });

  it('has the hours that a new date changes', () => {
    const record = overnight(typed('22:00', '06:00'));
    expect(changes(record, moveToDate(record, '2026-03-28', BERLIN))).toMatchObject([
      { field: 'date' },
      { field: 'length', oldValue: [{ minutes: 480 }], newValue: [{ minutes: 420 }] },
    ]);
  });

  it('says which of two entries changed', () => {
    const record = aRecord({ times: [aTimeEntry('8:00', '12:00'), aTimeEntry('13:00', '16:00')] });
    const changed = patchRow(record, 'times', record.times[1].id, { kind: TRAVEL });
    expect(changes(record, changed)).toMatchObject([
      { entity: 'time', subject: '2', field: 'kind' },
    ]);
  });
});

it('counts an entry of hours alone, which has no clock times and loses its length to one', () => {
  const record = setLength(typed('08:00', '09:00', { breakMin: 15 }), 'entry', 180);
  expect([hours(record), problems(record)]).toEqual(['3.00 h', []]);
  expect(moveToDate(record, '2026-03-29', BERLIN).times).toMatchObject([
    { start: null, end: null, breakMin: null, length: 180 },
  ]);
  expect(setClock(record, 'entry', 'start', 480, BERLIN).times[0].length).toBeNull();
});

it.each([
  [WORK, TRAVEL, true],
  ['Helper', 'helper', true],
  [WORK, 'Helper', false],
  ['Helper', 'Overtime', false],
])('compares %s with %s for overlaps: %s', (a, b, expected) => {
  expect(excludeEachOther(a, b)).toBe(expected);
});

it('has kinds of hours that always add up to the net hours', () => {
  const entry = fc
    .tuple(
      fc.constantFrom(WORK, TRAVEL, 'Helper', 'helper', 'Work'),
      fc.nat(1_439),
      fc.nat(2_000),
      fc.nat(90),
      fc.boolean(),
    )
    .map(([kind, start, end, breakMin, isAlone]) =>
      isAlone
        ? { ...blankTimeEntry('alone'), kind, length: start }
        : { ...aTimeEntry(`0:${start}`, `0:${end}`, { breakMin }), kind },
    );
  fc.assert(
    fc.property(fc.array(fc.array(entry, { maxLength: 4 }), { maxLength: 3 }), (lists) => {
      const records = lists.map((times) => aRecord({ times }));
      const sums = hoursByKind(records);
      expect(sumOf(sums, ({ minutes }) => minutes)).toBe(
        sumOf(records, (record) => recordTotals(record).minutes),
      );
      expect(sums.length).toBeLessThanOrEqual(3);
    }),
  );
});
