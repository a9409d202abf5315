/** One client's project summary: each day's times, whole work text, references and signature. */

import { referencesText } from '../../display/referencesText';
import { wasDriven } from '../../distance';
import { joined } from '../../text';
import type { ExportContext, Wording } from '../context';
import { type CustomerCopy, hasPrices } from '../customerCopy';
import { sumAmounts } from '../sums';
import { type Content, markup } from './markup';
import { headCells, isLong, mark, note, row, sums } from './parts';
import { roundingNote, totalLines } from './summaryTotals';
import { timeColumns } from './timeColumns';

function dayLabel(
  { date, number, isDraft, isTrip, signature }: CustomerCopy,
  { t, format }: Wording,
): Content {
  return [
    markup`<b>${format.day(date)}</b>`,
    note(number && `${t('exports.column.number')} ${number}`),
    mark(isDraft && t('common.badge.draft')),
    signature
      ? note(t('exports.signedBy', { name: signature.signerName }))
      : !isTrip && note(t('exports.notSigned')),
    mark(!!signature?.isOutdated && t('common.badge.changed')),
  ];
}

function projectLine({ party: { project, projectCode, site } }: CustomerCopy): Content {
  return project && markup`<p><b>${joined(project, projectCode)}</b>${site && ` · ${site}`}</p>`;
}

function figuresText(copy: CustomerCopy, { t, format }: Wording): string {
  const spent = (list: 'materials' | 'expenses'): string =>
    `${t(`editor.section.${list}`)} ${format.money(sumAmounts(copy[list]), copy.currency)}`;
  return joined(
    wasDriven(copy.distance) && `${t('field.distance')} ${format.distanceSum(copy.distance)}`,
    hasPrices(copy) && spent('materials'),
    copy.expenses.length > 0 && spent('expenses'),
  );
}

/** `more` adds to each day what only the own copy has. */
export function timesheetBody<Copy extends CustomerCopy>(
  copies: readonly Copy[],
  wording: ExportContext,
  more?: (copy: Copy) => Content,
): Content {
  const { t } = wording;
  const times = copies.flatMap((copy) => copy.times);
  const columns = timeColumns(times, wording);
  const days = copies.map((copy) => {
    const entries = copy.times.map((time) => row(columns, { copy, ...time }, wording));
    const content = [
      !wording.filter.projectId && projectLine(copy),
      entries.length > 0 && markup`<table class="items">${entries}</table>`,
      copy.workText && markup`<p class="prose">${copy.workText}</p>`,
      note(joined(referencesText(copy, t), figuresText(copy, wording))),
      more?.(copy),
    ];
    return markup`<tr class="${isLong(copy.workText, copy.times.length) && 'long'}"><td>${dayLabel(copy, wording)}</td><td>${content}</td></tr>`;
  });
  const heads =
    times.length > 0 && markup`<table class="items"><tr>${headCells(columns)}</tr></table>`;
  return [
    markup`<table class="days"><thead><tr><th class="day">${t('field.date')}</th><th>${heads}</th></tr></thead><tbody>${days}</tbody></table>`,
    sums(totalLines(copies, wording)),
    roundingNote(times, wording),
  ];
}
