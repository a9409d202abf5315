import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/platform/screen/textScale';

import { Txt } from '../atoms/Txt';

/** At the usual text size. With less room, the figure moves to a line of its own. */
const NARROWEST_TEXT = 100;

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
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      {leading}
      <View className="shrink grow" style={{ flexBasis: NARROWEST_TEXT * useTextScale() }}>
        <Txt>{title}</Txt>
        {!!detail && <Txt variant="detail">{detail}</Txt>}
        {children}
      </View>
      {!!amount && <Txt variant="figure">{amount}</Txt>}
    </View>
  );
}
