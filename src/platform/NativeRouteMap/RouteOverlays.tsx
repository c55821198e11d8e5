import React, { useMemo } from 'react';
import { Marker, Polyline, type LatLng } from 'react-native-maps';
import MapMarker from '@/components/MapMarker';
import { useTheme } from '@/context/ThemeContext';
import type { Coordinate } from '@/types/route';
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

  return (
    <>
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
      {listMapMarkers(mapProps).map(({ id, kind, coordinate, label }, index) => (
        <Marker
          key={id}
          coordinate={convertCoordinate(coordinate)}
          anchor={CENTER_ANCHOR}
          zIndex={index}
        >
          <MapMarker kind={kind} label={label} />
        </Marker>
      ))}
    </>
  );
};

export default RouteOverlays;
