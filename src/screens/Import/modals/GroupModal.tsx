import CircleCheck from 'lucide-react-native/icons/circle-check';
import React, { useState } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import type { ImportCandidate } from '@/batchJob/import/importCandidate';
import type { ReviewEntry } from '@/batchJob/import/reviewCandidates';
import { isSelectable, isSelected, type ReviewChoices } from '@/batchJob/import/reviewSelection';
import type { ScanFailure } from '@/batchJob/import/scanImport';
import ActivityPickerSheet from '@/components/ActivityPickerSheet';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import FooterBar, { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import FullScreenModal from '@/components/common/FullScreenModal';
import ScreenHeader from '@/components/common/ScreenHeader';
import PageMessage from '@/components/PageMessage';
import RowFrame from '@/components/RowFrame';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { formatDecimal } from '@/utils/numberFormat';
import EntryRow from '../components/EntryRow';
import FailureRow from '../components/FailureRow';
import type { GroupProps } from '../groupProps';
import type { ImportReview } from '../hooks/useImportReview';
import ValuesSheet from './ValuesSheet';

type Row = ReviewEntry | ScanFailure;

interface GroupModalProps extends GroupProps {
  choices: ReviewChoices;
  onEnterValues: ImportReview['setValues'];
  onClose: () => void;
}

const getRowKey = (row: Row): string => String('candidate' in row ? row.candidate.id : row.id);

const GroupModal: React.FC<GroupModalProps> = ({
  group,
  entries,
  failures,
  count,
  selectedCount,
  texts,
  choices,
  onSelect,
  onEnterValues,
  onClose,
}) => {
  const format = useDisplayFormat();
  const [editedCandidate, setEditedCandidate] = useState<ImportCandidate | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectableCount = entries.filter(isSelectable).length;
  const isAllSelected = selectedCount === selectableCount;
  const untypedCandidates = (group === 'needsInput' ? entries : [])
    .map(({ candidate }) => candidate)
    .filter(({ missingFields }) => missingFields.includes('activityType'));

  const renderRow: ListRenderItem<Row> = ({ item, index }) => {
    const isOn = 'candidate' in item && isSelected(item, choices);
    return (
      <RowFrame isFirst={index === 0} isLast={index === count - 1} isSelected={isOn}>
        <View style={styles.row}>
          {'candidate' in item ? (
            <EntryRow
              entry={item}
              isSelected={isOn}
              onToggle={() => onSelect([item], !isOn)}
              onEnterValues={() => setEditedCandidate(item.candidate)}
            />
          ) : (
            <FailureRow failure={item} />
          )}
        </View>
      </RowFrame>
    );
  };

  return (
    <FullScreenModal onClose={onClose}>
      <ScreenHeader
        title={texts.title}
        subtitle={
          selectableCount > 0
            ? `${formatDecimal(selectedCount, 0, format)} of ${formatDecimal(selectableCount, 0, format)} selected`
            : undefined
        }
        onLeave={onClose}
      />
      <FlatList
        data={[...entries, ...failures]}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        windowSize={5}
        ListHeaderComponent={
          count > 0 ? (
            <AppText variant="secondary" color="body" style={styles.explanation}>
              {texts.explanation}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <PageMessage
            icon={CircleCheck}
            color="success"
            title="None left"
            message="Go back to see what will be imported."
          />
        }
        contentContainerStyle={styles.content}
      />
      <FooterBar>
        {selectableCount > 1 && (
          <Button
            label={isAllSelected ? 'Select none' : 'Select all'}
            variant="tinted"
            onPress={() => onSelect(entries, !isAllSelected)}
            style={FOOTER_BUTTON_STYLE}
          />
        )}
        {untypedCandidates.length > 1 && (
          <Button
            label={`Set activity for ${formatDecimal(untypedCandidates.length, 0, format)}`}
            variant="tinted"
            onPress={() => setIsPickerOpen(true)}
            style={FOOTER_BUTTON_STYLE}
          />
        )}
        <Button label="Done" onPress={onClose} style={FOOTER_BUTTON_STYLE} />
      </FooterBar>
      {editedCandidate && (
        <ValuesSheet
          candidate={editedCandidate}
          onConfirm={(values) => {
            onEnterValues([editedCandidate], values);
            setEditedCandidate(null);
          }}
          onClose={() => setEditedCandidate(null)}
        />
      )}
      {isPickerOpen && (
        <ActivityPickerSheet
          selectedType={null}
          onSelect={(activityType) => {
            onEnterValues(untypedCandidates, { activityType });
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FullScreenModal>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACE_SCALE.lg },
  explanation: { paddingHorizontal: SPACE_SCALE.lg, paddingVertical: SPACE_SCALE.md },
  row: { paddingHorizontal: SPACE_SCALE.md },
});

export default GroupModal;
