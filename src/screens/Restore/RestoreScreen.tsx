import React from 'react';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

const RestoreScreen: React.FC<ScreenProps<'Restore'>> = ({ navigation }) => (
  <Screen>
    <ScreenHeader title="Restore" onLeave={navigation.goBack} />
  </Screen>
);

export default RestoreScreen;
