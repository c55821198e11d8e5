import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import React from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import Screen from '@/components/common/Screen';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import WorkoutCard from '@/components/WorkoutCard';
import { SPACE_SCALE } from '@/constants/theme';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import type { ScreenProps } from '@/types/navigation';

const WorkoutListScreen: React.FC<ScreenProps<'WorkoutList'>> = ({ navigation }) => {
  const { summaries, errorCode, reloadHistory } = useWorkoutHistory();
  const { top } = useSafeAreaInsets();
  return (
    <Screen>
      <View style={[styles.header, { marginTop: top }]}>
        <AppText role="heading" variant="title" style={styles.title}>
          Workouts
        </AppText>
        <IconButton
          icon={Settings}
          label="Settings"
          variant="outlined"
          onPress={() => navigation.navigate('Settings')}
        />
        <IconButton
          icon={Plus}
          label="New workout"
          variant="primary"
          onPress={() => navigation.navigate('Editor', {})}
        />
      </View>
      <FlatList
        data={summaries}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          errorCode && (
            <View>
              <StoreErrorMessage
                title="Your workouts didn’t load"
                errorCode={errorCode}
                onRetry={reloadHistory}
              />
            </View>
          )
        }
        renderItem={({ item }) => (
          <WorkoutCard
            summary={item}
            onPress={({ id }) => navigation.navigate('WorkoutDetail', { workoutId: id })}
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.md,
    padding: SPACE_SCALE.lg,
  },
  title: { flex: 1 },
  list: { paddingHorizontal: SPACE_SCALE.lg, gap: SPACE_SCALE.md },
});

export default WorkoutListScreen;
