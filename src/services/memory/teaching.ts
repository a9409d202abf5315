import { and, isNull, ne, type SQL, sql as raw } from 'drizzle-orm';

import type { Slot } from '@/db/prepared';
import { materials, records } from '@/db/schema';

import { matchesFilter } from '../records/filters';

/** Every record that counts, apart from the one being edited. */
export function otherRecords(recordId: string | Slot<string>): SQL | undefined {
  return and(ne(records.id, recordId), isNull(records.voidedAt));
}

/** Only final records teach: a draft may hold a slip, or a suggestion that nobody has looked at. */
export function teaching(recordId: string | Slot<string>): SQL | undefined {
  return and(otherRecords(recordId), matchesFilter({ status: 'final' }));
}

/** A return, a refund or a missing price teaches no price. */
export const TEACHES_PRICE = raw`((${materials.unitPrice} > 0 AND ${materials.qtyMilli} > 0) IS TRUE)`;

export const TAUGHT_PRICE = raw<number | null>`iif(${TEACHES_PRICE}, ${materials.unitPrice}, NULL)`;
