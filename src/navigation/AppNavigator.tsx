import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React, { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import BatchScreen from '@/screens/Batch/BatchScreen';
import DuplicatesScreen from '@/screens/Duplicates/DuplicatesScreen';
import EditorScreen from '@/screens/Editor/EditorScreen';
import HistoryOverviewScreen from '@/screens/History/HistoryOverviewScreen';
import PeriodWorkoutsScreen from '@/screens/History/PeriodWorkoutsScreen';
import ImportScreen from '@/screens/Import/ImportScreen';
import OriginalsScreen from '@/screens/Originals/OriginalsScreen';
import PermissionIntroScreen from '@/screens/PermissionIntro/PermissionIntroScreen';
import PrivacyScreen from '@/screens/Privacy/PrivacyScreen';
import RestoreScreen from '@/screens/Restore/RestoreScreen';
import SaveResultScreen from '@/screens/SaveResult/SaveResultScreen';
import SettingsScreen from '@/screens/Settings/SettingsScreen';
import ShareCardScreen from '@/screens/ShareCard/ShareCardScreen';
import SuggestionsScreen from '@/screens/Suggestions/SuggestionsScreen';
import WorkoutDetailScreen from '@/screens/WorkoutDetail/WorkoutDetailScreen';
import WorkoutListScreen from '@/screens/WorkoutList/WorkoutListScreen';
import RecoveryDialog from './RecoveryDialog';
import type { StackRouteParams } from './routeParams';
import { useOpenedFiles } from './useOpenedFiles';
import { usePrivacyLink } from './usePrivacyLink';

const AppStack = createNativeStackNavigator<StackRouteParams>();

/** A new React root shows the job that the previous one was showing. */
const JOB_STATE = { routes: [{ name: 'WorkoutList' }, { name: 'SaveResult' }] };

const AppNavigator: React.FC = () => {
  const { colors, scheme } = useTheme();
  const { permissionAsked } = useSettings().settings;
  const { runner } = useServices();
  const [initialState] = useState(() => (runner.getState().isJobShown ? JOB_STATE : undefined));
  const navigationRef = useNavigationContainerRef<StackRouteParams>();
  const openPendingFile = useOpenedFiles(navigationRef);
  usePrivacyLink(navigationRef);
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      onReady={openPendingFile}
      onStateChange={openPendingFile}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <AppStack.Navigator
        initialRouteName={permissionAsked ? 'WorkoutList' : 'PermissionIntro'}
        screenOptions={{ headerShown: false }}
      >
        <AppStack.Screen name="PermissionIntro" component={PermissionIntroScreen} />
        <AppStack.Screen name="WorkoutList" component={WorkoutListScreen} />
        <AppStack.Screen name="History" component={HistoryOverviewScreen} />
        <AppStack.Screen name="PeriodWorkouts" component={PeriodWorkoutsScreen} />
        <AppStack.Screen
          name="WorkoutDetail"
          component={WorkoutDetailScreen}
          // A back swipe across the whole screen would take drags from the charts.
          options={{ fullScreenGestureEnabled: false }}
        />
        <AppStack.Screen
          name="Editor"
          component={EditorScreen}
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
        <AppStack.Screen
          name="Import"
          component={ImportScreen}
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
        <AppStack.Screen
          name="SaveResult"
          component={SaveResultScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <AppStack.Screen
          name="Batch"
          component={BatchScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <AppStack.Screen name="ShareCard" component={ShareCardScreen} />
        <AppStack.Screen name="Suggestions" component={SuggestionsScreen} />
        <AppStack.Screen name="Duplicates" component={DuplicatesScreen} />
        <AppStack.Screen name="Originals" component={OriginalsScreen} />
        <AppStack.Screen name="Settings" component={SettingsScreen} />
        <AppStack.Screen name="Privacy" component={PrivacyScreen} />
        <AppStack.Screen name="Restore" component={RestoreScreen} />
      </AppStack.Navigator>
      <RecoveryDialog onOpenScreen={(screenName) => navigationRef.navigate(screenName)} />
    </NavigationContainer>
  );
};

export default AppNavigator;
