import { and, between, eq, isNull, not, sql as raw } from 'drizzle-orm';

import { billedMarks, records, timeEntries, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { shiftDay } from '@/domain/days';
import type { BillingFacts } from '@/domain/exports/billingLines';
import { inPartyOrder } from '@/domain/exports/jobLines';
import type { RecordFilter } from '@/domain/listing';
import { dayOf } from '@/domain/moments';
import { clashingIds } from '@/domain/record/hoursKinds';
import type { JobRecord } from '@/domain/record/types';
import { newId } from '@/platform/crypto/ids';

import { BILL_CHANGES, readBilled } from '../records/billed';
import { noteChange } from '../records/changedDays';
import { LONGEST_SHIFT_DAYS } from '../records/nearby';
import { readRecords } from '../records/read';
import { TIME_ENTRY } from '../records/shapes';
import type { Workspace } from '../workspace';
import type { ExportPlan } from './plan';
import { hasRow, inScope, type Page, PAGE_SIZE } from './selection';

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
    .select({ entry: TIME_ENTRY })
    .from(records)
    .crossJoin(timeEntries)
    .where(and(around, eq(timeEntries.recordId, records.id), isNull(records.voidedAt)));
  return {
    billed: await readBilled(sql, inScope(request)),
    overlapping: clashingIds(rows.map(({ entry }) => entry)),
  };
}

/** A billing preparation's records, by client and project, then by date. */
export async function readBillingPages(
  sql: Sql,
  { request, context }: ExportPlan,
): Promise<Page<JobRecord[]>[]> {
  const { id, clientId, projectId, date, createdAt } = records;
  const found = await sql
    .select({ id, clientId, projectId })
    .from(records)
    .where(inScope(request))
    .orderBy(date, createdAt);
  const ids = inPartyOrder(found, context).map((record) => record.id);
  return Array.from(
    { length: Math.ceil(ids.length / PAGE_SIZE) },
    (_, page) => (on) => readRecords(on, ids.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE)),
  );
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
