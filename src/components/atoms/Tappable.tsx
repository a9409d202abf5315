import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useSinglePress } from './useSinglePress';

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => unknown;
  /** Whether quick taps in a row each count. */
  repeats?: boolean;
}

/** The touchable behind every custom control: a button that dims while it is pressed. */
export function Tappable({
  onPress,
  repeats,
  className = '',
  disabled,
  ...props
}: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      disabled={disabled}
      onPress={useSinglePress(onPress, repeats)}
      {...props}
    />
  );
}
