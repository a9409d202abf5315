import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactElement, useEffect, useLayoutEffect } from 'react';
import { Provider } from 'react-redux';

import { FormatProvider } from '@/context/format';
import { RelaunchContext, useLaunch } from '@/context/useLaunch';
import { speak } from '@/i18n';
import { deviceLanguage } from '@/platform/locale/deviceLocale';
import { useSettingsQuery } from '@/store/api/settings';
import { bundledFonts } from '@/theme/fonts';

import { useReportLockSetting } from '../components/AppLock';
import { ObstacleScreen } from './ObstacleScreen';
import { UpgradeScreen } from './UpgradeScreen';
import { WelcomeScreen } from './WelcomeScreen';

function FirstLaunchGate({ children }: PropsWithChildren): ReactElement {
  const { data: settings } = useSettingsQuery();
  const language = settings?.locale ?? deviceLanguage();
  // Settings that are being read again say nothing about the lock, least of all that it is off.
  const isLockOn = settings === null ? false : settings?.appLock;
  const reportLockSetting = useReportLockSetting();

  // Before the first paint, so that no record is ever seen ahead of the lock.
  useLayoutEffect(() => {
    if (isLockOn !== undefined) reportLockSetting(isLockOn);
  }, [isLockOn, reportLockSetting]);

  useLayoutEffect(() => speak(language), [language]);

  return (
    <FormatProvider unit={settings?.unit ?? 'km'}>
      {settings ? children : <WelcomeScreen />}
    </FormatProvider>
  );
}

/** Opens the encrypted data behind the splash screen, and shows its children once that is done. */
export function UnlockGate({ children }: PropsWithChildren): ReactElement | null {
  const [hasFonts, fontError] = useFonts(bundledFonts);
  const { result, count, upgraded, relaunch } = useLaunch();
  const isReady = (hasFonts || !!fontError) && (result !== null || upgraded !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (isReady && upgraded !== null) return <UpgradeScreen share={upgraded} />;
  if (!isReady || result === null) return null;
  return (
    <RelaunchContext value={relaunch}>
      {typeof result === 'string' ? (
        <ObstacleScreen obstacle={result} />
      ) : (
        // Keyed, so that no screen outlives the data that a restore has replaced.
        <Provider key={count} store={result}>
          <FirstLaunchGate>{children}</FirstLaunchGate>
        </Provider>
      )}
    </RelaunchContext>
  );
}
