import React from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/components/common/Card';
import MetricIcon from '@/components/MetricIcon';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import type { DraftHistory } from '@/editor/history/draftHistory';
import { formatEffortReset } from '@/presentation/editor/resetTexts';
import { isKindEditable } from '@/workout/store/metricAvailability';
import { useEditorControls } from '../hooks/useEditorControls';
import EffortScale from './EffortScale';
import EffortStepper from './EffortStepper';
import FieldRow from './FieldRow';

interface EffortSectionProps {
  history: DraftHistory;
}

const EffortSection: React.FC<EffortSectionProps> = ({ history }) => {
  const { healthStore, haptics } = useServices();
  const { controller } = useEditorControls();
  const { activityType, effortScore } = history.draft.content;
  if (!isKindEditable('effortScore', activityType, healthStore.capabilities)) return null;

  const handleChange = (score: number | null): void => {
    if (score === effortScore) return;
    haptics.playSelection();
    void controller.applyCommand({ type: 'effort', effortScore: score });
  };

  return (
    <Card style={styles.card}>
      <FieldRow
        label="Effort"
        icon={<MetricIcon kind="effortScore" />}
        resetText={formatEffortReset(history)}
        resetField="effortScore"
      >
        <EffortStepper effortScore={effortScore} onChange={handleChange} />
      </FieldRow>
      <EffortScale effortScore={effortScore} onChange={handleChange} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: SPACE_SCALE.xs, paddingBottom: SPACE_SCALE.md, gap: SPACE_SCALE.xs },
});

export default React.memo(EffortSection);
