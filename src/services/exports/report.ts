import type { Sql } from '@/db/typedSql';
import { customerCopy, customerHistory } from '@/domain/exports/customerCopy';
import type { Correction } from '@/domain/record/history';
import type { JobRecord } from '@/domain/record/types';

import { readHistory } from '../records/history';
import { readRecord } from '../records/read';
import type { ExportPlan } from './plan';

/** A single report's record and history, as its customer may see them. */
export async function readReport(
  sql: Sql,
  { request }: ExportPlan,
): Promise<{ record: JobRecord; history: Correction[] }> {
  const stored = await readRecord(sql, request.recordId ?? '');
  const record = customerCopy(stored);
  return { record, history: customerHistory(record, await readHistory(sql, stored)) };
}
