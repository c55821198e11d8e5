import Clock from 'lucide-react-native/icons/clock';
import React, { useState } from 'react';
import Button from '@/components/common/Button';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import { useTheme } from '@/context/ThemeContext';
import { describeClocks } from '@/presentation/repair/describeClocks';
import type { ClockMatch } from '@/workout/detectors/findClockOffset';
import ClockFields from './ClockFields';

interface ClockCardProps {
  match: ClockMatch | null;
  otherName: string;
  /** Added to the times of the other recording. */
  offsetMs: number;
  /** Called with null while the typed offset is invalid. */
  onChange: (offsetMs: number | null) => void;
}

/** Says how the two clocks are lined up, and lets the athlete change that. */
const ClockCard: React.FC<ClockCardProps> = ({ match, otherName, offsetMs, onChange }) => {
  const { colors } = useTheme();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const { title, description } = describeClocks(offsetMs, match, otherName);

  const handleToggle = (): void => {
    if (isAdjusting) onChange(match?.offsetMs ?? 0);
    setIsAdjusting(!isAdjusting);
  };
  const buttonLabel = isAdjusting ? 'Reset' : 'Adjust';

  return (
    <RowGroup>
      <ListRow
        label={title}
        description={description}
        leading={<Clock size={20} color={colors.secondary} />}
        trailing={
          <Button
            label={buttonLabel}
            accessibilityLabel={`${buttonLabel} the clocks`}
            variant="link"
            onPress={handleToggle}
          />
        }
      />
      {isAdjusting && (
        <ClockFields otherName={otherName} initialOffsetMs={offsetMs} onChange={onChange} />
      )}
    </RowGroup>
  );
};

export default ClockCard;
