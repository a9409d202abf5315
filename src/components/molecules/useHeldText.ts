import { useLayoutEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { afterPaint } from '@/platform/screen/afterPaint';

type Text = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * Shows a key before its owner works on it, and keeps the text for one commit more. A layer gets its
 * owner's text that much later, and a phone would meanwhile undo the key and move the caret.
 */
export function useHeldText({ value, onChangeText }: Text): Text {
  const [held, setHeld] = useState<{ text: string; isPassedOn: boolean } | null>(null);
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- it joins the layer's own update
    if (held?.isPassedOn) setHeld(null);
  }, [held]);
  return {
    value: held?.text ?? value,
    onChangeText(text): void {
      setHeld({ text, isPassedOn: false });
      afterPaint(() => {
        setHeld({ text, isPassedOn: true });
        onChangeText?.(text);
      });
    },
  };
}
