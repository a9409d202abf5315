import type { InstanceLock } from './contract';

const LOCK = 'app-data';
/** After a reload, the page before may take a moment to let go. */
const HANDOVER_MS = 1500;

function holdForLife(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise<never>(() => {});
      })
      .catch(reject);
  });
}

function acquire(): Promise<boolean> {
  // The second look is for a busy page, whose time can run out before it hears of the grant.
  return holdForLife({ signal: AbortSignal.timeout(HANDOVER_MS) }).catch(() =>
    holdForLife({ ifAvailable: true }),
  );
}

let held = Promise.resolve(false);

export const instanceLock: InstanceLock = {
  claim(): Promise<boolean> {
    // Chained, so that the page never waits for a lock that it holds itself.
    held = held.then((isHeld) => isHeld || acquire(), acquire);
    return held;
  },
};
