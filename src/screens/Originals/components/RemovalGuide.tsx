import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Notice from '@/components/common/Notice';
import SectionHeading from '@/components/common/SectionHeading';
import Skeleton from '@/components/common/Skeleton';
import RemovalSteps from '@/components/RemovalSteps';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { describeCopiedParts, omitOtherPartsRoute } from '@/presentation/history/describeOriginals';
import { describeCopyGaps, describeUncopiedRecording } from '@/presentation/saving/copyGaps';
import type { WorkoutSummary } from '@/workout/model/workout';
import { useVersionRecords } from '../hooks/useVersionRecords';

interface RemovalGuideProps {
  summary: WorkoutSummary;
  copies: readonly WorkoutSummary[];
}

/** The steps that remove one original, and what its copies hold of it in the store right now. */
const RemovalGuide: React.FC<RemovalGuideProps> = ({ summary, copies }) => {
  const { colors } = useTheme();
  const { healthStore } = useServices();
  const { appName } = useStoreTexts();
  const { records, hasFailed, reloadRecords } = useVersionRecords([summary, ...copies]);
  const original = records?.[0] ?? null;
  const outputs =
    records?.slice(1).map(({ content }) => omitOtherPartsRoute(content, summary)) ?? [];
  const texts = original && describeCopiedParts(original.content, outputs);
  const uncopiedText = original && describeUncopiedRecording(original.content, outputs);
  const warnings = original
    ? describeCopyGaps(healthStore, { outputs, originals: [original] })
    : [];

  return (
    <>
      {hasFailed && (
        <Notice
          message="Lapwright couldn’t compare the two. Check the copy before you remove the original."
          action={{ label: 'Retry', onPress: reloadRecords }}
        />
      )}
      {texts?.missingText && <Notice message={texts.missingText} />}
      {uncopiedText && <Notice message={uncopiedText} />}
      {warnings.map((warning) => (
        <Notice key={warning} message={warning} />
      ))}
      <SectionHeading title={`In ${appName}`} />
      <RemovalSteps summary={summary} record={original} />
      {!records && !hasFailed && <Skeleton height={19} width="80%" />}
      {texts?.copiedText && !uncopiedText && (
        <View style={styles.assurance}>
          <ShieldCheck size={19} color={colors.success} />
          <AppText variant="secondary" color="body" style={styles.assuranceText}>
            {texts.copiedText}
          </AppText>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  assurance: { flexDirection: 'row', gap: 10 },
  assuranceText: { flex: 1 },
});

export default RemovalGuide;
