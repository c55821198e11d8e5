import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import AppText from './AppText';
import Touchable from './Touchable';

interface TileButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isBusy?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** An icon above a short label, for rows of tools and actions. */
const TileButton: React.FC<TileButtonProps> = ({
  icon: Icon,
  label,
  onPress,
  isBusy = false,
  isDisabled = false,
  isDestructive = false,
  accessibilityLabel = label,
  style,
}) => {
  const { colors } = useTheme();
  const color = isDestructive ? 'errorText' : 'accent';
  const backgroundColor = isDestructive ? colors.errorFill : colors.primaryTint;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor }, isDisabled && styles.disabled, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Icon size={20} color={colors[color]} />
      )}
      <AppText
        variant="badge"
        color={color}
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    minHeight: 50,
    minWidth: 56,
    padding: SPACE_SCALE.xs,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.card,
  },
  label: { textAlign: 'center' },
  disabled: { opacity: 0.45 },
});

export default TileButton;
