import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useKeyboardTop } from '@/platform/screen/useKeyboardTop';

/**
 * Fills the window down to the keyboard. Edge-to-edge Android does not resize by itself either, and
 * KeyboardAvoidingView overlooks a keyboard that is up when it mounts.
 */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  const [bottom, setBottom] = useState(0);
  const keyboardTop = useKeyboardTop() ?? bottom;
  return (
    <View
      style={{ flex: 1, paddingBottom: Math.max(bottom - keyboardTop, 0) }}
      pointerEvents="box-none"
      onLayout={({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height)}
    >
      {children}
    </View>
  );
}
