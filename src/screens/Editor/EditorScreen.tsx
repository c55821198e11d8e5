import React from 'react';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

const EditorScreen: React.FC<ScreenProps<'Editor'>> = ({ navigation }) => (
  <Screen>
    <ScreenHeader title="Editor" onLeave={navigation.goBack} />
  </Screen>
);

export default EditorScreen;
