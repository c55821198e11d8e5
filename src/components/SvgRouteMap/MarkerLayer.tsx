import React from 'react';
import { StyleSheet, View } from 'react-native';
import MapMarker, { MAP_MARKER_SIZE } from '@/components/MapMarker';
import type { MapDrawing } from '@/types/routeMap';
import type { PositionedMarker } from '@/utils/mapMarkers';
import type { MapProjection } from '@/utils/mapProjection';
import DraggableWaypoint from './DraggableWaypoint';

interface MarkerLayerProps {
  markers: readonly PositionedMarker[];
  drawing?: MapDrawing;
  /** To the screen, with the camera applied. */
  projection: MapProjection;
}

const MarkerLayer: React.FC<MarkerLayerProps> = ({ markers, drawing, projection }) => (
  <>
    {markers.map(({ id, kind, coordinate, label }) => {
      const { x, y } = projection.projectPoint(coordinate);
      return (
        <View key={id} style={[styles.marker, { left: x, top: y }]}>
          <MapMarker kind={kind} label={label} />
        </View>
      );
    })}
    {drawing?.waypoints.map((coordinate, index) => (
      <DraggableWaypoint
        // A moved waypoint mounts again, which clears the translation of its drag in the same frame.
        key={[index, coordinate.lat, coordinate.lon].join()}
        index={index}
        position={projection.projectPoint(coordinate)}
        isSelected={index === drawing.selectedIndex}
        onSelect={() => drawing.onSelect(index)}
        onMove={(point) => drawing.onMove(index, projection.unprojectPoint(point))}
      />
    ))}
  </>
);

const styles = StyleSheet.create({
  marker: { position: 'absolute', margin: -MAP_MARKER_SIZE / 2, pointerEvents: 'none' },
});

export default MarkerLayer;
