import Merge from 'lucide-react-native/icons/merge';
import Pause from 'lucide-react-native/icons/pause';
import Split from 'lucide-react-native/icons/split';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import { SPACE_SCALE } from '@/constants/theme';
import { STROKE_LABELS } from '@/presentation/format/poolFormat';
import { joinWithDots } from '@/presentation/format/textFormat';
import { isLastOfSet, type LengthBar } from '@/presentation/repair/describeLengths';
import { formatElapsedTime } from '@/utils/numberFormat';
import type { LengthEdit } from '@/workout/edits/lengths/lengthEdit';
import ActionTiles from '../repair/ActionTiles';
import SelectionStepper from '../repair/SelectionStepper';
import LengthChart from './LengthChart';
import StrokeSheet from './StrokeSheet';

/** Nobody swims two lengths of any pool in less time. */
const MIN_SPLIT_SEC = 10;

interface LengthCardProps {
  /** Never empty. */
  bars: readonly LengthBar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  onEdit: (edit: LengthEdit) => void;
  /** Absent while there is no edit to take back. */
  onUndo?: () => void;
}

/** The chart of all lengths, and the actions for the selected one. */
const LengthCard: React.FC<LengthCardProps> = ({
  bars,
  selectedIndex: index,
  onSelect,
  onEdit,
  onUndo,
}) => {
  const [isStrokeSheetOpen, setIsStrokeSheetOpen] = useState(false);
  const bar = bars[index];
  const name = `length ${index + 1}`;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="caption" color="secondary" style={styles.caption}>
          Time per length
        </AppText>
        {onUndo && (
          <Button
            label="Undo"
            accessibilityLabel="Undo the last change"
            icon={Undo2}
            variant="link"
            onPress={onUndo}
            style={styles.undo}
          />
        )}
      </View>
      <LengthChart bars={bars} selectedIndex={index} onSelect={onSelect} />
      <SelectionStepper
        noun="length"
        title={`Length ${index + 1} of ${bars.length}`}
        selectedIndex={index}
        itemCount={bars.length}
        details={joinWithDots([
          formatElapsedTime(bar.activeSec),
          bar.stroke && STROKE_LABELS[bar.stroke],
        ])}
        onSelect={onSelect}
      />
      <ActionTiles
        actions={[
          {
            icon: Split,
            label: 'Split',
            accessibilityLabel: `Split ${name} in two`,
            isDisabled: bar.activeSec < MIN_SPLIT_SEC,
            onPress: () => onEdit({ action: 'split', index, partCount: 2 }),
          },
          {
            icon: Merge,
            label: 'Merge',
            accessibilityLabel: `Merge ${name} with the next`,
            isDisabled: isLastOfSet(bar, index),
            onPress: () => onEdit({ action: 'merge', index }),
          },
          {
            icon: Pause,
            label: 'Rest',
            accessibilityLabel: `Rest instead of ${name}`,
            isDisabled: bars.length === 1,
            onPress: () => onEdit({ action: 'rest', index }),
          },
          {
            icon: WavesLadder,
            label: 'Stroke',
            accessibilityLabel: `Stroke of ${name}`,
            onPress: () => setIsStrokeSheetOpen(true),
          },
        ]}
      />
      {isStrokeSheetOpen && (
        <StrokeSheet
          bar={bar}
          index={index}
          onEdit={onEdit}
          onClose={() => setIsStrokeSheetOpen(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE_SCALE.md },
  heading: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
  // The touch target does not add to the heading's height.
  undo: { marginVertical: -SPACE_SCALE.lg },
});

export default LengthCard;
