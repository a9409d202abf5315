import { useRef } from 'react';

/** Ignores presses while an earlier one's promise is pending, so a double tap acts once. */
export function useSinglePress(onPress: () => unknown): () => void {
  const isBusy = useRef(false);
  return () => {
    if (isBusy.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isBusy.current = true;
    void result.finally(() => {
      isBusy.current = false;
    });
  };
}
