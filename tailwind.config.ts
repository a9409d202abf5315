import type { Config } from 'tailwindcss';

import {
  barTitleGrowth,
  largeTextGrowth,
  palette,
  radii,
  sizes,
  typefaces,
} from './src/theme/tokens';

const inPixels = (values: Record<string, number>): Record<string, string> =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));

const steps = Object.fromEntries(
  Array.from({ length: 193 }, (_, halves) => [halves / 2, halves * 2]),
);

/** Browsers have no `maxFontSizeMultiplier`. */
const cappedSize = (size: number, line: number, growth = largeTextGrowth): [string, string] => [
  `min(${size / 16}rem, ${size * growth}px)`,
  String(line / size),
];

export default {
  content: ['./App.tsx', './src/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: { fontWeight: false },
  theme: {
    colors: palette,
    fontFamily: typefaces,
    // As on a phone, a browser's text size then enlarges text and not the gaps around it.
    spacing: inPixels({ ...steps, ...sizes, px: 1 }),
    extend: {
      fontSize: { large: cappedSize(20, 28), bar: cappedSize(20, 28, barTitleGrowth) },
      borderRadius: inPixels(radii),
    },
  },
} satisfies Config;
