import { MILLI } from '../arithmetic';
import { isBlank } from '../text';
import type { Attachment, JobRecord, Mark, RowList, RowOf, Segment } from './types';

export function rowsOf<List extends RowList>(record: JobRecord, list: List): RowOf<List>[] {
  return record[list];
}

export function unreadKey(rowId: string, field: string): string {
  return `${rowId}:${field}`;
}

export function unreadFields(record: JobRecord, rowId: string): string[] {
  const prefix = unreadKey(rowId, '');
  return Object.keys(record.unread)
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

/** Keeps a field's unreadable text, or forgets it when `text` is null. */
export function withUnread(
  record: JobRecord,
  rowId: string,
  field: string,
  text: string | null,
): JobRecord {
  const { [unreadKey(rowId, field)]: before = null, ...others } = record.unread;
  if (before === text) return record;
  return {
    ...record,
    unread: text === null ? others : { ...others, [unreadKey(rowId, field)]: text },
  };
}

export function markOf({ suggested }: JobRecord, rowId: string, field: string): Mark | undefined {
  return suggested.marks[unreadKey(rowId, field)];
}

/** Marks fields of a row, or of the header under the record's id. Null makes them the user's own. */
export function withMarks(
  record: JobRecord,
  rowId: string,
  fields: readonly string[],
  mark: Mark | null,
): JobRecord {
  if (fields.every((field) => (markOf(record, rowId, field) ?? null) === mark)) return record;
  const marks = { ...record.suggested.marks };
  for (const field of fields) {
    if (mark) marks[unreadKey(rowId, field)] = mark;
    else delete marks[unreadKey(rowId, field)];
  }
  return { ...record, suggested: { ...record.suggested, marks } };
}

export function addRow<List extends RowList>(
  record: JobRecord,
  list: List,
  row: RowOf<List>,
  index: number = record[list].length,
): JobRecord {
  const rows = rowsOf(record, list);
  return { ...record, [list]: [...rows.slice(0, index), row, ...rows.slice(index)] };
}

/** Sets values on a row as the user's own, in place of any suggestion or unreadable text. */
export function patchRow<List extends RowList>(
  record: JobRecord,
  list: List,
  rowId: string,
  patch: Partial<RowOf<List>>,
): JobRecord {
  const rows = rowsOf(record, list).map((row) => (row.id === rowId ? { ...row, ...patch } : row));
  return Object.keys(patch).reduce((next, field) => withUnread(next, rowId, field, null), {
    ...withMarks(record, rowId, Object.keys(patch), null),
    [list]: rows,
  });
}

/** Takes the values that these legs show for the user's own, so that a new order changes none. */
function withLegsAccepted(record: JobRecord, legs: readonly Segment[]): JobRecord {
  return legs.reduce((next, leg) => {
    const shown = Object.entries(leg).flatMap(([field, value]) =>
      value === '' || markOf(record, leg.id, field) === 'open' ? [] : field,
    );
    return withMarks(next, leg.id, shown, null);
  }, record);
}

/** Once the user has arranged a list, a quick way adds no more rows to it. */
function withListArranged(record: JobRecord, list: RowList, fromIndex: number): JobRecord {
  const closed = withMarks(record, record.id, [list], null);
  return list === 'segments' ? withLegsAccepted(closed, record.segments.slice(fromIndex)) : closed;
}

export function moveRow(record: JobRecord, list: RowList, from: number, to: number): JobRecord {
  const rows = [...record[list]];
  if (from === to || !rows[from] || !rows[to]) return record;
  rows.splice(to, 0, ...rows.splice(from, 1));
  return { ...withListArranged(record, list, Math.min(from, to)), [list]: rows };
}

/** Removes a row together with its unreadable text and its receipt. */
export function removeRow(record: JobRecord, list: RowList, rowId: string): JobRecord {
  const receiptId = record.expenses.find((expense) => expense.id === rowId)?.receiptId;
  const rows = rowsOf(record, list);
  const arranged = withListArranged(
    record,
    list,
    rows.findIndex((row) => row.id === rowId),
  );
  const without = { ...arranged, [list]: rows.filter((row) => row.id !== rowId) };
  return unreadFields(record, rowId).reduce(
    (next, field) => withUnread(next, rowId, field, null),
    receiptId ? removeRow(without, 'attachments', receiptId) : without,
  );
}

/** Undoes `removeRow`, taking the row from `earlier` and keeping what was edited since. */
export function restoreRow(
  record: JobRecord,
  earlier: JobRecord,
  list: RowList,
  rowId: string,
): JobRecord {
  const index = earlier[list].findIndex((row) => row.id === rowId);
  const row = earlier[list][index];
  if (!row || record[list].some(({ id }) => id === rowId)) return record;
  const restored = addRow(record, list, row, index);
  const receiptId = 'receiptId' in row ? row.receiptId : null;
  return unreadFields(earlier, rowId).reduce(
    (next, field) =>
      withUnread(next, rowId, field, earlier.unread[unreadKey(rowId, field)] ?? null),
    receiptId ? restoreRow(restored, earlier, 'attachments', receiptId) : restored,
  );
}

export function photosOf(record: JobRecord): Attachment[] {
  return record.attachments.filter((attachment) => attachment.kind === 'photo');
}

const allEmpty = (...values: (string | number | object | null)[]): boolean =>
  values.every((value) => value === null || (typeof value === 'string' && isBlank(value)));

export function isEmptySegment(row: Segment): boolean {
  const { from, to, purpose, distance, odoStart, odoEnd, departure, arrival } = row;
  return allEmpty(from, to, purpose, distance, odoStart, odoEnd, departure, arrival);
}

/** Drops the rows that hold nothing beyond their defaults. */
export function withoutEmptyRows(record: JobRecord): JobRecord {
  const keep = (rowId: string, isEmpty: boolean): boolean =>
    !isEmpty || unreadFields(record, rowId).length > 0;
  return {
    ...record,
    times: record.times.filter((row) =>
      keep(row.id, allEmpty(row.start, row.end, row.length, row.breakMin || null)),
    ),
    materials: record.materials.filter((row) =>
      keep(
        row.id,
        allEmpty(row.name, row.unit, row.unitPrice) && (row.quantity ?? MILLI) === MILLI,
      ),
    ),
    expenses: record.expenses.filter((row) =>
      keep(row.id, allEmpty(row.category, row.amount, row.receiptId)),
    ),
    segments: record.segments.filter((row) => keep(row.id, isEmptySegment(row))),
  };
}
