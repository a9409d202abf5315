import type { Sql } from '@/db/typedSql';
import { billingCopies, billingLines } from '@/domain/exports/billingLines';
import type { Column } from '@/domain/exports/cells';
import { customerCopies, ownCopies } from '@/domain/exports/copies';
import { csvWriter } from '@/domain/exports/csv';
import { customerLines, ownLines } from '@/domain/exports/jobLines';
import { billingCsvColumns, jobColumns, reportCsvColumns } from '@/domain/exports/jobTable';
import { mileageCsvColumns, mileageCsvLines } from '@/domain/exports/mileageCsv';
import {
  drivenMonthColumns,
  drivenMonths,
  workedMonthColumns,
  workedMonths,
} from '@/domain/exports/monthTables';
import { isOwnCopy } from '@/domain/exports/ownCopy';
import {
  kindsCsvColumns,
  ownProjectCsvColumns,
  projectCsvColumns,
  projectLines,
} from '@/domain/exports/projectTable';
import { Refusal } from '@/domain/refusal';
import type { Append } from '@/platform/sharing/outboxContract';

import type { Workspace } from '../workspace';
import { readBillingFacts, readBillingPages } from './billing';
import { loadVehicleBooks, readMileage } from './mileage';
import type { ExportPlan, Step } from './plan';
import { loadProjectFigures } from './project';
import { type Page, readKindsIn, readRecordPages, readStretches } from './selection';

/** A line needs no whole record, and each vehicle takes its own queries. */
const MILEAGE_PAGE_SIZE = 1_000;

export async function writeCsv(
  workspace: Workspace,
  plan: ExportPlan,
  append: Append,
  step: Step,
): Promise<void> {
  const { request, context, report } = plan;
  const { db } = workspace;
  const { decimalMark = context.format.region.decimalMark } = request;
  const region = { ...context.format.region, decimalMark };

  const writeAtOnce = <Line>(columns: Column<Line>[], lines: Line[]): Promise<void> => {
    if (lines.length === 0) throw new Refusal('nothingToExport');
    const writer = csvWriter(columns, region);
    return append(writer.head + writer.rows(lines));
  };

  const write = async <Content, Line>(
    columns: Column<Line>[],
    pages: Page<Content>[],
    linesOf: (content: Content) => Line[],
  ): Promise<void> => {
    const writer = csvWriter(columns, region);
    let written = 0;
    await append(writer.head);
    let content: Content | undefined;
    const writeLast = async (done: number): Promise<void> => {
      await step(done, pages.length);
      const lines = content ? linesOf(content) : [];
      written += lines.length;
      await append(writer.rows(lines));
    };
    // SQLite reads a page on its own thread, while the one before it is written.
    for (const [index, page] of pages.entries())
      [content] = await Promise.all([db.read(page), writeLast(index)]);
    await writeLast(pages.length);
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
      drivenMonthColumns(context, plan.isExtract),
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
      const pages = await db.read((sql) => readRecordPages(sql, request));
      return plan.isForCustomer
        ? write([...projectCsvColumns(context), ...kinds], pages, (page) =>
            projectLines(customerCopies(page, context), context.unit),
          )
        : write([...ownProjectCsvColumns(context), ...kinds], pages, (page) =>
            projectLines(ownCopies(page, context), context.unit),
          );
    }
    case 'billing': {
      const facts = await db.read((sql) => readBillingFacts(sql, plan));
      const pages = await db.read((sql) => readBillingPages(sql, plan));
      return write(billingCsvColumns(context), pages, (page) =>
        billingLines(billingCopies(page, facts, context), context),
      );
    }
    case 'mileage': {
      // One client's records may be few among years of driving.
      const filter = { ...request.filter, ...(plan.isExtract && plan.span) };
      const stretches = await db.read((sql) =>
        readStretches(sql, { ...request, filter }, MILEAGE_PAGE_SIZE),
      );
      const pages = plan.vehicleIds.flatMap((id) =>
        stretches.map((stretch) => (sql: Sql) => readMileage(sql, plan, id, stretch)),
      );
      return write(mileageCsvColumns(context), pages, (page) => mileageCsvLines(page, context));
    }
  }
}
