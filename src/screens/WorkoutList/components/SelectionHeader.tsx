import React from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/common/Button';
import ScreenHeader from '@/components/common/ScreenHeader';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatDecimal } from '@/utils/numberFormat';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { Selection } from '../hooks/useSelection';

interface SelectionHeaderProps {
  selectedCount: number;
  selectableSummaries: readonly WorkoutSummary[];
  onChange: Selection['setSelectedIds'];
}

const SelectionHeader: React.FC<SelectionHeaderProps> = ({
  selectedCount,
  selectableSummaries,
  onChange,
}) => {
  const title = `${formatDecimal(selectedCount, 0, useDisplayFormat())} selected`;
  const isAllSelected = selectedCount > 0 && selectedCount === selectableSummaries.length;
  // Until the oldest workout is loaded, "all" would be only some.
  const { isLoading } = useWorkoutHistory();
  useAnnouncement(title);

  const toggleButton = (
    <Button
      label={isAllSelected ? 'Deselect' : 'Select all'}
      variant="link"
      isCompact
      isBusy={isLoading}
      onPress={() =>
        onChange(new Set(isAllSelected ? [] : selectableSummaries.map(({ id }) => id)))
      }
    />
  );
  return (
    <View style={styles.header}>
      <ScreenHeader
        title={title}
        leaveKind="close"
        onLeave={() => onChange(null)}
        trailing={toggleButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { marginBottom: SPACE_SCALE.md },
});

export default SelectionHeader;
