import type { Sql } from '@/db/typedSql';
import type { Day } from '@/domain/days';
import type { JobRecord } from '@/domain/record/types';

interface ChangedDays {
  /** Counts the writes to records since the database was opened. */
  revision: number;
  /** The revision of each day's latest write. */
  days: Map<Day, number>;
}

const byConnection = new WeakMap<Sql, ChangedDays>();

export function changedDays(sql: Sql): ChangedDays {
  const changed = byConnection.get(sql) ?? { revision: 0, days: new Map() };
  byConnection.set(sql, changed);
  return changed;
}

/** A write that is rolled back counts too, which costs a list one needless read. */
export function noteChange(sql: Sql, states: (Pick<JobRecord, 'date'> | null)[]): void {
  const changed = changedDays(sql);
  changed.revision += 1;
  for (const record of states) if (record) changed.days.set(record.date, changed.revision);
}
