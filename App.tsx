import { StatusBar } from 'expo-status-bar';
import React from 'react';
import ErrorBoundary from '@/components/ErrorBoundary';
import UiProviders from '@/components/UiProviders';
import { AccessProvider } from '@/context/AccessContext';
import type { AppServices } from '@/context/appServices';
import { BatchProvider } from '@/context/BatchContext';
import { SaveJobProvider } from '@/context/SaveJobContext';
import { ServicesContext } from '@/context/ServicesContext';
import { SettingsProvider } from '@/context/SettingsContext';
import { SuggestionsProvider } from '@/context/SuggestionsContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { ToastProvider } from '@/context/ToastContext';
import { WorkoutHistoryProvider } from '@/context/WorkoutHistoryContext';
import AppNavigator from '@/navigation/AppNavigator';

interface AppProps {
  services: AppServices;
  /** Called when the first screen has been rendered, so that the splash screen can be hidden. */
  onReady?: () => void;
}

const App: React.FC<AppProps> = ({ services, onReady }) => (
  <ServicesContext value={services}>
    <ThemeProvider>
      <UiProviders>
        <StatusBar style="auto" />
        <ToastProvider>
          <SettingsProvider onLoad={onReady}>
            <AccessProvider>
              <WorkoutHistoryProvider>
                <SuggestionsProvider>
                  <SaveJobProvider>
                    <BatchProvider>
                      <ErrorBoundary>
                        <AppNavigator />
                      </ErrorBoundary>
                    </BatchProvider>
                  </SaveJobProvider>
                </SuggestionsProvider>
              </WorkoutHistoryProvider>
            </AccessProvider>
          </SettingsProvider>
        </ToastProvider>
      </UiProviders>
    </ThemeProvider>
  </ServicesContext>
);

export default App;
