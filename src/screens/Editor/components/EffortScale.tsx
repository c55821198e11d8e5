import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Touchable from '@/components/common/Touchable';
import { CORNER_RADII, MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { getEffortLabel } from '@/presentation/format/metricFormat';

const EFFORT_SCORES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const EFFORT_BANDS = [...new Set(EFFORT_SCORES.map(getEffortLabel))].map((label) => ({
  label,
  scores: EFFORT_SCORES.filter((score) => getEffortLabel(score) === label),
}));

interface EffortScaleProps {
  effortScore: number | null;
  /** Pressing the selected score clears it. */
  onChange: (effortScore: number | null) => void;
}

const EffortScale: React.FC<EffortScaleProps> = ({ effortScore, onChange }) => {
  const { colors } = useTheme();

  const renderStep = (score: number): React.ReactNode => {
    const isFilled = score <= (effortScore ?? 0);
    return (
      <Touchable
        key={score}
        role="radio"
        aria-label={`Effort ${score}, ${getEffortLabel(score)}`}
        aria-checked={score === effortScore}
        onPress={() => onChange(score === effortScore ? null : score)}
        style={styles.step}
      >
        <View style={[styles.fill, { backgroundColor: isFilled ? colors.power : colors.track }]}>
          <AppText
            variant="action"
            color={isFilled ? 'surface' : 'body'}
            maxFontSizeMultiplier={1.2}
          >
            {score}
          </AppText>
        </View>
      </Touchable>
    );
  };

  return (
    <View role="radiogroup" style={styles.row}>
      {EFFORT_BANDS.map(({ label, scores }) => (
        <View key={label} style={{ flex: scores.length }}>
          <View style={styles.row}>{scores.map(renderStep)}</View>
          <AppText
            aria-hidden
            variant="badge"
            color="secondary"
            maxFontSizeMultiplier={1.2}
            style={[styles.bandLabel, { borderColor: colors.border }]}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  step: { flex: 1, paddingHorizontal: 1.5 },
  fill: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.input,
  },
  bandLabel: {
    marginTop: SPACE_SCALE.sm,
    marginHorizontal: 3,
    paddingTop: SPACE_SCALE.xs,
    borderTopWidth: 2,
    textAlign: 'center',
  },
});

export default React.memo(EffortScale);
