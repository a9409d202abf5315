/** The error log, which also works where the data did not open and there is no store. */
import { SCHEMA_VERSION } from '@/db/migrations/versions';
import { watchUncaught } from '@/platform/faults/uncaught';
import { outbox } from '@/platform/sharing/outbox';
import { noteFailure, readErrorLog } from '@/services/errorLog';

export { noteFailure };

export function logUncaughtErrors(): void {
  watchUncaught((error) => {
    noteFailure('uncaught', error);
    return readErrorLog();
  });
}

/** Empty when nothing has gone wrong. */
export async function errorLogText(): Promise<string> {
  return (await readErrorLog())
    .map(({ at, source, report }) => `${new Date(at).toISOString()} ${source}\n${report}`)
    .join('\n\n');
}

export async function shareErrorLog(text: string): Promise<void> {
  const label = { name: 'error-log.txt', mime: 'text/plain' };
  const head = `${process.env.EXPO_OS}, format ${SCHEMA_VERSION}`;
  await outbox.share(await outbox.write(label, (append) => append(`${head}\n\n${text}\n`)));
}
