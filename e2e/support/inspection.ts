import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The serious and critical faults that axe finds on the screen in view. */
export async function accessFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
}

/** The texts in view that are cut short, or that stick out of the window where nothing scrolls. */
export function clippedTexts(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      !!element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('#root *')]
      .filter((element) =>
        [...element.childNodes].some(
          (node) => node.nodeType === Node.TEXT_NODE && node.textContent?.trim(),
        ),
      )
      .filter(
        (element) =>
          element.tagName !== 'TEXTAREA' &&
          element.checkVisibility({ opacityProperty: true }) &&
          !element.closest('[aria-hidden="true"]'),
      )
      .filter((element) => {
        const ink = document.createRange();
        ink.selectNodeContents(element);
        const { left, right } = ink.getBoundingClientRect();
        const isCut =
          getComputedStyle(element).overflow !== 'visible' &&
          (element.scrollWidth > element.clientWidth + 1 ||
            element.scrollHeight > element.clientHeight + 4);
        return isCut || ((left < 0 || right > innerWidth) && !scrollsSideways(element));
      })
      .map((element) => element.textContent ?? '');
  });
}

/** The words that a line break cuts in two, as large text does to a long word in a narrow column. */
export function brokenWords(page: Page) {
  return page.evaluate(() => {
    const broken: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const ink = document.createRange();
    for (let text; (text = texts.nextNode());) {
      if (text.parentElement?.closest('[aria-hidden="true"]')) continue;
      for (const { 0: word, index } of text.textContent?.matchAll(/\p{L}{4,}/gu) ?? []) {
        ink.setStart(text, index);
        ink.setEnd(text, index + word.length);
        if (new Set([...ink.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
      }
    }
    return broken;
  });
}

/** As the browser's own setting does: text grows, and the window stays as it is. */
export async function setTextScale(page: Page, scale: number) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** A control stays dimmed for a moment after a tap, which axe would take for weak contrast. */
export async function hidePressedLook(page: Page) {
  await page.addInitScript(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('[class*="active:opacity"]:active { opacity: 1 !important }');
    document.adoptedStyleSheets = [sheet];
  });
}

/** Waits until labels have risen and lists have measured themselves, which takes a few frames. */
export function standStill(page: Page) {
  return page.evaluate(async () => {
    const [calmFrames, mostFrames] = [6, 120];
    let calm = 0;
    const watcher = new MutationObserver(() => (calm = 0));
    watcher.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; calm < calmFrames && frame < mostFrames; frame += 1, calm += 1)
      await new Promise(requestAnimationFrame);
    watcher.disconnect();
  });
}
