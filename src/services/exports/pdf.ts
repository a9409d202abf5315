import { inArray } from 'drizzle-orm';

import { attachments } from '@/db/schema';
import { byId } from '@/domain/directory';
import type { CustomerCopy } from '@/domain/exports/customerCopy';
import { isOwnCopy } from '@/domain/exports/ownCopy';
import { ownReportSheet } from '@/domain/exports/pdf/ownReport';
import { printedPage, runningFoot, type Sheet, type Stationery } from '@/domain/exports/pdf/page';
import type { Paper } from '@/domain/exports/pdf/paper';
import type { Images } from '@/domain/exports/pdf/pictures';
import { reportSheet } from '@/domain/exports/pdf/report';

import { loadImage } from '../attachments';
import { loadLogo } from '../logo';
import type { Workspace } from '../workspace';
import type { ExportPlan, Step } from './plan';
import { loadSummary } from './summarySheet';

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

/** The whole document as one page of HTML, with its images inside it. */
export async function composeHtml(
  workspace: Workspace,
  plan: ExportPlan,
  paper: Paper,
  step: Step,
): Promise<{ html: string; foot: string }> {
  const { clock } = workspace;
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
  const sheet = await (report ? single(report) : loadSummary(workspace, plan, step));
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
