import Check from 'lucide-react-native/icons/check';
import React, { useState } from 'react';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import SegmentedControl from '@/components/common/SegmentedControl';
import Sheet from '@/components/common/Sheet';
import { useTheme } from '@/context/ThemeContext';
import { STROKE_LABELS } from '@/presentation/format/poolFormat';
import type { LengthBar } from '@/presentation/repair/describeLengths';
import type { LengthEdit } from '@/workout/edits/lengths/lengthEdit';
import { SWIM_STROKES, type SwimStroke } from '@/workout/model/laps';

const SCOPE_OPTIONS = [
  { value: 'length', label: 'This length' },
  { value: 'set', label: 'Whole set' },
] as const;

interface StrokeSheetProps {
  bar: LengthBar;
  index: number;
  onEdit: (edit: LengthEdit) => void;
  onClose: () => void;
}

const StrokeSheet: React.FC<StrokeSheetProps> = ({ bar, index, onEdit, onClose }) => {
  const { colors } = useTheme();
  const [scope, setScope] = useState<'length' | 'set'>('length');

  const handleSelect = (stroke: SwimStroke): void => {
    onClose();
    onEdit({
      action: 'stroke',
      stroke,
      ...(scope === 'set' ? bar.set : { index, lengthCount: 1 }),
    });
  };

  return (
    <Sheet title={`Stroke of length ${index + 1}`} onClose={onClose}>
      {bar.set.lengthCount > 1 && (
        <SegmentedControl
          label="Change"
          options={SCOPE_OPTIONS}
          selectedValue={scope}
          onSelect={setScope}
        />
      )}
      <RowGroup>
        {SWIM_STROKES.map((stroke) => (
          <ListRow
            key={stroke}
            label={STROKE_LABELS[stroke]}
            accessibilityLabel={
              stroke === bar.stroke ? `${STROKE_LABELS[stroke]}, current` : undefined
            }
            trailing={stroke === bar.stroke ? <Check size={20} color={colors.accent} /> : null}
            onPress={() => handleSelect(stroke)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

export default StrokeSheet;
