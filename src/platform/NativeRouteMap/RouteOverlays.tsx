import React, { useMemo } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker, Polyline, type MapMarkerProps } from 'react-native-maps';
import MapMarker, { WAYPOINT_FRAME_STYLE } from '@/components/MapMarker';
import type { MapStroke } from '@/presentation/charts/mapStrokes';
import type { MapDrawing } from '@/types/routeMap';
import type { PositionedMarker } from '@/utils/mapMarkers';
import { convertFromLatLng, convertToLatLng } from './latLng';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Google Maps takes a dash pattern in pixels, and Apple Maps in points. */
const DASH_UNITS_PER_POINT = Platform.OS === 'android' ? PixelRatio.get() : 1;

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
      coordinates={coordinates.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={dashPattern?.map((length) => length * DASH_UNITS_PER_POINT)}
      zIndex={index}
    />
  );
}

function renderMarker(
  { id, kind, coordinate, label }: PositionedMarker,
  markerProps: Partial<MapMarkerProps>,
): React.ReactNode {
  return (
    <Marker
      key={id}
      {...markerProps}
      coordinate={convertToLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
    >
      {/* A marker takes the size of its first native child, so the frame must not be flattened. */}
      <View collapsable={false} style={markerProps.draggable && WAYPOINT_FRAME_STYLE}>
        <MapMarker kind={kind} label={label} />
      </View>
    </Marker>
  );
}

interface RouteOverlaysProps {
  strokes: readonly MapStroke[];
  markers: readonly PositionedMarker[];
  drawing?: MapDrawing;
}

const RouteOverlays: React.FC<RouteOverlaysProps> = ({ strokes, markers, drawing }) => {
  const polylines = useMemo(() => strokes.map(renderStroke), [strokes]);

  // The Android map loses track of its overlays when one is inserted before another, and later
  // removes the wrong one or crashes. So all remount together, except for those at the end: the
  // waypoints, or else the highlight.
  const markerIds = markers
    .filter(({ kind }) => drawing || kind !== 'highlight')
    .map(({ id }) => id);
  const overlaysKey = [
    ...strokes.map(({ dashPattern }) => dashPattern ?? 'solid'),
    ...markerIds,
  ].join();

  return (
    <React.Fragment key={overlaysKey}>
      {polylines}
      {markers.map((marker, index) => renderMarker(marker, { zIndex: index }))}
      {drawing?.waypoints.map((coordinate, index) =>
        renderMarker(
          {
            id: `waypoint-${index}`,
            kind: index === drawing.selectedIndex ? 'selectedWaypoint' : 'waypoint',
            coordinate,
          },
          {
            zIndex: markers.length + index,
            draggable: true,
            onPress: () => drawing.onSelect(index),
            onDragEnd: ({ nativeEvent }) =>
              drawing.onMove(index, convertFromLatLng(nativeEvent.coordinate)),
          },
        ),
      )}
    </React.Fragment>
  );
};

export default RouteOverlays;
