import { monthOf, monthRange } from '../../days';
import { isStrictOn } from '../../directory';
import { gapText, readingTitle } from '../../display/gapText';
import { titleUnderSegment, valueText } from '../../display/historyText';
import { driveTimesText } from '../../display/timeText';
import { needsLongConfirmation } from '../../distance';
import { isOverlap } from '../../logbook/chain';
import { concerns, type LogbookLine, type LoggedGap } from '../../logbook/logbook';
import type { Correction } from '../../record/history';
import { routeLabel } from '../../record/routes';
import { joined } from '../../text';
import { shownText } from '../cells';
import type { ExportContext } from '../context';
import {
  mileageColumns,
  mileageEntries,
  type MileageEntry,
  type MileageLine,
  type MileageSources,
  mileageWithdrawals,
  reportNumberOf,
} from '../mileageTable';
import { type Content, markup, type Markup } from './markup';
import { changes, figure, mark, note, type PrintedColumn, row, table, tight } from './parts';
import { type VehiclePart, vehicleParts } from './vehicleParts';

function printedColumns(context: ExportContext): PrintedColumn<MileageLine>[] {
  const { t, format } = context;
  const { date, purpose, client, odoStart, odoEnd, distance, tripClass } = mileageColumns(context);
  const state = ({ status }: MileageLine): string | false =>
    (status === 'draft' || status === 'voided') && t(`common.badge.${status}`);
  return [
    {
      ...tight(date),
      below: (line) => [note(reportNumberOf(line)), mark(state(line))],
    },
    {
      title: t('exports.column.route'),
      look: 'route',
      cell: ({ segment }) => routeLabel(segment),
      below: ({ segment }) => note(driveTimesText(segment, format)),
    },
    {
      ...purpose,
      title: `${purpose.title} / ${client.title}`,
      below: (line) => [
        note(shownText(client.cell(line), format)),
        mark(needsLongConfirmation(line.segment) && t('exports.unconfirmed')),
      ],
    },
    ...[odoStart, odoEnd, distance].map(figure),
    tight(tripClass),
  ];
}

function gapNotice(gap: LoggedGap, { t, format }: ExportContext): Markup {
  const text = gapText(gap, format, t);
  if (!gap.isStrict)
    return markup`<span class="${isOverlap(gap) ? 'alarm' : 'note'}">${text}</span>`;
  if (!gap.explanation) return markup`<span class="alarm">${text} ${t('exports.noReason')}</span>`;
  const { reason, at } = gap.explanation;
  return markup`<b>${text}</b> ${joined(`${t('editor.reason')}: ${reason}`, format.moment(at))}`;
}

function withdrawalLines(
  withdrawals: readonly Correction[],
  { t, format }: ExportContext,
): Content {
  return withdrawals.map(({ subject, oldValue, reason, at }) => {
    const why = joined(reason && `${t('editor.reason')}: ${reason}`, format.moment(at));
    return markup`<div class="changes apart"><p>${t('logbook.withdrawn')}: <s>${joined(subject, valueText(oldValue, format, t))}</s></p><b>${why}</b></div>`;
  });
}

function entryRows(entries: readonly MileageEntry[], context: ExportContext): Markup {
  const { t, format } = context;
  const columns = printedColumns(context);
  const wide = (look: string, content: Content): Markup =>
    markup`<tr class="${look}"><td></td><td colspan="${String(columns.length - 1)}">${content}</td></tr>`;
  const told = new Set<string>();
  const lineRow = (line: MileageLine): Content => {
    const { history } = line;
    const isWithdrawal = ({ groupId }: Correction): boolean =>
      history.some((other) => other.groupId === groupId && other.entity === 'vehicle');
    // A strict logbook lists its removed segments itself. Others stand under their record, once.
    const removed = isStrictOn(
      context.vehicle(line.segment.vehicleId),
      monthRange(monthOf(line.date)).to,
    )
      ? []
      : history.filter(
          (one) =>
            one.entity === 'segment' &&
            one.kind === 'remove' &&
            !isWithdrawal(one) &&
            !told.has(one.id) &&
            told.add(one.id),
        );
    // The line above them says which segment is meant.
    const own = history
      .filter((one) => concerns(line, one))
      .map((one) => ({ ...one, subject: '' }));
    const shown = [...own, ...removed];
    return [
      row(columns, line, context, line.status === 'voided' ? 'voided' : ''),
      shown.length > 0 && wide('aside attached', changes(shown, context, titleUnderSegment)),
    ];
  };
  const readingRow = (reading: LogbookLine): Markup =>
    markup`<tr><td class="tight">${format.day(reading.readOn ?? reading.date, 'numeric')}</td><td colspan="3">${readingTitle(reading, t)}</td><td class="figure">${format.whole(reading.reached ?? 0)}</td><td colspan="2"></td></tr>`;
  return table(
    columns,
    entries.map(({ gap, line, reading }) => [
      gap && wide('gap', gapNotice(gap, context)),
      line && lineRow(line),
      reading && readingRow(reading),
    ]),
  );
}

export function mileageBody(
  vehicles: readonly MileageSources[],
  isExtract: boolean,
  context: ExportContext,
): Content {
  const parts = vehicles.flatMap((sources): VehiclePart | [] => {
    const { vehicleId, drives, logbook } = sources;
    const entries = mileageEntries(sources, context);
    const withdrawals = mileageWithdrawals(sources, context);
    if (
      withdrawals.length === 0 &&
      !entries.some(
        ({ line, reading, unrecorded }) => line ?? (reading?.status === 'noted' || unrecorded > 0),
      )
    )
      return [];
    return {
      vehicleId,
      steps: logbook && !isExtract ? logbook.lines : drives,
      locks: logbook?.locks ?? [],
      content: [entryRows(entries, context), withdrawalLines(withdrawals, context)],
    };
  });
  return vehicleParts(parts, isExtract, context);
}
