import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import AppText from './AppText';
import Touchable from './Touchable';

interface ChoiceChipProps {
  label: string;
  /** Omit for a chip that is an action instead of a choice. */
  isSelected?: boolean;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
  onPress: () => void;
}

const ChoiceChip: React.FC<ChoiceChipProps> = ({
  label,
  isSelected,
  trailingIcon: Icon,
  accessibilityLabel = label,
  onPress,
}) => {
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'body';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      hitSlop={SPACE_SCALE.xs}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.track }]}
    >
      <AppText variant="action" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {Icon && <Icon size={14} color={colors[color]} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: CORNER_RADII.pill,
  },
  label: { flexShrink: 1 },
});

export default ChoiceChip;
