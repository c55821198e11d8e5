import React from 'react';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import Deferred from '@/components/Deferred';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import { useConsentedRecord } from '@/hooks/useConsentedRecord';
import type { ScreenProps } from '@/navigation/routeParams';
import CardComposer from './components/CardComposer';

const ShareCardScreen: React.FC<ScreenProps<'ShareCard'>> = ({ navigation, route }) => {
  const { record, errorCode, reloadRecord } = useConsentedRecord(route.params.workoutId);
  return (
    <Screen>
      <ScreenHeader title="Share card" onLeave={navigation.goBack} />
      {errorCode ? (
        <ScrollBody>
          <StoreErrorMessage
            title="Couldn’t make the card"
            errorCode={errorCode}
            onRetry={reloadRecord}
          />
        </ScrollBody>
      ) : (
        <Deferred>
          <CardComposer record={record} />
        </Deferred>
      )}
    </Screen>
  );
};

export default ShareCardScreen;
