import CircleCheck from 'lucide-react-native/icons/circle-check';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import ChangeRow from '@/components/common/ChangeRow';
import Notice from '@/components/common/Notice';
import RowGroup from '@/components/common/RowGroup';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { formatWordList } from '@/presentation/format/textFormat';
import type { DraftDiff } from '@/presentation/saving/diffRecording';

/** More rows would push the warnings and the save mode out of view. */
const MAX_ROW_COUNT = 5;

interface SaveChangeListProps {
  diff: DraftDiff;
}

const SaveChangeList: React.FC<SaveChangeListProps> = ({ diff: { changes, keptNames } }) => {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(changes.length <= MAX_ROW_COUNT);
  const visibleChanges = isExpanded ? changes : changes.slice(0, MAX_ROW_COUNT - 1);
  return (
    <>
      {changes.length === 0 ? (
        <Notice tone="info" message="None of the figures change." />
      ) : (
        <RowGroup>
          {visibleChanges.map((change) => (
            <ChangeRow key={change.label} {...change} />
          ))}
          {!isExpanded && (
            <Button
              label={`Show all ${changes.length} changes`}
              variant="link"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </RowGroup>
      )}
      {keptNames.length > 0 && (
        <View style={styles.kept}>
          <CircleCheck size={18} color={colors.success} />
          <AppText variant="secondary" color="body" style={styles.keptText}>
            {`Kept as recorded: ${formatWordList(keptNames)}.`}
          </AppText>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  kept: { flexDirection: 'row', gap: SPACE_SCALE.sm },
  keptText: { flex: 1 },
});

export default SaveChangeList;
