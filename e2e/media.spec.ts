import { writeFileSync } from 'node:fs';

import type { FileChooser, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { GPS_MARKER, sampleImage, sidewaysPhoto } from './support/sampleImages';
import { openTwins } from './support/twins';

/** Starts a pick, and describes what it delivers by the colours of two opposite corners. */
function startPick(page: Page, from: 'camera' | 'gallery' = 'gallery') {
  return page.evaluate(async (source) => {
    const corners = [
      [0.9, 0.1],
      [0.1, 0.9],
    ];
    const received: Record<string, unknown>[] = [];
    const request = { from: source, several: true, target: 'record' };
    const status = await twins.imageSource.pick(request, async ({ name, image, refusal }) => {
      if (!image) return void received.push({ name, refusal });
      received.push({
        name,
        photo: await twins.inspectImage(image.bytes, corners),
        thumbnail: await twins.inspectImage(image.thumbnail, corners),
        text: [image.bytes, image.thumbnail].map((b) => new TextDecoder('latin1').decode(b)).join(),
      });
    });
    return { status, received };
  }, from);
}

async function pick(page: Page, answer: (chooser: FileChooser) => Promise<void>) {
  const chooser = page.waitForEvent('filechooser');
  // A round trip, so that the dialog is being watched before the page opens it.
  await page.title();
  const outcome = startPick(page);
  await answer(await chooser);
  return outcome;
}

test('the browser keeps the cipher contract', async ({ context }) => {
  const page = await openTwins(context);
  const cases = await page.evaluate(() => Object.keys(twins.cipherContract));
  expect(cases.length).toBeGreaterThan(0);
  for (const name of cases) {
    await test.step(name, () => page.evaluate((chosen) => twins.cipherContract[chosen](), name));
  }
});

test('a sideways photo comes out upright, smaller and without its tags', async ({ context }) => {
  const page = await openTwins(context);
  const original = await sidewaysPhoto(page);
  expect(original.buffer.includes(GPS_MARKER)).toBe(true);
  const { received } = await pick(page, (chooser) => chooser.setFiles(original));
  expect(received).toMatchObject([
    {
      photo: { width: 1200, height: 1600, colours: ['#f00', '#00f'] },
      thumbnail: { width: 240, height: 320, colours: ['#f00', '#00f'] },
    },
  ]);
  expect(received[0].text).toMatch(/^ÿØÿ/);
  expect(received[0].text).not.toMatch(new RegExp(`Exif|${GPS_MARKER}`));
});

test('bad files are named, and a small transparent one comes out on white', async ({ context }) => {
  const page = await openTwins(context);
  const contents = {
    'notes.jpg': 'not an image',
    'huge.jpg': Buffer.alloc(53_000_000),
    'logo.png': (await sampleImage(page, 'logo.png', 200, 100)).buffer,
  };
  const paths = Object.entries(contents).map(([name, content]) => {
    writeFileSync(test.info().outputPath(name), content);
    return test.info().outputPath(name);
  });
  expect(await pick(page, (chooser) => chooser.setFiles(paths))).toMatchObject({
    status: 'picked',
    received: [
      { name: 'notes.jpg', refusal: 'notAnImage' },
      { name: 'huge.jpg', refusal: 'tooLarge' },
      { name: 'logo.png', photo: { width: 200, height: 100, colours: ['#fff', '#f00'] } },
    ],
  });
});

test('a denied camera answers denied, and a closed dialog cancelled', async ({ context }) => {
  const page = await openTwins(context);
  // Granting one permission denies all the others.
  await context.grantPermissions(['notifications']);
  expect(await startPick(page, 'camera')).toEqual({ status: 'denied', received: [] });
  const outcome = await pick(page, (chooser) => chooser.element().dispatchEvent('cancel'));
  expect(outcome).toEqual({ status: 'cancelled', received: [] });
});

test('a signature survives a smaller and a larger window, until cleared', async ({ context }) => {
  const page = await openTwins(context);
  const readInk = () =>
    page.evaluate(async () => {
      const png = await twins.pad.current!.read();
      return (
        png &&
        twins.inspectImage(png, [
          [0.5, 0.5],
          [0.9, 0.1],
        ])
      );
    });
  const canvas = page.getByTestId('signature-pad').locator('canvas');
  await page.evaluate(() => twins.showPad());
  await expect(canvas).toHaveJSProperty('height', 640);
  await expect(canvas.locator('..')).toHaveCSS('min-height', '640px');
  expect(await readInk()).toBeNull();

  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(300, 600, { steps: 20 });
  await page.mouse.up();
  const ink = { width: 212, height: 212, colours: ['#000', '#fff'] };
  expect(await readInk()).toEqual(ink);

  await page.setViewportSize({ width: 400, height: 300 });
  await expect(canvas).toHaveJSProperty('width', 400);
  expect(await readInk()).toEqual(ink);

  await page.evaluate(() => twins.pad.current!.clear());
  expect(await readInk()).toBeNull();
});
