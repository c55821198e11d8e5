import React, { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import type { DraftHistory } from '@/editor/history/draftHistory';
import { formatEffortReset } from '@/presentation/editor/resetTexts';
import { isEffortEstimated } from '@/workout/model/workoutParts';
import { useEditorControls } from '../hooks/useEditorControls';
import EffortScale from './EffortScale';
import EffortStepper from './EffortStepper';
import FieldRow from './FieldRow';

interface EffortRowProps {
  history: DraftHistory;
}

const EffortRow: React.FC<EffortRowProps> = ({ history }) => {
  const { haptics } = useServices();
  const { controller } = useEditorControls();
  const { content } = history.draft;
  const { effortScore } = content;

  const handleChange = useCallback(
    (score: number | null): void => {
      if (score === effortScore) return;
      haptics.playSelection();
      void controller.applyCommand({ type: 'effort', effortScore: score });
    },
    [controller, effortScore, haptics],
  );

  return (
    <View style={styles.row}>
      <FieldRow
        label="Effort"
        unit={isEffortEstimated(content) ? 'estimated' : undefined}
        resetText={formatEffortReset(history)}
        resetField="effortScore"
      >
        <EffortStepper effortScore={effortScore} onChange={handleChange} />
      </FieldRow>
      <EffortScale effortScore={effortScore} onChange={handleChange} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE_SCALE.md, gap: SPACE_SCALE.xs },
});

export default React.memo(EffortRow);
