import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { expect, test } from './support/fixtures';
import { button, field } from './support/steps';
import { openTwins } from './support/twins';

/** Runs in the page. */
async function putBack(json: string) {
  const { key, databases } = JSON.parse(json, (_, value) =>
    value?.bytes ? Uint8Array.from(value.bytes) : value,
  );
  await twins.keyStore.save(key);
  for (const { name, version, stores } of databases) {
    const opening = indexedDB.open(name, version);
    opening.onupgradeneeded = () => {
      for (const { name: storeName, keyPath, indexes, keys, values } of stores) {
        const store = opening.result.createObjectStore(storeName, { keyPath });
        for (const [index, path] of indexes) store.createIndex(index, path);
        for (const [at, value] of values.entries())
          store.put(value, keyPath ? undefined : keys[at]);
      }
    };
    await new Promise((resolve) => (opening.onsuccess = resolve));
    opening.result.close();
  }
}

test("version 1's data opens whole, with its running timer and unsaved correction", async ({
  context,
}) => {
  await context.clock.install({ time: new Date('2026-06-10T16:00:00+02:00') });
  const page = await openTwins(context);
  await page.evaluate(
    putBack,
    String(gunzipSync(readFileSync('test/fixtures/v1-browser/storage.json.gz'))),
  );
  await page.goto('/');

  await expect(page.getByRole('timer')).toHaveText(/^2:(29|30):/);
  await button(page, 'Stop timer').tap();
  await expect(page.getByText('2.50 h saved as a draft')).toBeVisible();
  await page.reload();

  await expect(page.getByText('A correction is not saved yet.')).toBeVisible();
  await button(page, 'Open').tap();
  await button(page, 'Save').tap();
  await expect(page.getByTestId('change-line')).toHaveText([/Expense added.*Parking · €4\.50/]);
  await field(page, 'Reason').fill('Found the ticket');
  await button(page, 'Save correction').tap();
  await expect(page.getByText('Signed', { exact: true }).last()).toBeVisible();
  await expect(page.getByRole('img', { name: /Sample Signer/ }).first()).toBeAttached();
  await expect(page.getByTestId('net-hours')).toHaveText('4.00 h');
});
