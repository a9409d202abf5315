import { fold, matching } from './text';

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
  ['1.5', ['NYM 3x1,5']],
  ['joe', ['Joe']],
  ['omalley', ['O’Malley']],
])('finds for %j the spellings %j', (typed, found) => {
  const names = ['Müller', 'Mueller', 'NYM 3x1,5', 'Joe', 'John', 'O’Malley'];
  expect(matching(names, typed, fold).sort()).toEqual(found.sort());
});
