import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';

/** Fills the window down to the keyboard. Edge-to-edge Android does not resize by itself either. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }} pointerEvents="box-none">
      {children}
    </KeyboardAvoidingView>
  );
}
