import { wrap } from 'comlink';

import { AppFault } from '@/domain/faults';

import type { SqliteWorker } from './wasmWorker';

let thread: { sqlite: SqliteWorker; failure: Promise<never> } | undefined;

function startThread(): NonNullable<typeof thread> {
  const worker = new Worker(new URL('./wasmWorker', window.location.href));
  const failure = new Promise<never>((_, reject) =>
    worker.addEventListener('error', () => {
      thread = undefined;
      reject(new AppFault('The database worker did not start.'));
    }),
  );
  return { sqlite: wrap<SqliteWorker>(worker), failure };
}

/** A worker that cannot be loaded would never answer. It fails the task, and the next one tries again. */
export function inWorker<Result>(task: (sqlite: SqliteWorker) => Promise<Result>): Promise<Result> {
  thread ??= startThread();
  return Promise.race([task(thread.sqlite), thread.failure]);
}
