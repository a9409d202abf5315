import type { TextInputProps } from 'react-native';

/** react-native-web selects a moment late, so a quick "6" would turn a quantity of 1 into 16. */
export const selectOnFocus: Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'> = {
  selectTextOnFocus: false,
  onFocus: ({ target }) => {
    const input = target as unknown as HTMLInputElement;
    input.select();
    // A tap places its caret after the focus, which undoes the selection.
    const again = setTimeout(() => input === document.activeElement && input.select());
    input.addEventListener('input', () => clearTimeout(again), { once: true });
  },
};
