import { isStrictOn } from '../../directory';
import { gapText } from '../../display/gapText';
import { valueText } from '../../display/historyText';
import { sumSegments } from '../../distance';
import { concerns, type Logbook, type LoggedGap } from '../../logbook/logbook';
import type { Correction } from '../../record/history';
import { routeLabel } from '../../record/routes';
import { distanceByClass } from '../../record/totals';
import type { JobRecord } from '../../record/types';
import { Refusal } from '../../refusal';
import { joined } from '../../text';
import { shownText } from '../cells';
import type { ExportContext } from '../context';
import { discreetHistory, mileageColumns, mileageLines, type MileageLine } from '../mileageTable';
import { recordColumns } from '../recordColumns';
import { businessShare, groupBy } from '../sums';
import { markup, type Content, type Markup } from './markup';
import {
  changes,
  figure,
  heading,
  mark,
  note,
  row,
  sums,
  table,
  tight,
  type PrintedColumn,
} from './parts';

export interface MileageSources {
  records: JobRecord[];
  /** The history of those records. */
  history: Correction[];
  /** Those of the strict vehicles. */
  logbooks: Logbook[];
}

function printedColumns(context: ExportContext): PrintedColumn<MileageLine>[] {
  const { t, format } = context;
  const { purpose, client, odoStart, odoEnd, distance, tripClass } = mileageColumns(context);
  const state = ({ record }: MileageLine): string | false =>
    record.voidedAt === null
      ? record.status === 'draft' && t('common.badge.draft')
      : t('common.badge.voided');
  return [
    { ...tight(recordColumns(context).date), below: (line) => mark(state(line)) },
    { title: t('exports.column.route'), look: 'route', cell: ({ segment }) => routeLabel(segment) },
    {
      ...purpose,
      title: `${purpose.title} / ${client.title}`,
      below: (line) => note(shownText(client.cell(line), format)),
    },
    ...[odoStart, odoEnd, distance].map(figure),
    tight(tripClass),
  ];
}

function gapNotice(gap: LoggedGap, { t, format }: ExportContext): Markup {
  const text = gapText(gap, format, t);
  if (!gap.explanation) return markup`<span class="alarm">${text} ${t('exports.noReason')}</span>`;
  const { reason, at } = gap.explanation;
  return markup`<b>${text}</b> ${joined(`${t('editor.reason')}: ${reason}`, format.moment(at))}`;
}

function totals(lines: readonly MileageLine[], { t, format }: ExportContext): Markup {
  const segments = lines.flatMap(({ record, segment }) =>
    record.voidedAt === null ? segment : [],
  );
  const share = businessShare(segments);
  return sums([
    ...distanceByClass(segments).map(([tripClass, sum]) => ({
      label: t(`common.tripClass.${tripClass}`),
      value: format.distanceSum(sum),
    })),
    { label: t('common.total'), value: format.distanceSum(sumSegments(segments)) },
    ...(share === null ? [] : [{ label: t('exports.businessShare'), value: format.rate(share) }]),
  ]);
}

function logbookNotes({ locks, withdrawals }: Logbook, context: ExportContext): Content {
  const { t, format } = context;
  const months = locks.map(({ month }) => format.day(`${month}-01`, 'month')).join(', ');
  return [
    withdrawals.map(
      ({ subject, oldValue, reason, at }) =>
        markup`<div class="changes apart"><p>${t('logbook.withdrawn')}: <s>${joined(subject, valueText(oldValue, format, t))}</s></p><b>${joined(`${t('editor.reason')}: ${reason}`, format.moment(at))}</b></div>`,
    ),
    markup`<p class="apart">${months ? t('exports.locked', { months }) : t('exports.noneLocked')}</p>`,
  ];
}

function lineRows(
  lines: readonly MileageLine[],
  histories: Map<string | null, Correction[]>,
  logbook: Logbook | undefined,
  context: ExportContext,
): Markup {
  const columns = printedColumns(context);
  const wide = (look: string, content: Content): Markup =>
    markup`<tr class="${look}"><td></td><td colspan="${String(columns.length - 1)}">${content}</td></tr>`;
  const told = new Set<Correction>();
  const lineRow = (line: MileageLine): Content => {
    const history = histories.get(line.record.id) ?? [];
    // A strict logbook lists its removed segments itself. Others stand under their record, once.
    const removed = isStrictOn(logbook?.vehicle, line.date)
      ? []
      : history.filter((one) => one.kind === 'remove' && !told.has(one) && told.add(one));
    // The line above them says which segment is meant.
    const own = history
      .filter((one) => concerns(line, one))
      .map((one) => ({ ...one, subject: '' }));
    const shown = [...discreetHistory(own, line.segment), ...discreetHistory(removed)];
    return [
      row(columns, line, context, line.record.voidedAt === null ? '' : 'voided'),
      shown.length > 0 && wide('aside attached', changes(shown, context)),
    ];
  };
  if (!logbook) return table(columns, lines.map(lineRow));

  const bySegment = new Map(lines.map((line) => [line.segment.id, line]));
  const rows = logbook.lines.map(({ segment, gap }) => {
    const line = bySegment.get(segment.id);
    // Leaving drafts out must not hide a gap. One client's extract shows only its own.
    const isGapShown = gap && (line || !context.filter.clientId);
    return [isGapShown && wide('gap', gapNotice(gap, context)), line && lineRow(line)];
  });
  return table(columns, rows);
}

export function mileageBody(
  { records, history, logbooks }: MileageSources,
  vehicleIds: (string | null)[],
  context: ExportContext,
): Content {
  const { t, filter } = context;
  const aboutTrips = history.filter(({ entity }) => entity === 'segment' || entity === 'record');
  const histories = new Map(groupBy(aboutTrips, ({ recordId }) => recordId));
  const parts = vehicleIds.flatMap((id) => {
    const lines = mileageLines(records, id);
    const book = logbooks.find(({ vehicle }) => vehicle.id === id);
    const logbook = book && filter.clientId ? { ...book, withdrawals: [] } : book;
    return lines.length > 0 || logbook?.withdrawals.length ? { id, lines, logbook } : [];
  });
  if (parts.length === 0) throw new Refusal('nothingToExport');
  const everyLine = parts.flatMap(({ lines }) => lines);
  return [
    parts.map(({ id, lines, logbook }) => {
      const vehicle = context.vehicle(id);
      return [
        heading(
          vehicle?.name ?? t('exports.noVehicle'),
          joined(vehicle?.plate, logbook && t('exports.strict')),
        ),
        lineRows(lines, histories, logbook, context),
        totals(lines, context),
        logbook && logbookNotes(logbook, context),
      ];
    }),
    parts.length > 1 && [heading(t('exports.allTogether')), totals(everyLine, context)],
  ];
}
