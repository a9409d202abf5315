/** What a signature covers. It is stored as it was signed, and compared in today's terms. */

import { tidyLine } from '../text';
import { withoutEmptyRows } from './rows';
import { type JobRecord, REFERENCES } from './types';

interface Content {
  /** Missing in version 1. */
  version?: number;
  times: unknown[][];
}

/**
 * Entry n says what version n + 1 meant, in the terms of the next: a field that it did not know
 * gets the value that the migration gave that field.
 */
const UPGRADES: ((content: Content) => Content)[] = [
  (content) => ({ ...content, times: content.times.map((entry) => [...entry, 'work', null]) }),
];

const VERSION = UPGRADES.length + 1;

/** Written so that Finalize's tidying does not alter it. */
export function signedContent(record: JobRecord): string {
  const { times, materials } = withoutEmptyRows(record);
  return JSON.stringify({
    version: VERSION,
    date: record.date,
    clientId: record.clientId,
    projectId: record.projectId,
    references: REFERENCES.map((reference) => tidyLine(record[reference])),
    workText: record.workText.trim(),
    times: times.map(({ start, end, breakMin, kind, length }) => [
      start?.at,
      start?.offset,
      end?.at,
      end?.offset,
      breakMin ?? 0,
      kind,
      length,
    ]),
    currency: record.currency,
    materials: materials.map((row) => [
      tidyLine(row.name),
      row.quantity,
      tidyLine(row.unit),
      row.unitPrice,
    ]),
  });
}

export function inTodaysTerms(stored: string): string {
  if (stored.startsWith(`{"version":${VERSION},`)) return stored;
  const { version = 1, ...signed } = JSON.parse(stored) as Content;
  const content = UPGRADES.slice(version - 1).reduce((older, upgrade) => upgrade(older), signed);
  return JSON.stringify({ version: VERSION, ...content });
}
