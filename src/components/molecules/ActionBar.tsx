import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The main action, pinned at the bottom and clear of the home bar. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-row flex-wrap items-center gap-x-3 gap-y-2 border-t border-divider bg-white px-4 pt-2.5"
      style={{ paddingBottom: Math.max(bottom, 10) }}
    >
      {children}
    </View>
  );
}
