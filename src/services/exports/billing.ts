import { and, between, eq, isNull, not, sql as raw } from 'drizzle-orm';

import { jsonRow } from '@/db/jsonRows';
import { billedMarks, records, timeEntries, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { shiftDay } from '@/domain/days';
import type { BillingFacts } from '@/domain/exports/billingLines';
import type { RecordFilter } from '@/domain/listing';
import { dayOf } from '@/domain/moments';
import { clashingIds } from '@/domain/record/hoursKinds';
import { newId } from '@/platform/crypto/ids';

import { BILL_CHANGES, readBilled } from '../records/billed';
import { noteChange } from '../records/changedDays';
import { toTimeEntry } from '../records/mapping';
import { LONGEST_SHIFT_DAYS } from '../records/nearby';
import type { Workspace } from '../workspace';
import type { ExportPlan } from './plan';
import { hasRow, inScope } from './selection';

export async function readBillingFacts(
  sql: Sql,
  { request, span }: ExportPlan,
): Promise<BillingFacts> {
  const around = between(
    records.date,
    shiftDay(span.from, -LONGEST_SHIFT_DAYS),
    shiftDay(span.to, LONGEST_SHIFT_DAYS),
  );
  const rows = await sql
    .select({ entry: jsonRow(timeEntries) })
    .from(records)
    .crossJoin(timeEntries)
    .where(and(around, eq(timeEntries.recordId, records.id), isNull(records.voidedAt)));
  return {
    billed: await readBilled(sql, inScope(request)),
    overlapping: clashingIds(rows.map(({ entry }) => toTimeEntry(entry))),
  };
}

export interface BilledBatch {
  batchId: string;
  count: number;
}

/** Marks a billing preparation's final records, apart from any that it showed only in part. */
export function markBilled({ db, clock }: Workspace, filter: RecordFilter): Promise<BilledBatch> {
  const otherTrip = raw`${tripSegments.tripClass} = 'business' AND +${tripSegments.vehicleId} IS NOT ${filter.vehicleId ?? null}`;
  const shown = and(
    inScope({ kind: 'billing', filter: { ...filter, status: 'final' } }),
    filter.vehicleId ? not(hasRow(tripSegments, otherTrip)) : undefined,
  );
  return db.write(async (sql) => {
    const batchId = newId();
    const marked = await sql.select({ date: records.date }).from(records).where(shown);
    noteChange(sql, marked);
    await sql.run(raw`INSERT INTO ${billedMarks} (batch_id, record_id, billed_on, changes_seen)
      SELECT ${batchId}, id, ${dayOf(clock.now())}, ${BILL_CHANGES} FROM ${records} WHERE ${shown}`);
    return { batchId, count: marked.length };
  });
}
