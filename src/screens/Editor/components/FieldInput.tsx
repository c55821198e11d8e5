import React from 'react';
import ValueInput from '@/components/common/ValueInput';
import type { FieldView } from '@/presentation/editor/describeForm';
import { useEditorControls } from '../hooks/useEditorControls';
import { useInputWidth, type InputLayout } from '../hooks/useInputWidth';

interface FieldInputProps extends FieldView {
  layout: InputLayout;
}

const FieldInput: React.FC<FieldInputProps> = ({ layout, ...field }) => {
  const { controller, inputsById } = useEditorControls();
  const width = useInputWidth(layout);
  return (
    <ValueInput
      ref={(input) => void inputsById.set(field.id, input)}
      label={field.label}
      text={field.text}
      unit={layout === 'single' ? field.unit : undefined}
      keyboard={field.isTime ? 'time' : 'decimal'}
      isChanged={field.isChanged}
      hasError={field.error !== undefined}
      onChangeText={(text) => controller.typeText(field.id, text)}
      onBlur={() => controller.commitField(field.id)}
      style={{ width }}
    />
  );
};

// All props are primitives, so a keystroke renders only the inputs that it changes.
export default React.memo(FieldInput);
