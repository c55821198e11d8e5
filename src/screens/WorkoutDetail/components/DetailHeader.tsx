import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import IconButton from '@/components/common/IconButton';
import ScreenHeader from '@/components/common/ScreenHeader';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTopInset } from '@/hooks/useTopInset';
import { getHeadlineStats } from '@/presentation/format/headlineStats';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import { joinWithDots } from '@/presentation/format/textFormat';
import { getWorkoutName } from '@/presentation/workoutName';
import type { WorkoutSummary } from '@/workout/model/workout';

const FADE_IN = FadeIn.duration(150);

interface DetailHeaderProps {
  /** Makes the header solid, with this workout's name. Without it there are only the buttons. */
  summary?: WorkoutSummary;
  onLeave: () => void;
  /** Omitted while the workout loads. */
  onOpenMenu?: () => void;
}

/** It takes the same space in both forms, so a change of form does not move the content. */
const DetailHeader: React.FC<DetailHeaderProps> = ({ summary, onLeave, onOpenMenu }) => {
  const format = useDisplayFormat();
  const top = useTopInset() + SPACE_SCALE.xs;
  const menuButton = onOpenMenu && (
    <IconButton
      icon={Ellipsis}
      label="More"
      variant={summary ? 'plain' : 'outlined'}
      onPress={onOpenMenu}
    />
  );
  const stats = summary ? getHeadlineStats(summary, format).slice(0, 2) : [];

  return (
    <View style={[styles.header, { height: top + MIN_TOUCH_SIZE + SPACE_SCALE.xs }]}>
      {summary ? (
        <Animated.View entering={FADE_IN} style={styles.solid}>
          <ScreenHeader
            title={getWorkoutName(summary)}
            subtitle={joinWithDots(stats.map(({ measurement }) => joinMeasurement(measurement)))}
            onLeave={onLeave}
            trailing={menuButton}
          />
        </Animated.View>
      ) : (
        <View style={[styles.buttons, { marginTop: top }]}>
          <IconButton icon={ChevronLeft} label="Back" variant="outlined" onPress={onLeave} />
          {menuButton}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  solid: { position: 'absolute', top: 0, left: 0, right: 0 },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE_SCALE.lg,
  },
});

export default DetailHeader;
