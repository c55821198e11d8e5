import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ArchiveSheet from '@/components/ArchiveSheet';
import RadioCard from '@/components/common/RadioCard';
import { SPACE_SCALE } from '@/constants/theme';
import { TRACK_FORMATS } from '@/formats/exportWorkout';
import { FORMAT_DESCRIPTIONS } from '@/presentation/files/exportTexts';
import type { TrackFormat } from '@/types/services';
import type { SelectionSheetProps } from './selectionSheetProps';

const ExportManySheet: React.FC<SelectionSheetProps> = (sheetProps) => {
  const [choice, setChoice] = useState<TrackFormat | 'backup'>('fit');
  return (
    <ArchiveSheet
      {...sheetProps}
      title="Export as one ZIP file"
      action={choice === 'backup' ? { kind: 'backup' } : { kind: 'export', format: choice }}
    >
      <View role="radiogroup" aria-label="Format" style={styles.choices}>
        {TRACK_FORMATS.map((format) => (
          <RadioCard
            key={format}
            label={`${format.toUpperCase()} files`}
            description={FORMAT_DESCRIPTIONS[format]}
            isSelected={choice === format}
            onSelect={() => setChoice(format)}
          />
        ))}
        <RadioCard
          label="Backup"
          description="With your notes, to import on any phone"
          isSelected={choice === 'backup'}
          onSelect={() => setChoice('backup')}
        />
      </View>
    </ArchiveSheet>
  );
};

const styles = StyleSheet.create({
  choices: { gap: SPACE_SCALE.sm },
});

export default ExportManySheet;
