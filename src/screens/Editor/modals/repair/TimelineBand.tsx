import React from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { CORNER_RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** A kept band is framed, a selected one is also tinted, and a removed one is faded. */
export type BandVariant = 'kept' | 'selected' | 'removed';

interface TimelineBandProps {
  /** Undefined for the start of the timeline. */
  fromFraction: SharedValue<number> | undefined;
  /** Undefined for the end of the timeline. */
  toFraction: SharedValue<number> | undefined;
  variant: BandVariant;
}

/** The part of the timeline between two handles. It follows them on the UI thread. */
const TimelineBand: React.FC<TimelineBandProps> = ({ fromFraction, toFraction, variant }) => {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    left: `${(fromFraction?.get() ?? 0) * 100}%`,
    right: `${100 - (toFraction?.get() ?? 1) * 100}%`,
  }));
  const variantStyle =
    variant === 'removed'
      ? [styles.removed, { backgroundColor: colors.surface }]
      : [styles.framed, { borderColor: colors.primary }];
  return (
    <Animated.View style={[styles.band, variantStyle, positionStyle]}>
      {variant === 'selected' && <View style={[styles.tint, { backgroundColor: colors.accent }]} />}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, bottom: 0 },
  framed: {
    marginHorizontal: -1,
    borderWidth: 2,
    borderRadius: CORNER_RADII.input,
    overflow: 'hidden',
  },
  removed: { opacity: 0.62 },
  tint: { flex: 1, opacity: 0.1 },
});

export default TimelineBand;
