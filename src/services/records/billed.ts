/** Which records have been billed. A mark lies beside its record, and changes nothing in it. */
import { and, eq, inArray, max, sql as raw, type SQL } from 'drizzle-orm';

import { billedMarks, corrections, records } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { Billed } from '@/domain/exports/billingLines';
import { groupBy } from '@/domain/grouping';

import type { Workspace } from '../workspace';
import { noteChange } from './changedDays';
import { toCorrection } from './history';

const WAS_ALWAYS_OWN_COST = raw`EXISTS (SELECT 1 FROM expenses WHERE id = corrections.entity_id AND own_cost)
  AND NOT EXISTS (SELECT 1 FROM corrections AS switched WHERE switched.record_id = corrections.record_id
    AND switched.entity_id = corrections.entity_id AND switched.field = 'ownCost')`;
const BEARS_ON_BILL = raw`corrections.entity IN ('record', 'time', 'material', 'expense', 'segment')
  AND NOT (${WAS_ALWAYS_OWN_COST})`;

/** These two are for a query on `records`. */
export const BILL_CHANGES = raw<number>`(SELECT count(*) FROM corrections
  WHERE corrections.record_id = records.id AND ${BEARS_ON_BILL})`;

/** It has something to bill and no mark, or has changed since its last one. */
export const IS_UNBILLED = raw`coalesce(
  (SELECT changes_seen < ${BILL_CHANGES} FROM billed_marks
    WHERE billed_marks.record_id = records.id ORDER BY changes_seen DESC LIMIT 1),
  records.billable AND records.voided_at IS NULL)`;

export const HAS_CHANGED_SINCE_BILLED = raw`records.id IN (SELECT record_id FROM corrections
  WHERE record_id IN (SELECT record_id FROM billed_marks)) AND ${IS_UNBILLED}`;

/** The latest marks of the matching records, by record. */
export async function readBilled(sql: Sql, where: SQL | undefined): Promise<Map<string, Billed>> {
  const marks = await sql
    .select({
      id: records.id,
      billedOn: billedMarks.billedOn,
      seen: max(billedMarks.changesSeen),
      now: BILL_CHANGES,
    })
    .from(records)
    .crossJoin(billedMarks)
    .where(and(where, eq(billedMarks.recordId, records.id)))
    .groupBy(records.id);
  const changedIds = marks.filter(({ seen, now }) => seen !== now).map(({ id }) => id);
  const history = await sql
    .select()
    .from(corrections)
    .where(and(inArray(corrections.recordId, changedIds), BEARS_ON_BILL))
    .orderBy(raw`rowid`);
  const histories = new Map(groupBy(history.map(toCorrection), ({ recordId }) => recordId));
  return new Map(
    marks.map(({ id, billedOn, seen }) => [
      id,
      { billedOn, changes: histories.get(id)?.slice(seen ?? 0) ?? [] },
    ]),
  );
}

export async function loadBilled({ db }: Workspace, id: string): Promise<Billed | undefined> {
  return (await db.read((sql) => readBilled(sql, eq(records.id, id)))).get(id);
}

/** Takes back the marks of one billing preparation, or all of one record. */
export function unmarkBilled(
  { db }: Workspace,
  marks: { batchId: string } | { recordId: string },
): Promise<void> {
  const where =
    'batchId' in marks
      ? eq(billedMarks.batchId, marks.batchId)
      : eq(billedMarks.recordId, marks.recordId);
  return db.write(async (sql) => {
    noteChange(
      sql,
      await sql
        .selectDistinct({ date: records.date })
        .from(billedMarks)
        .innerJoin(records, eq(records.id, billedMarks.recordId))
        .where(where),
    );
    await sql.delete(billedMarks).where(where);
  });
}
