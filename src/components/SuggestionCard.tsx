import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Merge from 'lucide-react-native/icons/merge';
import Mountain from 'lucide-react-native/icons/mountain';
import Scissors from 'lucide-react-native/icons/scissors';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useSuggestions } from '@/context/SuggestionsContext';
import { useTheme } from '@/context/ThemeContext';
import { useShowToast } from '@/context/ToastContext';
import {
  getSuspectedFault,
  type Suggestion,
  type SuspectedFault,
} from '@/history/suggestions/suggestion';
import type { StackNavigation } from '@/navigation/routeParams';
import { describeSuggestion, SUGGESTION_LABELS } from '@/presentation/history/suggestionTexts';
import AppText from './common/AppText';
import Button from './common/Button';
import Card from './common/Card';
import IconBadge from './common/IconBadge';

/** The card keeps its space for longer than a double tap, whose second tap would hit the next card. */
const FADE_DURATION_MS = 400;

const ICONS_BY_FAULT: Record<SuspectedFault, LucideIcon> = {
  duplicates: Copy,
  twoParts: Merge,
  unusualPace: Scissors,
  poolLength: WavesLadder,
  idleEdges: Scissors,
  spikes: WandSparkles,
  missingElevation: Mountain,
};

const TOOLS_BY_FAULT = {
  twoParts: 'join',
  unusualPace: 'trim',
  poolLength: 'lengths',
  idleEdges: 'trim',
  spikes: 'cleanUp',
  missingElevation: 'elevation',
} as const;

interface SuggestionCardProps {
  suggestion: Suggestion;
  /** Shown between the explanation and the actions. */
  children?: React.ReactNode;
}

/** What may be wrong, with a button that opens the tool for it and one that dismisses it. */
const SuggestionCard: React.FC<SuggestionCardProps> = ({ suggestion, children }) => {
  const navigation = useNavigation<StackNavigation>();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { dismissSuggestion, restoreSuggestion } = useSuggestions();
  const showToast = useShowToast();
  const format = useDisplayFormat();
  const [isFading, setIsFading] = useState(false);
  const fault = getSuspectedFault(suggestion);
  const { title, action } = SUGGESTION_LABELS[fault];
  const Icon = ICONS_BY_FAULT[fault];

  const handleOpen = (): void => {
    const [workoutId, otherId] = suggestion.workouts.map(({ id }) => id);
    if (fault === 'duplicates') {
      navigation.navigate('Duplicates', { workoutIds: [workoutId, otherId] });
    } else {
      const tool = TOOLS_BY_FAULT[fault];
      const cleanUpKinds =
        suggestion.kind === 'spikes' ? suggestion.faultCounts.map(({ kind }) => kind) : undefined;
      navigation.navigate('Editor', { workoutId, tool, otherWorkoutId: otherId, cleanUpKinds });
    }
  };

  const handleDismiss = (): void => {
    if (isFading) return;
    haptics.playSelection();
    setIsFading(true);
    setTimeout(() => {
      dismissSuggestion(suggestion);
      showToast('Suggestion dismissed', {
        label: 'Undo',
        onPress: () => restoreSuggestion(suggestion),
      });
    }, FADE_DURATION_MS);
  };

  return (
    <Animated.View
      style={{
        opacity: isFading ? 0 : 1,
        transitionProperty: 'opacity',
        transitionDuration: FADE_DURATION_MS,
      }}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <IconBadge color="time" size={36}>
            <Icon size={18} color={colors.time} />
          </IconBadge>
          <View style={styles.texts}>
            <AppText role="heading" variant="rowTitle">
              {title}
            </AppText>
            <AppText variant="secondary" color="body">
              {describeSuggestion(suggestion, format)}
            </AppText>
          </View>
        </View>
        {children}
        <View style={styles.actions}>
          <Button
            label="Dismiss"
            accessibilityLabel={`Dismiss: ${title}`}
            variant="link"
            onPress={handleDismiss}
          />
          <Button label={action} variant="tinted" isCompact onPress={handleOpen} />
        </View>
      </Card>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE_SCALE.sm, paddingBottom: SPACE_SCALE.sm },
  heading: { flexDirection: 'row', gap: SPACE_SCALE.md },
  texts: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE_SCALE.xl,
  },
});

export default SuggestionCard;
