import './global.css';

import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PAPER_SETTINGS } from '@/components/atoms/Glyph';
import { CrashGuard } from '@/components/molecules/CrashGuard';
import { LayerHost } from '@/components/molecules/Layer';
import { NoticeOutlet } from '@/components/molecules/NoticeOutlet';
import { QuestionOutlet } from '@/components/molecules/QuestionOutlet';
import { FeedbackProvider } from '@/context/feedback';
import { AppLock } from '@/features/Unlock/components/AppLock';
import { UnlockGate } from '@/features/Unlock/screens/UnlockGate';
import { startTranslations } from '@/i18n';
import { ScreenStack } from '@/navigation/ScreenStack';
import { deviceLanguage } from '@/platform/deviceLocale';
import { paperTheme } from '@/theme/paperTheme';

startTranslations(deviceLanguage());

export default function App(): ReactElement {
  const theme = paperTheme(useReducedMotion());
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          <StatusBar style="dark" />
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
                  </LayerHost>
                  <NoticeOutlet />
                </AppLock>
              </FeedbackProvider>
            </View>
          </View>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
