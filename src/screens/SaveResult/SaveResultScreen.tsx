import React from 'react';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

const SaveResultScreen: React.FC<ScreenProps<'SaveResult'>> = ({ navigation }) => (
  <Screen>
    <ScreenHeader title="SaveResult" onLeave={navigation.goBack} />
  </Screen>
);

export default SaveResultScreen;
