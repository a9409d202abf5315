/** The mileage summary as rows. What the PDF prints around a line is one cell here. */

import { gapText, readingTitle } from '../display/gapText';
import { driveTimesText } from '../display/timeText';
import { countedDistance, type Distance, needsLongConfirmation } from '../distance';
import { groupBy } from '../grouping';
import type { Drive } from '../logbook/chain';
import { concerns, type LoggedGap } from '../logbook/logbook';
import type { Correction } from '../record/history';
import type { JobRecord } from '../record/types';
import { joined } from '../text';
import { type Column, dayCell, distanceCell, oneUnitColumn, wholeCell } from './cells';
import type { ExportContext, Wording } from './context';
import {
  discreetHistory,
  mileageColumns,
  mileageEntries,
  type MileageLine,
  type MileageSources,
  reportNumberOf,
} from './mileageTable';
import { recordColumns } from './recordColumns';

interface CsvLine extends Drive {
  /** Null for a noted reading. */
  record: JobRecord | null;
  note: string;
  /** Before this line, in thousandths. */
  unrecorded: number;
}

function gapRemark(gap: LoggedGap, { t, format }: Wording): string {
  const reason = gap.explanation?.reason;
  const text = gapText(gap, format, t);
  return gap.isStrict
    ? `${text} ${reason ? `${t('editor.reason')}: ${reason}` : t('exports.noReason')}`
    : text;
}

function correctionRemark({ kind, reason }: Correction, { t }: Wording): string {
  const what = t(kind === 'void' ? 'common.badge.voided' : 'common.badge.corrected');
  return reason ? `${what}: ${reason}` : what;
}

export function mileageCsvLines(
  sources: MileageSources,
  vehicleId: string | null,
  context: ExportContext,
): CsvLine[] {
  const histories = new Map(groupBy(sources.history, ({ recordId }) => recordId));
  const remarks = (line: MileageLine): (string | false)[] => [
    needsLongConfirmation(line.segment) && context.t('exports.unconfirmed'),
    ...new Set(
      discreetHistory(histories.get(line.record.id) ?? [], line)
        .filter((change) => concerns(line, change))
        .map((change) => correctionRemark(change, context)),
    ),
  ];
  return mileageEntries(sources, vehicleId, context).flatMap(
    ({ line, reading, gap, unrecorded }): CsvLine | [] => {
      const before = gap && gapRemark(gap, context);
      if (line) return { ...line, unrecorded, note: joined(before, ...remarks(line)) };
      if (!reading) return [];
      const { segment, date, readOn = date } = reading;
      return {
        date: readOn,
        segment,
        record: null,
        unrecorded,
        note: joined(before, readingTitle(reading, context.t)),
      };
    },
  );
}

export function mileageCsvColumns(context: ExportContext): Column<CsvLine>[] {
  const { t, format, unit } = context;
  const columns = mileageColumns(context);
  const ofVehicle = (title: string, field: 'name' | 'plate'): Column<CsvLine> => ({
    title,
    cell: ({ date, segment: { vehicleId } }) =>
      (context.asLocked(vehicleId, date) ?? context.vehicle(vehicleId))?.[field] ?? '',
  });
  const ofTrip = ({ title, cell }: Column<MileageLine>): Column<CsvLine> => ({
    title,
    cell: ({ record, date, segment }) => (record ? cell({ record, date, segment }) : ''),
  });
  // A CSV cannot strike a line out, so a voided one gives a spreadsheet nothing to add up.
  const distanceOf = ({ record, segment }: CsvLine): Distance | null =>
    record?.voidedAt === null ? countedDistance(segment) : null;
  return [
    ofVehicle(t('field.vehicleId'), 'name'),
    ofVehicle(t('field.plate'), 'plate'),
    { title: t('field.date'), cell: ({ date }) => dayCell(date) },
    ...[columns.from, columns.to, columns.purpose, columns.client].map(ofTrip),
    ...(['odoStart', 'odoEnd'] as const).map((name): Column<CsvLine> => ({
      title: columns[name].title,
      cell: ({ segment }) => wholeCell(segment[name]),
    })),
    { title: columns.distance.title, cell: (line) => distanceCell(distanceOf(line)) },
    { title: t('field.unit'), cell: ({ segment }) => segment.unit },
    ...[columns.tripClass, recordColumns(context).status].map(ofTrip),
    { title: t('exports.column.note'), cell: ({ note }) => note },
    ofTrip({ title: t('exports.column.number'), cell: reportNumberOf }),
    { title: t('exports.column.times'), cell: ({ segment }) => driveTimesText(segment, format) },
    oneUnitColumn(t('field.distance'), unit, distanceOf),
    oneUnitColumn(t('logbook.figure.notRecorded'), unit, ({ unrecorded: milli, segment }) =>
      milli > 0 ? { milli, unit: segment.unit } : null,
    ),
  ];
}
