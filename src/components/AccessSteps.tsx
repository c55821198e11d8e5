import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import AppText from './common/AppText';

/** The numbered steps that turn health access on. */
const AccessSteps: React.FC = () => {
  const { accessSteps } = useStoreTexts();
  return (
    <View style={styles.list}>
      {accessSteps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="secondary" color="secondary" isTabular>{`${index + 1}.`}</AppText>
          <AppText variant="secondary" color="body" style={styles.stepText}>
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACE_SCALE.sm },
  step: { flexDirection: 'row', gap: SPACE_SCALE.sm },
  stepText: { flex: 1 },
});

export default AccessSteps;
