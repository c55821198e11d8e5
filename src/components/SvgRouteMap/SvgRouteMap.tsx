import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import IconButton from '@/components/common/IconButton';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { RouteMapProps } from '@/types/routeMap';
import { listMapMarkers } from '@/utils/mapMarkers';
import RouteDrawing from './RouteDrawing';
import { useMapCamera } from './useMapCamera';

/** The route on a grid, for where the system map is unavailable or must not reveal the location. */
const SvgRouteMap: React.FC<RouteMapProps> = ({ style, isInteractive = false, ...mapProps }) => {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const { camera, gesture, zoomCamera, resetCamera } = useMapCamera(isInteractive);
  const hasPoints = [...mapProps.lines, ...(mapProps.removedLines ?? [])].some(
    (line) => line.length > 0,
  );

  const drawing = (
    <View
      accessible
      role="img"
      aria-label="Route map"
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      {size && hasPoints && (
        <RouteDrawing
          {...mapProps}
          markers={listMapMarkers(mapProps)}
          size={size}
          camera={camera}
        />
      )}
    </View>
  );

  return (
    <View
      onLayout={handleLayout}
      style={[styles.map, { backgroundColor: colors.mapGround }, style]}
    >
      {isInteractive ? <GestureDetector gesture={gesture}>{drawing}</GestureDetector> : drawing}
      {isInteractive && size && (
        <View style={styles.controls}>
          <IconButton
            icon={ZoomIn}
            label="Zoom in"
            variant="outlined"
            onPress={() => zoomCamera(2, { x: size.width / 2, y: size.height / 2 })}
          />
          <IconButton
            icon={Scan}
            label="Show whole route"
            variant="outlined"
            onPress={resetCamera}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  controls: {
    position: 'absolute',
    left: SPACE_SCALE.lg,
    bottom: SPACE_SCALE.lg,
    gap: SPACE_SCALE.sm,
  },
});

export default SvgRouteMap;
