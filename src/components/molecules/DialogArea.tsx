import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Centres a dialog, and keeps a tall one clear of the status bar and the home bar. */
export function DialogArea({ children }: PropsWithChildren): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 justify-center p-6"
      style={{ marginTop: top, marginBottom: bottom }}
      pointerEvents="box-none"
    >
      {children}
    </View>
  );
}
