import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useTheme } from '@/context/ThemeContext';

/** The page behind every screen, and the host of the screen's dialogs. */
const Screen: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { colors } = useTheme();
  return (
    <Portal.Host>
      <View style={[styles.page, { backgroundColor: colors.page }]}>{children}</View>
    </Portal.Host>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
});

export default Screen;
