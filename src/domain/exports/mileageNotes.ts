/** What the mileage PDF prints around a line, as one cell for the CSV. */
import { gapText } from '../display/gapText';
import { concerns, type LoggedGap } from '../logbook/logbook';
import type { Correction } from '../record/history';
import { joined } from '../text';
import type { Column } from './cells';
import type { ExportContext, Wording } from './context';
import {
  mileageCsvColumns,
  type MileageLine,
  mileageLines,
  type MileageSources,
  reportNumberOf,
} from './mileageTable';
import { groupBy } from './sums';

interface NotedLine extends MileageLine {
  note: string;
}

function gapNote(gap: LoggedGap, { t, format }: Wording): string {
  const reason = gap.explanation?.reason;
  return `${gapText(gap, format, t)} ${reason ? `${t('editor.reason')}: ${reason}` : t('exports.noReason')}`;
}

function correctionNote({ kind, reason }: Correction, { t }: Wording): string {
  const what = t(kind === 'void' ? 'common.badge.voided' : 'common.badge.corrected');
  return reason ? `${what}: ${reason}` : what;
}

export function notedLines(
  { records, history, logbooks }: MileageSources,
  vehicleId: string | null,
  wording: Wording,
): NotedLine[] {
  const histories = new Map(groupBy(history, ({ recordId }) => recordId));
  const gaps = new Map(
    logbooks.flatMap(({ lines }) => lines).map(({ segment, gap }) => [segment.id, gap]),
  );
  return mileageLines(records, vehicleId).map((line) => {
    const gap = gaps.get(line.segment.id);
    const corrections = (histories.get(line.record.id) ?? [])
      .filter((change) => concerns(line, change))
      .map((change) => correctionNote(change, wording));
    return { ...line, note: joined(gap && gapNote(gap, wording), ...new Set(corrections)) };
  });
}

export function notedColumns(context: ExportContext): Column<NotedLine>[] {
  return [
    ...mileageCsvColumns(context),
    { title: context.t('exports.column.note'), cell: ({ note }) => note },
    { title: context.t('exports.column.number'), cell: reportNumberOf },
  ];
}
