import React, { useState } from 'react';
import RowGroup from '@/components/common/RowGroup';
import ValueInput from '@/components/common/ValueInput';
import MetricIcon from '@/components/MetricIcon';
import { useDisplayFormat } from '@/context/SettingsContext';
import {
  parseLapRule,
  proposeLapInterval,
  type LapMeasure,
} from '@/presentation/repair/describeLaps';
import type { LapRule } from '@/workout/edits/relapWorkout';
import { getDisplayUnit } from '@/workout/model/units';
import type { WorkoutContent } from '@/workout/model/workout';
import FieldRow from '../../components/FieldRow';
import { useInputWidth } from '../../hooks/useInputWidth';

const LABEL = 'New lap every';

interface IntervalFieldProps {
  content: WorkoutContent;
  measure: LapMeasure;
  /** Called with null while the text is invalid. */
  onChange: (rule: LapRule | null) => void;
}

/** The distance or the time of even laps. It starts with the proposed interval. */
const IntervalField: React.FC<IntervalFieldProps> = ({ content, measure, onChange }) => {
  const format = useDisplayFormat();
  const width = useInputWidth('single');
  const [text, setText] = useState(() => proposeLapInterval(content, measure, format));
  const { error } = parseLapRule(text, measure, content, format);
  const isTime = measure === 'time';

  const handleChangeText = (typedText: string): void => {
    setText(typedText);
    onChange(parseLapRule(typedText, measure, content, format).rule);
  };

  return (
    <RowGroup>
      <FieldRow label={LABEL} icon={<MetricIcon kind={measure} />} error={error ?? undefined}>
        <ValueInput
          label={LABEL}
          text={text}
          unit={
            isTime
              ? undefined
              : getDisplayUnit('distance', content.activityType, format.units).label
          }
          keyboard={isTime ? 'time' : 'decimal'}
          hasError={error !== null}
          hasDoneBar
          onChangeText={handleChangeText}
          style={{ width }}
        />
      </FieldRow>
    </RowGroup>
  );
};

export default IntervalField;
