import { sql as raw } from 'drizzle-orm';

import { reportCounters } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { Day } from '@/domain/days';

/** The next number of the day's year, such as 2027-014. */
export async function takeReportNumber(sql: Sql, day: Day): Promise<string> {
  const year = day.slice(0, 4);
  const [counter] = await sql
    .insert(reportCounters)
    .values({ year, last: 1 })
    .onConflictDoUpdate({
      target: reportCounters.year,
      set: { last: raw`${reportCounters.last} + 1` },
    })
    .returning();
  return `${year}-${String(counter?.last).padStart(3, '0')}`;
}
