import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/context/useToday';
import { monthOf, shiftDay, type Day } from '@/domain/days';

import { FormScroll } from './FormScroll';
import { MonthCalendar } from './MonthCalendar';
import { PillChoice } from './PillRow';
import { Sheet } from './Sheet';

interface DateSheetProps {
  title: string;
  chosen: Day | undefined;
  onChoose: (day: Day) => unknown;
  onClose: () => void;
}

export function DateSheet({ title, chosen, onChoose, onClose }: DateSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(chosen ?? today));
  const choose = (day: Day): unknown => {
    onClose();
    return onChoose(day);
  };
  const recent = [
    { value: shiftDay(today, -1), label: t('common.yesterday') },
    { value: today, label: t('common.today') },
  ];
  return (
    <Sheet title={title} onClose={onClose}>
      <FormScroll>
        <MonthCalendar month={month} onMonthChange={setMonth} selected={chosen} onSelect={choose} />
        <PillChoice label={title} choices={recent} chosen={chosen} onChoose={choose} />
      </FormScroll>
    </Sheet>
  );
}
