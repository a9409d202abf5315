import type { BrowserContext } from '@playwright/test';

import { expect, origin, test as base } from './support/fixtures';
import { button, field, tab } from './support/steps';
import { aWholeDay, storeRecords } from './support/storeRecords';

const COULD_NOT_SAVE = 'Could not save.';

async function startOnFullDisk(context: BrowserContext) {
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await page.goto('/');
  return { page, makeRoom: () => devtools.send('Storage.overrideQuotaForOrigin', { origin }) };
}

const test = base.extend<{ fullDisk: Awaited<ReturnType<typeof startOnFullDisk>> }>({
  /** The app on Home, with one draft, in a browser that refuses every write. */
  fullDisk: async ({ openProfile, problems }, provide, { outputDir }) => {
    // Chromium remembers for a while that there was room, so it is restarted.
    const before = await openProfile(`${outputDir}/profile`);
    await storeRecords(before, [aWholeDay({ workText: 'Fuse' })]);
    await before.close();
    await provide(await startOnFullDisk(await openProfile(`${outputDir}/profile`)));
    // The block storage reports each refusal to the console.
    problems.push(...problems.splice(0).filter((line) => !line.includes('transaction aborted')));
  },
});

test('on a full disk a draft says that it is not saved, and is saved once there is room', async ({
  fullDisk: { page, makeRoom },
}) => {
  await page.getByTestId('record-row').tap();
  await tab(page, 'Work').tap();
  await field(page, 'Work done').fill('Fuse board');
  await expect(page.getByText('Not saved', { exact: true })).toBeVisible();
  await expect(page.getByText('What you typed is kept')).toBeVisible();
  await button(page, 'Finalize').tap();
  await expect(page.getByText(COULD_NOT_SAVE)).toBeVisible();

  await button(page, 'Back').tap();
  await expect(page.getByText('A record is not saved yet.')).toBeVisible();
  await button(page, 'Open').tap();
  await tab(page, 'Work').tap();
  await expect(field(page, 'Work done')).toHaveValue('Fuse board');

  await makeRoom();
  await expect(page.getByText('Draft · saved')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('record-row')).toContainText(/Draft.*Fuse board/);
});

test('on a full disk a small form stays open, with what was typed', async ({
  fullDisk: { page, makeRoom },
}) => {
  await button(page, 'Clients').tap();
  await button(page, 'Add client').tap();
  await field(page, 'Client name').fill('Müller Bau');
  await button(page, 'Save').tap();
  await expect(page.getByText(COULD_NOT_SAVE)).toBeVisible();

  await makeRoom();
  await button(page, 'Save').tap();
  await expect(field(page, 'Client name')).toHaveCount(0);
  await page.reload();
  await button(page, 'Clients').tap();
  await expect(page.getByText('Müller Bau')).toBeVisible();
});

test('a crashed screen leads back to Home, and what was not yet saved is still saved', async ({
  fullDisk: { page, makeRoom },
  problems,
}) => {
  await page.getByTestId('record-row').tap();
  await tab(page, 'Work').tap();
  await field(page, 'Work done').fill('Fuse board');
  await expect(page.getByText('Not saved', { exact: true })).toBeVisible();

  const mend = await page.evaluateHandle(() => {
    const { createElement } = document;
    document.createElement = (name: string) => {
      if (name === 'input') throw new Error('Provoked crash');
      return createElement.call(document, name);
    };
    return () => void (document.createElement = createElement);
  });
  await button(page, 'Add time entry').tap();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await mend.evaluate((run) => run());
  problems.push(...problems.splice(0).filter((line) => !line.includes('Provoked crash')));

  await button(page, 'Details').tap();
  await expect(page.getByRole('dialog')).toContainText(/Z screen\s+Error\s+at /);
  const download = page.waitForEvent('download');
  await button(page, 'Download log').tap();
  expect((await download).suggestedFilename()).toBe('error-log.txt');
  await button(page, 'Close').tap();

  await button(page, 'Back to Home').tap();
  await expect(page.getByText('A record is not saved yet.')).toBeVisible();
  await makeRoom();
  await expect(page.getByTestId('record-row')).toContainText('Fuse board');
  await expect(page.getByText('A record is not saved yet.')).toHaveCount(0);
});
