import { and, eq, sql as raw } from 'drizzle-orm';

import { records, tripSegments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import type { DayRange } from '@/domain/days';
import type { DistanceUnit } from '@/domain/distanceUnits';
import {
  exportContext,
  type ExportContext,
  withLockedNames,
  type Wording,
} from '@/domain/exports/context';
import { filteredParty } from '@/domain/exports/copies';
import type { CustomerCopy } from '@/domain/exports/customerCopy';
import { fileStem } from '@/domain/exports/fileName';
import {
  exportObstacle,
  type ExportRequest,
  type ExportScope,
  hasCustomerCopy,
  hasMonthlyForm,
  MOST_RECORDS_IN_A_PDF,
} from '@/domain/exports/request';
import { withDistinctNames } from '@/domain/namesakes';
import { Refusal } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';
import { joined } from '@/domain/text';

import { readDirectory } from '../directory';
import { readSettings } from '../settings';
import { readReport } from './report';
import { inScope, readCoverage } from './selection';

/** Is told how much is done, and may throw to end the export. */
export type Step = (done: number, total: number) => Promise<void>;

/** What is known of an export before its records are read. */
export interface ExportPlan {
  request: ExportRequest;
  context: ExportContext;
  settings: Settings;
  isForCustomer: boolean;
  /** What a single report is drawn from. Null for a summary. */
  report: CustomerCopy | null;
  count: number;
  /** As asked for. An open end is that of the records. */
  span: DayRange;
  /** The mileage summary's parts, in order. Null stands for the segments without a vehicle. */
  vehicleIds: (string | null)[];
  /** The filters leave some of the period's trips out of a mileage summary. */
  isExtract: boolean;
  /** The file's name without its extension. */
  stem: string;
}

/** A logbook keeps its own unit, whatever the setting becomes. */
async function readSoleUnit(sql: Sql, scope: ExportScope): Promise<DistanceUnit | undefined> {
  const { vehicleId } = scope.filter;
  const [only, other] = await sql
    .selectDistinct({ unit: tripSegments.unit })
    .from(records)
    .crossJoin(tripSegments)
    .where(
      and(
        inScope(scope),
        eq(tripSegments.recordId, records.id),
        vehicleId ? raw`+${tripSegments.vehicleId} = ${vehicleId}` : undefined,
      ),
    );
  return other ? undefined : only?.unit;
}

async function leavesOutTrips(sql: Sql, { kind, filter }: ExportScope): Promise<boolean> {
  if (filter.clientId ?? filter.projectId) return true;
  const drafts = inScope({ kind, filter: { ...filter, status: 'draft' } });
  return filter.status === 'final' && (await sql.$count(records, drafts)) > 0;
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
    ? { ...asked, filter: {}, byMonth: false }
    : { ...asked, recordId: undefined, byMonth: asked.byMonth && hasMonthlyForm(asked) };
  const { kind, filter } = request;

  const isForCustomer = hasCustomerCopy(request) && !request.ownCopy;
  // A record with nothing for the customer gives away not even its date.
  const dated =
    isForCustomer && !isSingle
      ? raw`(${records.billable} OR ${records.workText} <> '')`
      : undefined;
  const found = await readCoverage(sql, request, dated);
  const obstacle = exportObstacle(request, found);
  if (obstacle || !found.span)
    throw new Refusal(obstacle ?? 'nothingToExport', { limit: MOST_RECORDS_IN_A_PDF });

  const settings = await readSettings(sql);
  const span = { from: filter.from ?? found.span.from, to: filter.to ?? found.span.to };
  const today = await readDirectory(sql);
  const isMileage = kind === 'mileage';
  const isOfOneClient = isSingle || !!(filter.clientId ?? filter.projectId);
  const named = isOfOneClient ? today : { ...today, clients: withDistinctNames(today.clients) };
  const directory = isMileage ? withLockedNames(named, span.to, filter) : named;
  const unit = (isMileage && (await readSoleUnit(sql, request))) || settings.unit;
  const context = exportContext({ ...wording, filter, unit }, directory);
  const report = isSingle ? await readReport(sql, request, context) : null;
  const isExtract = isMileage && (await leavesOutTrips(sql, request));
  const party = report?.party ?? filteredParty(context);
  const subjects = [
    party.client,
    party.project,
    isForCustomer ? '' : context.vehicle(filter.vehicleId)?.name,
  ];
  const title = joined(
    hasCustomerCopy(request) && request.ownCopy && wording.t('exports.fileName.internal'),
    wording.t(`exports.fileName.${kind}`),
    report?.number,
    isExtract && wording.t('exports.extractShort'),
  );
  return {
    request,
    context,
    settings,
    isForCustomer,
    report,
    count: found.count,
    span,
    vehicleIds: filter.vehicleId
      ? [filter.vehicleId]
      : [...directory.vehicles.map(({ id }) => id), null],
    isExtract,
    stem: fileStem(title, subjects, [span.from, span.to]),
  };
}
