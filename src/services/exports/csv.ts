import { sql as raw, type SQL } from 'drizzle-orm';

import { records, tripSegments } from '@/db/schema';
import type { Column } from '@/domain/exports/cells';
import { customerCopies, ownCopies } from '@/domain/exports/copies';
import { csvWriter } from '@/domain/exports/csv';
import { billingLines, customerLines, inPartyOrder, ownLines } from '@/domain/exports/jobLines';
import { billingCsvColumns, jobColumns, reportCsvColumns } from '@/domain/exports/jobTable';
import { notedColumns, notedLines } from '@/domain/exports/mileageNotes';
import { isOwnCopy, type OwnCopy } from '@/domain/exports/ownCopy';
import {
  kindsCsvColumns,
  ownProjectCsvColumns,
  projectCsvColumns,
  type ProjectLine,
  projectLines,
} from '@/domain/exports/projectTable';
import type { JobRecord } from '@/domain/record/types';
import { Refusal } from '@/domain/refusal';
import type { Append } from '@/platform/sharing/outboxContract';

import type { Workspace } from '../workspace';
import { readMileage } from './mileage';
import type { ExportPlan } from './plan';
import { forEachPage, hasRow, inScope, readKindsIn } from './selection';

/** Is told how much is done, and may throw to end the export. */
export type Step = (done: number, total: number) => Promise<void>;

/** A stretch of the file: some of the records, oldest first, and the lines that they make. */
interface Part<Line> {
  where?: SQL;
  lines(page: JobRecord[]): Line[] | Promise<Line[]>;
}

export async function writeCsv(
  workspace: Workspace,
  plan: ExportPlan,
  append: Append,
  step: Step,
): Promise<void> {
  const { request, context, count, report } = plan;
  const { db } = workspace;

  const write = async <Line>(columns: Column<Line>[], parts: Part<Line>[]): Promise<void> => {
    const writer = csvWriter(columns, context.format.region);
    let [done, written] = [0, 0];
    await append(writer.head);
    for (const { where, lines } of parts) {
      await forEachPage(workspace, request, where, async (page) => {
        const own = page.length > 0 ? await lines(page) : [];
        await append(writer.rows(own));
        written += own.length;
        // A record that was driven in two vehicles comes twice.
        done = Math.min(done + page.length, count);
        await step(done, count);
      });
    }
    // Drafts whose rows are all empty match, and still make no line.
    if (written === 0) throw new Refusal('nothingToExport');
  };

  if (report) {
    const [columns, lines] = isOwnCopy(report)
      ? [[...reportCsvColumns(context), jobColumns(context).ownCost], ownLines(report, context)]
      : [reportCsvColumns(context), customerLines(report, context.unit)];
    const writer = csvWriter(columns, context.format.region);
    return append(writer.head + writer.rows(lines));
  }

  switch (request.kind) {
    case 'project': {
      const kinds = kindsCsvColumns(await db.read((sql) => readKindsIn(sql, request)), context);
      if (plan.isForCustomer)
        return write(
          [...projectCsvColumns(context), ...kinds],
          [{ lines: (page) => projectLines(customerCopies(page, context), context.unit) }],
        );
      return write<ProjectLine<OwnCopy>>(
        [...ownProjectCsvColumns(context), ...kinds],
        [{ lines: (page) => projectLines(ownCopies(page, context), context.unit) }],
      );
    }
    case 'billing': {
      const { clientId, projectId } = records;
      const parties = await db.read((sql) =>
        sql.selectDistinct({ clientId, projectId }).from(records).where(inScope(request)),
      );
      return write(
        billingCsvColumns(context),
        inPartyOrder(parties, context).map((party) => ({
          // The plus keeps SQLite among the client's records, not all those without a project.
          where: party.projectId
            ? raw`${projectId} = ${party.projectId}`
            : raw`${clientId} IS ${party.clientId} AND +${projectId} IS NULL`,
          lines: (page) => billingLines(ownCopies(page, context), context),
        })),
      );
    }
    case 'mileage':
      return write(
        notedColumns(context),
        plan.vehicleIds.map((id) => ({
          where: hasRow(tripSegments, raw`+${tripSegments.vehicleId} IS ${id}`),
          lines: async (page) => {
            const days = { from: page[0]?.date, to: page.at(-1)?.date };
            const sources = await db.read((sql) => readMileage(sql, page, [id], days, context));
            return notedLines(sources, id, context);
          },
        })),
      );
  }
}
