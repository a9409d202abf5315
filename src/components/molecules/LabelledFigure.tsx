import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Txt } from '../atoms/Txt';

interface LabelledFigureProps {
  label: string;
  text: string;
  testID?: string;
}

export function LabelledFigure({ label, text, testID }: LabelledFigureProps): ReactElement {
  return (
    <View className="min-w-24">
      <Txt variant="caption">{label}</Txt>
      <Txt testID={testID} variant="total">
        {text}
      </Txt>
    </View>
  );
}
