import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import React from 'react';
import { StyleSheet } from 'react-native';
import { useAccess } from '@/context/AccessContext';
import { useServices } from '@/context/ServicesContext';
import { describeStoreError } from '@/presentation/store/storeTexts';
import type { HealthStoreErrorCode } from '@/workout/store/healthStoreError';
import AccessBanner from './AccessBanner';
import Button from './common/Button';
import PageMessage from './PageMessage';

interface StoreErrorMessageProps {
  title: string;
  errorCode: HealthStoreErrorCode;
  onRetry: () => void;
}

/** The error and denied states of a screen whose read from the health store failed. */
const StoreErrorMessage: React.FC<StoreErrorMessageProps> = ({ title, errorCode, onRetry }) => {
  const { platform } = useServices().healthStore.capabilities;
  const accessState = useAccess().accessStatus?.state;
  const isStoreMissing = accessState === 'unavailable' || accessState === 'updateRequired';
  const isAccessError = errorCode === 'accessDenied' || isStoreMissing;
  return (
    <>
      {isAccessError && <AccessBanner />}
      <PageMessage
        icon={isAccessError ? Lock : CircleAlert}
        color={isAccessError ? 'time' : 'error'}
        title={title}
        message={describeStoreError(errorCode, platform)}
      >
        <Button label="Retry" variant="tinted" onPress={onRetry} style={styles.retry} />
      </PageMessage>
    </>
  );
};

const styles = StyleSheet.create({
  retry: { minWidth: 140 },
});

export default StoreErrorMessage;
