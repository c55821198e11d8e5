import { StatusBar } from 'expo-status-bar';
import React from 'react';
import UiProviders from '@/components/UiProviders';
import { ThemeProvider } from '@/context/ThemeContext';
import { createCheckTarget } from './createCheckTarget';
import StoreCheckScreen from './StoreCheckScreen';

const CHECK_TARGET = createCheckTarget();

const StoreCheckApp: React.FC = () => (
  <ThemeProvider>
    <UiProviders>
      <StatusBar style="auto" />
      <StoreCheckScreen target={CHECK_TARGET} />
    </UiProviders>
  </ThemeProvider>
);

export default StoreCheckApp;
