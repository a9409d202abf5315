import { millisecondsInWeek } from 'date-fns/constants';
import { and, between, gt, lte, or, sql as raw } from 'drizzle-orm';

import { records } from '@/db/schema';

import { readSettings } from '../settings';
import type { Workspace } from '../workspace';

const PATIENCE = 2 * millisecondsInWeek;

/** Whether a record, or a change to one, has been in no backup for two weeks. */
export function isBackupOverdue({ db, clock }: Workspace): Promise<boolean> {
  return db.read(async (sql) => {
    const last = (await readSettings(sql)).lastBackupAt ?? 0;
    const due = clock.now().at - PATIENCE;
    if (last >= due) return false;
    const { createdAt, updatedAt } = records;
    const found = await sql
      .select({ one: raw`1` })
      .from(records)
      .where(and(gt(updatedAt, last), or(between(createdAt, last, due), lte(updatedAt, due))))
      .limit(1);
    return found.length > 0;
  });
}
