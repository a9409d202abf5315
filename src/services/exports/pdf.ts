import { inArray } from 'drizzle-orm';

import { attachments } from '@/db/schema';
import type { Sql } from '@/db/typedSql';
import { byId } from '@/domain/directory';
import { customerCopies, filteredParty, ownCopies } from '@/domain/exports/copies';
import type { CustomerCopy } from '@/domain/exports/customerCopy';
import { isOwnCopy } from '@/domain/exports/ownCopy';
import { billingBody } from '@/domain/exports/pdf/billing';
import type { Content } from '@/domain/exports/pdf/markup';
import { mileageBody } from '@/domain/exports/pdf/mileage';
import { ownReportSheet } from '@/domain/exports/pdf/ownReport';
import { printedPage, runningFoot, type Sheet, type Stationery } from '@/domain/exports/pdf/page';
import type { Paper } from '@/domain/exports/pdf/paper';
import type { Images } from '@/domain/exports/pdf/pictures';
import { overviewBody, ownTimesheetBody } from '@/domain/exports/pdf/project';
import { reportSheet } from '@/domain/exports/pdf/report';
import { summaryHead } from '@/domain/exports/pdf/summaryHead';
import { timesheetBody } from '@/domain/exports/pdf/timesheet';
import { hasCustomerCopy } from '@/domain/exports/request';
import { Refusal } from '@/domain/refusal';

import { loadImage } from '../attachments';
import { loadLogo } from '../logo';
import type { Workspace } from '../workspace';
import type { Step } from './csv';
import { readMileage } from './mileage';
import type { ExportPlan } from './plan';
import { inScope, readMatches } from './selection';

/** Characters of images at full size. The whole page must fit into a phone's web view at once. */
const IMAGE_BUDGET = 10_000_000;
/** When the budget runs out, photos get smaller before anything that must stay legible. */
function imageIds(copy: CustomerCopy): string[] {
  const expenses = [...copy.expenses, ...(isOwnCopy(copy) ? copy.ownCosts : [])];
  return [
    copy.signature?.attachmentId,
    ...expenses.map(({ receiptId }) => receiptId),
    ...copy.photos.map(({ id }) => id),
  ].flatMap((id) => id ?? []);
}

async function loadImages(
  workspace: Workspace,
  ids: string[],
  budget: number,
  step: Step,
): Promise<Images> {
  const images = new Map<string, string>();
  const stored = await workspace.db.read((sql) =>
    sql.select().from(attachments).where(inArray(attachments.id, ids)),
  );
  const queue = ids.flatMap((id) => byId(stored, id) ?? []);
  let left = budget;
  for (const [index, image] of queue.entries()) {
    const full = await loadImage(workspace, image, 'full');
    const fits = full !== null && full.length <= left;
    const uri = fits ? full : ((await loadImage(workspace, image, 'thumbnail')) ?? full);
    if (uri) images.set(image.id, uri);
    left -= uri?.length ?? 0;
    await step(index + 1, queue.length);
  }
  return images;
}

async function readSummary(sql: Sql, plan: ExportPlan): Promise<Sheet> {
  const { request, context, span, vehicleIds } = plan;
  const { kind, filter } = request;
  const records = await readMatches(sql, inScope(request));
  const scope = {
    kind,
    span,
    party: filteredParty(context),
    isFinalOnly: filter.status === 'final',
  };
  if (plan.isForCustomer) {
    const copies = customerCopies(records, context);
    if (copies.length === 0) throw new Refusal('nothingToExport');
    return {
      ...summaryHead({ ...scope, count: copies.length }, context),
      body: timesheetBody(copies, context),
    };
  }

  const voided = records.filter(({ voidedAt }) => voidedAt !== null).length;
  const vehicleName = context.vehicle(filter.vehicleId)?.name;
  const head = summaryHead({ ...scope, vehicleName, count: records.length, voided }, context);
  const sheet = (body: Content): Sheet => ({ ...head, body });
  if (kind === 'billing') return sheet(billingBody(ownCopies(records, context), context));
  if (kind === 'project') {
    const layout = hasCustomerCopy(request) ? ownTimesheetBody : overviewBody;
    return sheet(layout(ownCopies(records, context), context));
  }
  // One client's records may be few among years of driving.
  const range = context.filter.clientId ? span : context.filter;
  const sources = await readMileage(sql, records, vehicleIds, range, context);
  return sheet(mileageBody(sources, vehicleIds, context));
}

/** The whole document as one page of HTML, with its images inside it. */
export async function composeHtml(
  workspace: Workspace,
  plan: ExportPlan,
  paper: Paper,
  step: Step,
): Promise<{ html: string; foot: string }> {
  const { db, clock } = workspace;
  const { request, context, settings, stem, report, isForCustomer } = plan;
  const storedLogo = await loadLogo(workspace);
  const logo = storedLogo && (await loadImage(workspace, storedLogo, 'full'));

  const single = async (copy: CustomerCopy): Promise<Sheet> => {
    const images = await loadImages(
      workspace,
      imageIds(copy),
      IMAGE_BUDGET - (logo?.length ?? 0),
      step,
    );
    const printing = { t: context.t, format: context.format, images };
    return isOwnCopy(copy) ? ownReportSheet(copy, printing, context) : reportSheet(copy, printing);
  };
  const sheet = await (report ? single(report) : db.read((sql) => readSummary(sql, plan)));
  const stationery: Stationery = {
    paper,
    logo,
    sender: settings,
    name: stem,
    // A mileage summary is made for the tax office.
    isInternal: !isForCustomer && request.kind !== 'mileage',
    madeAt: report && isForCustomer ? null : clock.now(),
  };
  return {
    html: printedPage(sheet, stationery, context),
    foot: runningFoot(sheet, stationery, context),
  };
}
