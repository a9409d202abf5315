/** The last unexpected errors. They lie in a file, since the database may be what failed. */

import { faultReport } from '@/domain/faults';
import { asRefusal, type Failure, toFailure } from '@/domain/refusal';
import { uniqueBy } from '@/domain/text';
import { seal, unseal } from '@/platform/crypto/cipher';
import { keyStore } from '@/platform/crypto/keyStore';
import { files } from '@/platform/storage/files';

import { fileNumbers } from './numberedFiles';

const FOLDER = 'errors';
const SEAL_ID = 'error-log';
/** How a log begins that was written while the device had no key. */
const PLAIN_START = '['.charCodeAt(0);
export const MOST_LOGGED = 50;

export type FaultSource =
  | 'launch'
  | 'migration'
  | 'saving'
  | 'service'
  | 'action'
  | 'images'
  | 'backup'
  | 'screen'
  | 'uncaught';

export interface LoggedFault {
  at: number;
  source: FaultSource;
  report: string;
}

/** Those that no file holds yet, as on a full disk. */
let unwritten: LoggedFault[] = [];
let lastJob: Promise<unknown> = Promise.resolve();

/** A fault that repeats keeps its latest entry only, so that it pushes no others out. */
const capped = (newestFirst: readonly LoggedFault[]): LoggedFault[] =>
  uniqueBy(newestFirst, ({ source, report }) => source + report).slice(0, MOST_LOGGED);

/** Joins the files and the unwritten entries in one new file. A sealed file waits for its key. */
async function gather(): Promise<LoggedFault[]> {
  const fresh = unwritten;
  let entries = fresh;
  try {
    const numbers = await fileNumbers(FOLDER);
    if (numbers.length + fresh.length === 0) return [];
    const key = await keyStore.read().catch(() => null);
    const replaced: string[] = [];
    let isStale = fresh.length > 0;
    for (const path of numbers.map((number) => `${FOLDER}/${number}`)) {
      const stored = await files.read(path);
      const isPlain = stored?.[0] === PLAIN_START;
      if (!stored || (!isPlain && !key)) continue;
      const plain = isPlain || !key ? stored : await unseal(key, SEAL_ID, stored);
      const found = plain ? (JSON.parse(new TextDecoder().decode(plain)) as LoggedFault[]) : [];
      entries = capped([...entries, ...found].sort((a, b) => b.at - a.at));
      replaced.push(path);
      isStale ||= isPlain && !!key;
    }
    if (!isStale) return entries;
    const plain = new TextEncoder().encode(JSON.stringify(entries));
    await files.write(
      `${FOLDER}/${Math.max(0, ...numbers) + 1}`,
      key ? await seal(key, SEAL_ID, plain) : plain,
    );
    unwritten = unwritten.filter((entry) => !fresh.includes(entry));
    for (const path of replaced) await files.remove(path);
  } catch {
    // There is nowhere left to report this. The entries stay in memory for the next try.
  }
  return entries;
}

/** Newest first. It also seals a log that was written without a key, and never throws. */
export function readErrorLog(): Promise<LoggedFault[]> {
  const job = lastJob.then(gather);
  lastJob = job;
  return job;
}

/** Why something failed, for the interface. An unexpected error goes into the log on the way. */
export function noteFailure(source: FaultSource, error: unknown): Failure {
  const failure = toFailure(error);
  if (failure.code === 'unexpected' && !asRefusal(error)) {
    unwritten = capped([{ at: Date.now(), source, report: faultReport(error) }, ...unwritten]);
    void readErrorLog();
  }
  return failure;
}

/** For the `catch` of a chore whose failure stops nothing else. */
export function noting(source: FaultSource): (error: unknown) => undefined {
  return (error) => void noteFailure(source, error);
}
