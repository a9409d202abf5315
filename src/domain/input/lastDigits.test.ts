import { GERMANY } from '../../../test/zones';
import { endReadingKind } from './lastDigits';

const read = (start: number | null, text: string) =>
  endReadingKind('km', start).read(text, GERMANY);

it.each([
  [154_700, '754', 154_754],
  [154_700, '54', 154_754],
  [154_980, '012', 155_012],
  [154_700, '200', 155_200],
  [154_700, '154.754', 154_754],
  [999, '754', 754],
  [null, '754', 754],
])('after a start of %s, reads %s as %i', (start, text, value) => {
  expect(read(start, text)).toEqual({ value });
});

it('refuses last digits that would make a drive of over 500', () => {
  expect(read(154_700, '201').fault).toEqual({
    code: 'lastDigitsTooFar',
    params: { limit: 500, unit: 'km' },
  });
});
