import type { Config } from 'tailwindcss';

import { palette, radii, sizes, typefaces } from './src/theme/tokens';

const inPixels = (values: Record<string, number>): Record<string, string> =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));

export default {
  content: ['./App.tsx', './src/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: { fontWeight: false },
  theme: {
    colors: palette,
    fontFamily: typefaces,
    extend: {
      borderRadius: inPixels(radii),
      spacing: inPixels(sizes),
    },
  },
} satisfies Config;
