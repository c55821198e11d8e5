import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import AppText from './AppText';
import Card from './Card';
import Touchable from './Touchable';

interface RadioCardProps {
  label: string;
  description: string;
  isSelected: boolean;
  onSelect: () => void;
}

const RadioCard: React.FC<RadioCardProps> = ({ label, description, isSelected, onSelect }) => {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.primaryTint, borderColor: colors.accent };
  const indicatorStyle = isSelected
    ? { borderWidth: 7, borderColor: colors.primary, backgroundColor: colors.onPrimary }
    : { borderWidth: 2, borderColor: colors.secondary };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onSelect()}
    >
      <Card style={[styles.card, isSelected && selectedStyle]}>
        <View style={[styles.indicator, indicatorStyle]} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{label}</AppText>
          <AppText variant="small" color="body">
            {description}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.md,
    paddingVertical: SPACE_SCALE.md,
  },
  indicator: { width: 22, height: 22, borderRadius: CORNER_RADII.pill },
  texts: { flex: 1, gap: 1 },
});

export default RadioCard;
