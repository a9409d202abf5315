export type RefusalCode =
  | 'storage'
  | 'notFound'
  | 'recordFinal'
  | 'recordNotFinal'
  | 'recordVoided'
  | 'periodLocked'
  | 'mustVoid'
  | 'reasonNeeded'
  | 'nameNeeded'
  | 'tooLong'
  | 'tooManyRows'
  | 'tooManyPhotos'
  | 'timerRunning'
  | 'inUse'
  | 'builtInClient'
  | 'unitFixed';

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

/** Whatever is not a refusal went wrong in storage, most likely on a full disk. */
export function toFailure(error: unknown): Failure {
  return error instanceof Refusal
    ? { code: error.code, params: error.params }
    : { code: 'storage' };
}
