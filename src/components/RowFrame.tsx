import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface RowFrameProps {
  isFirst: boolean;
  isLast: boolean;
  isSelected?: boolean;
  children: React.ReactNode;
}

/** One row's part of a card, for a virtualized list. */
const RowFrame: React.FC<RowFrameProps> = ({ isFirst, isLast, isSelected, children }) => {
  const { colors } = useTheme();
  const colorStyle = {
    backgroundColor: isSelected ? colors.selectedRow : colors.surface,
    borderColor: colors.border,
    borderTopColor: isFirst ? colors.border : colors.track,
  };

  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last, colorStyle]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { marginHorizontal: SPACE_SCALE.lg, borderWidth: 1, borderBottomWidth: 0 },
  first: { borderTopLeftRadius: CORNER_RADII.card, borderTopRightRadius: CORNER_RADII.card },
  last: {
    marginBottom: SPACE_SCALE.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER_RADII.card,
    borderBottomRightRadius: CORNER_RADII.card,
  },
});

export default RowFrame;
