import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useFeedback } from '@/context/feedback';

import { useHasLayers } from './Layer';

const GAP = 8;

/** Put into a tall bottom bar, it keeps notices from covering the bar's buttons. */
export function NoticeFloor(): ReactElement {
  const { keepNoticesAbove } = useFeedback();
  const [height, setHeight] = useState(0);
  const isCovered = useHasLayers();
  const isInView = useIsFocused() && !isCovered;
  useEffect(() => {
    if (!isInView) return;
    keepNoticesAbove(height + GAP);
    return () => keepNoticesAbove(null);
  }, [isInView, height, keepNoticesAbove]);
  return (
    <View
      pointerEvents="none"
      className="absolute inset-0"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    />
  );
}
