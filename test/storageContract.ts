/**
 * What storage must do on every platform. Each case starts on an empty device. The imports
 * resolve to the phone's files in Jest, and to their twins when bundled for a browser.
 */
import { newId } from '@/platform/crypto/ids';
import { keyStore } from '@/platform/crypto/keyStore';
import { databases } from '@/platform/database/databases';
import { files } from '@/platform/storage/files';
import { instanceLock } from '@/platform/storage/instanceLock';
import { preferences } from '@/platform/storage/preferences';

import { expectRefusal, expectSame } from './contractChecks';

const KEY = '1f'.repeat(32);
const OTHER_KEY = '2e'.repeat(32);

/** Adds 6 MB, so that SQLite must write pages out before the transaction ends. */
export const OVERFLOW_THE_CACHE = `PRAGMA cache_size = 50;
  WITH RECURSIVE counted(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counted WHERE n < 3000)
  INSERT INTO note (body) SELECT hex(randomblob(1000)) FROM counted`;

export async function openNotes(key = KEY, name = 'notes.db') {
  const notes = await databases.open(name, key);
  if (!notes) throw new Error('The key was refused.');
  await notes.execute(
    'CREATE TABLE IF NOT EXISTS note (id INTEGER PRIMARY KEY, body TEXT, amount INTEGER)',
  );
  return {
    ...notes,
    add: (body: string) => notes.query('INSERT INTO note (body) VALUES (?)', [body]),
    bodies: async () => (await notes.query('SELECT body FROM note ORDER BY id', [])).flat(),
  };
}

function withNotes(check: (notes: Awaited<ReturnType<typeof openNotes>>) => Promise<void>) {
  return async () => {
    const notes = await openNotes();
    await check(notes);
    await notes.close();
  };
}

/** Stores `secret` under a new device key, and `control` where nothing is encrypted. */
export async function storeSecretAndControl(secret: string, control: string) {
  const key = await keyStore.create();
  const notes = await openNotes(key);
  await notes.add(secret);
  await notes.query('UPDATE note SET body = body || ?', [' changed']);
  await files.write('control/plain', new TextEncoder().encode(control));
  return { key, notes };
}

export const storageContract: Record<string, () => Promise<void>> = {
  async 'keeps committed rows, and only those, when reopened'() {
    const notes = await openNotes();
    await notes.execute("BEGIN; INSERT INTO note (body) VALUES ('kept'); COMMIT");
    await notes.execute("BEGIN; INSERT INTO note (body) VALUES ('undone'); ROLLBACK");
    await notes.execute("BEGIN; INSERT INTO note (body) VALUES ('unfinished')");
    await notes.close();
    await withNotes(async (reopened) => expectSame(await reopened.bodies(), ['kept']))();
  },

  async 'rolls back and commits transactions larger than its cache'() {
    await withNotes(async (notes) => {
      await notes.add('kept');
      await notes.execute(`BEGIN; UPDATE note SET body = ''; ${OVERFLOW_THE_CACHE}; ROLLBACK`);
      expectSame(await notes.bodies(), ['kept']);
      await notes.execute(`BEGIN; ${OVERFLOW_THE_CACHE}; COMMIT`);
    })();
    await withNotes(async (notes) => {
      expectSame(await notes.query('SELECT count(*) FROM note', []), [[3001]]);
      expectSame(await notes.query('PRAGMA integrity_check', []), [['ok']]);
    })();
  },

  async 'answers null to a wrong key and harms nothing'() {
    await withNotes(async (notes) => void (await notes.add('kept')))();
    expectSame(await databases.open('notes.db', OTHER_KEY), null);
    await withNotes(async (notes) => expectSame(await notes.bodies(), ['kept']))();
  },

  async 'refuses a malformed key and creates nothing'() {
    for (const key of ['', 'password', KEY.slice(1), `${KEY}'`]) {
      await expectRefusal(databases.open('notes.db', key), '64 hex digits');
    }
    expectSame(await databases.exists('notes.db'), false);
  },

  async 'removes a database, so that its name can take a new key'() {
    await databases.remove('notes.db');
    await withNotes(async (notes) => void (await notes.add('gone')))();
    expectSame(await databases.exists('notes.db'), true);
    await databases.remove('notes.db');
    expectSame(await databases.exists('notes.db'), false);
    const fresh = await openNotes(OTHER_KEY);
    expectSame(await fresh.bodies(), []);
    await fresh.close();
  },

  'keeps two open databases apart': withNotes(async (first) => {
    const second = await openNotes(OTHER_KEY, 'other.db');
    await Promise.all([first.add('first'), second.add('second')]);
    expectSame([await first.bodies(), await second.bodies()], [['first'], ['second']]);
    await second.close();
    await databases.remove('other.db');
    expectSame(await first.bodies(), ['first']);
  }),

  'stores whole numbers up to 2^53 as integers': withNotes(async (notes) => {
    const safe = Number.MAX_SAFE_INTEGER;
    for (const amount of [0, -1, 2 ** 31, -(2 ** 31) - 1, 1774742400123, safe, -safe, 2 ** 53]) {
      const insert = 'INSERT INTO note (amount) VALUES (?) RETURNING id';
      const [id] = (await notes.query(insert, [amount])).flat();
      const read = 'SELECT amount, typeof(amount) FROM note WHERE id = ?';
      expectSame(await notes.query(read, [id]), [[amount, 'integer']]);
    }
    expectSame(await notes.query('SELECT ?, ?', [2.5, null]), [[2.5, null]]);
  }),

  'stores text as it was given': withNotes(async (notes) => {
    const texts = [
      '',
      '007',
      'Müller, Łódź, Иванов 👷🏽‍♀️',
      `'; DROP TABLE note; -- "?" \\`,
      'a\r\n\tb\u0001\u001b\u007f\u2028',
      '\uFEFFpasted from a file with a byte-order mark',
      'long '.repeat(20_000),
    ];
    for (const text of texts) await notes.add(text);
    expectSame(await notes.bodies(), texts);
  }),

  'returns every column in order, whatever its name': withNotes(async (notes) => {
    for (const body of ['a', 'b', 'c']) await notes.add(body);
    const join = `SELECT later.id, later.body, note.id, note.body
      FROM note JOIN note later ON later.id = note.id + ? ORDER BY note.id DESC`;
    expectSame(await notes.query(join, [1]), [
      [3, 'c', 2, 'b'],
      [2, 'b', 1, 'a'],
    ]);
    expectSame(await notes.query("SELECT 'x', 7, 1, 7", []), [['x', 7, 1, 7]]);
  }),

  "rejects with SQLite's message and stays usable": withNotes(async (notes) => {
    await notes.execute(`CREATE TRIGGER guard BEFORE DELETE ON note BEGIN
      SELECT RAISE(ABORT, 'notes are forever'); END`);
    await notes.add('kept');
    await expectRefusal(notes.query('DELETE FROM note', []), 'notes are forever');
    await expectRefusal(notes.execute('DELETE FROM note'), 'notes are forever');
    await expectRefusal(notes.query('SELECT * FROM absent', []), 'no such table: absent');
    await expectRefusal(notes.query('INSERT INTO note (id) VALUES (?)', [1]), 'UNIQUE constraint');
    expectSame(await notes.bodies(), ['kept']);
  }),

  'waits for the disk at each commit': withNotes(async (notes) => {
    expectSame(await notes.query('PRAGMA synchronous', []), [[2]]);
  }),

  async 'has no key until one is made, and then keeps the latest'() {
    expectSame(await keyStore.read(), null);
    const [first, second] = [await keyStore.create(), await keyStore.create()];
    expectSame([/^[0-9a-f]{64}$/.test(second), first === second], [true, false]);
    expectSame(await keyStore.read(), second);
  },

  async 'writes, replaces, lists and removes files'() {
    const read = async (path: string) => (await files.read(path))?.join() ?? null;
    expectSame([await read('photos/a'), await files.list('photos')], [null, []]);
    await files.write('photos/a', Uint8Array.of(1, 2, 3));
    await files.write('photos/a', Uint8Array.of(9, 0, 255, 9).subarray(1, 3));
    await files.write('photos/b', new Uint8Array());
    await files.write('photos/deeper/c', Uint8Array.of(1));
    await files.write('photos-old/d', Uint8Array.of(1));
    expectSame([await read('photos/a'), await read('photos/b')], ['0,255', '']);
    expectSame((await files.list('photos')).sort(), ['photos/a', 'photos/b']);
    await files.remove('photos/a');
    await files.remove('photos/a');
    expectSame([await read('photos/a'), await files.list('photos')], [null, ['photos/b']]);
  },

  async 'remembers preferences'() {
    expectSame(await preferences.read('filter'), null);
    await preferences.write('filter', 'trip');
    expectSame(await preferences.read('filter'), 'trip');
  },

  async 'grants the only window its claim, however often it asks'() {
    expectSame(await Promise.all([instanceLock.claim(), instanceLock.claim()]), [true, true]);
  },

  async 'makes distinct version 4 ids'() {
    const ids = Array.from({ length: 50 }, newId);
    const uuid = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;
    expectSame(new Set(ids.filter((id) => uuid.test(id))).size, 50);
  },
};
