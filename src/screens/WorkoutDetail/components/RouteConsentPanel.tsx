import MapPinned from 'lucide-react-native/icons/map-pinned';
import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import IconBadge from '@/components/common/IconBadge';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { describeStoreError } from '@/presentation/store/storeTexts';
import { useDetailLayout } from '../hooks/useDetailLayout';
import { useRouteConsent } from '../hooks/useRouteConsent';

interface RouteConsentPanelProps {
  workoutId: string;
  onGranted: () => void;
}

/** Replaces the map until the athlete lets this app read another app's route. */
const RouteConsentPanel: React.FC<RouteConsentPanelProps> = ({ workoutId, onGranted }) => {
  const { colors } = useTheme();
  const { platform } = useServices().healthStore.capabilities;
  const { mapHeight } = useDetailLayout();
  const { isRequesting, requestConsent } = useRouteConsent(workoutId);

  const handleRequest = async (): Promise<void> => {
    if (await requestConsent()) onGranted();
  };

  return (
    <Card style={[styles.panel, { minHeight: mapHeight, backgroundColor: colors.mapGround }]}>
      <IconBadge color="accent" size={56}>
        <MapPinned size={28} color={colors.accent} />
      </IconBadge>
      <AppText role="heading" variant="section" style={styles.centered}>
        This workout has a route
      </AppText>
      <AppText variant="secondary" color="body" style={styles.centered}>
        {describeStoreError('consentRequired', platform)}
      </AppText>
      <Button
        label="Show route"
        isBusy={isRequesting}
        style={styles.button}
        onPress={handleRequest}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE_SCALE.sm,
    padding: SPACE_SCALE.xl,
  },
  centered: { textAlign: 'center' },
  button: { marginTop: SPACE_SCALE.xs },
});

export default RouteConsentPanel;
