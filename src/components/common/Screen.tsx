import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import OverlayHost from './OverlayHost';

/** The page behind every screen, and the host of the screen's dialogs. */
const Screen: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { colors } = useTheme();
  return (
    <OverlayHost>
      <View style={[styles.page, { backgroundColor: colors.page }]}>{children}</View>
    </OverlayHost>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
});

export default Screen;
