import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

const Card: React.FC<CardProps> = ({ isPadded = true, style, ...viewProps }) => {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.card, colorStyle, isPadded && styles.padded, style]} {...viewProps} />
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: CORNER_RADII.card, overflow: 'hidden' },
  padded: { padding: SPACE_SCALE.lg },
});

export default Card;
