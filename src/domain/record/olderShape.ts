import { byId } from '../directory';
import { BLANK_ROWS } from './blankRows';
import { rowsOf } from './rows';
import type { JobRecord, RowList, RowLists, Signature } from './types';

const UNKNOWN_AT_SIGNING: Partial<Signature> = { party: null, hidPrices: false };

/**
 * Gives a record that an older version wrote down the fields that have come since: as the
 * migration left them in `stored`, or blank in a row that was never stored.
 */
export function withNewerFields(older: JobRecord, stored: JobRecord): JobRecord {
  const lists = (Object.keys(BLANK_ROWS) as RowList[]).map((list) => [
    list,
    rowsOf(older, list).map((row) => ({
      ...(byId(rowsOf(stored, list), row.id) ?? BLANK_ROWS[list](row.id)),
      ...row,
    })),
  ]);
  const signature =
    older.signature?.id === stored.signature?.id
      ? stored.signature
      : older.signature && { ...UNKNOWN_AT_SIGNING, ...older.signature };
  return { ...stored, ...older, ...(Object.fromEntries(lists) as RowLists), signature };
}
