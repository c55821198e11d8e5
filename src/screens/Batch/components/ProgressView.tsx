import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React, { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BatchState } from '@/batchJob/batch';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import FooterBar, { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import ScrollBody from '@/components/common/ScrollBody';
import { DOUBLE_TAP_INTERVAL_MS, SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { describeSafety, describeStop } from '@/presentation/batch/describeProgress';
import BlockerNotice from './BlockerNotice';
import ProgressCard from './ProgressCard';
import RecentWorkouts from './RecentWorkouts';

interface ProgressViewProps {
  batch: BatchState;
}

const ProgressView: React.FC<ProgressViewProps> = ({ batch }) => {
  const { colors } = useTheme();
  const { batchRunner } = useServices();
  const [isStopDialogOpen, setIsStopDialogOpen] = useState(false);
  const isPaused = batch.status === 'paused';
  const buttonProps = { isDisabled: batch.status === 'stopped', style: FOOTER_BUTTON_STYLE };

  const toggledAtMsRef = useRef(0);
  useEffect(() => {
    toggledAtMsRef.current = Date.now();
  }, [isPaused]);

  // The second tap of a double tap on Import, Retry or this button lands here.
  const handleToggle = (): void => {
    if (Date.now() - toggledAtMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    void (isPaused ? batchRunner.resumeBatch() : batchRunner.pauseBatch());
  };

  const handleStop = (): void => {
    setIsStopDialogOpen(false);
    void batchRunner.stopBatch();
  };

  return (
    <>
      <ScrollBody>
        <ProgressCard batch={batch} />
        {batch.blocker && <BlockerNotice blocker={batch.blocker} />}
        <View style={styles.safety}>
          <ShieldCheck size={18} color={colors.success} />
          <AppText variant="secondary" color="body" style={styles.safetyText}>
            {describeSafety(batch)}
          </AppText>
        </View>
        <RecentWorkouts batch={batch} />
      </ScrollBody>
      <FooterBar>
        <Button
          label="Stop"
          variant="tinted"
          onPress={() => setIsStopDialogOpen(true)}
          {...buttonProps}
        />
        <Button label={isPaused ? 'Resume' : 'Pause'} onPress={handleToggle} {...buttonProps} />
      </FooterBar>
      {isStopDialogOpen && (
        <Dialog
          {...describeStop(batch)}
          actions={[{ label: 'Stop now', variant: 'destructive', onPress: handleStop }]}
          onDismiss={() => setIsStopDialogOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  safety: { flexDirection: 'row', gap: SPACE_SCALE.md },
  safetyText: { flex: 1 },
});

export default ProgressView;
