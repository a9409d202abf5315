import { existsSync } from 'node:fs';

import { fail, findOnPath, installDebianPackages, run } from './shell.mjs';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The Chromium to drive. Undefined leaves Playwright to use its own. */
export function findChromium() {
  const chosen = process.env.CHROMIUM_PATH;
  if (!chosen) return PROGRAM_NAMES.map(findOnPath).find(Boolean);
  if (!existsSync(chosen)) fail(`CHROMIUM_PATH names ${chosen}, which does not exist.`);
  return chosen;
}

export async function ensureChromium() {
  if (findChromium()) return;
  const { chromium } = await import('@playwright/test');
  if (existsSync(chromium.executablePath())) return;

  console.log('Installing Chromium…');
  if (installDebianPackages(['chromium']) && findChromium()) return;
  run(process.execPath, ['node_modules/@playwright/test/cli.js', 'install', 'chromium']);
}
