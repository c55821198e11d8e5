import X from 'lucide-react-native/icons/x';
import React from 'react';
import ChoiceChip from '@/components/common/ChoiceChip';
import type { FilterChip } from '@/presentation/history/filterChips';
import ChipGroup from '@/components/ChipGroup';

interface ActiveFilterChipsProps {
  chips: readonly FilterChip[];
  onRemove: (chip: FilterChip) => void;
}

const ActiveFilterChips: React.FC<ActiveFilterChipsProps> = ({ chips, onRemove }) => (
  <ChipGroup>
    {chips.map((chip, index) => (
      <ChoiceChip
        key={index}
        label={chip.label}
        accessibilityLabel={`Filter: ${chip.label}`}
        isSelected
        trailingIcon={X}
        onPress={() => onRemove(chip)}
      />
    ))}
  </ChipGroup>
);

export default ActiveFilterChips;
