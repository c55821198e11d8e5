import type React from 'react';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/navigation/routeParams';
import FileChooser from './components/FileChooser';

const ImportScreen: React.FC<ScreenProps<'Import'>> = ({ navigation }) => (
  <Screen>
    <ScreenHeader title="Import" leaveKind="close" onLeave={navigation.goBack} />
    <FileChooser isPicking={false} onChoose={() => navigation.replace('Editor', {})} />
  </Screen>
);

export default ImportScreen;
