import { render } from '@testing-library/react-native';
import React from 'react';
import UiProviders from '@/components/UiProviders';
import { ThemeProvider } from '@/context/ThemeContext';
import { ToastProvider } from '@/context/ToastContext';

const Providers: React.FC<React.PropsWithChildren> = ({ children }) => (
  <ThemeProvider>
    <UiProviders>
      <ToastProvider>{children}</ToastProvider>
    </UiProviders>
  </ThemeProvider>
);

/** Renders a component that needs the theme and the UI libraries, but no service. */
export function renderComponent(element: React.ReactElement) {
  return render(element, { wrapper: Providers });
}
