import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { useTheme } from '@/context/ThemeContext';
import WorkoutListScreen from '@/screens/WorkoutList/WorkoutListScreen';
import type { StackRouteParams } from '@/types/navigation';

const AppStack = createNativeStackNavigator<StackRouteParams>();

const AppNavigator: React.FC = () => {
  const { colors, scheme } = useTheme();
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent },
  };

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <AppStack.Navigator screenOptions={{ headerShown: false }}>
        <AppStack.Screen name="WorkoutList" component={WorkoutListScreen} />
      </AppStack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;
