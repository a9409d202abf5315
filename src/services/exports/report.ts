import type { Sql } from '@/db/typedSql';
import type { ExportContext } from '@/domain/exports/context';
import { reportTerms } from '@/domain/exports/copies';
import { type CustomerCopy, customerCopy } from '@/domain/exports/customerCopy';
import { ownCopy } from '@/domain/exports/ownCopy';
import type { ExportRequest } from '@/domain/exports/request';
import { tidied } from '@/domain/record/lifecycle';

import { readHistory } from '../records/history';
import { readRecord } from '../records/read';

/** A single report's record, as its customer may see it or as the own copy. */
export async function readReport(
  sql: Sql,
  request: ExportRequest,
  context: ExportContext,
): Promise<CustomerCopy> {
  const record = await readRecord(sql, request.recordId ?? '');
  const terms = reportTerms(record, await readHistory(sql, record), context);
  return (request.ownCopy ? ownCopy : customerCopy)(tidied(record), terms);
}
