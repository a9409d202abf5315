import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';

import { GlyphDisc } from '@/components/atoms/Glyph';
import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { useTranslation } from '@/i18n';
import { takeKeys } from '@/platform/screen/overlay';

/** Without `onUnlock` it only hides the app, which is away but not locked yet. */
export function LockScreen({ onUnlock }: { onUnlock?: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const isLocked = !!onUnlock;

  // Neither the keyboard nor Android's back button may reach the screen beneath.
  useEffect(() => (isLocked ? takeKeys(() => BackHandler.exitApp()) : undefined), [isLocked]);

  return (
    <View
      testID="lock-screen"
      role="dialog"
      aria-label={t('lock.title')}
      aria-modal
      className="absolute inset-0 items-center justify-center gap-2 bg-night p-8"
    >
      <StatusBar style="light" />
      <GlyphDisc name="lock-outline" size={88} />
      <Txt role="heading" variant="title" color="white" className="mt-3 text-center">
        {t('launch.appName')}
      </Txt>
      {onUnlock && (
        <>
          <Txt color="divider" className="text-center">
            {t('lock.locked')}
          </Txt>
          <PillButton
            kind="soft"
            className="mt-6 self-stretch"
            icon="lock-open-outline"
            label={t('lock.unlock')}
            onPress={onUnlock}
          />
        </>
      )}
    </View>
  );
}
