import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { describeSaveModes } from '@/presentation/saving/describeSaveModes';
import type { SaveMode } from '@/types/settings';
import type { WorkoutRecord } from '@/workout/model/workout';
import RadioCard from './common/RadioCard';

const SAVE_MODE_OPTIONS: readonly { mode: SaveMode; label: string }[] = [
  { mode: 'replace', label: 'Replace original' },
  { mode: 'keep', label: 'Keep original and add new' },
];

interface SaveModeChoiceProps {
  /** Omitted where the choice concerns no particular workout. */
  originals?: readonly WorkoutRecord[];
  selectedMode: SaveMode;
  onSelect: (mode: SaveMode) => void;
}

const SaveModeChoice: React.FC<SaveModeChoiceProps> = ({
  originals = [],
  selectedMode,
  onSelect,
}) => {
  const descriptions = describeSaveModes(useServices().healthStore, originals);
  return (
    <View role="radiogroup" aria-label="Save mode" style={styles.group}>
      {SAVE_MODE_OPTIONS.map(({ mode, label }) => (
        <RadioCard
          key={mode}
          label={label}
          description={descriptions[mode]}
          isSelected={mode === selectedMode}
          onSelect={() => onSelect(mode)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: SPACE_SCALE.sm },
});

export default SaveModeChoice;
