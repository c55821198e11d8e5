import React from 'react';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

const SuggestionsScreen: React.FC<ScreenProps<'Suggestions'>> = ({ navigation }) => (
  <Screen>
    <ScreenHeader title="Suggestions" onLeave={navigation.goBack} />
  </Screen>
);

export default SuggestionsScreen;
