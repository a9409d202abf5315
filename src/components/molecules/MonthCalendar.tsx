import type { ReactElement } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { useFormat } from '@/context/format';
import { requiredContext } from '@/context/requiredContext';
import { useToday } from '@/context/useToday';
import {
  type Day,
  type DayRange,
  isWithin,
  type Month,
  monthOf,
  monthRange,
  periodRange,
  shiftDay,
} from '@/domain/days';
import { useTranslation } from '@/i18n';
import { palette } from '@/theme/tokens';

import { GlyphButton } from '../atoms/GlyphButton';
import { Tappable } from '../atoms/Tappable';
import { Txt } from '../atoms/Txt';

interface MonthCalendarProps {
  month: Month;
  onMonthChange: (month: Month) => void;
  selected?: Day | null;
  within?: Partial<DayRange>;
  onSelect: (day: Day) => unknown;
  marks?: Record<Day, 'draft' | 'final'>;
}

const [CalendarContext, useCalendar] = requiredContext<MonthCalendarProps & { today: Day }>(
  'A calendar',
);

export const MARK_LOOKS = {
  final: { ground: 'bg-pill', outline: '' },
  draft: { ground: 'bg-warning-soft', outline: 'border border-dashed border-warning' },
};

const THEME = { calendarBackground: palette.transparent, weekVerticalMargin: 0 };

function MonthHeader(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { month, onMonthChange } = useCalendar();
  const { from, to } = monthRange(month);
  const weekStart = periodRange('thisWeek', from, format.region.weekStartsOn).from;
  return (
    <View>
      <View className="flex-row items-center">
        <GlyphButton
          repeats
          icon="chevron-left"
          label={t('common.previousMonth')}
          onPress={() => onMonthChange(monthOf(shiftDay(from, -1)))}
        />
        <Txt variant="strong" aria-live="polite" className="flex-1 text-center">
          {format.day(from, 'month')}
        </Txt>
        <GlyphButton
          repeats
          icon="chevron-right"
          label={t('common.nextMonth')}
          onPress={() => onMonthChange(monthOf(shiftDay(to, 1)))}
        />
      </View>
      <View aria-hidden className="flex-row">
        {[0, 1, 2, 3, 4, 5, 6].map((days) => (
          <Txt
            key={days}
            variant="caption"
            maxFontSizeMultiplier={1.4}
            className="flex-1 text-center"
          >
            {format.day(shiftDay(weekStart, days), 'weekdayShort')}
          </Txt>
        ))}
      </View>
    </View>
  );
}

function DayCell({ date }: { date?: { dateString: Day; day: number } }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { selected, onSelect, marks, today, within = {} } = useCalendar();
  if (!date) return null;
  const day = date.dateString;
  const mark = marks?.[day];
  const look = mark ? MARK_LOOKS[mark] : { ground: '', outline: '' };
  const ground = day === selected ? 'bg-navy' : look.ground;
  const outline = day === today ? 'border-2 border-action' : look.outline;
  return (
    <Tappable
      aria-label={[format.day(day, 'long'), mark && t(`common.dayMark.${mark}`)]
        .filter(Boolean)
        .join(', ')}
      className="h-target w-full items-center justify-center"
      disabled={!isWithin(day, within)}
      onPress={() => onSelect(day)}
    >
      <View className={`h-10 w-10 items-center justify-center rounded-full ${ground} ${outline}`}>
        <Txt
          variant={mark ? 'smallFigure' : 'control'}
          color={day === selected ? 'white' : undefined}
          maxFontSizeMultiplier={1.4}
        >
          {date.day}
        </Txt>
      </View>
    </Tappable>
  );
}

/** The library lays out the weeks. Header and days are ours, so they follow language and region. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { region } = useFormat();
  const today = useToday();
  return (
    <CalendarContext value={{ ...props, today }}>
      <Calendar
        key={props.month}
        initialDate={`${props.month}-15`}
        firstDay={region.weekStartsOn}
        hideExtraDays
        theme={THEME}
        customHeader={MonthHeader}
        dayComponent={DayCell}
      />
    </CalendarContext>
  );
}
