import type { Sql } from '@/db/typedSql';
import { billingCopies, billingLines } from '@/domain/exports/billingLines';
import type { Column } from '@/domain/exports/cells';
import type { ExportContext } from '@/domain/exports/context';
import { customerCopies, ownCopies } from '@/domain/exports/copies';
import { csvWriter } from '@/domain/exports/csv';
import type { CustomerCopy } from '@/domain/exports/customerCopy';
import { customerLines, ownLines } from '@/domain/exports/jobLines';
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

import { readRecords } from '../records/read';
import type { Workspace } from '../workspace';
import { readBillingFacts, readBillingPages } from './billing';
import { loadVehicleBooks, readMileage } from './mileage';
import type { ExportPlan, Step } from './plan';
import { loadProjectFigures } from './project';
import { readKindsIn, readMatches, readStretches } from './selection';

/** Reads the next lines of the file. */
type Page<Line> = (sql: Sql) => Promise<Line[]>;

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

  const write = async <Line>(columns: Column<Line>[], pages: Page<Line>[]): Promise<void> => {
    const writer = csvWriter(columns, region);
    let written = 0;
    await append(writer.head);
    for (const [index, page] of pages.entries()) {
      const lines = await db.read(page);
      await append(writer.rows(lines));
      written += lines.length;
      await step(index + 1, pages.length);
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
      const stretches = await db.read((sql) => readStretches(sql, request));
      const pagesOf = <Copy extends CustomerCopy>(
        copies: (page: JobRecord[], context: ExportContext) => Copy[],
      ): Page<ProjectLine<Copy>>[] =>
        stretches.map(
          ({ where }) =>
            async (sql) =>
              projectLines(copies(await readMatches(sql, where), context), context.unit),
        );
      return plan.isForCustomer
        ? write([...projectCsvColumns(context), ...kinds], pagesOf(customerCopies))
        : write<ProjectLine<OwnCopy>>(
            [...ownProjectCsvColumns(context), ...kinds],
            pagesOf(ownCopies),
          );
    }
    case 'billing': {
      const facts = await db.read((sql) => readBillingFacts(sql, plan));
      const pages = await db.read((sql) => readBillingPages(sql, plan));
      return write(
        billingCsvColumns(context),
        pages.map(
          (ids) => async (sql) =>
            billingLines(billingCopies(await readRecords(sql, ids), facts, context), context),
        ),
      );
    }
    case 'mileage': {
      // One client's records may be few among years of driving.
      const filter = { ...request.filter, ...(plan.isExtract && plan.span) };
      const stretches = await db.read((sql) => readStretches(sql, { ...request, filter }));
      return write(
        mileageCsvColumns(context),
        plan.vehicleIds.flatMap((id) =>
          stretches.map(
            (stretch) => async (sql: Sql) =>
              mileageCsvLines(await readMileage(sql, plan, id, stretch), context),
          ),
        ),
      );
    }
  }
}
