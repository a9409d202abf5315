import { causeText, isStorageFull } from './faults';

const REFUSAL_CODES = [
  'storageFull',
  'unexpected',
  'cancelled',
  'passwordShort',
  'notABackup',
  'backupNewer',
  'backupDamaged',
  'notFound',
  'nothingToExport',
  'tooManyForPdf',
  'recordFinal',
  'recordNotFinal',
  'recordVoided',
  'periodLocked',
  'mustVoid',
  'reasonNeeded',
  'nameNeeded',
  'tooLong',
  'tooManyRows',
  'tooManyPhotos',
  'timerRunning',
  'driveOpen',
  'changedSince',
  'startNotPast',
  'timeNotPast',
  'arrivalTooEarly',
  'inUse',
  'builtInClient',
  'unitFixed',
  'proNeeded',
  'notStrict',
  'readingNeeded',
  'strictTooEarly',
  'logbookFixed',
  'openDrafts',
  'hasLocks',
  'readingMisfits',
  'notYetRead',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** Why something was not done, as plain data that the interface puts into words. */
export interface Failure {
  code: RefusalCode;
  params?: Record<string, string | number>;
}

/** Thrown when a rule forbids what was asked. */
export class Refusal extends Error implements Failure {
  constructor(
    readonly code: RefusalCode,
    readonly params?: Failure['params'],
  ) {
    super(code);
  }
}

/** Told by its code and not its class, since the store passes refusals on as plain data. */
export function asRefusal(error: unknown): Failure | null {
  const failure = error as Partial<Failure> | null;
  const code = REFUSAL_CODES.find((known) => known === failure?.code);
  return code ? { code, params: failure?.params } : null;
}

export function toFailure(error: unknown): Failure {
  return (
    asRefusal(error) ??
    (isStorageFull(error)
      ? { code: 'storageFull' }
      : { code: 'unexpected', params: { cause: causeText(error) } })
  );
}

/** Whether it was the device or the app that failed, and no rule that refused. */
export function isBreakdown({ code }: Failure): boolean {
  return code === 'storageFull' || code === 'unexpected';
}
