import React from 'react';
import MetricIcon, { type MetricIconKind } from '@/components/MetricIcon';
import type { FieldView } from '@/presentation/editor/describeForm';
import { joinResetTexts } from '@/presentation/editor/resetTexts';
import FieldInput from './FieldInput';
import FieldRow from './FieldRow';

interface InputRowProps extends FieldView {
  iconKind?: MetricIconKind;
}

const InputRow: React.FC<InputRowProps> = ({ iconKind, ...field }) => (
  <FieldRow
    label={field.label}
    icon={iconKind && <MetricIcon kind={iconKind} />}
    resetText={joinResetTexts([field], field.unit)}
    resetField={field.resetField}
    error={field.error}
  >
    <FieldInput {...field} layout="single" />
  </FieldRow>
);

export default React.memo(InputRow);
