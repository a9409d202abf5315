import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/atoms/Glyph';
import { Txt } from '@/components/atoms/Txt';
import { useTranslation } from '@/i18n';

/** Marks what the app filled in, where no field shows that. */
export function SuggestedBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <Glyph name="history" size={14} color="action" />
      <Txt variant="caption" color="action" className="shrink">
        {t('editor.suggested')}
      </Txt>
    </View>
  );
}
