import type { Day } from '../days';
import { hasBothReadings } from '../distance';
import { sameData } from '../equality';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { fold, isBlank, tidyLine, withUnmarkedWords } from '../text';
import { isBuiltInKind } from './hoursKinds';
import { photosOf, withoutEmptyRows } from './rows';
import { type JobRecord, type RecordType, REFERENCES, type Segment } from './types';

export interface RecordSeed {
  id: string;
  type: RecordType;
  date: Day;
  currency: string;
  createdAt: number;
  clientId?: string | null;
  projectId?: string | null;
}

export function blankRecord({ clientId = null, projectId = null, ...seed }: RecordSeed): JobRecord {
  return {
    ...seed,
    clientId,
    projectId,
    quoteRef: '',
    orderRef: '',
    claimRef: '',
    workText: '',
    status: 'draft',
    finalizedAt: null,
    voidedAt: null,
    stopRank: null,
    isRetold: false,
    reportNumber: null,
    times: [],
    materials: [],
    expenses: [],
    segments: [],
    attachments: [],
    signature: null,
    unread: {},
    suggested: { marks: {} },
  };
}

/** Whether a client or project that the record had was taken away. */
export function leavesJob(before: JobRecord, after: JobRecord): boolean {
  return (['clientId', 'projectId'] as const).some(
    (link) => before[link] !== null && before[link] !== after[link],
  );
}

export function tidiedSegment(row: Segment): Segment {
  return {
    ...row,
    from: tidyLine(row.from),
    to: tidyLine(row.to),
    purpose: tidyLine(row.purpose),
    distance: hasBothReadings(row) ? null : row.distance,
  };
}

/** The record as it is stored when final: without empty rows, stray spaces or overruled distances. */
export function tidied(draft: JobRecord): JobRecord {
  const record = withoutEmptyRows(draft);
  return {
    ...record,
    suggested: { marks: {} },
    quoteRef: tidyLine(record.quoteRef),
    orderRef: tidyLine(record.orderRef),
    claimRef: tidyLine(record.claimRef),
    workText: record.workText.trim(),
    materials: record.materials.map((row) => ({
      ...row,
      name: tidyLine(row.name),
      unit: tidyLine(row.unit),
    })),
    expenses: record.expenses.map((row) => ({ ...row, category: tidyLine(row.category) })),
    attachments: record.attachments.map((row) => ({ ...row, caption: tidyLine(row.caption) })),
    segments: record.segments.map(tidiedSegment),
  };
}

export function sameContent(a: JobRecord, b: JobRecord): boolean {
  return sameData(tidied(a), tidied(b));
}

/** Whether it has no more than a date, a client and a project. */
export function holdsNothing(record: JobRecord): boolean {
  return sameContent({ ...record, stopRank: null, isRetold: false }, blankRecord(record));
}

function typedLines(record: JobRecord): string[] {
  return [
    ...REFERENCES.map((reference) => record[reference]),
    ...record.segments.flatMap(({ from, to, purpose }) => [from, to, purpose]),
    ...record.times.flatMap(({ kind }) => (isBuiltInKind(kind) ? [] : kind)),
    ...record.materials.flatMap(({ name, unit }) => [name, unit]),
    ...record.expenses.map(({ category }) => category),
    ...record.attachments.map(({ caption }) => caption),
    record.signature?.signerName ?? '',
  ];
}

export function searchTextOf(record: JobRecord): string {
  return withUnmarkedWords(
    fold([record.reportNumber ?? '', ...typedLines(record), record.workText].join(' ')),
  );
}

export function assertShortEnough(
  lines: readonly string[],
  limit: number = LIMITS.nameLength,
): void {
  if (lines.some((line) => line.length > limit)) throw new Refusal('tooLong', { limit });
}

export function assertWithinLimits(record: JobRecord): void {
  const { times, materials, expenses, segments } = record;
  if ([times, materials, expenses, segments].some((rows) => rows.length > LIMITS.rowsPerTab)) {
    throw new Refusal('tooManyRows', { limit: LIMITS.rowsPerTab });
  }
  if (photosOf(record).length > LIMITS.photosPerRecord) {
    throw new Refusal('tooManyPhotos', { limit: LIMITS.photosPerRecord });
  }
  assertShortEnough(typedLines(record));
  assertShortEnough([record.workText], LIMITS.workTextLength);
}

const HEADLINE_LENGTH = 120;

/** One line that tells a record from its neighbours: the work done, or else the places visited. */
export function headlineOf(record: Pick<JobRecord, 'segments' | 'workText'>): string {
  // A lone place would be joined to the next segment's, as if that way had been driven.
  const whole = record.segments.filter(({ from, to }) => !isBlank(from) && !isBlank(to));
  const places = (whole.length > 0 ? whole : record.segments.slice(0, 1))
    .flatMap(({ from, to }) => [tidyLine(from), tidyLine(to)])
    .filter((place, index, all) => place !== '' && place !== all[index - 1]);
  const isRoundTrip = places.length === 3 && places[0] === places[2];
  const route = isRoundTrip ? places.slice(0, 2).join(' ↔ ') : places.join(' → ');
  const line = record.workText.trim().split('\n', 1)[0] || route;
  return line.length <= HEADLINE_LENGTH ? line : [...line].slice(0, HEADLINE_LENGTH).join('');
}
