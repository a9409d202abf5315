import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Glyph } from '@/components/atoms/Glyph';
import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import { changeTitle, valueText } from '@/domain/display/historyText';
import type { Change } from '@/domain/record/history';

/** One change, with the old value struck out beside the new one. */
export function ChangeLine({ change }: { change: Change }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const before = valueText(change.oldValue, format, t);
  const after = valueText(change.newValue, format, t);
  const isPair = change.kind === 'edit' || change.kind === 'gap';

  return (
    <View testID="change-line">
      <Txt variant="caption">{changeTitle(change, t)}</Txt>
      <View className="flex-row items-start gap-2">
        {(isPair || before !== '') && (
          <Txt
            testID="old-value"
            accessibilityHint={t('history.before')}
            color="muted"
            className={`flex-1 ${before && change.kind !== 'gap' ? 'line-through' : ''}`}
          >
            {before || t('history.empty')}
          </Txt>
        )}
        {isPair && <Glyph name="arrow-right" size={20} color="muted" />}
        {(isPair || after !== '') && (
          <Txt testID="new-value" accessibilityHint={t('history.after')} className="flex-1">
            {after || t('history.empty')}
          </Txt>
        )}
      </View>
    </View>
  );
}
