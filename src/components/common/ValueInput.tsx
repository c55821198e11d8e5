import React, { useImperativeHandle, useRef, useState } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type KeyboardTypeOptions,
  type StyleProp,
  type TextInput,
  type ViewStyle,
} from 'react-native';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import AppText from './AppText';
import BareInput from './BareInput';
import { useValueBoxStyle, type ValueBoxState } from './useValueBoxStyle';

const KEYBOARD_TYPES = {
  decimal: 'decimal-pad',
  // No number pad has a colon. Android's password layout has a digit row and no suggestions.
  time: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
} satisfies Record<string, KeyboardTypeOptions>;

export interface ValueInputHandle {
  focus: () => void;
}

interface ValueInputProps extends ValueBoxState {
  label: string;
  text: string;
  unit?: string;
  placeholder?: string;
  keyboard?: keyof typeof KEYBOARD_TYPES;
  /** Adds iOS's Done bar to the number pad, for a form without a keyboard toolbar of its own. */
  hasDoneBar?: boolean;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: React.Ref<ValueInputHandle>;
}

/** A right-aligned number or time field with its unit. */
const ValueInput: React.FC<ValueInputProps> = ({
  label,
  text,
  unit,
  placeholder,
  keyboard = 'decimal',
  hasDoneBar = false,
  onChangeText,
  onBlur,
  style,
  ref,
  ...boxState
}) => {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useValueBoxStyle(boxState, isFocused);

  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const handleBlur = (): void => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[boxStyle, !isFocused && styles.unfocusedBox, style]}
    >
      <BareInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={unit}
        value={text}
        placeholder={placeholder}
        keyboardType={KEYBOARD_TYPES[keyboard]}
        returnKeyType={keyboard === 'time' || hasDoneBar ? 'done' : undefined}
        // While this is on, Android selects again at the next layout, which can follow a keystroke.
        selectTextOnFocus={!isFocused && text !== ''}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input}
      />
      {Boolean(unit) && (
        <AppText
          aria-hidden
          variant="small"
          color="secondary"
          maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
          style={styles.unit}
        >
          {unit}
        </AppText>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  // On Android a right-aligned input keeps a drag that starts on it, so the form would not scroll.
  unfocusedBox: { pointerEvents: Platform.OS === 'android' ? 'box-only' : 'auto' },
  input: { fontSize: 16, fontWeight: '600', textAlign: 'right' },
  unit: { fontWeight: '600' },
});

export default ValueInput;
