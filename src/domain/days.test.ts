import { execFileSync } from 'node:child_process';

import { periodRange } from './days';

it.each([
  ['thisWeek', 1, '2026-02-23', '2026-03-01'],
  ['thisWeek', 0, '2026-03-01', '2026-03-07'],
  ['lastWeek', 1, '2026-02-16', '2026-02-22'],
  ['thisMonth', 1, '2026-03-01', '2026-03-31'],
  ['lastMonth', 1, '2026-02-01', '2026-02-28'],
  ['thisYear', 1, '2026-01-01', '2026-12-31'],
] as const)(
  'on Sunday 2026-03-01, %s with weeks from day %i is %s to %s',
  (period, first, from, to) => {
    expect(periodRange(period, '2026-03-01', first)).toEqual({ from, to });
  },
);

// Jest cannot change its own time zone, so another process stands in for the phone.
const ON_THE_PHONE = `
  const { daysFrom, monthRange, shiftDay } = require('./days');
  const { createFormatter } = require('./display/formatter');
  const { dayOf, deviceZone, momentOn } = require('./moments');
  const early = momentOn('2026-03-01', 0, deviceZone);
  console.log(JSON.stringify([
    early.offset,
    dayOf(early),
    dayOf(momentOn('2026-03-01', 1439, deviceZone)),
    shiftDay('2026-03-01', 0),
    shiftDay('2026-03-01', 40),
    daysFrom('2026-03-01', '2026-04-10'),
    monthRange('2026-03').to,
    createFormatter({ locale: 'de-DE' }, 'de', 'km').day('2026-03-01', 'numeric'),
  ]));`;

it.each([
  ['America/Los_Angeles', -480],
  ['Pacific/Auckland', 780],
])('2026-03-01 stays so on a phone in %s', (TZ, offset) => {
  const printed = execFileSync(process.execPath, ['--require', 'tsx/cjs', '-e', ON_THE_PHONE], {
    cwd: `${process.cwd()}/src/domain`,
    env: { ...process.env, TZ },
  });
  const day = '2026-03-01';
  expect(JSON.parse(String(printed))).toEqual([
    offset,
    day,
    day,
    day,
    '2026-04-10',
    40,
    '2026-03-31',
    '01.03.2026',
  ]);
});
