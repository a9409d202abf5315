import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/atoms/Glyph';
import { GlyphButton } from '@/components/atoms/GlyphButton';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { PickerSheet } from '@/components/molecules/PickerSheet';
import { useFormat } from '@/context/format';
import { monthRange, type Month } from '@/domain/days';
import { useTranslation } from '@/i18n';

interface MonthBarProps {
  /** Newest first. */
  months: readonly Month[];
  lockedMonths: readonly Month[];
  chosen: Month;
  onChoose: (month: Month) => void;
}

/** Steps through the months. Its middle lists them all, each with its lock status. */
export function MonthBar({ months, lockedMonths, chosen, onChoose }: MonthBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isListing, setIsListing] = useState(false);
  const nameOf = (month: Month): string => format.day(monthRange(month).from, 'month');
  const index = months.indexOf(chosen);
  const [older, newer] = [months[index + 1], months[index - 1]];

  return (
    <View className="flex-row items-center border-b border-divider bg-white px-1">
      <GlyphButton
        repeats
        icon="chevron-left"
        label={t('logbook.previousMonth')}
        disabled={!older}
        onPress={() => older && onChoose(older)}
      />
      <Tappable
        className="min-h-target flex-1 flex-row items-center justify-center gap-1"
        accessibilityHint={t('logbook.month')}
        onPress={() => setIsListing(true)}
      >
        <Txt variant="strong" color="navy" className="shrink text-center">
          {nameOf(chosen)}
        </Txt>
        <Glyph name="menu-down" />
      </Tappable>
      <GlyphButton
        repeats
        icon="chevron-right"
        label={t('logbook.nextMonth')}
        disabled={!newer}
        onPress={() => newer && onChoose(newer)}
      />
      {isListing && (
        <PickerSheet
          title={t('logbook.month')}
          choices={months.map((value) => ({
            value,
            label: nameOf(value),
            hint: t(lockedMonths.includes(value) ? 'logbook.locked' : 'logbook.open'),
          }))}
          chosen={chosen}
          onChoose={onChoose}
          onClose={() => setIsListing(false)}
        />
      )}
    </View>
  );
}
