import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { palette } from '@/theme/tokens';

export const signaturePen = {
  penColor: palette.ink,
  backgroundColor: palette.white,
  minWidth: 1,
  maxWidth: 3,
};

interface SigningSurfaceProps {
  accessibilityLabel: string;
  children: ReactNode;
}

/**
 * Fills its parent, but never shrinks its content: a canvas that shrank for the keyboard would
 * cut off the strokes beyond its new edge.
 */
export function SigningSurface({
  accessibilityLabel,
  children,
}: SigningSurfaceProps): ReactElement {
  const [largest, setLargest] = useState({ minWidth: 0, minHeight: 0 });

  function grow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setLargest(({ minWidth, minHeight }) => ({
      minWidth: Math.max(minWidth, layout.width),
      minHeight: Math.max(minHeight, layout.height),
    }));
  }

  return (
    <View
      testID="signature-pad"
      role="group"
      aria-label={accessibilityLabel}
      style={styles.window}
      onLayout={grow}
    >
      <View style={[StyleSheet.absoluteFill, largest]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignSelf: 'stretch', overflow: 'hidden', backgroundColor: palette.white },
});
