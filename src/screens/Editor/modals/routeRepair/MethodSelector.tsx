import React from 'react';
import SegmentedControl from '@/components/common/SegmentedControl';
import type { SectionMethod } from '@/editor/routeRepair/planSection';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const METHOD_OPTIONS: { value: SectionMethod; label: string }[] = [
  { value: 'straight', label: 'Straight' },
  { value: 'draw', label: 'Draw' },
  { value: 'course', label: 'From a file' },
  { value: 'pause', label: 'Pause' },
];

interface MethodSelectorProps {
  method: SectionMethod;
  onSelect: (method: SectionMethod) => void;
}

/** Large text needs two rows. */
const MethodSelector: React.FC<MethodSelectorProps> = ({ method, onSelect }) => {
  const rows = useIsLargeText()
    ? [METHOD_OPTIONS.slice(0, 2), METHOD_OPTIONS.slice(2)]
    : [METHOD_OPTIONS];
  return rows.map((options, index) => (
    <SegmentedControl
      key={index}
      label="How to fix it"
      options={options}
      selectedValue={method}
      onSelect={onSelect}
    />
  ));
};

export default MethodSelector;
