import { useEffect, useMemo } from 'react';
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { TodayContext, useClockDay } from '../../hooks/dates/useToday';
import { FormattersContext } from '../../hooks/settings/useFormatters';
import { SettingsContext } from '../../hooks/settings/useSettings';
import { createFormatters } from '../../modules/locale/formatters';
import type { Settings } from '../../modules/settings/settings';
import { useServices } from '../../services/ServicesContext';
import { ColorSchemeContext } from '../../theme/theme';

/** Provides `settings` and what follows from them and the device: theme, formats and today. */
export function PreferencesProvider({
  settings,
  children,
}: {
  settings: Settings;
  children: ReactNode;
}) {
  const { locale, setSystemAppearance } = useServices();
  const { languageTag } = locale;
  const { appearance, currencyCode } = settings;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const formatters = useMemo(
    () => createFormatters(languageTag, currencyCode),
    [currencyCode, languageTag],
  );
  const today = useClockDay();
  useEffect(() => setSystemAppearance(appearance), [appearance, setSystemAppearance]);
  return (
    <SettingsContext value={settings}>
      <ColorSchemeContext value={colorScheme}>
        <FormattersContext value={formatters}>
          <TodayContext value={today}>
            <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
            {children}
          </TodayContext>
        </FormattersContext>
      </ColorSchemeContext>
    </SettingsContext>
  );
}
