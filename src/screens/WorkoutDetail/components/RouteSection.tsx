import Maximize2 from 'lucide-react-native/icons/maximize-2';
import React, { startTransition, useCallback, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import { SPACE_SCALE } from '@/constants/theme';
import { useTaskResult } from '@/hooks/useTaskResult';
import { buildPacedRoute, type PacedRoute } from '@/presentation/charts/paceLines';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import type { MapPadding } from '@/types/routeMap';
import { useDetailLayout } from '../hooks/useDetailLayout';
import MapModal from '../modals/MapModal';
import CursorMap from './CursorMap';
import ElevationProfile from './ElevationProfile';
import PaceLegend from './PaceLegend';

const EMPTY_ROUTE: PacedRoute = { lines: [], paceLines: [] };
/** Keeps the route clear of the legend and the button. */
const MAP_PADDING: MapPadding = { top: 42, right: 44, bottom: 18, left: 28 };

interface RouteSectionProps {
  analysis: WorkoutAnalysis;
}

/** The route, colored by pace, above its elevation profile. */
const RouteSection: React.FC<RouteSectionProps> = ({ analysis }) => {
  const { mapHeight, contentWidth } = useDetailLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const computeRoute = useCallback(
    () => buildPacedRoute(analysis.record.content, analysis.distanceCurve),
    [analysis],
  );
  const route = useTaskResult(computeRoute) ?? EMPTY_ROUTE;
  const handleExpand = (): void => startTransition(() => setIsExpanded(true));

  return (
    <Card isPadded={false}>
      {/* A screen reader has the Expand map button for this action. */}
      <Pressable
        accessible={false}
        style={[styles.mapButton, { height: mapHeight }]}
        onPress={handleExpand}
      >
        <CursorMap {...route} axis={analysis.axis} padding={MAP_PADDING} />
      </Pressable>
      {/* The bottom edge of a system map holds its provider's logo, which must stay visible. */}
      <PaceLegend analysis={analysis} style={styles.legend} />
      <IconButton
        icon={Maximize2}
        label="Expand map"
        variant="outlined"
        style={styles.expandButton}
        onPress={handleExpand}
      />
      <ElevationProfile analysis={analysis} width={contentWidth} plotHeight={52} />
      {isExpanded && (
        <MapModal analysis={analysis} route={route} onClose={() => setIsExpanded(false)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  mapButton: { pointerEvents: 'box-only' },
  legend: { position: 'absolute', top: 10, left: 10 },
  expandButton: { position: 'absolute', top: SPACE_SCALE.sm, right: SPACE_SCALE.sm },
});

export default RouteSection;
