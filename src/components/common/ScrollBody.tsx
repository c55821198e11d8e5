import React from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE_SCALE } from '@/constants/theme';

/** Leaves room below a focused field for its error and the keyboard toolbar. */
const KEYBOARD_CLEARANCE = 104;

type ScrollBodyProps = React.ComponentProps<typeof KeyboardAwareScrollView>;

/** The scrolling content of a screen, with gutters. It keeps a focused field above the keyboard. */
const ScrollBody: React.FC<ScrollBodyProps> = ({ contentContainerStyle, ...scrollProps }) => {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE_SCALE.xl;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE_SCALE.lg,
    paddingTop: SPACE_SCALE.md,
    gap: SPACE_SCALE.md,
  },
});

export default ScrollBody;
