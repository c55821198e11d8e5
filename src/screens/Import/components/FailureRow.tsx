import type React from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScanFailure } from '@/batchJob/import/scanImport';
import AppText from '@/components/common/AppText';
import { SPACE_SCALE } from '@/constants/theme';
import { describeArchiveProblem } from '@/presentation/import/describeProblem';

interface FailureRowProps {
  failure: ScanFailure;
}

const FailureRow: React.FC<FailureRowProps> = ({ failure }) => (
  <View accessible style={styles.row}>
    <AppText variant="rowTitle">{failure.fileName}</AppText>
    <AppText variant="small" color="body">
      {describeArchiveProblem(failure.problem)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE_SCALE.md, gap: 2 },
});

export default FailureRow;
