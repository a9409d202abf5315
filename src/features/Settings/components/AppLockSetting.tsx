import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GlyphDisc } from '@/components/atoms/Glyph';
import { Txt } from '@/components/atoms/Txt';
import { useSaveSettings } from '@/context/useSaveSettings';
import { AppLockRow } from '@/features/Unlock/components/AppLockRow';
import { useTranslation } from '@/i18n';
import { screenLock } from '@/platform/lock/screenLock';
import { useSettings } from '@/store/api/settings';

export function AppLockSetting(): ReactElement {
  const { t } = useTranslation();
  const isOn = useSettings().appLock;
  const save = useSaveSettings();
  if (screenLock.isSupported) {
    return <AppLockRow isOn={isOn} onChange={(appLock) => save({ appLock })} />;
  }
  return (
    <View className="min-h-field flex-row items-center gap-3 px-4 py-2">
      <GlyphDisc name="lock-off-outline" size={36} tone="neutral" />
      <View className="flex-1">
        <Txt>{t('lock.title')}</Txt>
        <Txt variant="detail">{t('lock.unsupported')}</Txt>
      </View>
    </View>
  );
}
