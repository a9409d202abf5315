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
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Signature" component={SignatureScreen} />
        <Stack.Screen name="FinishJob" component={FinishJobScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Exports" component={ExportsScreen} />
        <Stack.Screen name="ReportExport" component={ReportExportScreen} />
        <Stack.Screen name="ExportResult" component={ExportResultScreen} />
        <Stack.Screen name="Clients" component={ClientsScreen} />
        <Stack.Screen name="Client" component={ClientScreen} />
        <Stack.Screen name="Project" component={ClientScreen} />
        <Stack.Screen name="Logbook" component={LogbookScreen} />
        <Stack.Screen name="Vehicles" component={VehiclesScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
