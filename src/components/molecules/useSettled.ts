import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 700;

/** The value as it was when it last stood still for a moment. */
export function useSettled<Value>(value: Value, pauseMs: number = TYPING_PAUSE_MS): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
