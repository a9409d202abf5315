import type { TFunction } from 'i18next';

import { MILLI } from '../arithmetic';
import { gapSize, isOverlap, type Joint, type LoggedDrive, unrecordedIn } from '../logbook/chain';
import type { Formatter } from './formatter';

/** Both readings and their difference, in the same words on screen and on paper. */
export function gapText(gap: Joint, format: Formatter, t: TFunction): string {
  const kind = isOverlap(gap) ? 'overlapText' : gap.isStrict ? 'text' : 'unrecordedText';
  const milli = kind === 'unrecordedText' ? unrecordedIn(gap) : gapSize(gap) * MILLI;
  return t(`logbook.gap.${kind}`, {
    size: format.distance({ milli, unit: gap.after.segment.unit }),
    expected: format.whole(gap.expected),
    found: format.whole(gap.found),
  });
}

export function readingTitle({ status }: Pick<LoggedDrive, 'status'>, t: TFunction): string {
  return t(status === 'strictStart' ? 'logbook.reading.strictStart' : 'logbook.reading.noted');
}
