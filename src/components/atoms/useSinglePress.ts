import { use, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { ShieldContext } from './TapShield';

/**
 * Makes a double tap act once, and ignores presses while an earlier one's promise is pending.
 * A control that `repeats`, such as "next month", may be tapped as fast as the user likes.
 */
export function useSinglePress(
  onPress: () => unknown,
  repeats = false,
): (event?: GestureResponderEvent) => void {
  const isBusy = useRef(false);
  const shield = use(ShieldContext);
  return (event) => {
    if (isBusy.current) return;
    // A key press has no spot.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY && !repeats) shield({ pageX, pageY });
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isBusy.current = true;
    void result.finally(() => {
      isBusy.current = false;
    });
  };
}
