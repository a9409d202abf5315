import { useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** iOS announces a change, and both report it when it is over. A view may mount between the two. */
const EVENTS = [
  'keyboardWillShow',
  'keyboardDidShow',
  'keyboardWillHide',
  'keyboardDidHide',
] as const;

/** Where the keyboard begins, from the top of the window. Null while it is away. */
export function useKeyboardTop(): number | null {
  const [top, setTop] = useState(() => Keyboard.metrics()?.screenY);
  useLayoutEffect(() => {
    const subscriptions = EVENTS.map((name) =>
      Keyboard.addListener(name, (event) => {
        if (name.includes('Will')) Keyboard.scheduleLayoutAnimation(event);
        setTop(name.endsWith('Show') ? event.endCoordinates.screenY : undefined);
      }),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  // With "Prefer Cross-Fade Transitions", iOS reports a keyboard that is leaving at 0.
  return top || null;
}
