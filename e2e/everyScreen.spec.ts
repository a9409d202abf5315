import { expect, test } from './support/fixtures';
import {
  accessFaults,
  brokenWords,
  clippedTexts,
  hidePressedLook,
  setTextScale,
  standStill,
} from './support/inspection';
import { startTour, TYPED } from './support/tour';
import {
  tourDraft,
  tourFinalRecord,
  tourFirstSteps,
  tourHome,
  tourProof,
} from './support/tourRecords';
import { tourBackup, tourObstacles, tourRestore } from './support/tourRecovery';
import { tourRoad } from './support/tourRoad';
import { tourExports, tourLogbook, tourSettings } from './support/tourTools';

const PHONE = { width: 360, height: 640 };
const VIEWS = [
  { name: 'English on a phone', language: 'en', viewport: PHONE, textScale: 1, axe: true },
  { name: 'German on a phone', language: 'de', viewport: PHONE, textScale: 1 },
  { name: 'English at 200%', language: 'en', viewport: PHONE, textScale: 2 },
  { name: 'German at 200%', language: 'de', viewport: PHONE, textScale: 2 },
  { name: 'a wide window', language: 'en', viewport: { width: 1280, height: 800 }, textScale: 1 },
] as const;

const isOurWording = (text: string) => !Object.values(TYPED).some((typed) => text.includes(typed));

for (const view of VIEWS) {
  test.describe(view.name, () => {
    test.use({ viewport: view.viewport, locale: view.language === 'de' ? 'de-DE' : 'en-IE' });

    test('every screen is whole and accessible', async ({ page }) => {
      test.setTimeout(600_000);
      const faults: string[] = [];
      let count = 0;
      await setTextScale(page, view.textScale);
      await hidePressedLook(page);
      const tour = startTour(page, view.language, async (screen) => {
        await standStill(page);
        const found = [
          ...(await clippedTexts(page)).filter(isOurWording).map((text) => `clipped: ${text}`),
          ...(await brokenWords(page)).map((word) => `broken: ${word}`),
          ...('axe' in view ? await accessFaults(page) : []),
        ];
        faults.push(...found.map((fault) => `${screen}: ${fault}`));
        const file = `${String((count += 1)).padStart(2, '0')}-${screen}.png`;
        await page.screenshot({ path: test.info().outputPath(file) });
      });

      await tourFirstSteps(tour);
      await tourDraft(tour);
      await tourProof(tour);
      await tourFinalRecord(tour);
      await tourLogbook(tour);
      await tourExports(tour);
      await tourRoad(tour);
      await tourHome(tour);
      await tourSettings(tour);
      await tourBackup(tour);
      await tourRestore(tour);
      await tourObstacles(tour);
      expect(faults).toEqual([]);
    });
  });
}
