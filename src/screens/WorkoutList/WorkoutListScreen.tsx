import React, { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Screen from '@/components/common/Screen';
import { SPACE_SCALE } from '@/constants/theme';
import { useAccess } from '@/context/AccessContext';
import type { ScreenProps } from '@/types/navigation';
import EmptyHistory from './components/EmptyHistory';
import HistoryNotices from './components/HistoryNotices';
import MonthList from './components/MonthList';
import RecentWeeksCard from './components/RecentWeeksCard';
import TitleBar from './components/TitleBar';
import { useSearchIndex } from './hooks/useSearchIndex';

const WorkoutListScreen: React.FC<ScreenProps<'WorkoutList'>> = ({ navigation }) => {
  const accessState = useAccess().accessStatus?.state;
  const workouts = useSearchIndex();

  // A restored backup or a privacy reset keeps the app's settings but not its health access.
  useEffect(() => {
    if (accessState === 'notDetermined') navigation.replace('PermissionIntro');
  }, [accessState, navigation]);

  const header = (
    <View style={styles.header}>
      <HistoryNotices />
      <RecentWeeksCard workouts={workouts} />
    </View>
  );

  return (
    <Screen>
      <TitleBar />
      <MonthList
        workouts={workouts}
        header={workouts.length > 0 ? header : null}
        emptyState={<EmptyHistory />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACE_SCALE.md, paddingBottom: SPACE_SCALE.md },
});

export default WorkoutListScreen;
