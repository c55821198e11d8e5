import React from 'react';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

const ShareCardScreen: React.FC<ScreenProps<'ShareCard'>> = ({ navigation }) => (
  <Screen>
    <ScreenHeader title="ShareCard" onLeave={navigation.goBack} />
  </Screen>
);

export default ShareCardScreen;
