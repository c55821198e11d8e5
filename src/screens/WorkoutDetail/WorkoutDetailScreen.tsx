import React from 'react';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

const WorkoutDetailScreen: React.FC<ScreenProps<'WorkoutDetail'>> = ({ navigation }) => (
  <Screen>
    <ScreenHeader title="WorkoutDetail" onLeave={navigation.goBack} />
  </Screen>
);

export default WorkoutDetailScreen;
