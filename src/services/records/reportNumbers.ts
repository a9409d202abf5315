import { sql as raw } from 'drizzle-orm';

import { prepared, type Slots } from '@/db/prepared';
import { reportCounters } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { Day } from '@/domain/days';

const raiseCounter = prepared((sql, { year }: Slots<{ year: string }>) =>
  sql
    .insert(reportCounters)
    .values({ year, last: 1 })
    .onConflictDoUpdate({
      target: reportCounters.year,
      set: { last: raw`${reportCounters.last} + 1` },
    })
    .returning(),
);

/** The next number of the day's year, such as 2027-014. */
export async function takeReportNumber(sql: Sql, day: Day): Promise<string> {
  const year = day.slice(0, 4);
  const [counter] = await raiseCounter(sql, { year });
  return `${year}-${String(counter?.last).padStart(3, '0')}`;
}
