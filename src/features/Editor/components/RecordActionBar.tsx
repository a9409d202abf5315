import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/molecules/ActionBar';

const DOUBLE_TAP_MS = 350;

/** Takes no touches for an instant after it appears: they would be the second half of a double tap. */
export function RecordActionBar({ children }: PropsWithChildren): ReactElement {
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      <ActionBar>{children}</ActionBar>
      {!isArmed && <View className="absolute inset-0" onStartShouldSetResponder={() => true} />}
    </View>
  );
}
