import React from 'react';
import { StyleSheet, View } from 'react-native';
import { hasEnded, type BatchState } from '@/batchJob/batch';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import MeasurementText from '@/components/common/MeasurementText';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { describeCount, describeStatus } from '@/presentation/batch/describeProgress';
import ProgressChart from './ProgressChart';

interface ProgressCardProps {
  batch: BatchState;
}

const ProgressCard: React.FC<ProgressCardProps> = ({ batch }) => {
  const format = useDisplayFormat();
  const statusText = describeStatus(batch, useStoreTexts().storeName, format);
  useAnnouncement(hasEnded(batch) ? statusText : null);
  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="caption" color="secondary">
          {statusText}
        </AppText>
        <MeasurementText variant="hero" measurement={describeCount(batch, format)} />
      </View>
      <ProgressChart batch={batch} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE_SCALE.sm },
});

export default ProgressCard;
