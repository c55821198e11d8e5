import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import { SPACE_SCALE } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/routeParams';
import {
  PRIVACY_POLICY,
  PRIVACY_SUMMARY,
  type PrivacyTopic,
} from '@/presentation/store/privacyPolicy';
import PolicySection from './components/PolicySection';

const ICONS_BY_TOPIC: Record<PrivacyTopic, LucideIcon> = {
  reading: Eye,
  saving: Pencil,
  storage: Smartphone,
  sharing: Share,
  control: SlidersHorizontal,
};

const PrivacyScreen: React.FC<ScreenProps<'Privacy'>> = ({ navigation }) => (
  <Screen>
    <ScreenHeader title="Privacy policy" onLeave={navigation.goBack} />
    <ScrollBody>
      <View style={styles.summary}>
        <AppText role="heading" variant="value">
          Your workouts stay yours
        </AppText>
        <AppText variant="paragraph" color="body">
          {PRIVACY_SUMMARY}
        </AppText>
      </View>
      {PRIVACY_POLICY.map(({ topic, ...texts }) => (
        <PolicySection key={topic} icon={ICONS_BY_TOPIC[topic]} {...texts} />
      ))}
    </ScrollBody>
  </Screen>
);

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACE_SCALE.sm, gap: SPACE_SCALE.sm },
});

export default PrivacyScreen;
