import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { PositionedMarker } from '@/utils/mapMarkers';
import AppText from './common/AppText';

/** Every marker is centered in a square of this size. */
export const MAP_MARKER_SIZE = 32;
/** Widens a marker to a touch target. */
export const WAYPOINT_FRAME_STYLE = { padding: (MIN_TOUCH_SIZE - MAP_MARKER_SIZE) / 2 };

/** The fill and the border of each dot. */
const DOT_COLORS = {
  start: ['routeStart', 'onPrimary'],
  end: ['routeEnd', 'onPrimary'],
  highlight: ['text', 'surface'],
  anchor: ['primary', 'onPrimary'],
  waypoint: ['surface', 'routeEdit'],
  selectedWaypoint: ['routeEdit', 'surface'],
} as const;
/** Appended to a six-digit hex color: 18% opacity. */
const HALO_ALPHA = '2e';

type MapMarkerProps = Pick<PositionedMarker, 'kind' | 'label'>;

/** The markers that both route maps draw. */
const MapMarker: React.FC<MapMarkerProps> = ({ kind, label }) => {
  const { colors } = useTheme();
  const hasHalo = kind === 'highlight' || kind === 'selectedWaypoint';
  const haloStyle = hasHalo && { backgroundColor: colors[DOT_COLORS[kind][0]] + HALO_ALPHA };
  return (
    <View style={[styles.frame, haloStyle]}>
      {kind === 'label' ? (
        <View
          style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.distance }]}
        >
          <AppText allowFontScaling={false} style={styles.label}>
            {label}
          </AppText>
        </View>
      ) : (
        <View
          style={[
            styles.dot,
            kind === 'end' && styles.square,
            {
              backgroundColor: colors[DOT_COLORS[kind][0]],
              borderColor: colors[DOT_COLORS[kind][1]],
            },
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    width: MAP_MARKER_SIZE,
    height: MAP_MARKER_SIZE,
    borderRadius: CORNER_RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 16, height: 16, borderWidth: 2.5, borderRadius: CORNER_RADII.pill },
  // Distinguishes the end from the start for those who cannot tell red from green.
  square: { borderRadius: 4 },
  pill: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 3,
    borderWidth: 1.5,
    borderRadius: CORNER_RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 10, fontWeight: '700' },
});

export default React.memo(MapMarker);
