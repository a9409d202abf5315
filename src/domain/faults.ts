/** What an unexpected error says about its cause, without a word of the user's. */

/** An error of the app's own. Its message is logged whole, so it never quotes stored or typed text. */
export class AppFault extends Error {}

type Thrown = Partial<Record<'name' | 'message' | 'code' | 'stack' | 'cause' | 'query', unknown>>;

const DEEPEST_CAUSE = 5;
const MOST_FRAMES = 6;

/** As SQLite, Android, iOS and browsers say it. */
const FULL_STORAGE =
  /database or disk is full|ENOSPC|No space left on device|is out of space|Code=640|QuotaExceededError/;

/** Other messages may quote a value or a file's name, so only these parts of them are kept. */
const KNOWN_WORDS = new RegExp(
  [
    FULL_STORAGE,
    /(FOREIGN KEY|UNIQUE|NOT NULL|CHECK) constraint failed(: [a-z_.]+)?/,
    /no such (table|column): [a-z_.]+|duplicate column name|already exists|syntax error/,
    /disk I\/O error|database disk image is malformed|file is not a database|database is locked/,
    /unable to open database file|readonly database|out of memory/,
    /(Abort|InvalidState|NotFound|NotReadable|Security|Unknown)Error/,
    /the period is locked|history is append-only|a lock is permanent|a final record stays final/,
    /Cannot (read|set) propert(y|ies)|of (undefined|null)|is not (a function|defined|iterable)/,
    /Invalid (time value|array length)|Maximum (call stack size|update depth)|React error #\d+/,
    /Unexpected (token|end of)|JSON Parse error|Permission denied|No such file/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** The error, and then what caused it, down to the root. */
function causesOf(error: unknown): Thrown[] {
  const chain: Thrown[] = [];
  for (let next = error; next && chain.length < DEEPEST_CAUSE; next = (next as Thrown).cause)
    chain.push(typeof next === 'object' ? next : { message: next });
  return chain;
}

/** A failed query's message lists its values. Its cause says what went wrong. */
const saidBy = ({ name, message, query }: Thrown): string => (query ? '' : `${name} ${message}`);

export function isStorageFull(error: unknown): boolean {
  return causesOf(error).some((cause) => FULL_STORAGE.test(saidBy(cause)));
}

function summaryOf(error: Thrown): string {
  if (error instanceof AppFault) return error.message;
  const name = /^\w*(Error|Exception)$/.exec(String(error.name))?.[0] ?? 'Error';
  const code = /^[A-Z][A-Z_]+$/.exec(String(error.code)) ?? [];
  const words = new Set([...code, ...(saidBy(error).match(KNOWN_WORDS) ?? [])]);
  words.delete(name);
  return words.size > 0 ? `${name}: ${[...words].join(' ')}` : name;
}

/** Function names and positions. A stack begins with the message, and its paths name the device. */
function framesOf({ stack, message }: Thrown): string[] {
  const frames = String(stack).replace(String(message), '');
  return [
    ...frames.matchAll(/^(?:\s+at (?:async |new )?)?(?:([\w.$<>]+)(?: \(|@))?.*:(\d+:\d+)\)?$/gm),
  ]
    .slice(0, MOST_FRAMES)
    .map(([, name = '?', position]) => `  at ${name} ${position}`);
}

/** The root cause in a few words, such as "TypeError: is not a function". */
export function causeText(error: unknown): string {
  return summaryOf(causesOf(error).at(-1) ?? {});
}

export function faultReport(error: unknown): string {
  return causesOf(error)
    .flatMap((cause) => [summaryOf(cause), ...framesOf(cause)])
    .join('\n');
}
