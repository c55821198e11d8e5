import React, { createContext, useEffect, useMemo, useState } from 'react';
import type { DisplayFormat, Settings } from '@/types/settings';
import { readSettings, writeSettings } from '@/utils/settingsStorage';
import { useServices } from './ServicesContext';
import { useShowToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

interface SettingsState {
  settings: Settings;
  saveSettings: (changes: Partial<Settings>) => void;
}

interface SettingsProviderProps {
  /** Called after `children` have first been rendered. */
  onLoad?: () => void;
  children: React.ReactNode;
}

const SettingsContext = createContext<SettingsState | null>(null);

/** Renders `children` once the stored settings have been read. */
export const SettingsProvider: React.FC<SettingsProviderProps> = ({ onLoad, children }) => {
  const { storage, locale } = useServices();
  const showToast = useShowToast();
  const [settings, setSettings] = useState<Settings | null>(null);

  useEffect(() => {
    void readSettings(storage, locale.units).then(setSettings);
  }, [storage, locale.units]);

  const isLoaded = settings !== null;
  useEffect(() => {
    if (isLoaded) onLoad?.();
  }, [isLoaded, onLoad]);

  const state = useMemo(() => {
    if (!settings) return null;
    const saveSettings = (changes: Partial<Settings>): void => {
      const nextSettings = { ...settings, ...changes };
      setSettings(nextSettings);
      writeSettings(storage, nextSettings).catch(() =>
        showToast('This setting couldn’t be saved. It lasts until you close the app.'),
      );
    };
    return { settings, saveSettings };
  }, [settings, storage, showToast]);

  return state && <SettingsContext value={state}>{children}</SettingsContext>;
};

export function useSettings(): SettingsState {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}

export function useDisplayFormat(): DisplayFormat {
  const { locale } = useServices();
  const { units } = useSettings().settings;
  return useMemo(() => ({ ...locale, units }), [locale, units]);
}
