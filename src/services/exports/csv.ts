import { sql as raw, type SQL } from 'drizzle-orm';

import { records, tripSegments } from '@/db/schema';
import type { DayRange } from '@/domain/days';
import { billingCopies, billingLines } from '@/domain/exports/billingLines';
import type { Column } from '@/domain/exports/cells';
import { customerCopies, ownCopies } from '@/domain/exports/copies';
import { csvWriter } from '@/domain/exports/csv';
import { customerLines, inPartyOrder, ownLines } from '@/domain/exports/jobLines';
import { billingCsvColumns, jobColumns, reportCsvColumns } from '@/domain/exports/jobTable';
import { mileageCsvColumns, mileageCsvLines } from '@/domain/exports/mileageCsv';
import {
  drivenMonthColumns,
  drivenMonths,
  workedMonthColumns,
  workedMonths,
} from '@/domain/exports/monthTables';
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
import { readBillingFacts } from './billing';
import { loadVehicleBooks, readMileage } from './mileage';
import type { ExportPlan, Step } from './plan';
import { loadProjectFigures } from './project';
import { forEachPage, hasRow, inScope, readKindsIn } from './selection';

/** A stretch of the file: some of the records, oldest first, and the lines that they make. */
interface Part<Line> {
  where?: SQL;
  lines(page: JobRecord[], days: Partial<DayRange>): Line[] | Promise<Line[]>;
}

export async function writeCsv(
  workspace: Workspace,
  plan: ExportPlan,
  append: Append,
  step: Step,
): Promise<void> {
  const { request, context, count, report } = plan;
  const { db } = workspace;
  const { decimalMark = context.format.region.decimalMark } = request;
  const region = { ...context.format.region, decimalMark };

  const writeAtOnce = <Line>(columns: Column<Line>[], lines: Line[]): Promise<void> => {
    if (lines.length === 0) throw new Refusal('nothingToExport');
    const writer = csvWriter(columns, region);
    return append(writer.head + writer.rows(lines));
  };

  const write = async <Line>(columns: Column<Line>[], parts: Part<Line>[]): Promise<void> => {
    const writer = csvWriter(columns, region);
    let [done, written] = [0, 0];
    await append(writer.head);
    for (const { where, lines } of parts) {
      await forEachPage(workspace, request, where, async (page, days) => {
        const own = await lines(page, days);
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
    return writeAtOnce(columns, lines);
  }
  if (request.byMonth && request.kind === 'mileage') {
    const books = await loadVehicleBooks(workspace, plan);
    return writeAtOnce(
      drivenMonthColumns(context),
      books.flatMap((one) => drivenMonths(one, plan.isExtract, context)),
    );
  }
  if (request.byMonth) {
    const copies = await loadProjectFigures(workspace, plan, step);
    return writeAtOnce(Object.values(workedMonthColumns(context)), workedMonths(copies));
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
      const facts = await db.read((sql) => readBillingFacts(sql, plan));
      return write(
        billingCsvColumns(context),
        inPartyOrder(parties, context).map((party) => ({
          // The plus keeps SQLite among the client's records, not all those without a project.
          where: party.projectId
            ? raw`${projectId} = ${party.projectId}`
            : raw`${clientId} IS ${party.clientId} AND +${projectId} IS NULL`,
          lines: (page) => billingLines(billingCopies(page, facts, context), context),
        })),
      );
    }
    case 'mileage':
      return write(
        mileageCsvColumns(context),
        plan.vehicleIds.map((id) => ({
          where: hasRow(tripSegments, raw`+${tripSegments.vehicleId} IS ${id}`),
          lines: async (page, stretch) => {
            if (plan.isExtract && page.length === 0) return [];
            // One client's records may be few among years of driving.
            const days = plan.isExtract ? { from: page[0]?.date, to: page.at(-1)?.date } : stretch;
            const sources = await db.read((sql) => readMileage(sql, page, [id], days, plan));
            return mileageCsvLines(sources, id, context);
          },
        })),
      );
  }
}
