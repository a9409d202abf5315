import { aRecord } from '../../test/builders';
import { distinctNames } from './namesakes';
import { changesBetween } from './record/changes';
import { textValue } from './record/history';

const clients = [
  { id: 'elm', name: 'J. Smith', address: '4 Elm Road' },
  { id: 'mill', name: 'j. smith', address: '9 Mill Lane' },
  { id: 'nowak', name: 'Nowak', address: '1 High Street' },
].map((client) => ({ ...client, contactNote: '', builtIn: false, archived: false }));

it('adds the address only to a name that clients share', () => {
  expect([...distinctNames(clients).values()]).toEqual([
    'J. Smith · 4 Elm Road',
    'j. smith · 9 Mill Lane',
    'Nowak',
  ]);
});

it('tells namesakes apart in the history', () => {
  const before = aRecord({ clientId: 'elm' });
  const names = { clients, projects: [], vehicles: [] };
  expect(changesBetween(before, { ...before, clientId: 'mill' }, names)).toMatchObject([
    { oldValue: textValue('J. Smith · 4 Elm Road'), newValue: textValue('j. smith · 9 Mill Lane') },
  ]);
});
