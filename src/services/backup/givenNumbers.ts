/** A restore takes records back, but not the numbers that customers already hold. */
import { and, eq, isNotNull, isNull, sql as raw } from 'drizzle-orm';

import { records, reportCounters } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { JobRecord } from '@/domain/record/types';

import { takeReportNumber } from '../records/reportNumbers';

type Counter = typeof reportCounters.$inferSelect;

export interface GivenNumbers {
  counters: Counter[];
  numbers: Pick<JobRecord, 'id' | 'reportNumber'>[];
}

export async function readCounters(sql: Sql): Promise<Counter[]> {
  return sql.select().from(reportCounters);
}

export async function readGivenNumbers(sql: Sql): Promise<GivenNumbers> {
  const { id, reportNumber } = records;
  return {
    counters: await readCounters(sql),
    numbers: await sql.select({ id, reportNumber }).from(records).where(isNotNull(reportNumber)),
  };
}

export async function raiseCounters(sql: Sql, counters: Counter[]): Promise<void> {
  if (counters.length === 0) return;
  await sql
    .insert(reportCounters)
    .values(counters)
    .onConflictDoUpdate({
      target: reportCounters.year,
      set: { last: raw`max(last, excluded.last)` },
    });
}

/** For a backup without numbers: a record keeps the one that it has on this device, or gets a new one. */
export async function renumber(sql: Sql, { counters, numbers }: GivenNumbers): Promise<void> {
  await sql.update(records).set({ reportNumber: null });
  await sql.delete(reportCounters);
  await raiseCounters(sql, counters);

  const isFinal = eq(records.status, 'final');
  await sql
    .update(records)
    .set({ reportNumber: raw`given.value ->> 'reportNumber'` })
    .from(raw`json_each(${JSON.stringify(numbers)}) AS given`)
    .where(raw`${records.id} = given.value ->> 'id' AND +${isFinal}`);

  const unknown = await sql
    .select({ id: records.id, date: records.date })
    .from(records)
    .where(and(isFinal, isNull(records.reportNumber)))
    .orderBy(records.date, records.createdAt);
  for (const { id, date } of unknown) {
    const reportNumber = await takeReportNumber(sql, date);
    await sql.update(records).set({ reportNumber }).where(eq(records.id, id));
  }
}
