/** The three summaries, in each of their forms, as the content of a PDF. */

import { and, isNotNull } from 'drizzle-orm';

import { records as recordTable } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { billingCopies } from '@/domain/exports/billingLines';
import { customerCopies, filteredParty, ownCopies } from '@/domain/exports/copies';
import type { MileageSources } from '@/domain/exports/mileageTable';
import { billingBody } from '@/domain/exports/pdf/billing';
import type { Content } from '@/domain/exports/pdf/markup';
import { mileageBody } from '@/domain/exports/pdf/mileage';
import { drivenMonthsBody, workedMonthsBody } from '@/domain/exports/pdf/months';
import type { Sheet } from '@/domain/exports/pdf/page';
import { overviewBody, ownTimesheetBody } from '@/domain/exports/pdf/project';
import { summaryHead, type SummaryScope } from '@/domain/exports/pdf/summaryHead';
import { timesheetBody } from '@/domain/exports/pdf/timesheet';
import { hasCustomerCopy } from '@/domain/exports/request';
import { Refusal } from '@/domain/refusal';

import { recordsWhere } from '../records/read';
import type { Workspace } from '../workspace';
import { readBillingFacts } from './billing';
import { loadVehicleBooks, readMileage } from './mileage';
import type { ExportPlan, Step } from './plan';
import { loadProjectFigures } from './project';
import { inScope } from './selection';

function sheetOf(
  { request: { kind, filter }, context, span, isForCustomer }: ExportPlan,
  covers: Pick<SummaryScope, 'count' | 'voided' | 'billed'>,
  body: Content,
): Sheet {
  if (covers.count === 0 && kind !== 'mileage') throw new Refusal('nothingToExport');
  const scope = {
    kind,
    span,
    party: filteredParty(context),
    isFinalOnly: filter.status === 'final',
    vehicleName: isForCustomer ? undefined : context.vehicle(filter.vehicleId)?.name,
  };
  return { ...summaryHead({ ...scope, ...covers }, context), body };
}

async function readLineByLine(sql: Sql, plan: ExportPlan): Promise<Sheet> {
  const { request, context, count } = plan;
  const records = await recordsWhere(() => inScope(request))(sql);
  if (request.kind === 'billing') {
    const copies = billingCopies(records, await readBillingFacts(sql, plan), context);
    const all = await sql.$count(recordTable, inScope({ ...request, withBilled: true }));
    return sheetOf(plan, { count, billed: all - count }, billingBody(copies, context));
  }
  if (plan.isForCustomer) {
    const copies = customerCopies(records, context);
    return sheetOf(plan, { count: copies.length }, timesheetBody(copies, context));
  }
  const copies = ownCopies(records, context);
  const layout = hasCustomerCopy(request) ? ownTimesheetBody : overviewBody;
  return sheetOf(plan, { count: copies.length }, layout(copies, context));
}

async function loadMileageBody(workspace: Workspace, plan: ExportPlan): Promise<Content> {
  const { request, context, span, vehicleIds, isExtract } = plan;
  if (request.byMonth)
    return drivenMonthsBody(await loadVehicleBooks(workspace, plan), isExtract, context);
  // One client's records may be few among years of driving.
  const stretch = {
    where: inScope(request),
    days: context.filter.clientId ? span : context.filter,
  };
  return workspace.db.read(async (sql) => {
    const vehicles: MileageSources[] = [];
    for (const id of vehicleIds) vehicles.push(await readMileage(sql, plan, id, stretch));
    return mileageBody(vehicles, isExtract, context);
  });
}

export async function loadSummary(
  workspace: Workspace,
  plan: ExportPlan,
  step: Step,
): Promise<Sheet> {
  const { db } = workspace;
  const { request, context, count } = plan;
  if (request.kind === 'mileage') {
    const voided = await db.read(async (sql) =>
      sql.$count(recordTable, and(inScope(request), isNotNull(recordTable.voidedAt))),
    );
    return sheetOf(plan, { count, voided }, await loadMileageBody(workspace, plan));
  }
  if (!request.byMonth) return db.read((sql) => readLineByLine(sql, plan));
  const copies = await loadProjectFigures(workspace, plan, step);
  return sheetOf(plan, { count: copies.length }, workedMonthsBody(copies, context));
}
