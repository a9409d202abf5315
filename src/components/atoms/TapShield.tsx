import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 400;
const REACH = 28;

interface Spot {
  pageX: number;
  pageY: number;
}

export const ShieldContext = createContext<(spot: Spot) => void>(() => undefined);

/**
 * Covers the spot of the last tap for an instant, so that the second half of a double tap reaches
 * nothing: neither the same control nor one that has appeared under the finger. It fills the window.
 */
export function TapShield({ children }: PropsWithChildren): ReactElement {
  const [spot, setSpot] = useState<Spot | null>(null);
  // Counted from the drawing, since a slow redraw holds the second tap back too.
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return (
    <View className="flex-1 overflow-hidden">
      <ShieldContext value={setSpot}>{children}</ShieldContext>
      {spot && (
        <View
          collapsable={false}
          className="absolute"
          style={{
            left: spot.pageX - REACH,
            top: spot.pageY - REACH,
            width: 2 * REACH,
            height: 2 * REACH,
          }}
          onStartShouldSetResponder={() => true}
        />
      )}
    </View>
  );
}
