import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import React from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import IconButton from '@/components/common/IconButton';
import ScreenHeader from '@/components/common/ScreenHeader';
import { useDisplayFormat } from '@/context/SettingsContext';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import { getHeadlineStats } from '@/presentation/format/headlineStats';
import { joinWithDots } from '@/presentation/format/textFormat';
import type { WorkoutSummary } from '@/workout/model/workout';
import FloatingBar from './FloatingBar';

const FADE_IN = FadeIn.duration(150);

interface DetailHeaderProps {
  summary: WorkoutSummary;
  /** False shows only floating buttons. */
  isSolid: boolean;
  onLeave: () => void;
  /** Omitted for a workout without a route. */
  onExpandMap?: () => void;
  onOpenMenu: () => void;
}

const DetailHeader: React.FC<DetailHeaderProps> = ({
  summary,
  isSolid,
  onLeave,
  onExpandMap,
  onOpenMenu,
}) => {
  const figures = getHeadlineStats(summary, useDisplayFormat()).slice(0, 2);

  if (isSolid) {
    return (
      <Animated.View entering={FADE_IN} style={styles.solid}>
        <ScreenHeader
          title={ACTIVITY_APPEARANCE[summary.activityType].label}
          subtitle={joinWithDots(figures.map(({ measurement }) => joinMeasurement(measurement)))}
          onLeave={onLeave}
          trailing={<IconButton icon={Ellipsis} label="More" onPress={onOpenMenu} />}
        />
      </Animated.View>
    );
  }
  return (
    <FloatingBar
      leading={<IconButton icon={ChevronLeft} label="Back" variant="outlined" onPress={onLeave} />}
    >
      {onExpandMap && (
        <IconButton icon={Maximize2} label="Expand map" variant="outlined" onPress={onExpandMap} />
      )}
      <IconButton icon={Ellipsis} label="More" variant="outlined" onPress={onOpenMenu} />
    </FloatingBar>
  );
};

const styles = StyleSheet.create({
  solid: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0 },
});

export default DetailHeader;
