import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { getNextPosition } from '@/editor/routeRepair/drawing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import {
  describeSelectedWaypoint,
  formatShortDistance,
  getWaypointStepM,
} from '@/presentation/routeRepair/describeDrawing';
import type { Coordinate } from '@/types/coordinate';
import { offsetCoordinate } from '@/utils/geo';
import type { SectionAnchors } from '@/workout/route/sectionAnchors';
import type { DrawingControls } from './useDrawing';

const DIRECTIONS = [
  { name: 'west', icon: ArrowLeft, east: -1, north: 0 },
  { name: 'north', icon: ArrowUp, east: 0, north: 1 },
  { name: 'south', icon: ArrowDown, east: 0, north: -1 },
  { name: 'east', icon: ArrowRight, east: 1, north: 0 },
];

interface WaypointCardProps {
  drawing: DrawingControls;
  anchors: SectionAnchors;
  /** The recorded position from which the first waypoint is described. */
  origin: Coordinate;
  /** About how long the line will be. It sets the distance of one move. */
  expectedM: number;
}

/** Selects, adds, moves and removes waypoints without a gesture on the map. */
const WaypointCard: React.FC<WaypointCardProps> = ({ drawing, anchors, origin, expectedM }) => {
  const format = useDisplayFormat();
  const { waypoints, selectedIndex, onAdd, onMove, onSelect, onRemove } = drawing;
  const { label, description } = describeSelectedWaypoint(drawing, origin, format);
  const stepM = getWaypointStepM(expectedM, format);
  const isEmpty = waypoints.length === 0;
  useAnnouncement(`${label}, ${description}`);

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Previous point"
          isDisabled={selectedIndex <= 0}
          onPress={() => onSelect(selectedIndex - 1)}
        />
        <View accessible style={styles.texts}>
          <AppText style={styles.centered}>{label}</AppText>
          <AppText variant="small" color="secondary" style={styles.centered}>
            {description}
          </AppText>
        </View>
        <IconButton
          icon={ChevronRight}
          label="Next point"
          isDisabled={selectedIndex === waypoints.length - 1}
          onPress={() => onSelect(selectedIndex + 1)}
        />
      </View>
      <View style={styles.row}>
        <IconButton
          icon={Plus}
          label="Add a point"
          variant="primary"
          onPress={() => onAdd(getNextPosition(drawing, anchors, origin, stepM))}
        />
        {DIRECTIONS.map(({ name, icon, east, north }) => (
          <IconButton
            key={name}
            icon={icon}
            label={`Move ${formatShortDistance(stepM, format)} ${name}`}
            variant="outlined"
            isDisabled={isEmpty}
            onPress={() =>
              onMove(
                selectedIndex,
                offsetCoordinate(waypoints[selectedIndex], east * stepM, north * stepM),
              )
            }
          />
        ))}
        <IconButton
          icon={Trash}
          label="Remove the point"
          variant="outlined"
          isDisabled={isEmpty}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACE_SCALE.sm, gap: SPACE_SCALE.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  texts: { flex: 1 },
  centered: { textAlign: 'center' },
});

export default WaypointCard;
