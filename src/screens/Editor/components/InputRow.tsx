import React from 'react';
import type { FieldView } from '@/editing/form/describeForm';
import { formatPreviousTexts } from '@/editing/form/editorTexts';
import FieldInput from './FieldInput';
import FieldRow from './FieldRow';

interface InputRowProps {
  field: FieldView;
  icon?: React.ReactNode;
}

const InputRow: React.FC<InputRowProps> = ({ field, icon }) => (
  <FieldRow
    label={field.label}
    icon={icon}
    previousText={formatPreviousTexts([field], field.unit)}
    resetTarget={field.resetTarget}
    error={field.error}
  >
    <FieldInput {...field} layout="single" />
  </FieldRow>
);

export default InputRow;
