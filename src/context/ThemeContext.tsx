import React, { createContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';
import { useRequiredContext } from './useRequiredContext';

interface AppTheme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

interface ThemeProviderProps {
  /** Overrides the system's color scheme for `children`. */
  scheme?: ColorScheme;
  children: React.ReactNode;
}

const ThemeContext = createContext<AppTheme | null>(null);

export const ThemeProvider: React.FC<ThemeProviderProps> = ({ scheme: fixedScheme, children }) => {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = fixedScheme ?? systemScheme;
  const theme = useMemo(() => ({ scheme, colors: THEME_COLORS[scheme] }), [scheme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export function useTheme(): AppTheme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
