import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/atoms/Txt';

interface AmountRowProps extends PropsWithChildren {
  title: string;
  detail?: string;
  amount?: string;
  leading?: ReactNode;
}

/** A line of a report or a tab: what it is on the left, and its figure on the right. */
export function AmountRow({
  title,
  detail,
  amount,
  leading,
  children,
}: AmountRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <Txt>{title}</Txt>
        {!!detail && <Txt variant="detail">{detail}</Txt>}
        {children}
      </View>
      {!!amount && <Txt variant="figure">{amount}</Txt>}
    </View>
  );
}
