import type React from 'react';
import { StyleSheet, View } from 'react-native';
import { listUnknownFields } from '@/batchJob/import/importTrack';
import type { ReviewEntry } from '@/batchJob/import/reviewCandidates';
import { isSelectable } from '@/batchJob/import/reviewSelection';
import ActivityIcon from '@/components/ActivityIcon';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import CheckMark from '@/components/common/CheckMark';
import Touchable from '@/components/common/Touchable';
import RowTexts, { ROW_ICON_SIZE, ROW_STYLE } from '@/components/RowTexts';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import { formatFieldNames } from '@/presentation/import/describeProblem';
import { describeEntry } from '@/presentation/import/reviewTexts';

interface EntryRowProps {
  entry: ReviewEntry;
  isSelected: boolean;
  onToggle: () => void;
  onEnterValues: () => void;
}

/** A checkbox once the workout can be imported. Until then, a press asks for what is missing. */
const EntryRow: React.FC<EntryRowProps> = ({ entry, isSelected, onToggle, onEnterValues }) => {
  const isNarrow = useIsNarrow();
  const { note, ...texts } = describeEntry(entry, useDisplayFormat());
  const { activityType, outline, missingFields } = entry.candidate;
  const unknownFields = listUnknownFields(outline);
  const isCheckbox = isSelectable(entry);
  const label = [texts.title, texts.subtitle, joinMeasurement(texts.headline), texts.detail, note]
    .filter(Boolean)
    .join(', ');

  return (
    <>
      <Touchable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-label={label}
        aria-checked={isCheckbox ? isSelected : undefined}
        disabled={!isCheckbox && unknownFields.length === 0}
        onPress={isCheckbox ? onToggle : onEnterValues}
      >
        <View style={ROW_STYLE}>
          {isCheckbox && <CheckMark isChecked={isSelected} />}
          {!(isCheckbox && isNarrow) && (
            <ActivityIcon
              activityType={activityType}
              size={ROW_ICON_SIZE}
              isMuted={missingFields.includes('activityType')}
            />
          )}
          <RowTexts {...texts} />
        </View>
        {note !== '' && (
          <AppText variant="small" color="body" style={styles.note}>
            {note}
          </AppText>
        )}
      </Touchable>
      {unknownFields.length > 0 && (
        <Button
          label={`${missingFields.length > 0 ? 'Add' : 'Change'} ${formatFieldNames(missingFields.length > 0 ? missingFields : unknownFields)}`}
          variant="link"
          onPress={onEnterValues}
          style={styles.link}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  note: { marginTop: -2, marginBottom: SPACE_SCALE.md },
  link: { alignSelf: 'flex-start', marginTop: -SPACE_SCALE.md },
});

export default EntryRow;
