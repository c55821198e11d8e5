import React, { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { THEME_COLORS, type ColorScheme } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import OverlayHost from './common/OverlayHost';

function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = THEME_COLORS[scheme];
  return {
    ...baseTheme,
    // With any named family, Android rounds a font weight to regular or bold.
    fonts: configureFonts({ config: { fontFamily: undefined, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.page,
      surface: colors.surface,
      surfaceVariant: colors.track,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      outline: colors.border,
      error: colors.error,
      backdrop: colors.scrim,
    },
  };
}

/** The providers that the UI libraries need. */
const UiProviders: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { scheme } = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <OverlayHost>{children}</OverlayHost>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default UiProviders;
