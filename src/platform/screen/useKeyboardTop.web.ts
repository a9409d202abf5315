/** A browser makes room for its keyboard by itself. */
export const useKeyboardTop = (): number | null => null;
