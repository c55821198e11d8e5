import React from 'react';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { useTheme } from '@/context/ThemeContext';

const INPUT_HEIGHT = 42;

/** Paper's text input without its own frame. `style` sets the type, alignment and size. */
const BareInput: React.FC<TextInputProps> = ({ style, ...inputProps }) => {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      dense
      autoCorrect={false}
      autoCapitalize="none"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      keyboardAppearance={scheme}
      textColor={colors.text}
      placeholderTextColor={colors.secondary}
      contentStyle={styles.content}
      underlineStyle={styles.underline}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    height: INPUT_HEIGHT,
    // Paper takes `height` as a minimum, and its inner views grow into any free space.
    maxHeight: INPUT_HEIGHT,
    paddingHorizontal: 0,
    backgroundColor: 'transparent',
  },
  content: { minWidth: 0 },
  underline: { display: 'none' },
});

export default BareInput;
