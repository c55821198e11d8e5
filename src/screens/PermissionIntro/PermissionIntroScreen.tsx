import React from 'react';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

const PermissionIntroScreen: React.FC<ScreenProps<'PermissionIntro'>> = ({ navigation }) => (
  <Screen>
    <ScreenHeader title="PermissionIntro" onLeave={navigation.goBack} />
  </Screen>
);

export default PermissionIntroScreen;
