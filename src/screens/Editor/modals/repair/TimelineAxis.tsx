import React from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import AppText from '@/components/common/AppText';
import type { ChartTick } from '@/presentation/charts/chartTicks';

const LABEL_WIDTH = 72;
const LABEL_HEIGHT = 20;

interface TimelineAxisProps {
  ticks: readonly ChartTick[];
  /** Puts the labels beside the chart, from its bottom to its top. */
  isVertical?: boolean;
}

/** A label at an end of the horizontal axis stays inside it. */
function getHorizontalStyle(fraction: number): TextStyle {
  if (fraction === 0) return { left: 0 };
  if (fraction === 1) return { right: 0, textAlign: 'right' };
  return { left: `${fraction * 100}%`, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' };
}

function getVerticalStyle(fraction: number): TextStyle {
  return {
    right: 0,
    bottom: `${fraction * 100}%`,
    marginBottom: -LABEL_HEIGHT / 2,
    textAlign: 'right',
  };
}

const TimelineAxis: React.FC<TimelineAxisProps> = ({ ticks, isVertical }) => (
  <View aria-hidden style={isVertical ? styles.vertical : styles.horizontal}>
    {ticks.map(({ fraction, label }, index) => (
      <AppText
        key={index}
        variant="small"
        color="secondary"
        maxFontSizeMultiplier={1.1}
        style={[
          styles.label,
          isVertical ? getVerticalStyle(fraction) : getHorizontalStyle(fraction),
        ]}
      >
        {label}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  horizontal: { height: LABEL_HEIGHT },
  // Clears the knob of a handle at the start.
  vertical: { position: 'absolute', top: 0, bottom: 0, left: -11 },
  label: { position: 'absolute', width: LABEL_WIDTH, fontSize: 12, lineHeight: LABEL_HEIGHT },
});

export default React.memo(TimelineAxis);
