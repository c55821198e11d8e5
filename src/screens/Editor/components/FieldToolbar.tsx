import React from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';

/** Previous, Next and Done above the keyboard, because a number pad has no key that closes it. */
const FieldToolbar: React.FC = () => {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <View aria-hidden={!isKeyboardVisible} style={[StyleSheet.absoluteFill, styles.clip]}>
      <KeyboardToolbar />
    </View>
  );
};

const styles = StyleSheet.create({
  // While the keyboard is closed, the toolbar stays mounted just below the screen.
  clip: { overflow: 'hidden', pointerEvents: 'box-none' },
});

export default React.memo(FieldToolbar);
