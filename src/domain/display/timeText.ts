/** Hours in words, the same on screen and on paper. */

import type { TFunction } from 'i18next';

import { isBuiltInKind, type KindSum, WORK } from '../record/hoursKinds';
import type { Segment, TimeEntry } from '../record/types';
import { joined } from '../text';
import type { Formatter } from './formatter';

export function kindText(kind: string, t: TFunction): string {
  return isBuiltInKind(kind) ? t(`work.kind.${kind}`) : kind;
}

/** Such as "Work 6.00 h · Travel 1.00 h". Empty when all of it is plain work. */
export function kindSumsText(sums: readonly KindSum[], format: Formatter, t: TFunction): string {
  if (sums.every(({ kind }) => kind === WORK)) return '';
  return joined(
    ...sums.map(({ kind, minutes }) => `${kindText(kind, t)} ${format.hours(minutes)}`),
  );
}

/** Such as "08:00–12:30". Empty for an entry without both clock times. */
export function entryTimesText(
  { start, end }: Pick<TimeEntry, 'start' | 'end'>,
  format: Formatter,
): string {
  return start && end ? `${format.time(start)}–${format.time(end)}` : '';
}

/** Such as "07:40–08:05", with "…" for a missing end. Empty for a drive without times. */
export function driveTimesText(
  { departure, arrival }: Pick<Segment, 'departure' | 'arrival'>,
  format: Formatter,
): string {
  return departure || arrival
    ? [departure, arrival].map((moment) => (moment ? format.time(moment) : '…')).join('–')
    : '';
}
