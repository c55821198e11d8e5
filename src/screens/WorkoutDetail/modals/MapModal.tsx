import X from 'lucide-react-native/icons/x';
import React from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FullScreenModal from '@/components/common/FullScreenModal';
import IconButton from '@/components/common/IconButton';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import type { RouteLines } from '@/types/routeMap';
import CursorMap from '../components/CursorMap';
import ElevationProfile from '../components/ElevationProfile';
import FloatingBar from '../components/FloatingBar';

interface MapModalProps {
  analysis: WorkoutAnalysis;
  lines: RouteLines;
  onClose: () => void;
}

/** The full-screen map, with pan and zoom, above the elevation profile. */
const MapModal: React.FC<MapModalProps> = ({ analysis, lines, onClose }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <FullScreenModal onClose={onClose}>
      <FloatingBar
        leading={<IconButton icon={X} label="Close map" variant="outlined" onPress={onClose} />}
      />
      <CursorMap
        analysis={analysis}
        lines={lines}
        maxMarkerCount={21}
        isInteractive
        style={styles.map}
      />
      <ElevationProfile analysis={analysis} plotHeight={88} bottomInset={bottom} />
    </FullScreenModal>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
});

export default MapModal;
