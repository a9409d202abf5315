import { GERMANY, minutesOf, US } from '../../../test/zones';
import { clockKind, readClock } from './clock';

it.each([
  ['07:30', ['730', '7:30', '7.30', '0730', '7:30 am', '7,30', '7 30', '7h30', '7.30 Uhr', '٧:٣٠']],
  ['08:00', ['8', '08', '800', '8h', '8 a.m.', ' 8 ']],
  ['17:00', ['5pm', '5 PM', '5p', '17', '1700', '17:00 pm', '5:00\u202fPM']],
  ['12:00', ['12', '12pm']],
  ['00:30', ['030', '0:30', '12:30 am', '0:30 am']],
  ['01:23', ['123']],
])('reads %s from %j', (clock, texts) => {
  expect(texts.map((text) => readClock(text, 'start').value)).toEqual(
    texts.map(() => minutesOf(clock)),
  );
});

it.each(['25:00', '24:01', '7:60', '7:', '7:3', '7,5', '13am', '0pm', '12345', '-7', '8-17', 'x'])(
  'refuses %j',
  (text) =>
    expect(readClock(text, 'end')).toMatchObject({ value: null, fault: { code: 'notATime' } }),
);

it.each(['3h', '3 hours', '2,5 Std.'])('does not take %j for an end', (text) => {
  expect(readClock(text, 'end').fault?.code).toBe('lengthAsEnd');
});

it('takes 24:00 as an end only', () => {
  expect(readClock('24:00', 'end')).toEqual({ value: 1_440 });
  expect(readClock('24:00', 'start').fault?.code).toBe('midnightAsStart');
});

it('takes 12am as the end of the day only for an end', () => {
  expect(
    ['12am', '12:00 AM', '12:30am', '0:00'].map((text) => readClock(text, 'end').value),
  ).toEqual([1_440, 1_440, 30, 0]);
  expect(readClock('12am', 'start').value).toBe(0);
});

it('reads an empty field as no value', () => {
  expect(readClock(' ', 'start')).toEqual({ value: null });
});

it.each([US, GERMANY])('reads back every time that it shows in $locale', (region) => {
  const kind = clockKind('end');
  const all = Array.from({ length: 1_441 }, (_, minutes) => minutes);
  expect(all.map((minutes) => kind.read(kind.show(minutes, region), region).value)).toEqual(all);
});
