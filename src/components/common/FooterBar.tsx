import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface FooterBarProps {
  /** False when the parent already keeps clear of the home bar. */
  hasSafeAreaPadding?: boolean;
  children: React.ReactNode;
}

/** A fixed row of actions at the bottom. Give a button `FOOTER_BUTTON_STYLE` to fill the row. */
const FooterBar: React.FC<FooterBarProps> = ({ hasSafeAreaPadding = true, children }) => {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(hasSafeAreaPadding ? bottom + SPACE_SCALE.xs : 0, SPACE_SCALE.md);
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return <View style={[styles.bar, colorStyle, { paddingBottom }]}>{children}</View>;
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE_SCALE.sm,
    paddingTop: SPACE_SCALE.md,
    paddingHorizontal: SPACE_SCALE.lg,
    borderTopWidth: 1,
  },
  // Not `flexShrink`: Yoga never wraps the only child of a row that can both grow and shrink.
  button: { flexGrow: 1, maxWidth: '100%' },
});

export const FOOTER_BUTTON_STYLE = styles.button;

export default FooterBar;
