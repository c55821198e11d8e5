import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useIsFixed } from '@/hooks/useIsFixed';
import type { WorkoutSummary } from '@/workout/model/workout';

interface RemovalButtonProps {
  summary: WorkoutSummary;
  onPress: () => void;
}

/** Looks the same for every app's workout. A fixed copy is the one to keep, so its button recedes. */
const RemovalButton: React.FC<RemovalButtonProps> = ({ summary, onPress }) => {
  const isFixed = useIsFixed(summary);
  const label = isFixed ? 'Remove the fix' : 'Remove this one';
  return (
    <View style={styles.column}>
      <AppText
        variant="small"
        color="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        style={styles.source}
      >
        {summary.sourceName}
      </AppText>
      <Button
        label={label}
        accessibilityLabel={`${summary.sourceName}: ${label}`}
        variant={isFixed ? 'destructiveLink' : 'destructive'}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1, gap: 6 },
  source: { textAlign: 'center' },
  button: { flexGrow: 1, paddingHorizontal: SPACE_SCALE.xs },
});

export default RemovalButton;
