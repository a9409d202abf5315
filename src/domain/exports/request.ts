import type { DayRange } from '../days';
import { PRIVATE_CLIENT_ID } from '../directory';
import type { RecordFilter } from '../listing';

export const EXPORT_KINDS = ['report', 'project', 'billing', 'mileage'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const EXPORT_FORMATS = ['pdf', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MOST_RECORDS_IN_A_PDF = 500;

/** Which document is made, and of which records. */
export interface ExportScope {
  kind: ExportKind;
  filter: RecordFilter;
  /** The one record of a single report. */
  recordId?: string;
  /** Keeps the records in a billing preparation that were billed as they stand. */
  withBilled?: boolean;
}

export interface ExportRequest extends ExportScope {
  fileFormat: ExportFormat;
  /** Asks for everything, where the document would otherwise be the customer's. */
  ownCopy?: boolean;
  /** A line for each month, in place of the records. */
  byMonth?: boolean;
  /** For a CSV, in place of the region's. */
  decimalMark?: string;
}

/** Whether the document concerns one customer, and so is made for them unless the user says otherwise. */
export function hasCustomerCopy({ kind, filter: { clientId, projectId } }: ExportScope): boolean {
  if (kind !== 'project') return kind === 'report';
  return !!(clientId ?? projectId) && clientId !== PRIVATE_CLIENT_ID;
}

export function hasMonthlyForm({ kind }: ExportScope): boolean {
  return kind === 'mileage' || kind === 'project';
}

/** What a document would hold. */
export interface Coverage {
  /** Of records. */
  count: number;
  /** Null when there is nothing to print. */
  span: DayRange | null;
}

/** Why a request makes no file. */
export function exportObstacle(
  { kind, fileFormat, byMonth }: ExportRequest,
  { count, span }: Coverage,
): 'nothingToExport' | 'tooManyForPdf' | null {
  if (!span) return 'nothingToExport';
  const listsRecords = kind !== 'report' && fileFormat === 'pdf' && !byMonth;
  return listsRecords && count > MOST_RECORDS_IN_A_PDF ? 'tooManyForPdf' : null;
}
