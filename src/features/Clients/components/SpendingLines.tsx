import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import type { RecordFilter } from '@/domain/listing';
import { joined } from '@/domain/text';
import { useTranslation } from '@/i18n';
import { useSpendingQuery } from '@/store/api/records';

const PARTS = ['materials', 'expenses'] as const;

/** Materials and expenses, each currency on its own. */
export function SpendingLines({ filter }: { filter: RecordFilter }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: sums = [] } = useSpendingQuery(filter);
  return (
    <>
      {PARTS.filter((part) => sums.some((sum) => sum[part] !== 0)).map((part) => (
        <View
          key={part}
          testID={`tally-${part}`}
          className="flex-row flex-wrap items-baseline justify-between gap-x-2"
        >
          <Txt variant="detail">{t(`clients.spent.${part}`)}</Txt>
          <Txt variant="smallFigure">
            {joined(...sums.map((sum) => sum[part] !== 0 && format.money(sum[part], sum.currency)))}
          </Txt>
        </View>
      ))}
    </>
  );
}
