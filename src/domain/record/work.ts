import { isBlank } from '../text';
import { mirrorsADrive } from './driveTimes';
import type { JobRecord } from './types';

/** Travel hours that only mirror a drive are no work. */
export function hasWork(record: JobRecord): boolean {
  const { times, materials, workText, signature } = record;
  return (
    times.some((entry) => !mirrorsADrive(record, entry)) ||
    materials.length > 0 ||
    !isBlank(workText) ||
    !!signature
  );
}
