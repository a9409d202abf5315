import type { Sql } from '@/db/typedSql';
import { billingBody } from '@/domain/exports/pdf/billing';
import type { Content } from '@/domain/exports/pdf/markup';
import { mileageBody } from '@/domain/exports/pdf/mileage';
import { printedPage, type Sheet } from '@/domain/exports/pdf/page';
import type { Paper } from '@/domain/exports/pdf/paper';
import { projectBody } from '@/domain/exports/pdf/project';
import { type Images, reportSheet } from '@/domain/exports/pdf/report';
import { summaryFacts } from '@/domain/exports/pdf/summaryFacts';
import type { Attachment, JobRecord } from '@/domain/record/types';

import { loadImage } from '../attachments';
import { loadLogo } from '../logo';
import type { Workspace } from '../workspace';
import type { Step } from './csv';
import { readMileage } from './mileage';
import type { ExportPlan } from './plan';
import { readReport } from './report';
import { inScope, readMatches } from './selection';

/** Characters of images at full size. The whole page must fit into a phone's web view at once. */
const IMAGE_BUDGET = 10_000_000;
/** When the budget runs out, photos get smaller before anything that must stay legible. */
const FIRST_SERVED: Attachment['kind'][] = ['signature', 'receipt', 'photo'];

async function loadImages(
  workspace: Workspace,
  { attachments }: JobRecord,
  budget: number,
  step: Step,
): Promise<Images> {
  const images = new Map<string, string>();
  const queue = FIRST_SERVED.flatMap((kind) => attachments.filter((row) => row.kind === kind));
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
  const records = await readMatches(sql, inScope(request));
  const sheet = (body: Content): Sheet => ({
    title: context.t(`exports.kind.${request.kind}`),
    facts: summaryFacts(span, records, context),
    body,
  });
  if (request.kind === 'project') return sheet(projectBody(records, context));
  if (request.kind === 'billing') return sheet(billingBody(records, context));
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
): Promise<string> {
  const { db, clock } = workspace;
  const { request, context, settings, stem } = plan;
  const storedLogo = await loadLogo(workspace);
  const logo = storedLogo && (await loadImage(workspace, storedLogo, 'full'));

  const report = async (): Promise<Sheet> => {
    const { record, history } = await db.read((sql) => readReport(sql, plan));
    const images = await loadImages(workspace, record, IMAGE_BUDGET - (logo?.length ?? 0), step);
    return reportSheet(record, history, images, context);
  };
  const sheet = await (request.kind === 'report'
    ? report()
    : db.read((sql) => readSummary(sql, plan)));
  const { companyName } = settings;
  return printedPage(sheet, { paper, companyName, logo, name: stem, madeAt: clock.now() }, context);
}
