import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import MetricTile from '@/components/MetricTile';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { ImportedTrack } from '@/formats/track';
import { describeRecoverableTracks } from '@/presentation/files/trackFileTexts';

interface RecoveryCardProps {
  tracks: readonly ImportedTrack[];
}

const RecoveryCard: React.FC<RecoveryCardProps> = ({ tracks }) => {
  const { heading, stats } = describeRecoverableTracks(tracks, useDisplayFormat());
  return (
    <Card style={styles.card}>
      <AppText variant="action">{heading}</AppText>
      <View style={styles.stats}>
        {stats.map((stat) => (
          <MetricTile key={stat.kind} {...stat} style={styles.tile} />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: SPACE_SCALE.xs, gap: SPACE_SCALE.md },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE_SCALE.md },
  tile: { flexGrow: 1 },
});

export default RecoveryCard;
