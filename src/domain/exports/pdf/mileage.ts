import { MILLI } from '../../arithmetic';
import { isStrictOn } from '../../directory';
import { gapText } from '../../display/gapText';
import { titleUnderSegment, valueText } from '../../display/historyText';
import { addDistances, NO_DISTANCE, sumSegments } from '../../distance';
import { gapSize, isOverlap } from '../../logbook/chain';
import { concerns, type Logbook, type LoggedGap } from '../../logbook/logbook';
import type { Correction } from '../../record/history';
import { routeLabel } from '../../record/routes';
import { distanceByClass } from '../../record/totals';
import { Refusal } from '../../refusal';
import { joined } from '../../text';
import { shownText } from '../cells';
import type { ExportContext } from '../context';
import {
  discreetHistory,
  mileageColumns,
  type MileageLine,
  mileageLines,
  type MileageSources,
  reportNumberOf,
} from '../mileageTable';
import { recordColumns } from '../recordColumns';
import { businessShare, groupBy } from '../sums';
import { type Content, markup, type Markup } from './markup';
import {
  changes,
  figure,
  heading,
  mark,
  note,
  type PrintedColumn,
  row,
  sums,
  table,
  tight,
} from './parts';

function printedColumns(context: ExportContext): PrintedColumn<MileageLine>[] {
  const { t, format } = context;
  const { purpose, client, odoStart, odoEnd, distance, tripClass } = mileageColumns(context);
  const state = ({ record }: MileageLine): string | false =>
    record.voidedAt === null
      ? record.status === 'draft' && t('common.badge.draft')
      : t('common.badge.voided');
  return [
    {
      ...tight(recordColumns(context).date),
      below: (line) => [note(reportNumberOf(line)), mark(state(line))],
    },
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

/** Leaving drafts out must not hide a gap. One client's extract shows only its own. */
function shownGaps(
  lines: readonly MileageLine[],
  logbook: Logbook | undefined,
  { filter }: ExportContext,
): LoggedGap[] {
  const listed = new Set(lines.map(({ segment }) => segment.id));
  return (logbook?.lines ?? []).flatMap(({ segment, gap }) =>
    gap && (!filter.clientId || listed.has(segment.id)) ? gap : [],
  );
}

function totals(
  lines: readonly MileageLine[],
  gaps: readonly LoggedGap[],
  { t, format }: ExportContext,
): Content { const missing = gaps
    .filter((gap) => !isOverlap(gap))
    .map((gap) => ({ ...NO_DISTANCE, [gap.after.segment.unit]: gapSize(gap) * MILLI }));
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
    share !== null && { label: t('exports.businessShare'), value: format.rate(share) },
    missing.length > 0 && {
      label: t('exports.notRecorded'),
      value: format.distanceSum(addDistances(missing)),
    },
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
      shown.length > 0 && wide('aside attached', changes(shown, context, titleUnderSegment)),
    ];
  };
  if (!logbook) return table(columns, lines.map(lineRow));

  const bySegment = new Map(lines.map((line) => [line.segment.id, line]));
  const gaps = new Set(shownGaps(lines, logbook, context));
  const rows = logbook.lines.map(({ segment, gap }) => {
    const line = bySegment.get(segment.id);
    return [gap && gaps.has(gap) && wide('gap', gapNotice(gap, context)), line && lineRow(line)];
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
    const gaps = shownGaps(lines, logbook, context);
    return lines.length > 0 || logbook?.withdrawals.length ? { id, lines, logbook, gaps } : [];
  });
  if (parts.length === 0) throw new Refusal('nothingToExport');
  const everyLine = parts.flatMap(({ lines }) => lines);
  const everyGap = parts.flatMap(({ gaps }) => gaps);
  return [
    parts.map(({ id, lines, logbook, gaps }) => {
      const vehicle = context.vehicle(id);
      return [
        heading(
          vehicle?.name ?? t('exports.noVehicle'),
          joined(vehicle?.plate, logbook && t('exports.strict')),
        ),
        lineRows(lines, histories, logbook, context),
        totals(lines, gaps, context),
        logbook && logbookNotes(logbook, context),
      ];
    }),
    parts.length > 1 && [heading(t('exports.allTogether')), totals(everyLine, everyGap, context)],
  ];
}
