import React, { useState } from 'react';
import ChoiceChip from '@/components/common/ChoiceChip';
import ChipGroup from '@/components/ChipGroup';

const COLLAPSED_OPTION_COUNT = 5;

interface MultiChoiceChipsProps<Value extends string> {
  title: string;
  options: readonly Value[];
  selectedValues: readonly Value[];
  getLabel: (value: Value) => string;
  onChange: (selectedValues: Value[]) => void;
}

const MultiChoiceChips = <Value extends string>({
  title,
  options,
  selectedValues,
  getLabel,
  onChange,
}: MultiChoiceChipsProps<Value>): React.ReactNode => {
  const [isExpanded, setIsExpanded] = useState(() =>
    options.slice(COLLAPSED_OPTION_COUNT).some((value) => selectedValues.includes(value)),
  );
  const shownOptions = isExpanded ? options : options.slice(0, COLLAPSED_OPTION_COUNT);

  const handleToggle = (value: Value): void => {
    const otherValues = selectedValues.filter((other) => other !== value);
    onChange(selectedValues.includes(value) ? otherValues : [...otherValues, value]);
  };

  return (
    <ChipGroup title={title}>
      {shownOptions.map((value) => (
        <ChoiceChip
          key={value}
          label={getLabel(value)}
          isSelected={selectedValues.includes(value)}
          onPress={() => handleToggle(value)}
        />
      ))}
      {shownOptions.length < options.length && (
        <ChoiceChip
          label="More…"
          accessibilityLabel={`More, ${title}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipGroup>
  );
};

export default MultiChoiceChips;
