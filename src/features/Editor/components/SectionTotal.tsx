import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/atoms/Txt';
import { LabelledFigure } from '@/components/molecules/LabelledFigure';
import { useFormat } from '@/context/format';
import { recordTotals } from '@/domain/record/totals';
import { HoursFigure } from '@/features/Records/components/HoursFigure';
import { useTranslation } from '@/i18n';

import { useRecord, useTarget } from '../hooks/editorContext';

/** The live total of the tab in view. */
export function SectionTotal(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const record = useRecord();
  const totals = recordTotals(record);
  const money = (minor: number): string => format.money(minor, record.currency);

  switch (useTarget().section) {
    case 'trip':
      return (
        <LabelledFigure
          testID="distance-total"
          label={t('common.total')}
          text={format.distanceSum(totals.distance)}
        />
      );
    case 'work':
      return (
        <View className="min-w-24">
          <Txt variant="caption">{t('work.netHours')}</Txt>
          <HoursFigure testID="net-hours" variant="total" minutes={totals.minutes} />
        </View>
      );
    case 'materials':
      return (
        <LabelledFigure
          testID="materials-total"
          label={t('common.total')}
          text={money(totals.materials)}
        />
      );
    case 'expenses':
      return (
        <View className="min-w-24">
          <Txt variant="caption">
            {t('money.vatShort')}{' '}
            <Txt testID="vat-total" variant="caption">
              {money(totals.vat)}
            </Txt>
          </Txt>
          <Txt testID="expenses-total" variant="total">
            {money(totals.expenses)}
          </Txt>
        </View>
      );
    default:
      return null;
  }
}
