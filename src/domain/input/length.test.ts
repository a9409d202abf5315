import { GERMANY, US } from '../../../test/zones';
import { breakKind, hoursKind } from './length';

describe.each([US, GERMANY])('in $locale', (region) => {
  it.each([
    ['2', 120],
    ['2,5', 150],
    ['2.5', 150],
    ['2:30', 150],
    ['2h30', 150],
    ['2 Std. 30 Min.', 150],
    ['90 min', 90],
    ['3h', 180],
    ['0,83', 50],
    ['2.30', 'hoursOrMinutes'],
    ['0', 'aboveZero'],
    ['230', 'tooLarge'],
    ['2:3', 'notANumber'],
    ['2:', 'notANumber'],
    ['h', 'notANumber'],
  ])('reads %j as hours: %j', (text, expected) => {
    const { value, fault } = hoursKind.read(text, region);
    expect(fault?.code ?? value).toBe(expected);
  });

  it.each([
    ['1 hour', 60],
    ['0,5h', 30],
    ['0:45', 45],
    ['45', 45],
  ])('reads %j as a break of %i', (text, minutes) => {
    expect(breakKind.read(text, region).value).toBe(minutes);
  });

  it('reads back every length that it shows', () => {
    const all = Array.from({ length: 1_440 }, (_, index) => index + 1);
    expect(
      all.map((minutes) => hoursKind.read(hoursKind.show(minutes, region), region).value),
    ).toEqual(all);
  });
});
