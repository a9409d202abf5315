import type { WatchUncaught } from './contract';

interface RejectionTracking {
  allRejections: boolean;
  onUnhandled(id: number, error: unknown): void;
}

declare const HermesInternal:
  { enablePromiseRejectionTracker(options: RejectionTracking): void } | undefined;

export const watchUncaught: WatchUncaught = (keep) => {
  const passOn = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void keep(error).then(() => passOn(error, isFatal));
  });
  // React Native tracks them itself in development, and not at all in a release.
  if (!__DEV__)
    HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_, error) => void keep(error),
    });
};
