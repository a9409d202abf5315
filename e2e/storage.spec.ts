import { scanForBytes } from '../test/scanForBytes';
import { expect, origin, test } from './support/fixtures';
import { openTwins } from './support/twins';

test('the browser twins keep the storage contract', async ({ context }) => {
  const page = await openTwins(context);
  const devtools = await context.newCDPSession(page);
  const cases = await page.evaluate(() => Object.keys(twins.storageContract));
  expect(cases.length).toBeGreaterThan(0);
  for (const name of cases) {
    await test.step(name, async () => {
      await page.reload();
      await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
      await page.evaluate((chosen) => twins.storageContract[chosen](), name);
    });
  }
});

test('data outlives the browser, and neither it nor its key is readable in the profile', async ({
  openProfile,
}) => {
  // No run of letters repeats, since the profile's files may be compressed.
  const [secret, control] = ['Zq7secretXw4Kp', 'Jv9controlYb2Hm'];
  const profile = test.info().outputPath('profile');
  const first = await openProfile(profile);
  const key = await (
    await openTwins(first)
  ).evaluate(async ([s, c]) => (await twins.storeSecretAndControl(s, c)).key, [secret, control]);
  await first.close();

  expect(scanForBytes(profile, control)).not.toEqual([]);
  expect(scanForBytes(profile, secret)).toEqual([]);
  expect(scanForBytes(profile, 'CREATE TABLE note')).toEqual([]);
  expect(scanForBytes(profile, key)).toEqual([]);
  expect(scanForBytes(profile, Buffer.from(key, 'hex'))).toEqual([]);

  const page = await openTwins(await openProfile(profile));
  const bodies = await page.evaluate(async () => {
    const notes = await twins.openNotes((await twins.keyStore.read())!);
    return notes.bodies();
  });
  expect(bodies).toEqual([`${secret} changed`]);
});

test('a write refused for lack of room succeeds once there is room', async ({
  openProfile,
  problems,
}) => {
  const context = await openProfile(test.info().outputPath('profile'));
  const page = await openTwins(context);
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 500_000 });
  const notes = await page.evaluateHandle(async () => {
    const opened = await twins.openNotes();
    await opened.execute('PRAGMA foreign_keys = ON');
    await opened.add('before');
    return opened;
  });
  const addLongNote = () => notes.evaluate((n) => n.add('x'.repeat(1_000_000)));
  const lengths = () =>
    notes.evaluate(async (n) => (await n.bodies()).map((body) => String(body).length));

  await expect(addLongNote()).rejects.toThrow('disk I/O error');
  expect(await lengths()).toEqual([6]);
  const overflow = notes.evaluate((n) => n.execute(`BEGIN; ${twins.OVERFLOW_THE_CACHE}; COMMIT`));
  await expect(overflow).rejects.toThrow('disk I/O error');
  expect(await lengths()).toEqual([6]);

  await devtools.send('Storage.overrideQuotaForOrigin', { origin });
  await addLongNote();
  expect(await lengths()).toEqual([6, 1_000_000]);
  expect(await notes.evaluate((n) => n.query('PRAGMA foreign_keys', []))).toEqual([[1]]);
  expect(await notes.evaluate((n) => n.query('PRAGMA integrity_check', []))).toEqual([['ok']]);
  // The block storage also reports the refusal to the console.
  expect(problems.splice(0).filter((line) => !line.includes('transaction aborted'))).toEqual([]);
});

test('a page that dies in a large transaction keeps every commit and none of the rest', async ({
  context,
}) => {
  const page = await openTwins(context);
  await page.evaluate(async () => {
    const notes = await twins.openNotes();
    await notes.add('committed');
    await notes.execute(`BEGIN; UPDATE note SET body = 'half'; ${twins.OVERFLOW_THE_CACHE}`);
  });
  await page.reload();
  const found = await page.evaluate(async () => {
    const notes = await twins.openNotes();
    return [await notes.bodies(), await notes.query('PRAGMA integrity_check', [])];
  });
  expect(found).toEqual([['committed'], [['ok']]]);
});

test('one tab holds the data, through reloads, until it closes', async ({ context }) => {
  const claim = () => twins.instanceLock.claim();
  const first = await openTwins(context);
  for (let visit = 0; visit < 5; visit++) {
    await first.reload();
    expect(await first.evaluate(claim)).toBe(true);
  }
  const second = await openTwins(context);
  expect(await second.evaluate(claim)).toBe(false);
  await first.close();
  expect(await second.evaluate(claim)).toBe(true);
});
