import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { CORNER_RADII, MIN_TOUCH_SIZE, SPACE_SCALE, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import AppText from './AppText';
import Touchable from './Touchable';

export type ButtonVariant = 'primary' | 'tinted' | 'destructive' | 'link' | 'destructiveLink';

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorToken | null; label: ColorToken }> = {
  primary: { fill: 'primary', label: 'onPrimary' },
  tinted: { fill: 'primaryTint', label: 'accent' },
  destructive: { fill: 'errorFill', label: 'errorText' },
  link: { fill: null, label: 'accent' },
  destructiveLink: { fill: null, label: 'error' },
};

/** Appended to a six-digit hex color: 10% opacity. The border sets a pale fill off from the page. */
const BORDER_ALPHA = '1a';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const Button: React.FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}) => {
  const { colors } = useTheme();
  const { fill, label: enabledColor } = VARIANT_COLORS[variant];
  const labelColor = isDisabled ? 'secondary' : enabledColor;
  const fillStyle = fill && [
    isCompact ? styles.compact : styles.regular,
    {
      backgroundColor: colors[isDisabled ? 'border' : fill],
      borderColor: colors[labelColor] + BORDER_ALPHA,
    },
  ];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? SPACE_SCALE.xs : 0}
      onPress={() => onPress()}
      style={[styles.base, fillStyle, style]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {Icon && !isBusy && <Icon size={fill ? 20 : 16} color={colors[labelColor]} />}
      <AppText
        variant={fill && !isCompact ? 'rowTitle' : 'action'}
        color={labelColor}
        maxFontSizeMultiplier={isCompact ? MAX_DENSE_FONT_SCALE : MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  base: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE_SCALE.sm,
  },
  regular: {
    minHeight: 50,
    borderWidth: 1,
    paddingHorizontal: SPACE_SCALE.lg - 1,
    paddingVertical: SPACE_SCALE.sm,
    borderRadius: CORNER_RADII.card,
  },
  compact: { minHeight: 36, paddingHorizontal: 14, borderRadius: CORNER_RADII.input },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
