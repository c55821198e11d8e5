import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import BareInput from '@/components/common/BareInput';
import FieldError from '@/components/common/FieldError';
import { useValueBoxStyle } from '@/components/common/useValueBoxStyle';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface LabelledInputProps extends Omit<
  React.ComponentProps<typeof BareInput>,
  'label' | 'error'
> {
  label: string;
  hint: string | null;
  error: string | null;
}

/** A full-width field for free text, between its label and its hint or error. */
const LabelledInput: React.FC<LabelledInputProps> = ({ label, hint, error, ...inputProps }) => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useValueBoxStyle({ hasError: error !== null }, isFocused);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" color="secondary">
        {label}
      </AppText>
      <View style={[boxStyle, styles.box, { backgroundColor: colors.surface }]}>
        <BareInput
          aria-label={label}
          autoCorrect
          autoCapitalize="sentences"
          style={inputProps.multiline && styles.multiline}
          contentStyle={inputProps.multiline && styles.multilineContent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      {error !== null && <FieldError message={error} />}
      {hint !== null && (
        <AppText variant="small" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { marginTop: SPACE_SCALE.xs, gap: 6 },
  box: { paddingHorizontal: SPACE_SCALE.md, paddingVertical: 2 },
  multiline: { height: 180, maxHeight: 180 },
  // Paper's own padding centers the text in a given height.
  multilineContent: { paddingTop: 10, paddingBottom: 10 },
});

export default LabelledInput;
