import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/atoms/Glyph';
import { Txt } from '@/components/atoms/Txt';
import { useFormat } from '@/context/format';
import { changeTexts, changeTitle } from '@/domain/display/historyText';
import type { Change } from '@/domain/record/history';
import { useTranslation } from '@/i18n';

/** One change, with the old value struck out beside the new one. */
export function ChangeLine({ change }: { change: Change }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [before, after] = changeTexts(change, format, t);
  // Lists need the whole width, so the new order stands under the old one.
  const isOrder = change.field === 'order';
  const share = isOrder ? '' : 'flex-1';
  const isPair = change.kind === 'edit' || change.kind === 'gap';

  return (
    <View testID="change-line">
      <Txt variant="caption">{changeTitle(change, t)}</Txt>
      <View className={isOrder ? '' : 'flex-row items-start gap-2'}>
        {(isPair || before !== '') && (
          <Txt
            testID="old-value"
            accessibilityHint={t('history.before')}
            color="muted"
            className={`${share} ${before && change.kind !== 'gap' ? 'line-through' : ''}`}
          >
            {before || t('history.empty')}
          </Txt>
        )}
        {isPair && <Glyph name={isOrder ? 'arrow-down' : 'arrow-right'} size={20} color="muted" />}
        {(isPair || after !== '') && (
          <Txt testID="new-value" accessibilityHint={t('history.after')} className={share}>
            {after || t('history.empty')}
          </Txt>
        )}
      </View>
    </View>
  );
}
