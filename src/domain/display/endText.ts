import type { TFunction } from 'i18next';

import type { Day } from '../days';
import { dayOf, type Moment } from '../moments';
import { joined } from '../text';
import type { Formatter } from './formatter';

/** What a time entry's clock times alone do not tell. */
export function endText(
  date: Day,
  { start, end }: { start?: Moment | null; end: Moment },
  format: Formatter,
  t: TFunction,
): string {
  return joined(
    dayOf(end) !== date &&
      t(start && dayOf(start) === dayOf(end) ? 'work.afterMidnight' : 'work.endsOn', {
        day: format.day(dayOf(end), 'weekday'),
      }),
    start && start.offset !== end.offset && t('work.clocksChanged'),
  );
}
