import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 500;

interface DoubleTapGuardProps extends PropsWithChildren {
  isNeeded?: boolean;
  className?: string;
}

/**
 * For controls that appear under the finger. They take no touches for an instant, since those
 * would be the second half of a double tap. A new `key` starts that instant again.
 */
export function DoubleTapGuard({
  isNeeded = true,
  className,
  children,
}: DoubleTapGuardProps): ReactElement {
  const [isBlocking, setIsBlocking] = useState(isNeeded);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className={className} pointerEvents="box-none">
      {children}
      {isBlocking && <View className="absolute inset-0" onStartShouldSetResponder={() => true} />}
    </View>
  );
}
