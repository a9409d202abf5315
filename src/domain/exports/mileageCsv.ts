/** The mileage summary as rows. What the PDF prints around a line is one cell here. */

import type { Day } from '../days';
import { gapText, readingTitle } from '../display/gapText';
import { valueText } from '../display/historyText';
import { driveTimesText } from '../display/timeText';
import { countedDistance, type Distance, needsLongConfirmation } from '../distance';
import type { Drive } from '../logbook/chain';
import { concerns, type LoggedGap } from '../logbook/logbook';
import { withdrawnFrom } from '../logbook/notes';
import { blankSegment } from '../record/blankRows';
import type { Correction } from '../record/history';
import { joined } from '../text';
import { type Column, dayCell, distanceCell, oneUnitColumn, wholeCell } from './cells';
import type { ExportContext, Wording } from './context';
import {
  mileageColumns,
  mileageEntries,
  type MileageLine,
  type MileageSources,
  mileageWithdrawals,
  reportNumberOf,
} from './mileageTable';

interface CsvLine extends Drive {
  /** Missing for a noted reading, and for a row that is only a note. */
  trip?: MileageLine;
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

function remarksOn(line: MileageLine, wording: Wording): string {
  const corrected =
    line.history.length > 0 &&
    joined(
      ...new Set(
        line.history
          .filter((change) => concerns(line, change))
          .map((change) => correctionRemark(change, wording)),
      ),
    );
  return joined(needsLongConfirmation(line.segment) && wording.t('exports.unconfirmed'), corrected);
}

export function mileageCsvLines(sources: MileageSources, context: ExportContext): CsvLine[] {
  const { t, format } = context;
  const { vehicleId, logbook, isExtract } = sources;
  const extract = isExtract && t('exports.extractShort');
  const remark = (date: Day, note: string): CsvLine => ({
    date,
    segment: { ...blankSegment(''), vehicleId, unit: logbook?.vehicle.unit ?? context.unit },
    unrecorded: 0,
    note: joined(note, extract),
  });
  const lines = mileageEntries(sources, context).flatMap(
    ({ line, reading, gap, unrecorded }): CsvLine | [] => {
      const drive = line ?? reading;
      if (!drive) return gap ? remark(gap.after.date, gapRemark(gap, context)) : [];
      const own = line ? remarksOn(line, context) : readingTitle(drive, t);
      return {
        date: drive.readOn ?? drive.date,
        segment: drive.segment,
        trip: line,
        unrecorded,
        note: gap || extract ? joined(gap && gapRemark(gap, context), own, extract) : own,
      };
    },
  );
  for (const note of mileageWithdrawals(sources, context)) {
    const { subject, oldValue, reason } = note;
    const text = `${t('logbook.withdrawn')}: ${joined(subject, valueText(oldValue, format, t))}`;
    const date = withdrawnFrom(note) ?? '';
    const next = lines.findIndex((line) => line.date > date);
    lines.splice(
      next < 0 ? lines.length : next,
      0,
      remark(date, joined(text, reason && `${t('editor.reason')}: ${reason}`)),
    );
  }
  return lines;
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
    cell: ({ trip }) => (trip ? cell(trip) : ''),
  });
  // A CSV cannot strike a line out, so a voided one gives a spreadsheet nothing to add up.
  const distanceOf = ({ trip, segment }: CsvLine): Distance | null =>
    trip && trip.status !== 'voided' ? countedDistance(segment) : null;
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
    ...[columns.tripClass, columns.status].map(ofTrip),
    { title: t('exports.column.note'), cell: ({ note }) => note },
    ofTrip({ title: t('exports.column.number'), cell: reportNumberOf }),
    { title: t('exports.column.times'), cell: ({ segment }) => driveTimesText(segment, format) },
    oneUnitColumn(t('field.distance'), unit, distanceOf),
    oneUnitColumn(t('logbook.figure.notRecorded'), unit, ({ unrecorded: milli, segment }) =>
      milli > 0 ? { milli, unit: segment.unit } : null,
    ),
  ];
}
