import { pbkdf2Sync } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { readParts } from '../../../test/backupReader';
import { backupOf, PASSWORD } from '../../../test/backups';
import { chooseDocumentNext, chooseFolderNext, sharedFiles } from '../../../test/device';
import { find, installApp, press, see, type } from '../../../test/phoneApp';
import { addSampleData } from '../../../test/sampleData';
import { closeWorkspace, freshWorkspace } from '../../../test/workspace';

it('restores a backup on a new phone, and makes one of its own', async () => {
  const oldPhone = await freshWorkspace();
  await addSampleData(oldPhone);
  const backup = await backupOf(oldPhone);
  await closeWorkspace();

  await installApp();
  // The picker is cancelled the first time.
  await press('Restore backup');
  chooseDocumentNext(backup);
  await press('Restore backup');
  await type('Password', 'not the password');
  await press('Restore backup');
  await see('Wrong password or damaged file');
  await type('Password', PASSWORD);
  await press('Restore backup');
  await find('Records: 0 now, 3 in the backup', 'group');
  await press('Confirm');
  await see(/Measured the roof/);

  await press('Settings');
  await see(/^Last backup: 03\/10\/2026/);
  await press('Backup & Restore');
  await press('Create backup');
  await type('Password', 'another password');
  await type('Repeat password', 'another password');
  await press('Create backup');
  await find('Step 1 of 2: Processing your password', 'progressbar');
  await screen.findByText('Your backup is ready', {}, { timeout: 240_000, interval: 1_000 });
  await press('Share or save');
  await find('Done');

  const [{ name, bytes }] = sharedFiles();
  const key = pbkdf2Sync('another password', bytes.subarray(20, 52), 600_000, 32, 'sha256');
  const rowsOf = (parts: ReturnType<typeof readParts>) =>
    parts.flatMap(({ frame }) => frame.rows ?? frame.length ?? []);
  expect(rowsOf(readParts(bytes, new Uint8Array(key)))).toEqual(
    rowsOf(readParts(backup, PASSWORD)),
  );

  if (Platform.OS === 'android') {
    const folder = chooseFolderNext();
    await press('Save to folder');
    await see(`Saved as ${name}`);
    expect(readdirSync(folder)).toEqual([name]);
  }
  await press('Done');
  await see(/^Last backup: (?!03\/10\/2026)/);
});
