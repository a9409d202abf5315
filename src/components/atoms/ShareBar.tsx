import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** How much of a long task is done, from 0 to 1. */
export function ShareBar({ label, share }: { label: string; share: number }): ReactElement {
  // Android pauses timers when the screen sleeps, and with them the work that this bar follows.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const percent = Math.floor(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-pill"
    >
      <View className="h-2 min-w-2 bg-action" style={{ width: `${percent}%` }} />
    </View>
  );
}
