import { type ReactElement, useState } from 'react';

import { useToday } from '@/context/useToday';
import { type Day, type DayRange, isWithin, monthOf, shiftDay } from '@/domain/days';
import { useTranslation } from '@/i18n';

import { FormScroll } from './FormScroll';
import { MonthCalendar } from './MonthCalendar';
import { PillChoice } from './PillRow';
import { Sheet } from './Sheet';

interface DateSheetProps {
  title: string;
  chosen: Day | undefined;
  /** The days that can be chosen. */
  within?: Partial<DayRange>;
  onChoose: (day: Day) => unknown;
  onClose: () => void;
}

export function DateSheet({
  title,
  chosen,
  within = {},
  onChoose,
  onClose,
}: DateSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(chosen ?? within.from ?? within.to ?? today));
  const choose = (day: Day): unknown => {
    onClose();
    return onChoose(day);
  };
  const recent = [
    { value: shiftDay(today, -1), label: t('common.yesterday') },
    { value: today, label: t('common.today') },
  ].filter(({ value }) => isWithin(value, within));
  return (
    <Sheet title={title} onClose={onClose}>
      <FormScroll>
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          selected={chosen}
          within={within}
          onSelect={choose}
        />
        {recent.length > 0 && (
          <PillChoice label={title} choices={recent} chosen={chosen} onChoose={choose} />
        )}
      </FormScroll>
    </Sheet>
  );
}
