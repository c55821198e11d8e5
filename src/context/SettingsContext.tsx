import React, { createContext, useDeferredValue, useEffect, useMemo, useState } from 'react';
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
const DisplayFormatContext = createContext<DisplayFormat | null>(null);

/** Every mounted screen formats values, so a change of units renders after the setting itself. */
const DisplayFormatProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { locale } = useServices();
  const units = useDeferredValue(useSettings().settings.units);
  const format = useMemo(() => ({ ...locale, units }), [locale, units]);
  return <DisplayFormatContext value={format}>{children}</DisplayFormatContext>;
};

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

  if (!state) return null;
  return (
    <SettingsContext value={state}>
      <DisplayFormatProvider>{children}</DisplayFormatProvider>
    </SettingsContext>
  );
};

export function useSettings(): SettingsState {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}

export function useDisplayFormat(): DisplayFormat {
  return useRequiredContext(DisplayFormatContext, 'SettingsProvider');
}
