import type { TextInputProps } from 'react-native';

/** Makes the first key in a field replace its text. */
export const selectOnFocus: Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'> = {
  selectTextOnFocus: true,
};
