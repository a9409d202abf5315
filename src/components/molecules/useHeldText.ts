import { useLayoutEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

type Text = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * Keeps a typed text in its input for one commit. A layer gets its owner's text that much later,
 * and a phone would meanwhile undo the key and move the caret.
 */
export function useHeldText({ value, onChangeText }: Text): Text {
  const [held, setHeld] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- it joins the layer's own update
  useLayoutEffect(() => setHeld(null), [held]);
  return {
    value: held ?? value,
    onChangeText(text): void {
      setHeld(text);
      onChangeText?.(text);
    },
  };
}
