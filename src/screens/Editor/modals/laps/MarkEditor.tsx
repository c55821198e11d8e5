import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Trash from 'lucide-react-native/icons/trash';
import React from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/components/common/Card';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { describeLapRange } from '@/presentation/repair/describeLaps';
import type { RangePreview } from '@/presentation/repair/rangePreview';
import { areMarksValid, findLapMiddleMs, MIN_LAP_MS } from '@/workout/edits/lapMarks';
import { MAX_LAP_COUNT } from '@/workout/edits/relapWorkout';
import type { WorkoutContent } from '@/workout/model/workout';
import ActionTiles from '../repair/ActionTiles';
import SelectionStepper from '../repair/SelectionStepper';
import TimelineCard from '../repair/TimelineCard';
import type { LapMarks } from './useLapMarks';

interface MarkEditorProps {
  content: WorkoutContent;
  /** Null while it is being computed. */
  preview: RangePreview | null;
  marks: LapMarks;
  /** Names the selected lap. */
  title: string;
}

/** The selected lap on the timeline, with a handle and a field for each of its marks. */
const MarkEditor: React.FC<MarkEditorProps> = ({ content, preview, marks, title }) => {
  const format = useDisplayFormat();
  const { startMs, endMs } = content;
  const { offsetsMs, lapIndex, start, end, selectLap, setOffsetsMs } = marks;
  const range = {
    startMs: startMs + (offsetsMs[lapIndex - 1] ?? 0),
    endMs: startMs + (offsetsMs[lapIndex] ?? endMs - startMs),
  };
  const middleOffsetMs = findLapMiddleMs(range, content.pauses, preview?.curves.distance) - startMs;
  const offsetsWithMiddle = [
    ...offsetsMs.slice(0, lapIndex),
    middleOffsetMs,
    ...offsetsMs.slice(lapIndex),
  ];
  const removedIndex = end ? lapIndex : lapIndex - 1;

  const setMarks = (newOffsetsMs: readonly number[], newLapIndex: number): void => {
    setOffsetsMs(newOffsetsMs);
    selectLap(newLapIndex);
  };

  return (
    <>
      <TimelineCard
        content={content}
        preview={preview}
        markOffsetsMs={offsetsMs}
        cutPoints={[start, end].filter((cutPoint) => cutPoint !== null)}
        bands={start ? [null, 'selected'] : ['selected']}
        error={
          areMarksValid(offsetsMs, content)
            ? null
            : `Each lap needs ${MIN_LAP_MS / 1000} seconds outside a pause.`
        }
      />
      <Card style={styles.card}>
        <SelectionStepper
          noun="lap"
          title={title}
          selectedIndex={lapIndex}
          itemCount={offsetsMs.length + 1}
          details={preview ? describeLapRange(preview, range, format) : ''}
          onSelect={selectLap}
        />
        <ActionTiles
          actions={[
            {
              icon: Flag,
              label: 'Add mark',
              accessibilityLabel: `Add mark in the middle: ${title}`,
              isDisabled:
                offsetsWithMiddle.length >= MAX_LAP_COUNT ||
                !areMarksValid(offsetsWithMiddle, content),
              onPress: () => setMarks(offsetsWithMiddle, lapIndex),
            },
            {
              icon: FlagOff,
              label: 'Remove mark',
              accessibilityLabel: `Remove mark at the ${end ? 'end' : 'start'}: ${title}`,
              isDisabled: offsetsMs.length === 0,
              onPress: () =>
                setMarks(
                  offsetsMs.filter((_, index) => index !== removedIndex),
                  removedIndex,
                ),
            },
            {
              icon: Trash,
              label: 'Remove all',
              isDisabled: offsetsMs.length === 0,
              onPress: () => setMarks([], 0),
            },
          ]}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE_SCALE.md },
});

export default MarkEditor;
