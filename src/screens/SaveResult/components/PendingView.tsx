import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import React from 'react';
import AccessBanner from '@/components/AccessBanner';
import Button from '@/components/common/Button';
import { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import StateMessage from '@/components/common/StateMessage';
import { useServices } from '@/context/ServicesContext';
import type { StackNavigation } from '@/navigation/routeParams';
import { describePending } from '@/presentation/saving/describeFailure';
import type { SaveAction, SavePending } from '@/saveJob/saveJob';
import ErrorDetails from '@/components/ErrorDetails';
import ResultLayout from './ResultLayout';
import StepList from './StepList';

interface PendingViewProps {
  action: SaveAction;
  pending: SavePending;
  onRetry: () => void;
}

const PendingView: React.FC<PendingViewProps> = ({ action, pending, onRetry }) => {
  const navigation = useNavigation<StackNavigation>();
  const { platform } = useServices().healthStore.capabilities;
  const footer = (
    <>
      <Button
        label="Back to workouts"
        variant="tinted"
        onPress={navigation.popToTop}
        style={FOOTER_BUTTON_STYLE}
      />
      <Button label="Retry" onPress={onRetry} style={FOOTER_BUTTON_STYLE} />
    </>
  );

  return (
    <ResultLayout footer={footer}>
      <StateMessage icon={Hourglass} color="time" {...describePending(pending, platform)} />
      {pending.errorCode === 'accessDenied' ? (
        <AccessBanner title="Allow access, then retry" />
      ) : (
        <StepList action={action} job={pending} />
      )}
      <ErrorDetails error={pending} />
    </ResultLayout>
  );
};

export default PendingView;
