import { isBlank } from '../text';
import { withoutEmptyRows } from './rows';
import type { JobRecord, RecordType } from './types';

/** The other type that a record can become without losing anything. A final one only grows. */
export function otherTypeFor(record: JobRecord): RecordType | null {
  if (record.type !== 'combined') return 'combined';
  if (record.status !== 'draft') return null;
  const { segments, times, materials, workText, signature } = withoutEmptyRows(record);
  const hasWork = times.length + materials.length > 0 || !isBlank(workText) || signature !== null;
  const hasDrive = segments.length > 0;
  return hasWork === hasDrive ? null : hasWork ? 'work' : 'trip';
}

export function withType(record: JobRecord, type: RecordType): JobRecord {
  return type === otherTypeFor(record) ? { ...withoutEmptyRows(record), type } : record;
}
