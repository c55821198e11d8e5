import React, { useMemo } from 'react';
import { View } from 'react-native';
import { Marker, Polyline, type LatLng } from 'react-native-maps';
import MapMarker from '@/components/MapMarker';
import { useTheme } from '@/context/ThemeContext';
import type { Coordinate } from '@/types/coordinate';
import type { RouteLines, RouteMapProps } from '@/types/routeMap';
import { listMapMarkers } from '@/utils/mapMarkers';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DOTTED_PATTERN = [1, 8];

function convertCoordinate({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

function convertLines(lines: RouteLines = []): LatLng[][] {
  return lines.filter((line) => line.length > 1).map((line) => line.map(convertCoordinate));
}

const RouteOverlays: React.FC<RouteMapProps> = (mapProps) => {
  const { colors } = useTheme();
  const lines = useMemo(() => convertLines(mapProps.lines), [mapProps.lines]);
  const removedLines = useMemo(() => convertLines(mapProps.removedLines), [mapProps.removedLines]);
  const markers = listMapMarkers(mapProps);

  // The Android map loses track of its overlays when one is inserted before another, and later
  // removes the wrong one or crashes. So all remount together, except for the final highlight.
  const markerIds = markers.filter(({ kind }) => kind !== 'highlight').map(({ id }) => id);
  const overlaysKey = [removedLines.length, lines.length, ...markerIds].join();

  return (
    <React.Fragment key={overlaysKey}>
      {removedLines.map((coordinates, index) => (
        <Polyline
          key={index}
          coordinates={coordinates}
          strokeColor={colors.secondary}
          strokeWidth={3}
          lineDashPattern={DOTTED_PATTERN}
        />
      ))}
      {lines.map((coordinates, index) => (
        <Polyline
          key={index}
          coordinates={coordinates}
          strokeColor={colors.distance}
          strokeWidth={4}
        />
      ))}
      {markers.map(({ id, kind, coordinate, label }, index) => (
        <Marker
          key={id}
          coordinate={convertCoordinate(coordinate)}
          anchor={CENTER_ANCHOR}
          zIndex={index}
        >
          {/* A marker takes the size of its first native child, so the frame must not be flattened. */}
          <View collapsable={false}>
            <MapMarker kind={kind} label={label} />
          </View>
        </Marker>
      ))}
    </React.Fragment>
  );
};

export default RouteOverlays;
