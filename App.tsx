import './global.css';

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TapShield } from '@/components/atoms/TapShield';
import { CrashGuard } from '@/components/molecules/CrashGuard';
import { ErrorLogOutlet } from '@/components/molecules/ErrorLogOutlet';
import { LayerHost } from '@/components/molecules/Layer';
import { NoticeOutlet } from '@/components/molecules/NoticeOutlet';
import { PaperLook } from '@/components/molecules/PaperLook';
import { QuestionOutlet } from '@/components/molecules/QuestionOutlet';
import { FeedbackProvider } from '@/context/feedback';
import { AppLock } from '@/features/Unlock/components/AppLock';
import { UnlockGate } from '@/features/Unlock/screens/UnlockGate';
import { startTranslations } from '@/i18n';
import { ScreenStack } from '@/navigation/ScreenStack';
import { deviceLanguage, deviceRegion } from '@/platform/locale/deviceLocale';
import { useReducedMotion } from '@/platform/screen/useReducedMotion';

void SplashScreen.preventAutoHideAsync();
startTranslations(deviceLanguage(), deviceRegion().country);

export default function App(): ReactElement {
  const reduceMotion = useReducedMotion();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperLook reduceMotion={reduceMotion}>
          <StatusBar style="dark" />
          <TapShield>
            <View className="flex-1 items-center bg-neutral-soft">
              <View className="w-full max-w-column flex-1 overflow-hidden bg-page">
                <FeedbackProvider>
                  <AppLock>
                    <LayerHost>
                      <CrashGuard>
                        <UnlockGate>
                          {/* This one keeps the store, and with it any changes that are not yet saved. */}
                          <CrashGuard>
                            <ScreenStack />
                          </CrashGuard>
                        </UnlockGate>
                      </CrashGuard>
                      <QuestionOutlet />
                      <ErrorLogOutlet />
                    </LayerHost>
                    <NoticeOutlet />
                  </AppLock>
                </FeedbackProvider>
              </View>
            </View>
          </TapShield>
        </PaperLook>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
