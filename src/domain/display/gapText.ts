import type { TFunction } from 'i18next';

import { MILLI } from '../arithmetic';
import { gapSize, isOverlap, type ChainBreak } from '../logbook/chain';
import type { Formatter } from './formatter';

/** Both readings and their difference, in the same words on screen and on paper. */
export function gapText(gap: ChainBreak, format: Formatter, t: TFunction): string {
  return t(isOverlap(gap) ? 'logbook.gap.overlapText' : 'logbook.gap.text', {
    size: format.distance({ milli: gapSize(gap) * MILLI, unit: gap.after.segment.unit }),
    expected: format.whole(gap.expected),
    found: format.whole(gap.found),
  });
}
