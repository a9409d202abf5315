import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  breakSecureStore,
  buildWithoutSqlCipher,
  deviceFolder,
  fillDisk,
  freshDevice,
  loseKey,
} from '../../../test/device';
import { scanForBytes } from '../../../test/scanForBytes';
import { openNotes, storageContract, storeSecretAndControl } from '../../../test/storageContract';
import { keyStore } from '../crypto/keyStore';
import { databases } from '../database/databases';
import { files } from './files';

const databaseFolder = () => join(deviceFolder(), 'documents', 'SQLite');

beforeEach(freshDevice);

describe('the storage contract', () => {
  it.each(Object.entries(storageContract))('%s', (_, check) => check());
});

describe('storage on a phone', () => {
  it('leaves no plaintext in the database or its side files', async () => {
    const { key, notes } = await storeSecretAndControl('secret-marker', 'control-marker');
    expect(readdirSync(databaseFolder())).toEqual(['notes.db', 'notes.db-shm', 'notes.db-wal']);
    expect(scanForBytes(deviceFolder(), 'secret-marker')).toEqual([]);
    await notes.close();
    expect(scanForBytes(deviceFolder(), 'secret-marker')).toEqual([]);
    expect(scanForBytes(deviceFolder(), key)).toEqual([]);
    expect(scanForBytes(deviceFolder(), 'control-marker')).toHaveLength(1);
  });

  it('would show the same text in an unencrypted database', async () => {
    const notes = await openNotes();
    await notes.query("ATTACH ? AS plain KEY ''", [join(databaseFolder(), 'plain.db')]);
    await notes.add('secret-marker');
    await notes.execute('CREATE TABLE plain.note AS SELECT * FROM main.note');
    await notes.close();
    expect(scanForBytes(databaseFolder(), 'secret-marker')).toEqual(['plain.db']);
  });

  it('refuses to open in a build without SQLCipher', async () => {
    buildWithoutSqlCipher();
    await expect(openNotes()).rejects.toThrow('no SQLCipher');
    expect(scanForBytes(deviceFolder(), 'SQLite format')).toEqual([]);
  });

  it('removes the side files that a killed app left', async () => {
    await (await openNotes()).close();
    writeFileSync(join(databaseFolder(), 'notes.db-wal'), 'log');
    writeFileSync(join(databaseFolder(), 'notes.db-shm'), 'index');
    await databases.remove('notes.db');
    expect(readdirSync(databaseFolder())).toEqual([]);
  });

  it('reads on a full disk, refuses to write, and writes again once there is room', async () => {
    const notes = await openNotes();
    await notes.add('before');
    fillDisk(true);
    await expect(notes.add('during')).rejects.toThrow('disk is full');
    expect(await notes.bodies()).toEqual(['before']);
    fillDisk(false);
    await notes.add('after');
    expect(await notes.bodies()).toEqual(['before', 'after']);
    await notes.close();
  });

  it('keeps the old file and no part of the new one on a full disk', async () => {
    await files.write('photos/a', Uint8Array.of(1, 2));
    fillDisk(true);
    await expect(files.write('photos/a', Uint8Array.of(3, 4))).rejects.toThrow('ENOSPC');
    expect(await files.list('photos')).toEqual(['photos/a']);
    expect(await files.read('photos/a')).toEqual(Uint8Array.of(1, 2));
  });

  it('tells a broken secure store from a missing key', async () => {
    await keyStore.create();
    breakSecureStore(true);
    await expect(keyStore.read()).rejects.toThrow('not available');
    breakSecureStore(false);
    loseKey();
    expect(await keyStore.read()).toBeNull();
  });
});
