import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { palette, typefaces } from './tokens';

const baseFonts = configureFonts({
  config: { fontFamily: typefaces.regular, fontWeight: 'normal', letterSpacing: 0 },
});

export function paperTheme(reduceMotion: boolean): MD3Theme {
  return {
    ...DefaultTheme,
    animation: { scale: reduceMotion ? 0 : 1 },
    fonts: {
      ...baseFonts,
      labelLarge: {
        ...baseFonts.labelLarge,
        fontFamily: typefaces.bold,
        fontSize: 16,
        lineHeight: 22,
      },
    },
    colors: {
      ...DefaultTheme.colors,
      primary: palette.action,
      onPrimary: palette.white,
      primaryContainer: palette.action,
      onPrimaryContainer: palette.white,
      secondaryContainer: palette.pill,
      onSecondaryContainer: palette.navy,
      background: palette.white,
      surface: palette.white,
      onSurface: palette.ink,
      onSurfaceVariant: palette.muted,
      outline: palette.muted,
      outlineVariant: palette.divider,
      error: palette.danger,
    },
  };
}
