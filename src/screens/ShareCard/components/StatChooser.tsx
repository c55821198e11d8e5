import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import ChoiceChip from '@/components/common/ChoiceChip';
import { SPACE_SCALE } from '@/constants/theme';
import { MAX_CARD_STAT_COUNT, toggleStatLabel } from '@/presentation/card/cardContent';
import type { WorkoutStat } from '@/presentation/detail/workoutStats';

interface StatChooserProps {
  stats: readonly WorkoutStat[];
  selectedLabels: readonly string[];
  onChange: (labels: readonly string[]) => void;
}

const StatChooser: React.FC<StatChooserProps> = ({ stats, selectedLabels, onChange }) => (
  <Card style={styles.card}>
    <AppText role="heading" style={styles.heading}>
      Stats{'  '}
      <AppText variant="small" color="secondary" style={styles.hint}>
        {`Up to ${MAX_CARD_STAT_COUNT}, in the order you tap`}
      </AppText>
    </AppText>
    {stats.map(({ label }) => (
      <ChoiceChip
        key={label}
        label={label}
        isSelected={selectedLabels.includes(label)}
        onPress={() => onChange(toggleStatLabel(selectedLabels, label))}
      />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE_SCALE.sm },
  heading: { width: '100%', marginBottom: SPACE_SCALE.xs },
  hint: { fontWeight: '400' },
});

export default StatChooser;
