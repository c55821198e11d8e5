import React from 'react';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

const DuplicatesScreen: React.FC<ScreenProps<'Duplicates'>> = ({ navigation }) => (
  <Screen>
    <ScreenHeader title="Duplicates" onLeave={navigation.goBack} />
  </Screen>
);

export default DuplicatesScreen;
