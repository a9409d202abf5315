import { useEffect, useRef, useState } from 'react';

import type { Progress, Watcher } from '@/domain/backup';
import type { Failure } from '@/domain/refusal';
import { noteFailure } from '@/store/errorLog';

interface WatchedTask {
  /** Null unless a task is running. */
  progress: Progress | null;
  /** Resolves to null when the task went through or was cancelled. */
  run(task: (watcher: Watcher) => Promise<void>): Promise<Failure | null>;
  cancel(): void;
}

/** Runs one long task at a time, and cancels it when its screen goes away. */
export function useWatchedTask(): WatchedTask {
  const [progress, setProgress] = useState<Progress | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  return {
    progress,
    cancel: () => running.current?.abort(),
    async run(task): Promise<Failure | null> {
      if (running.current) return null;
      running.current = new AbortController();
      const { signal } = running.current;
      setProgress({ stage: 'key', share: 0 });
      const failure = await task({ signal, onProgress: setProgress }).then(
        () => null,
        (error: unknown) => noteFailure('backup', error),
      );
      running.current = null;
      setProgress(null);
      return signal.aborted ? null : failure;
    },
  };
}
