import React from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { InstructionStep } from '@/presentation/instructionStep';
import AppText from './common/AppText';
import RowGroup from './common/RowGroup';

const NUMBER_SIZE = 26;

interface NumberedStepsProps {
  steps: readonly InstructionStep[];
}

const NumberedSteps: React.FC<NumberedStepsProps> = ({ steps }) => {
  const { colors } = useTheme();
  return (
    <RowGroup>
      {steps.map((step, index) => (
        <View key={index} accessible style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.primaryTint }]}>
            <AppText variant="action" color="accent" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>
            {step.map((run) =>
              typeof run === 'string' ? (
                run
              ) : (
                <AppText key={run.label} style={styles.label}>
                  {run.label}
                </AppText>
              ),
            )}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  step: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.md,
    paddingVertical: SPACE_SCALE.md,
  },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    borderRadius: CORNER_RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, lineHeight: 20 },
  label: { fontWeight: '700' },
});

export default NumberedSteps;
