import type { PropsWithChildren, ReactElement } from 'react';
import { PaperProvider, ThemeProvider } from 'react-native-paper';

import { paperTheme } from '@/theme/paperTheme';

import { PAPER_SETTINGS } from '../atoms/Glyph';

/** Gives Paper's controls the app's theme and icons. */
export function PaperLook({
  reduceMotion,
  children,
}: PropsWithChildren<{ reduceMotion: boolean }>): ReactElement {
  const theme = paperTheme(reduceMotion);
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {/* PaperProvider sets a given theme's animation scale back to 1. */}
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
