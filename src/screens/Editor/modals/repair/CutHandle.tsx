import React, { useEffect, useMemo } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { getAdjustStepSec } from '@/presentation/repair/cutPoints';
import type { TimelineScale } from '@/presentation/repair/timelineScale';
import { formatElapsedTime } from '@/utils/numberFormat';
import type { CutPoint } from './useCutPoint';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A drag starts sideways, so that a vertical one still scrolls the page. */
const DRAG_THRESHOLD = 3;

interface CutHandleProps {
  cutPoint: CutPoint;
  /** Where on `scale` the handle is drawn. A drag moves it on the UI thread, ahead of `cutPoint`. */
  fraction: SharedValue<number>;
  scale: TimelineScale;
  trackWidth: number;
}

const CutHandle: React.FC<CutHandleProps> = ({ cutPoint, fraction, scale, trackWidth }) => {
  const { colors } = useTheme();
  const { handleLabel, offsetSec, minSec, maxSec, moveTo } = cutPoint;
  const dragStartFraction = useSharedValue<number | null>(null);
  const cutFraction = scale.getFraction(offsetSec);

  useEffect(() => {
    // During a drag `cutFraction` lags behind the finger, and must not pull the handle back.
    scheduleOnUI(() => {
      if (dragStartFraction.get() === null) fraction.set(cutFraction);
    });
  }, [dragStartFraction, fraction, cutFraction]);

  const gesture = useMemo(() => {
    const [minFraction, maxFraction] = [minSec, maxSec].map(scale.getFraction);
    const moveToFraction = (nextFraction: number): void =>
      moveTo(Math.round(scale.getOffsetSec(nextFraction)));
    return Gesture.Pan()
      .withTestId(handleLabel)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(() => dragStartFraction.set(fraction.get()))
      .onUpdate(({ translationX }) => {
        const draggedFraction = (dragStartFraction.get() ?? 0) + translationX / trackWidth;
        const nextFraction = clamp(draggedFraction, minFraction, maxFraction);
        fraction.set(nextFraction);
        scheduleOnRN(moveToFraction, nextFraction);
      })
      .onFinalize(() => dragStartFraction.set(null));
  }, [dragStartFraction, fraction, handleLabel, maxSec, minSec, moveTo, scale, trackWidth]);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * trackWidth }],
  }));

  // The steps are in time on either scale, so that they also lead through a stop.
  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const stepSec = getAdjustStepSec(scale.getOffsetSec(1));
    moveTo(offsetSec + (nativeEvent.actionName === 'increment' ? stepSec : -stepSec));
  };
  const timeText = formatElapsedTime(offsetSec);

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        accessibilityRole="adjustable"
        aria-label={handleLabel}
        aria-valuetext={
          scale.kind === 'time' ? timeText : `${scale.formatOffset(offsetSec)}, after ${timeText}`
        }
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAction}
        style={[styles.touchArea, positionStyle]}
      >
        <View style={[styles.knob, { backgroundColor: colors.primary }]}>
          <View style={[styles.grip, { backgroundColor: colors.onPrimary }]} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  touchArea: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: 16, height: 44, borderRadius: 6, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 2, height: 20, borderRadius: 1 },
});

export default CutHandle;
