import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import { getEffortLabel } from '@/presentation/format/metricFormat';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';

const { min: MIN_SCORE, max: MAX_SCORE } = METRIC_DEFINITIONS.effortScore;

interface EffortStepperProps {
  effortScore: number | null;
  onChange: (effortScore: number | null) => void;
}

/** The score between two full-size buttons, because ten steps in a row are too narrow for a thumb. */
const EffortStepper: React.FC<EffortStepperProps> = ({ effortScore, onChange }) => {
  const lowerScore = effortScore !== null && effortScore > MIN_SCORE ? effortScore - 1 : null;
  const higherScore = Math.min((effortScore ?? 0) + 1, MAX_SCORE);
  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        label="Lower effort"
        variant="outlined"
        onPress={() => onChange(lowerScore)}
      />
      <AppText
        variant="action"
        color={effortScore === null ? 'secondary' : 'power'}
        style={styles.score}
      >
        {effortScore === null ? 'Not rated' : `${effortScore} · ${getEffortLabel(effortScore)}`}
      </AppText>
      <IconButton
        icon={Plus}
        label="Raise effort"
        variant="outlined"
        onPress={() => onChange(higherScore)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  score: { flexShrink: 1, minWidth: 106, textAlign: 'center' },
});

export default React.memo(EffortStepper);
