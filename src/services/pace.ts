import type { Progress, Watcher } from '@/domain/backup';
import { Refusal } from '@/domain/refusal';

/** The longest that work may keep the screen waiting. */
const SLICE_MS = 50;

/** Called between small pieces of work. It throws once the user has cancelled. */
export type Pace = (stage: Progress['stage'], share: number) => Promise<void>;

export function pacer({ onProgress, signal }: Watcher): Pace {
  let lastPause = -Infinity;
  return async (stage, share) => {
    if (performance.now() - lastPause >= SLICE_MS) {
      onProgress({ stage, share });
      // Awaiting a settled promise would not let the screen draw or a touch through.
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastPause = performance.now();
    }
    if (signal.aborted) throw new Refusal('cancelled');
  };
}
