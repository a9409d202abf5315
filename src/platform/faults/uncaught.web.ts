import type { WatchUncaught } from './contract';

export const watchUncaught: WatchUncaught = (keep) => {
  addEventListener('error', ({ error }) => error && keep(error));
  addEventListener('unhandledrejection', ({ reason }) => keep(reason));
};
