import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER_RADII, MIN_TOUCH_SIZE, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'primary';
  color?: ColorToken;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const IconButton: React.FC<IconButtonProps> = ({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  isDisabled = false,
  style,
}) => {
  const { colors } = useTheme();
  const variantStyles = {
    plain: null,
    outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    primary: { backgroundColor: colors.primary },
  };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon size={variant === 'outlined' ? 20 : 24} color={colors[color]} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: CORNER_RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.25 },
});

export default IconButton;
