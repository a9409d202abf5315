/** React Native's Jest TextInput, with the real one's way of writing its `value` back. */
import { useLayoutEffect, useState } from 'react';
import type { TextInput as NativeInput, TextInputProps } from 'react-native';

import { device } from './deviceState';

const Mocked: typeof NativeInput = jest.requireActual(
  '@react-native/jest-preset/jest/mocks/TextInput',
).default;

export default function TextInput(props: TextInputProps) {
  const { value, onChangeText } = props;
  const [shown, setShown] = useState(value ?? '');

  useLayoutEffect(() => {
    if (value === undefined || value === shown) return;
    device.undoneTexts.push(shown);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- as the real one does
    setShown(value);
  }, [shown, value]);

  return (
    <Mocked
      {...props}
      onChangeText={(text) => {
        onChangeText?.(text);
        setShown(text);
      }}
    />
  );
}

TextInput.State = Mocked.State;
