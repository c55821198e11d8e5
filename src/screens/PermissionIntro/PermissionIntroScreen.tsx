import { StackActions } from '@react-navigation/native';
import React, { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import FooterBar, { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import Notice from '@/components/common/Notice';
import Screen from '@/components/common/Screen';
import StatusBarScrim from '@/components/StatusBarScrim';
import { SPACE_SCALE } from '@/constants/theme';
import { useAccess } from '@/context/AccessContext';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import type { ScreenProps } from '@/navigation/routeParams';
import AccessExplanation from './components/AccessExplanation';
import IntroMap from './components/IntroMap';

const PermissionIntroScreen: React.FC<ScreenProps<'PermissionIntro'>> = ({ navigation }) => {
  const { haptics } = useServices();
  const { requestAccess } = useAccess();
  const { saveSettings } = useSettings();
  const { storeName } = useStoreTexts();
  const [requestState, setRequestState] = useState<'idle' | 'pending' | 'failed'>('idle');

  const handleGrant = async (): Promise<void> => {
    setRequestState('pending');
    const status = await requestAccess().catch(() => null);
    if (!status || status.state === 'notDetermined') {
      haptics.playError();
      setRequestState('failed');
      return;
    }
    // The list explains a denied, unavailable or outdated store.
    saveSettings({ permissionAsked: true });
    // Without a target, the action would replace the privacy policy if that is open on top.
    navigation.dispatch({
      ...StackActions.replace('WorkoutList'),
      target: navigation.getState().key,
    });
  };

  return (
    <Screen>
      <StatusBarScrim />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <IntroMap />
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {'Every workout,\nthe way it happened'}
          </AppText>
          <AccessExplanation />
          <Button
            label="Privacy policy"
            variant="link"
            onPress={() => navigation.navigate('Privacy')}
          />
        </View>
      </ScrollView>
      <FooterBar>
        {requestState === 'failed' && (
          <View style={styles.notice}>
            <Notice tone="error" message={`${storeName} didn’t finish the request. Try again.`} />
          </View>
        )}
        <Button
          label="Grant access"
          isBusy={requestState === 'pending'}
          onPress={handleGrant}
          style={FOOTER_BUTTON_STYLE}
        />
      </FooterBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  texts: {
    padding: SPACE_SCALE.lg,
    paddingTop: SPACE_SCALE.xl,
    paddingBottom: SPACE_SCALE.sm,
    gap: SPACE_SCALE.md,
  },
  notice: { width: '100%' },
});

export default PermissionIntroScreen;
