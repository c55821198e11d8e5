import React, { useEffect, useMemo } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { getAdjustStepSec } from '@/presentation/repair/cutPoints';
import { formatElapsedTime } from '@/utils/numberFormat';
import type { CutPoint } from './useCutPoint';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A drag starts sideways, so that a vertical one still scrolls the page. */
const DRAG_THRESHOLD = 3;

interface CutHandleProps {
  cutPoint: CutPoint;
  durationSec: number;
  trackWidth: number;
}

const CutHandle: React.FC<CutHandleProps> = ({ cutPoint, durationSec, trackWidth }) => {
  const { colors } = useTheme();
  const { handleLabel, handleOffsetSec, offsetSec, minSec, maxSec, moveTo } = cutPoint;
  const dragStartSec = useSharedValue<number | null>(null);

  useEffect(() => {
    // During a drag `offsetSec` lags behind the finger, and must not pull the handle back.
    scheduleOnUI(() => {
      if (dragStartSec.get() === null) handleOffsetSec.set(offsetSec);
    });
  }, [dragStartSec, handleOffsetSec, offsetSec]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(handleLabel)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onStart(() => dragStartSec.set(handleOffsetSec.get()))
        .onUpdate(({ translationX }) => {
          const draggedSec = (dragStartSec.get() ?? 0) + (translationX / trackWidth) * durationSec;
          const nextOffsetSec = clamp(Math.round(draggedSec), minSec, maxSec);
          handleOffsetSec.set(nextOffsetSec);
          scheduleOnRN(moveTo, nextOffsetSec);
        })
        .onFinalize(() => dragStartSec.set(null)),
    [dragStartSec, durationSec, handleLabel, handleOffsetSec, maxSec, minSec, moveTo, trackWidth],
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (handleOffsetSec.get() / durationSec) * trackWidth }],
  }));

  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const stepSec = getAdjustStepSec(durationSec);
    moveTo(offsetSec + (nativeEvent.actionName === 'increment' ? stepSec : -stepSec));
  };

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        accessibilityRole="adjustable"
        aria-label={handleLabel}
        aria-valuetext={formatElapsedTime(offsetSec)}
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
