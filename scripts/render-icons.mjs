// Renders the icons in assets/ from assets/mark.svg. Run it after changing the mark.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import { require as requireTypeScript } from 'tsx/cjs/api';

import { findChromium } from './lib/chromium.mjs';

const mark = readFileSync('assets/mark.svg', 'utf8');
const { sky } = requireTypeScript('../src/theme/tokens.ts', import.meta.url).palette;

// Android may crop an adaptive icon to a circle of 61% of its width, so the mark stays inside it.
const ICONS = [
  { name: 'icon', pixels: 1024, markWidth: '72%', css: `main { background: ${sky} }` },
  { name: 'adaptive-icon', pixels: 1024, markWidth: '54%', css: '' },
  {
    name: 'monochrome-icon',
    pixels: 1024,
    markWidth: '54%',
    css: 'svg { filter: brightness(0) } .inlay { display: none }',
  },
  {
    name: 'favicon',
    pixels: 96,
    markWidth: '86%',
    css: `main { background: ${sky}; border-radius: 22% }`,
  },
];

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { name, pixels, markWidth, css } of ICONS) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`
    <style>
      main { position: fixed; inset: 0; display: grid; place-items: center }
      svg { width: ${markWidth} }
      ${css}
    </style>
    <main>${mark}</main>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
