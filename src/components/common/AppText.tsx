import React from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_DENSE_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/fontScale';
import { TEXT_VARIANTS, type ColorToken, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** Type of this size and above is already large, so it grows less with the system text size. */
const LARGE_FONT_SIZE = 22;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Gives all digits one width, for columns and changing values. */
  isTabular?: boolean;
}

const AppText: React.FC<AppTextProps> = ({
  variant = 'label',
  color = 'text',
  isTabular = false,
  style,
  ...textProps
}) => {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={
        variantStyle.fontSize >= LARGE_FONT_SIZE ? MAX_DENSE_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[variantStyle, { color: colors[color] }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});

export default AppText;
