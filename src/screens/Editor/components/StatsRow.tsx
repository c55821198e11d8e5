import React from 'react';
import { StyleSheet } from 'react-native';
import Button from '@/components/common/Button';
import MetricIcon from '@/components/MetricIcon';
import { SPACE_SCALE } from '@/constants/theme';
import type { FieldView } from '@/presentation/editor/describeForm';
import { joinResetTexts } from '@/presentation/editor/resetTexts';
import { getPartName } from '@/presentation/format/textFormat';
import { METRIC_APPEARANCE } from '@/presentation/metricAppearance';
import type { SeriesMetricKind } from '@/workout/model/metric';
import { useEditorControls } from '../hooks/useEditorControls';
import FieldInput from './FieldInput';
import FieldRow from './FieldRow';

interface StatsRowProps {
  kind: SeriesMetricKind;
  avg: FieldView;
  max: FieldView;
}

const StatsRow: React.FC<StatsRowProps> = ({ kind, avg, max }) => {
  const { controller } = useEditorControls();
  const error = avg.error ?? max.error;
  return (
    <>
      <FieldRow
        label={METRIC_APPEARANCE[kind].label}
        unit={avg.unit}
        icon={<MetricIcon kind={kind} />}
        resetText={joinResetTexts([avg, max])}
        resetField={kind}
        error={error}
      >
        <FieldInput {...avg} layout="paired" />
        <FieldInput {...max} layout="paired" />
      </FieldRow>
      {(avg.isRecordingError || max.isRecordingError) && (
        <Button
          label={`Remove the ${getPartName(kind)} recording`}
          variant="link"
          onPress={() => controller.removeRecording(kind)}
          style={styles.remove}
        />
      )}
    </>
  );
};

function isSameField(first: FieldView, second: FieldView): boolean {
  return (Object.keys(first) as (keyof FieldView)[]).every((key) => first[key] === second[key]);
}

const styles = StyleSheet.create({
  remove: { alignSelf: 'flex-end', maxWidth: '100%', marginTop: -SPACE_SCALE.md },
});

// Every keystroke creates new views of all fields.
export default React.memo(
  StatsRow,
  (previous, next) => isSameField(previous.avg, next.avg) && isSameField(previous.max, next.max),
);
