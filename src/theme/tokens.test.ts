import resolveConfig from 'tailwindcss/resolveConfig';

import { palette } from './tokens';

process.env.NATIVEWIND_OS = 'ios';
const { theme } = resolveConfig(jest.requireActual('../../tailwind.config').default);

it("names no colour as a phone's border width or text size, since one class would set both", () => {
  const sizes = Object.keys({ ...theme.borderWidth, ...theme.fontSize });
  expect(sizes).toContain('hairline');
  expect(sizes.filter((name) => name in palette)).toEqual([]);
});
