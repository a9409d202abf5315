import { renderHook } from '@testing-library/react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PaperLook } from './PaperLook';

it.each([
  [true, 0],
  [false, 1],
])('with reduced motion %s, animations run at scale %i', (reduceMotion, scale) => {
  const { result } = renderHook(useTheme, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <PaperLook reduceMotion={reduceMotion}>{children}</PaperLook>
      </SafeAreaInsetsContext>
    ),
  });
  expect(result.current).toMatchObject({ isV3: true, animation: { scale } });
});
