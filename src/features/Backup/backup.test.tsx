import { readdirSync } from 'node:fs';

import { Platform } from 'react-native';

import { readParts } from '../../../test/backupReader';
import { backupOf, PASSWORD } from '../../../test/backups';
import { chooseDocumentNext, chooseFolderNext, sharedFiles } from '../../../test/device';
import { device } from '../../../test/fakes/deviceState';
import { find, installApp, press, see, settle, type } from '../../../test/phoneApp';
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
  expect(device.wakeLocks).toBe(1);
  await see('Your backup is ready');
  await settle();
  expect(device.wakeLocks).toBe(0);
  await press('Share or save');
  await find('Done');

  const [{ name, bytes }] = sharedFiles();
  expect(bytes.readUInt32BE(12)).toBe(600_000);
  const rowsOf = (parts: ReturnType<typeof readParts>) =>
    parts.flatMap(({ frame }) => frame.rows ?? frame.length ?? []);
  expect(rowsOf(readParts(bytes, 'another password'))).toEqual(rowsOf(readParts(backup, PASSWORD)));

  if (Platform.OS === 'android') {
    const folder = chooseFolderNext();
    await press('Save to folder');
    await see(`Saved as ${name}`);
    expect(readdirSync(folder)).toEqual([name]);
  }
  await press('Done');
  await see(/^Last backup: (?!03\/10\/2026)/);
});
