import React, { useMemo } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker, Polyline, type LatLng } from 'react-native-maps';
import MapMarker from '@/components/MapMarker';
import { useMapStrokes } from '@/hooks/useMapStrokes';
import type { MapStroke } from '@/presentation/charts/mapStrokes';
import type { Coordinate } from '@/types/coordinate';
import type { RouteMapProps } from '@/types/routeMap';
import { listMapMarkers } from '@/utils/mapMarkers';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Google Maps takes a dash pattern in pixels, and Apple Maps in points. */
const DASH_UNITS_PER_POINT = Platform.OS === 'android' ? PixelRatio.get() : 1;

function convertCoordinate({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

/**
 * Each color is a polyline of its own. With `strokeColors`, Apple Maps uses a renderer of
 * react-native-maps that assumes a 2x screen, and skips map tiles that only a line's width reaches.
 */
function renderStroke(
  { coordinates, color, width, dashPattern }: MapStroke,
  index: number,
): React.ReactNode {
  return (
    <Polyline
      key={index}
      coordinates={coordinates.map(convertCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={dashPattern?.map((length) => length * DASH_UNITS_PER_POINT)}
      zIndex={index}
    />
  );
}

const RouteOverlays: React.FC<RouteMapProps> = (mapProps) => {
  const strokes = useMapStrokes(mapProps);
  const polylines = useMemo(() => strokes.map(renderStroke), [strokes]);
  const markers = listMapMarkers(mapProps);

  // The Android map loses track of its overlays when one is inserted before another, and later
  // removes the wrong one or crashes. So all remount together, except for the final highlight.
  const markerIds = markers.filter(({ kind }) => kind !== 'highlight').map(({ id }) => id);
  const overlaysKey = [
    ...strokes.map(({ dashPattern }) => dashPattern ?? 'solid'),
    ...markerIds,
  ].join();

  return (
    <React.Fragment key={overlaysKey}>
      {polylines}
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
