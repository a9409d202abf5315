import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/platform/screen/textScale';

/** What a short field's label and value need at the usual text size. */
const NARROWEST_FIELD = 126;

/** Two short fields side by side, or one above the other where large text needs the room. */
export function FieldPair({ children }: PropsWithChildren): ReactElement {
  const flexBasis = NARROWEST_FIELD * useTextScale();
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (field) => (
        <View className="min-w-0 shrink grow" style={{ flexBasis }}>
          {field}
        </View>
      ))}
    </View>
  );
}
