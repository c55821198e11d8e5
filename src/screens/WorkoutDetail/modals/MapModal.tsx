import X from 'lucide-react-native/icons/x';
import React, { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FullScreenModal from '@/components/common/FullScreenModal';
import IconButton from '@/components/common/IconButton';
import StatusBarScrim from '@/components/StatusBarScrim';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { useTopInset } from '@/hooks/useTopInset';
import type { PacedRoute } from '@/presentation/charts/paceLines';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import { listDistanceMarkers } from '@/presentation/detail/distanceMarkers';
import CursorMap from '../components/CursorMap';
import ElevationProfile from '../components/ElevationProfile';
import PaceLegend from '../components/PaceLegend';

const MAX_MARKER_COUNT = 21;
const ROUTE_MARGIN = 32;

interface MapModalProps {
  analysis: WorkoutAnalysis;
  route: PacedRoute;
  onClose: () => void;
}

/** The full-screen map, with pan, zoom and distance markers, above the elevation profile. */
const MapModal: React.FC<MapModalProps> = ({ analysis, route, onClose }) => {
  const { record, distanceCurve, axis } = analysis;
  const { colors } = useTheme();
  const { units } = useDisplayFormat();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const top = useTopInset() + SPACE_SCALE.xs;
  const markers = useMemo(
    () => listDistanceMarkers(record.content.route, distanceCurve, units, MAX_MARKER_COUNT),
    [record, distanceCurve, units],
  );
  const padding = useMemo(
    () => ({
      top: top + MIN_TOUCH_SIZE + SPACE_SCALE.lg,
      right: ROUTE_MARGIN,
      bottom: ROUTE_MARGIN,
      left: ROUTE_MARGIN,
    }),
    [top],
  );

  return (
    <FullScreenModal onClose={onClose}>
      <StatusBarScrim />
      <IconButton
        icon={X}
        label="Close map"
        variant="outlined"
        style={[styles.floating, { top, left: SPACE_SCALE.lg }]}
        onPress={onClose}
      />
      <PaceLegend
        analysis={analysis}
        style={[styles.floating, { top: top + SPACE_SCALE.sm, right: SPACE_SCALE.lg }]}
      />
      <CursorMap
        {...route}
        axis={axis}
        markers={markers}
        padding={padding}
        isInteractive
        hasScaleBar
      />
      <View style={{ paddingBottom: bottom, backgroundColor: colors.surface }}>
        <ElevationProfile analysis={analysis} width={width - 2 * SPACE_SCALE.lg} plotHeight={88} />
      </View>
    </FullScreenModal>
  );
};

const styles = StyleSheet.create({
  floating: { position: 'absolute', zIndex: 1 },
});

export default MapModal;
