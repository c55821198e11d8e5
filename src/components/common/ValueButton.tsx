import React from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import AppText from './AppText';
import Touchable from './Touchable';
import { useValueBoxStyle, type ValueBoxState } from './useValueBoxStyle';

interface ValueButtonProps extends ValueBoxState {
  label: string;
  text: string;
  onPress: () => void;
}

/** A value box that opens a picker. */
const ValueButton: React.FC<ValueButtonProps> = ({ label, text, onPress, ...boxState }) => {
  const boxStyle = useValueBoxStyle(boxState);
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      onPress={() => onPress()}
      style={[boxStyle, styles.box]}
    >
      <AppText maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  box: { minWidth: 72, justifyContent: 'center' },
  text: { fontSize: 16, fontWeight: '600', fontVariant: ['tabular-nums'] },
});

export default ValueButton;
