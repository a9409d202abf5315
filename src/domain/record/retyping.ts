import { isBlank } from '../text';
import { withoutEmptyRows } from './rows';
import type { JobRecord, RecordType } from './types';

/** Whether the type's tabs show all that the record holds. */
export function fitsType(record: JobRecord, type: RecordType): boolean {
  const { segments, times, materials, workText, signature } = withoutEmptyRows(record);
  if (type === 'work') return segments.length === 0;
  if (type === 'trip')
    return times.length + materials.length === 0 && isBlank(workText) && !signature;
  return true;
}

/** The other type that a record can become without losing anything. */
export function otherTypeFor(record: JobRecord): RecordType | null {
  if (record.type !== 'combined') return 'combined';
  const [only, both] = (['work', 'trip'] as const).filter((type) => fitsType(record, type));
  return only && !both ? only : null;
}

export function withType(record: JobRecord, type: RecordType): JobRecord {
  return fitsType(record, type) ? { ...withoutEmptyRows(record), type } : record;
}
