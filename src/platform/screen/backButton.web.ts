/**
 * The browser's Back closes the top overlay, or else the top screen. The history holds an entry for
 * each, with nothing in it but its depth, so no address gives a record away.
 */

import { afterPaint } from './afterPaint';

const overlays: (() => void)[] = [];
let screens = { aboveHome: 0, goBack: (): void => undefined };

const historyDepth = (): number => (history.state as { depth?: number } | null)?.depth ?? 0;
let lastDepth = historyDepth();

// Entries are added as things open, since a browser skips those that are added without a tap.
function coverEveryLevel(): void {
  while (historyDepth() < screens.aboveHome + overlays.length)
    history.pushState({ depth: historyDepth() + 1 }, '');
  lastDepth = historyDepth();
}

function followHistory(): void {
  const isBack = historyDepth() < lastDepth;
  lastDepth = historyDepth();
  if (!isBack) return;
  if (overlays.length > 0) dismissTopOverlay();
  else if (screens.aboveHome > 0) screens.goBack();
  // The app's own Back leaves its entries behind, and from Home they are all passed at once.
  else history.go(-lastDepth - 1);
}

// It queues behind a key that has not reached its record yet.
addEventListener('popstate', () => afterPaint(followHistory));

export function followScreens(aboveHome: number, goBack: () => void): void {
  screens = { aboveHome, goBack };
  coverEveryLevel();
}

/** Returns the function to call once the overlay has closed. */
export function followOverlay(dismiss: () => void): () => void {
  overlays.push(dismiss);
  coverEveryLevel();
  return () => void overlays.splice(overlays.indexOf(dismiss), 1);
}

export function dismissTopOverlay(): void {
  overlays.at(-1)?.();
}
