import { MILLI } from '../arithmetic';
import { byId, isStrictOn, type Vehicle } from '../directory';
import { hasBothReadings, needsLongConfirmation, segmentDistance } from '../distance';
import { LIMITS } from '../limits';
import type { Joint } from '../logbook/chain';
import { isLineTooLarge } from '../money';
import { isBlank } from '../text';
import { markOf, unreadFields, unreadKey, withoutEmptyRows } from './rows';
import { hasSection, type Section, SECTIONS } from './sections';
import { spanMinutes } from './time';
import type { Expense, JobRecord, Material, Segment, TimeEntry } from './types';

export type ProblemCode =
  | 'clientMissing'
  | 'timeMissing'
  | 'segmentMissing'
  | 'fieldMissing'
  | 'classMissing'
  | 'unreadable'
  | 'timerRunning'
  | 'endBeforeStart'
  | 'arrivalBeforeDeparture'
  | 'breakTooLong'
  | 'readingsReversed'
  | 'distanceTooLong'
  | 'longUnconfirmed'
  | 'readingMissing'
  | 'chainBroken'
  | 'lineTooLarge';

export type FieldName =
  | 'clientId'
  | 'start'
  | 'end'
  | 'breakMin'
  | 'length'
  | 'workText'
  | 'name'
  | 'quantity'
  | 'unit'
  | 'unitPrice'
  | 'category'
  | 'amount'
  | 'vatRate'
  | 'from'
  | 'to'
  | 'purpose'
  | 'tripClass'
  | 'departure'
  | 'arrival'
  | 'distance'
  | 'odoStart'
  | 'odoEnd';

/** Something that keeps a record from being final, and where to mend it. */
export interface Problem {
  code: ProblemCode;
  section: Section;
  rowId?: string;
  field?: FieldName;
  /** The two readings, where a strict logbook's chain is broken. */
  gap?: Joint;
}

type Finding = [ProblemCode, FieldName];
type Check = [found: boolean, ...Finding];

const failed = (...checks: Check[]): Finding[] =>
  checks.filter(([found]) => found).map(([, code, field]) => [code, field]);

function timeFindings(entry: TimeEntry): Finding[] {
  if (entry.timer) return [['timerRunning', 'end']];
  if (entry.length !== null) return [];
  const span = spanMinutes(entry);
  return failed(
    [!entry.start, 'fieldMissing', 'start'],
    [!entry.end, 'fieldMissing', 'end'],
    [span !== null && span < 0, 'endBeforeStart', 'end'],
    [span !== null && span >= 0 && (entry.breakMin ?? 0) > span, 'breakTooLong', 'breakMin'],
  );
}

function segmentFindings(segment: Segment, isStrict: boolean, lacksClass: boolean): Finding[] {
  const distance = segmentDistance(segment);
  const byReadings = hasBothReadings(segment);
  const needsPlaces = segment.tripClass !== 'private';
  return failed(
    [lacksClass, 'classMissing', 'tripClass'],
    [needsPlaces && isBlank(segment.from), 'fieldMissing', 'from'],
    [needsPlaces && isBlank(segment.to), 'fieldMissing', 'to'],
    [isStrict && segment.odoStart === null, 'readingMissing', 'odoStart'],
    [isStrict && segment.odoEnd === null, 'readingMissing', 'odoEnd'],
    [
      !isStrict && !byReadings && distance === null,
      'fieldMissing',
      segment.odoStart === null ? 'distance' : 'odoEnd',
    ],
    [
      !byReadings && (distance ?? 0) > LIMITS.segmentDistance * MILLI,
      'distanceTooLong',
      'distance',
    ],
    [byReadings && distance === null, 'readingsReversed', 'odoEnd'],
    [needsLongConfirmation(segment), 'longUnconfirmed', 'odoEnd'],
    [
      (spanMinutes({ start: segment.departure, end: segment.arrival }) ?? 0) < 0,
      'arrivalBeforeDeparture',
      'arrival',
    ],
    [segment.tripClass === 'business' && isBlank(segment.purpose), 'fieldMissing', 'purpose'],
  );
}

function materialFindings(material: Material, currency: string): Finding[] {
  return failed(
    [isBlank(material.name), 'fieldMissing', 'name'],
    [material.quantity === null, 'fieldMissing', 'quantity'],
    [isLineTooLarge(material, currency), 'lineTooLarge', 'unitPrice'],
  );
}

function expenseFindings(expense: Expense): Finding[] {
  return failed(
    [isBlank(expense.category), 'fieldMissing', 'category'],
    [expense.amount === null, 'fieldMissing', 'amount'],
  );
}

/**
 * Everything in the record itself that blocks Finalize, in the order of the tabs. The live form
 * shows the same. Segments of the strict ones among `vehicles` need both readings.
 */
export function findProblems(draft: JobRecord, vehicles: readonly Vehicle[] = []): Problem[] {
  const record = withoutEmptyRows(draft);
  const inRows = <Row extends { id: string }>(
    section: Section,
    rows: Row[],
    findings: (row: Row) => Finding[],
  ): Problem[] =>
    rows.flatMap((row) => {
      const unread = unreadFields(record, row.id) as FieldName[];
      return [
        ...unread.map((field): Finding => ['unreadable', field]),
        ...findings(row).filter(([, field]) => !unread.includes(field)),
      ].map(([code, field]) => ({ code, section, rowId: row.id, field }));
    });

  const problems = [
    ...inRows('trip', record.segments, (row) =>
      segmentFindings(
        row,
        isStrictOn(byId(vehicles, row.vehicleId), record.date),
        markOf(record, row.id, 'tripClass') === 'open',
      ),
    ),
    ...inRows('work', record.times, (row) =>
      unreadKey(row.id, 'length') in record.unread ? [] : timeFindings(row),
    ),
    ...inRows('materials', record.materials, (row) => materialFindings(row, record.currency)),
    ...inRows('expenses', record.expenses, expenseFindings),
  ];
  if (!record.clientId)
    problems.push({ code: 'clientMissing', section: 'header', field: 'clientId' });
  if (hasSection(record.type, 'trip') && record.segments.length === 0) {
    problems.push({ code: 'segmentMissing', section: 'trip' });
  }
  if (hasSection(record.type, 'work') && record.times.length === 0) {
    problems.push({ code: 'timeMissing', section: 'work' });
  }
  return SECTIONS.combined.flatMap((section) =>
    problems.filter((problem) => problem.section === section),
  );
}

/** Missing things are normal in a draft, so the form points them out only after Finalize was tried. */
export function isOmission({ code }: Problem): boolean {
  return code.endsWith('Missing') || code === 'timerRunning';
}
