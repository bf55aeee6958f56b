import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSettings } from '../hooks/settings/useSettings';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { LogDayScreen } from '../screens/calendar/LogDayScreen';
import { ExportScreen } from '../screens/csv/ExportScreen';
import { ImportScreen } from '../screens/csv/ImportScreen';
import { ForecastScreen } from '../screens/forecast/ForecastScreen';
import { ItemDetailScreen } from '../screens/items/ItemDetailScreen';
import { ItemFormScreen } from '../screens/items/ItemFormScreen';
import { WearHistoryScreen } from '../screens/items/WearHistoryScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { OutfitDetailScreen } from '../screens/outfits/OutfitDetailScreen';
import { OutfitFormScreen } from '../screens/outfits/OutfitFormScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { ShareCardScreen } from '../screens/share/ShareCardScreen';
import { useActiveColorScheme, usePalette } from '../theme/theme';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

// Forms are pushed, not presented: an iOS modal would cover the toast and the dialog.
const FORM_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 280 } as const;

function HomeScreen() {
  return useSettings().onboardingDone ? <TabNavigator /> : <OnboardingScreen />;
}

/** With Metro's inline requires, `getComponent` loads a screen's modules on its first visit. */
export function RootNavigator() {
  const { background } = usePalette();
  const baseTheme = useActiveColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [background, baseTheme],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Group screenOptions={FORM_OPTIONS}>
          <Stack.Screen name="ItemForm" getComponent={() => ItemFormScreen} />
          <Stack.Screen name="OutfitForm" getComponent={() => OutfitFormScreen} />
          <Stack.Screen name="LogDay" getComponent={() => LogDayScreen} />
        </Stack.Group>
        <Stack.Screen name="ItemDetail" getComponent={() => ItemDetailScreen} />
        <Stack.Screen name="WearHistory" getComponent={() => WearHistoryScreen} />
        <Stack.Screen name="OutfitDetail" getComponent={() => OutfitDetailScreen} />
        <Stack.Screen name="ShareCard" getComponent={() => ShareCardScreen} />
        <Stack.Screen name="Calendar" getComponent={() => CalendarScreen} />
        <Stack.Screen name="Forecast" getComponent={() => ForecastScreen} />
        <Stack.Screen name="Export" getComponent={() => ExportScreen} />
        <Stack.Screen name="Import" getComponent={() => ImportScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
