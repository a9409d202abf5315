/** Asks the browser itself, which spares the launch all of Reanimated. */
export function useReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}
