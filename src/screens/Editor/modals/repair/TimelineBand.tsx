import React from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { CORNER_RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface TimelineBandProps {
  /** Undefined for the start of the timeline. */
  fromSec: SharedValue<number> | undefined;
  /** Undefined for the end of the timeline. */
  toSec: SharedValue<number> | undefined;
  durationSec: number;
  /** A kept band is framed, and a removed one is faded. */
  isKept: boolean;
}

/** The part of the timeline between two handles. It follows them on the UI thread. */
const TimelineBand: React.FC<TimelineBandProps> = ({ fromSec, toSec, durationSec, isKept }) => {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    left: `${((fromSec?.get() ?? 0) / durationSec) * 100}%`,
    right: `${100 - ((toSec?.get() ?? durationSec) / durationSec) * 100}%`,
  }));
  const variantStyle = isKept
    ? [styles.kept, { borderColor: colors.primary }]
    : [styles.removed, { backgroundColor: colors.surface }];
  return <Animated.View style={[styles.band, variantStyle, positionStyle]} />;
};

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, bottom: 0 },
  kept: { marginHorizontal: -1, borderWidth: 2, borderRadius: CORNER_RADII.input },
  removed: { opacity: 0.62 },
});

export default TimelineBand;
