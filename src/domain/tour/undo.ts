import { sameContent } from '../record/lifecycle';
import { mayBeRetracted } from '../record/protection';
import type { JobRecord } from '../record/types';
import type { StopChange } from './steps';

/** What a step wrote, which is all that is needed to take it back. */
export type StepReceipt = Pick<StopChange, 'before' | 'after'>[];

/** Whether the step's last record still is as the step left it, and may still be taken back. */
export function canUndo(receipt: StepReceipt, stop: JobRecord | null, now: number): boolean {
  const written = receipt.at(-1)?.after;
  const isUnchanged = written === null || (!!written && !!stop && sameContent(written, stop));
  return isUnchanged && receipt.every(({ after }) => !after || mayBeRetracted(after, now));
}
