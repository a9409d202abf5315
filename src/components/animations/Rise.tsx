import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, Easing, Platform, type ViewStyle } from 'react-native';
import { useTheme } from 'react-native-paper';

interface RiseProps extends PropsWithChildren {
  /** How far it rises while it fades in. */
  by?: number;
  style?: ViewStyle;
}

/** A short entrance. It takes input from the first frame, and is skipped under reduced motion. */
export function Rise({ by = 16, style, children }: RiseProps): ReactElement {
  const { scale } = useTheme().animation;
  const [progress] = useState(() => new Animated.Value(scale === 0 ? 1 : 0));

  useEffect(() => {
    if (scale === 0) return;
    const entrance = Animated.timing(progress, {
      toValue: 1,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    entrance.start();
    return () => entrance.stop();
  }, [progress, scale]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [by, 0] });
  return (
    <Animated.View
      pointerEvents="box-none"
      style={{ ...style, opacity: progress, transform: [{ translateY }] }}
    >
      {children}
    </Animated.View>
  );
}
