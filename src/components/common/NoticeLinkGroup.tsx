import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';

/** The foot of a card: `NoticeLink`s side by side where they fit, with dividers. */
const NoticeLinkGroup: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { colors } = useTheme();
  return <View style={[styles.group, { backgroundColor: colors.noticeBorder }]}>{children}</View>;
};

const styles = StyleSheet.create({
  // The background shows through the gaps as the dividers.
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, paddingTop: 1 },
});

export default NoticeLinkGroup;
