import React, { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { SPACE_SCALE } from '@/constants/theme';

/** The scrolling content of a `Sheet`. */
const SheetBody: React.FC<React.PropsWithChildren> = ({ children }) => {
  const scrollRef = useRef<React.ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<View>(null);

  // The sheet shrinks to fit above the keyboard, which can leave the focused field out of view.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top - SPACE_SCALE.xl }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACE_SCALE.lg,
    paddingBottom: SPACE_SCALE.lg,
    gap: SPACE_SCALE.md,
  },
});

export default SheetBody;
