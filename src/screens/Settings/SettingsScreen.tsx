import React from 'react';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

const SettingsScreen: React.FC<ScreenProps<'Settings'>> = ({ navigation }) => (
  <Screen>
    <ScreenHeader title="Settings" onLeave={navigation.goBack} />
  </Screen>
);

export default SettingsScreen;
