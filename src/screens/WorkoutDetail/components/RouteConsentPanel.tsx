import MapPinned from 'lucide-react-native/icons/map-pinned';
import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import IconBadge from '@/components/common/IconBadge';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useShowToast } from '@/context/ToastContext';
import { describeStoreError } from '@/presentation/store/storeTexts';
import { getStoreErrorCode } from '@/workout/store/healthStoreError';
import { useDetailLayout } from '../hooks/useDetailLayout';

interface RouteConsentPanelProps {
  workoutId: string;
  onGranted: () => void;
}

/** Replaces the map until the athlete lets this app read another app's route. */
const RouteConsentPanel: React.FC<RouteConsentPanelProps> = ({ workoutId, onGranted }) => {
  const { colors } = useTheme();
  const { healthStore, haptics } = useServices();
  const { mapHeight } = useDetailLayout();
  const showToast = useShowToast();
  const [isRequesting, setIsRequesting] = useState(false);
  const { platform } = healthStore.capabilities;

  const handleRequest = async (): Promise<void> => {
    setIsRequesting(true);
    try {
      if (await healthStore.requestRouteConsent(workoutId)) onGranted();
    } catch (error) {
      haptics.playError();
      showToast(describeStoreError(getStoreErrorCode(error), platform));
    }
    setIsRequesting(false);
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
