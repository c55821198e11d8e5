import { useNavigation } from '@react-navigation/native';
import CopyMinus from 'lucide-react-native/icons/copy-minus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import React from 'react';
import NoticeLink from '@/components/common/NoticeLink';
import NoticeLinkGroup from '@/components/common/NoticeLinkGroup';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useSuggestions } from '@/context/SuggestionsContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { StackNavigation } from '@/navigation/routeParams';
import { formatCount } from '@/presentation/format/textFormat';
import { countOriginalsToRemove } from '@/presentation/history/describeOriginals';
import { formatDecimal } from '@/utils/numberFormat';

/** Counts the workouts that may need a fix and the originals to remove, on one line if both fit. */
const CheckNotice: React.FC = () => {
  const navigation = useNavigation<StackNavigation>();
  const format = useDisplayFormat();
  const isNarrow = useIsNarrow();
  const workoutCount = useSuggestions().badgesById.size;
  const originalCount = countOriginalsToRemove(useWorkoutHistory().replacedOriginals);
  if (workoutCount === 0 && originalCount === 0) return null;

  const hasBoth = workoutCount > 0 && originalCount > 0;
  const hasIcons = !(hasBoth && isNarrow);
  const workoutsText = hasBoth
    ? `${formatDecimal(workoutCount, 0, format)} to check`
    : `${formatCount(workoutCount, 'workout', format)} may need a fix`;

  return (
    <NoticeLinkGroup>
      {workoutCount > 0 && (
        <NoticeLink
          icon={hasIcons ? WandSparkles : undefined}
          label={workoutsText}
          onPress={() => navigation.navigate('Suggestions')}
        />
      )}
      {originalCount > 0 && (
        <NoticeLink
          icon={hasIcons ? CopyMinus : undefined}
          label={`${formatCount(originalCount, 'original', format)} to remove`}
          onPress={() => navigation.navigate('Originals')}
        />
      )}
    </NoticeLinkGroup>
  );
};

export default CheckNotice;
