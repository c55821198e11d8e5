import React from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import SuggestionCard from '@/components/SuggestionCard';
import { SPACE_SCALE } from '@/constants/theme';
import { useSuggestions } from '@/context/SuggestionsContext';
import type { ScreenProps } from '@/navigation/routeParams';
import EmptySuggestions from './components/EmptySuggestions';
import SuggestedWorkouts from './components/SuggestedWorkouts';

const SuggestionsScreen: React.FC<ScreenProps<'Suggestions'>> = ({ navigation }) => {
  const { suggestions } = useSuggestions();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE_SCALE.lg;
  return (
    <Screen>
      <ScreenHeader title="Suggestions" onLeave={navigation.goBack} />
      <FlatList
        data={suggestions}
        keyExtractor={({ workouts }) => workouts.map(({ id }) => id).join()}
        renderItem={({ item }) => (
          <SuggestionCard suggestion={item}>
            <SuggestedWorkouts workouts={item.workouts} />
          </SuggestionCard>
        )}
        ListEmptyComponent={<EmptySuggestions onLeave={navigation.goBack} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE_SCALE.lg, gap: SPACE_SCALE.md },
});

export default SuggestionsScreen;
