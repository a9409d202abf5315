import { freshDevice } from '../../../test/device';
import { databases } from './databases';
import { keepingStatements, MOST_KEPT } from './keptStatements';

function counting() {
  const prepared: string[] = [];
  const open = new Set<object>();
  const connection = keepingStatements(
    async (sql) => {
      const statement = { run: async () => [], finalize: async () => void open.delete(statement) };
      prepared.push(sql);
      open.add(statement);
      return statement;
    },
    async () => {},
  );
  return { ...connection, prepared, open };
}

it('compiles a statement once, drops the longest unused, and frees all at the close', async () => {
  const { query, close, prepared, open } = counting();
  for (let index = 0; index < 2 * MOST_KEPT; index += 1) {
    await query('often', []);
    await query(`once ${index}`, []);
  }
  expect(prepared.filter((sql) => sql === 'often')).toHaveLength(1);
  await Promise.all([query('often', []), query('often', [])]);
  expect(open.size).toBe(MOST_KEPT);
  await close();
  expect(open.size).toBe(0);
});

it('answers rightly after a failure, side by side, and after the table has changed', async () => {
  freshDevice();
  const { query, execute, close } = (await databases.open('kept.db', 'ab'.repeat(32)))!;
  await execute('CREATE TABLE notes (text UNIQUE)');
  const add = (text: string) => query('INSERT INTO notes (text) VALUES (?)', [text]);
  const find = (text: string) => query('SELECT * FROM notes WHERE text = ?', [text]);
  await add('a');
  await expect(add('a')).rejects.toThrow('UNIQUE');
  await add('b');
  expect(await Promise.all([find('a'), find('b')])).toEqual([[['a']], [['b']]]);
  await execute('DROP TABLE notes; CREATE TABLE notes (text, size DEFAULT 1)');
  await add('c');
  expect(await find('c')).toEqual([['c', 1]]);
  await close();
});
