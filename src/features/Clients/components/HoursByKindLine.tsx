import type { ReactElement } from 'react';

import { sumOf } from '@/domain/arithmetic';
import type { RecordFilter } from '@/domain/listing';
import { addKindSums, WORK } from '@/domain/record/hoursKinds';
import { KindSums } from '@/features/Records/components/HoursFigure';
import { useOtherHoursQuery } from '@/store/api/records';

/** Divides a tally's `minutes` by kind of hours. */
export function HoursByKindLine({
  filter,
  minutes,
}: {
  filter: RecordFilter;
  minutes: number;
}): ReactElement {
  const { data: others = [] } = useOtherHoursQuery(filter);
  const work = { kind: WORK, minutes: minutes - sumOf(others, (sum) => sum.minutes) };
  return <KindSums sums={addKindSums([work, ...others])} />;
}
