import { endText } from '../../display/endText';
import { entryTimesText, kindText } from '../../display/timeText';
import { hoursCell, lengthCell, wholeCell } from '../cells';
import type { Wording } from '../context';
import type { OfCopy } from '../copyColumns';
import type { CopiedTime } from '../customerCopy';
import { namesKinds } from '../sums';
import { note, type PrintedColumn } from './parts';

export type TimeLine = Partial<CopiedTime>;

function hoursColumns({ t }: Wording): PrintedColumn<TimeLine>[] {
  return [
    { title: t('common.hours'), look: 'figure', cell: ({ minutes }) => hoursCell(minutes) },
    {
      title: t('exports.column.length'),
      look: 'length',
      cell: ({ minutes }) => lengthCell(minutes),
    },
  ];
}

/** Only the columns that one of `all` fills. Hours without clock times get none. */
export function timeColumns(
  all: readonly CopiedTime[],
  wording: Wording,
): PrintedColumn<TimeLine & OfCopy>[] {
  const { t, format } = wording;
  const clock: PrintedColumn<TimeLine & OfCopy> = {
    title: t('exports.column.times'),
    cell: ({ start = null, end = null }) => entryTimesText({ start, end }, format) || '–',
    below: ({ copy, start, end }) => end && note(endText(copy.date, { start, end }, format, t)),
  };
  const kinds: PrintedColumn<TimeLine> = {
    title: t('field.kind'),
    cell: ({ kind = '' }) => kindText(kind, t),
  };
  const breaks: PrintedColumn<TimeLine> = {
    title: t('field.breakMin'),
    look: 'figure',
    cell: ({ breakMin }) => wholeCell(breakMin || null),
  };
  return [
    clock,
    ...(namesKinds(all) ? [kinds] : []),
    ...(all.some(({ breakMin }) => breakMin) ? [breaks] : []),
    ...hoursColumns(wording),
  ];
}
