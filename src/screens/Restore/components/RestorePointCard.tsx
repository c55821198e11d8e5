import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import RowGroup from '@/components/common/RowGroup';
import WorkoutRow from '@/components/WorkoutRow';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { describeRestorePoint } from '@/presentation/saving/describeRestorePoint';
import type { RestorePoint } from '@/saveJob/saveJob';

interface RestorePointCardProps {
  restorePoint: RestorePoint;
  onRestore: (restorePoint: RestorePoint) => void;
}

const RestorePointCard: React.FC<RestorePointCardProps> = ({ restorePoint, onRestore }) => {
  const { getNowMs } = useServices();
  const isLargeText = useIsLargeText();
  const { heading, availability } = describeRestorePoint(
    restorePoint,
    useDisplayFormat(),
    getNowMs(),
  );
  return (
    <RowGroup>
      {restorePoint.summaries.map((summary) => (
        <WorkoutRow key={summary.id} summary={summary} />
      ))}
      <View style={[styles.footer, !isLargeText && styles.row]}>
        <View accessible style={styles.texts}>
          <AppText variant="action" color="body">
            {heading}
          </AppText>
          <AppText variant="small" color="secondary">
            {availability}
          </AppText>
        </View>
        <Button
          label="Restore"
          variant="tinted"
          isCompact
          isDisabled={restorePoint.isSuperseded}
          onPress={() => onRestore(restorePoint)}
        />
      </View>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  footer: { gap: SPACE_SCALE.sm, paddingVertical: SPACE_SCALE.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  texts: { flexShrink: 1, gap: 1 },
});

export default RestorePointCard;
