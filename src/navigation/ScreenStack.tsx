import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useRef } from 'react';
import { useTheme } from 'react-native-paper';

import { useFeedback } from '@/context/feedback';
import { BackupScreen } from '@/features/Backup/screens/BackupScreen';
import { ClientScreen } from '@/features/Clients/screens/ClientScreen';
import { ClientsScreen } from '@/features/Clients/screens/ClientsScreen';
import { EditorScreen } from '@/features/Editor/screens/EditorScreen';
import { SignatureScreen } from '@/features/Editor/screens/SignatureScreen';
import { ExportResultScreen } from '@/features/Exports/screens/ExportResultScreen';
import { ExportsScreen } from '@/features/Exports/screens/ExportsScreen';
import { ReportExportScreen } from '@/features/Exports/screens/ReportExportScreen';
import { HomeScreen } from '@/features/Home/screens/HomeScreen';
import { LogbookScreen } from '@/features/Logbook/screens/LogbookScreen';
import { SettingsScreen } from '@/features/Settings/screens/SettingsScreen';
import { FinishJobScreen } from '@/features/Tour/screens/FinishJobScreen';
import { VehiclesScreen } from '@/features/Vehicles/screens/VehiclesScreen';
import { followScreens } from '@/platform/screen/backButton';
import { palette } from '@/theme/tokens';

import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

export function ScreenStack(): ReactElement {
  const isStill = useTheme().animation.scale === 0;
  const { dismissNotice } = useFeedback();
  const container = useNavigationContainerRef();
  const visited = useRef(new Set<string>());
  // On a screen that has just opened, the last one's notice would mislead, or offer a customer Undo.
  const noteVisit = (key: string): void => {
    if (visited.current.size > 0 && !visited.current.has(key)) dismissNotice();
    visited.current.add(key);
  };
  return (
    <NavigationContainer
      ref={container}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => followScreens(state?.index ?? 0, () => container.goBack())}
    >
      <Stack.Navigator
        screenListeners={({ route }) => ({ focus: () => noteVisit(route.key) })}
        screenOptions={{ headerShown: false, animation: isStill ? 'none' : 'default' }}
      >
        {/* Imports are lazy, so a screen's code first runs when it is asked for. */}
        <Stack.Screen name="Home" getComponent={() => HomeScreen} />
        <Stack.Screen name="Editor" getComponent={() => EditorScreen} />
        <Stack.Screen name="Signature" getComponent={() => SignatureScreen} />
        <Stack.Screen name="FinishJob" getComponent={() => FinishJobScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen name="Exports" getComponent={() => ExportsScreen} />
        <Stack.Screen name="ReportExport" getComponent={() => ReportExportScreen} />
        <Stack.Screen name="ExportResult" getComponent={() => ExportResultScreen} />
        <Stack.Screen name="Clients" getComponent={() => ClientsScreen} />
        <Stack.Screen name="Client" getComponent={() => ClientScreen} />
        <Stack.Screen name="Project" getComponent={() => ClientScreen} />
        <Stack.Screen name="Logbook" getComponent={() => LogbookScreen} />
        <Stack.Screen name="Vehicles" getComponent={() => VehiclesScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
