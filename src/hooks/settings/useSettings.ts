import { createContext, useContext, useMemo } from 'react';
import { getSettings, updateSettings } from '../../db/settingsRepository';
import { createDefaultSettings } from '../../modules/settings/settings';
import type { Settings } from '../../modules/settings/settings';
import { useServices } from '../../services/ServicesContext';
import { QUERY_KEYS } from '../data/queryCache';
import { useDbQuery } from '../data/useDbQuery';
import { useSaveChange } from '../data/useSaveChange';

export const SettingsContext = createContext(createDefaultSettings('USD'));

export function useSettings(): Settings {
  return useContext(SettingsContext);
}

export function useDefaultSettings(): Settings {
  const { currencyCode } = useServices().locale;
  return useMemo(() => createDefaultSettings(currencyCode), [currencyCode]);
}

export function useSettingsQuery() {
  const defaults = useDefaultSettings();
  return useDbQuery(QUERY_KEYS.settings, db => getSettings(db, defaults));
}

/** Returns a function that stores `changes` and resolves with whether the write succeeded. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const defaults = useDefaultSettings();
  const saveChange = useSaveChange();
  return async changes =>
    (await saveChange({
      write: db => updateSettings(db, defaults, changes),
      scope: 'settings',
    })) !== null;
}
