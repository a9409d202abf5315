import { count, max, min } from 'drizzle-orm';

import { records } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { DayRange } from '@/domain/days';
import { exportContext, type ExportContext, type Wording } from '@/domain/exports/context';
import { fileStem } from '@/domain/exports/fileName';
import {
  exportObstacle,
  type ExportRequest,
  MOST_RECORDS_IN_A_PDF,
} from '@/domain/exports/request';
import { Refusal } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';

import { readDirectory } from '../directory';
import { readSettings } from '../settings';
import { inScope } from './selection';

/** What is known of an export before its records are read. */
export interface ExportPlan {
  request: ExportRequest;
  context: ExportContext;
  settings: Settings;
  count: number;
  /** As asked for. An open end is that of the records. */
  span: DayRange;
  /** The mileage summary's parts, in order. Null stands for the segments without a vehicle. */
  vehicleIds: (string | null)[];
  /** The file's name without its extension. */
  stem: string;
}

export async function readPlan(
  sql: Sql,
  asked: ExportRequest,
  wording: Wording,
): Promise<ExportPlan> {
  const isSingle = asked.kind === 'report';
  if (isSingle && !asked.recordId) throw new Refusal('nothingToExport');
  // The filters only find a single report's record. They leave nothing of it out.
  const request: ExportRequest = isSingle
    ? { ...asked, filter: {} }
    : { ...asked, recordId: undefined };
  const { kind, filter, fileFormat } = request;

  const { clientId, projectId, date } = records;
  const [found] = await sql
    .select({ count: count(), from: min(date), to: max(date), clientId, projectId })
    .from(records)
    .where(inScope(request));
  if (!found?.from || !found.to) throw new Refusal('nothingToExport');
  const obstacle = exportObstacle(fileFormat, found.count);
  if (obstacle) throw new Refusal(obstacle, { limit: MOST_RECORDS_IN_A_PDF });

  const settings = await readSettings(sql);
  const directory = await readDirectory(sql);
  const context = exportContext({ ...wording, filter, unit: settings.unit }, directory);
  const span = { from: filter.from ?? found.from, to: filter.to ?? found.to };
  const party = isSingle ? found : filter;
  const subjects = [
    context.client(party.clientId),
    context.project(party.projectId),
    context.vehicle(filter.vehicleId),
  ].map((subject) => subject?.name);
  return {
    request,
    context,
    settings,
    count: found.count,
    span,
    vehicleIds: filter.vehicleId
      ? [filter.vehicleId]
      : [...directory.vehicles.map(({ id }) => id), null],
    stem: fileStem(wording.t(`exports.fileName.${kind}`), subjects, [span.from, span.to]),
  };
}
