import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/atoms/Txt';
import { MARK_LOOKS } from '@/components/molecules/MonthCalendar';
import { useTranslation } from '@/i18n';

/** Hidden from screen readers, which hear each day's mark with the day. */
export function CalendarLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 px-2 pb-1">
      {(['final', 'draft'] as const).map((mark) => (
        <View key={mark} className="flex-row items-center gap-1.5">
          <View
            className={`h-4 w-4 rounded-full ${MARK_LOOKS[mark].ground} ${MARK_LOOKS[mark].outline}`}
          />
          <Txt variant="caption">{t(`common.dayMark.${mark}`)}</Txt>
        </View>
      ))}
    </View>
  );
}
