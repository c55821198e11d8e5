import React, { useMemo } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import { listDistanceMarkers } from '@/presentation/detail/distanceMarkers';
import type { RouteMapProps } from '@/types/routeMap';
import { useCursorState } from '../hooks/ChartCursorContext';
import { useDetailLayout } from '../hooks/useDetailLayout';

interface CursorMapProps extends Pick<RouteMapProps, 'lines' | 'isInteractive' | 'style'> {
  analysis: WorkoutAnalysis;
  maxMarkerCount: number;
}

/** The route with its distance markers and the point at the shared cursor. */
const CursorMap: React.FC<CursorMapProps> = ({ analysis, maxMarkerCount, ...mapProps }) => {
  const { RouteMap } = useServices();
  const { units } = useDisplayFormat();
  const { mapPadding } = useDetailLayout();
  const { index } = useCursorState();
  const { record, distanceCurve, axis } = analysis;
  const markers = useMemo(
    () => listDistanceMarkers(record.content.route, distanceCurve, units, maxMarkerCount),
    [record, distanceCurve, units, maxMarkerCount],
  );

  return (
    <RouteMap
      {...mapProps}
      markers={markers}
      highlightedPoint={index === null ? null : axis.positions[index].coordinate}
      padding={mapPadding}
      hasScaleBar
    />
  );
};

export default CursorMap;
