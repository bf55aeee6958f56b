import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { Overlays } from './components/app/Overlays';
import { PreferencesProvider } from './components/app/PreferencesProvider';
import { createQueryClient } from './hooks/data/queryCache';
import { useDatabaseFault } from './hooks/data/useDatabaseFault';
import { useDefaultSettings, useSettingsQuery } from './hooks/settings/useSettings';
import { createI18n } from './i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import { DatabaseFaultScreen } from './screens/startup/DatabaseFaultScreen';
import { LaunchScreen } from './screens/startup/LaunchScreen';
import type { Services } from './services/services';
import { ServicesContext, useServices } from './services/ServicesContext';

/** Reading the settings opens the database, so their query decides what the app can show. */
function AppContent() {
  const { logError } = useServices();
  const defaultSettings = useDefaultSettings();
  const { data: settings, error } = useSettingsQuery();
  const fault = useDatabaseFault(error);

  function renderScreen() {
    if (fault) {
      return <DatabaseFaultScreen fault={fault} />;
    }
    return settings ? <RootNavigator /> : <LaunchScreen />;
  }

  return (
    <PreferencesProvider settings={settings ?? defaultSettings}>
      <ErrorBoundary onError={logError}>
        <Overlays>{renderScreen()}</Overlays>
      </ErrorBoundary>
    </PreferencesProvider>
  );
}

export function App({ services }: { services: Services }) {
  const [i18n] = useState(() => createI18n(services.locale.languageTag));
  const [queryClient] = useState(() => createQueryClient(services.logError));

  // A receiving app may read a shared file at any time, so exports last until the next launch.
  useEffect(() => {
    services.files.clearExports();
  }, [services]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppContent />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
