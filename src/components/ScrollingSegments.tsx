import React from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import SegmentedControl from './common/SegmentedControl';

/** An upper bound for the average character of a label, at the default text size. */
const CHARACTER_WIDTH = 8.5;

/** A `SegmentedControl` between a screen's gutters. It scrolls where large text would break a label. */
const ScrollingSegments = <Value extends string>(
  controlProps: React.ComponentProps<typeof SegmentedControl<Value>>,
): React.ReactNode => {
  const { options } = controlProps;
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const labelLength = Math.max(...options.map(({ label }) => label.length));
  const labelWidth = labelLength * CHARACTER_WIDTH * Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  const width = Math.max(
    windowWidth - 2 * SPACE_SCALE.lg,
    options.length * (labelWidth + SPACE_SCALE.lg),
  );
  return (
    <ScrollView
      horizontal
      bounces={false}
      style={styles.scroller}
      contentContainerStyle={[styles.content, { width }]}
    >
      <SegmentedControl {...controlProps} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { flexDirection: 'column' },
});

export default ScrollingSegments;
