import React from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import MapMarker, { WAYPOINT_FRAME_STYLE } from '@/components/MapMarker';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import type { PlanePoint } from '@/utils/mapProjection';

/** Below the threshold of the map's own pan, so that a drag on a waypoint starts first. */
const DRAG_THRESHOLD = 3;
const NO_TRANSLATION: PlanePoint = { x: 0, y: 0 };

interface DraggableWaypointProps {
  index: number;
  position: PlanePoint;
  isSelected: boolean;
  onSelect: () => void;
  onMove: (position: PlanePoint) => void;
}

const DraggableWaypoint: React.FC<DraggableWaypointProps> = ({
  index,
  position: { x, y },
  isSelected,
  onSelect,
  onMove,
}) => {
  const translation = useSharedValue(NO_TRANSLATION);
  const drag = Gesture.Pan()
    .withTestId(`Waypoint ${index}`)
    .minDistance(DRAG_THRESHOLD)
    .onUpdate(({ translationX, translationY }) =>
      translation.set({ x: translationX, y: translationY }),
    )
    .onEnd(({ translationX, translationY }, isSuccess) => {
      if (isSuccess) scheduleOnRN(onMove, { x: x + translationX, y: y + translationY });
      else translation.set(NO_TRANSLATION);
    });
  const tap = Gesture.Tap().runOnJS(true).onStart(onSelect);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get().x }, { translateY: translation.get().y }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <Animated.View style={[styles.frame, { left: x, top: y }, dragStyle]}>
        <MapMarker kind={isSelected ? 'selectedWaypoint' : 'waypoint'} />
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: { ...WAYPOINT_FRAME_STYLE, position: 'absolute', margin: -MIN_TOUCH_SIZE / 2 },
});

export default DraggableWaypoint;
