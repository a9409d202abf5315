/** The tour's way through a backup, a restore and the screens for data that does not open. */
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { chooseFile, secret, submit } from './backupSteps';
import { button } from './steps';
import type { Tour } from './tour';
import { openTwins } from './twins';

const SAMPLE = { path: 'test/fixtures/v1/sample.mwbackup', password: 'Sample für v1' };
/** Deriving the key takes a while on a busy machine. */
const AFTER_THE_KEY = { timeout: 60_000 };

/** Starts on Settings. */
export async function tourBackup({ page, words, tap, look }: Tour) {
  const { backup, common } = words;
  await tap(backup.title);
  await look('backup');
  await tap(backup.create);
  await secret(page, backup.password).fill('short');
  await submit(page, backup.create);
  await look('backup-password');
  await secret(page, backup.password).fill(SAMPLE.password);
  await secret(page, backup.repeatPassword).fill(SAMPLE.password);
  await submit(page, backup.create);
  await button(page, backup.download).waitFor(AFTER_THE_KEY);
  await look('backup-ready');
  await tap(common.close);
  await look('backup-unsaved');
  await tap(common.discard);
}

/** Makes the page wait for a file's content, so that a progress dialog stays. */
function holdFileReads(page: Page) {
  return page.evaluateHandle(() => {
    const read = Blob.prototype.arrayBuffer;
    const { promise, resolve } = Promise.withResolvers<void>();
    Blob.prototype.arrayBuffer = function () {
      return promise.then(() => read.call(this));
    };
    return { release: () => resolve() };
  });
}

/** The sample with few rounds in its header, which fails as a wrong password does, but quickly. */
function damagedSample() {
  const buffer = readFileSync(SAMPLE.path);
  buffer.writeUInt32BE(1_000, 12);
  return { name: 'mileage-backup-2026-03-31.mwbackup', mimeType: '', buffer };
}

/** Starts on Backup & Restore. */
export async function tourRestore({ page, words, tap, look }: Tour) {
  const { backup, refusal, common } = words;
  await chooseFile(page, backup.restore, damagedSample());
  await secret(page, backup.password).fill('not the password');
  await look('restore-password');
  const hold = await holdFileReads(page);
  await submit(page, backup.restore);
  await page.getByRole('progressbar').waitFor();
  await look('restore-progress');
  await hold.evaluate(({ release }) => release());
  await page.getByText(refusal.backupDamaged).waitFor();
  await look('restore-refused');

  await tap(common.cancel);
  await chooseFile(page, backup.restore, SAMPLE.path);
  await secret(page, backup.password).fill(SAMPLE.password);
  await submit(page, backup.restore);
  await button(page, common.confirm).waitFor(AFTER_THE_KEY);
  await look('restore-preview');
  await tap(common.cancel);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function tourObstacles({ page, words, tap, look }: Tour) {
  const { launch } = words;
  await page.goto('about:blank');
  const otherTab = await openTwins(page.context());
  await otherTab.waitForFunction(() => twins.instanceLock.claim());
  await page.goto('/');
  await page.getByText(launch.alreadyOpen.title).waitFor();
  await look('second-tab');

  await otherTab.evaluate(
    () => new Promise((resolve) => (indexedDB.deleteDatabase('key-store').onsuccess = resolve)),
  );
  await otherTab.close();
  await page.reload();
  await page.getByText(launch.keyMissing.title).waitFor();
  await look('key-missing');
  await tap(launch.startEmpty);
  await look('start-empty');

  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('The storage is not available.', 'UnknownError');
    };
  });
  await page.reload();
  await page.getByText(launch.failed.title).waitFor();
  await look('storage-failed');
}
