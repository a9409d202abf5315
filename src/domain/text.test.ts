import { fold, matching, withoutControls } from './text';

it.each([
  ['Müller', 'muller'],
  ['Mu\u0308ller', 'muller'],
  ['Łódź', 'lodz'],
  ['ИВАНОВ', 'иванов'],
  ['  Große   Straße ', 'grosse strasse'],
  ['İzmir', 'izmir'],
  ['O’Brien', "o'brien"],
])('compares %j as %j', (text, folded) => expect(fold(text)).toBe(folded));

it('matches every typed word, and puts what begins with them first', () => {
  const names = ['Bäckerei Müller', 'Meier', 'Müller Bau'];
  expect(matching(names, 'muller', fold)).toEqual(['Müller Bau', 'Bäckerei Müller']);
  expect(matching(names, 'MÜL back', fold)).toEqual(['Bäckerei Müller']);
});

it.each([
  ['mueller', ['Müller', 'Mueller']],
  ['Müller', ['Müller', 'Mueller']],
  ['Schröder', ['Schroeder']],
  ['SCHRO\u0308DER', ['Schroeder']],
  ['nym, 3x1,5.', ['NYM 3x1,5']],
  ['1.5', ['NYM 3x1,5']],
  ['joe', ['Joe']],
  ['omalley', ['O’Malley']],
])('finds for %j the spellings %j', (typed, found) => {
  const names = ['Müller', 'Mueller', 'NYM 3x1,5', 'Joe', 'John', 'Schroeder', 'O’Malley'];
  expect(matching(names, typed, fold).sort()).toEqual(found.sort());
});

it('drops control characters, and keeps the text after them, its lines and its emoji', () => {
  expect(withoutControls('a\0b\u0007\u001b\u007f\u009fc\td\ne\vf 👩‍🔧')).toBe('abc\td\ne f 👩‍🔧');
});
