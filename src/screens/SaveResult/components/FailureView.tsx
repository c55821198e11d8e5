import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import React from 'react';
import AccessBanner from '@/components/AccessBanner';
import Button from '@/components/common/Button';
import { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import Notice from '@/components/common/Notice';
import StateMessage from '@/components/common/StateMessage';
import { useServices } from '@/context/ServicesContext';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { describeFailure } from '@/presentation/saving/saveTexts';
import type { SaveAction, SaveFailure } from '@/saveJob/saveJob';
import ResultLayout from './ResultLayout';
import StepList from './StepList';

interface FailureViewProps {
  action: SaveAction;
  failure: SaveFailure;
  onRetry: () => void;
  onLeave: () => void;
}

const FailureView: React.FC<FailureViewProps> = ({ action, failure, onRetry, onLeave }) => {
  const { platform } = useServices().healthStore.capabilities;
  const { storeName } = useStoreTexts();
  const isAccessDenied = failure.errorCode === 'accessDenied';
  const isStoreUnavailable = failure.errorCode === 'unavailable';
  const footer = (
    <>
      <Button
        label={action === 'save' ? 'Back to editor' : 'Go back'}
        variant="tinted"
        onPress={onLeave}
        style={FOOTER_BUTTON_STYLE}
      />
      <Button label="Retry" onPress={onRetry} style={FOOTER_BUTTON_STYLE} />
    </>
  );

  return (
    <ResultLayout footer={footer}>
      <StateMessage
        icon={isAccessDenied ? Lock : CircleAlert}
        color={isAccessDenied ? 'time' : 'error'}
        {...describeFailure(action, failure, platform)}
      />
      {failure.isCleanupPending && (
        <Notice
          message={`A partly saved workout is still in ${storeName}. Lapwright removes it when you retry, or the next time you open the app.`}
        />
      )}
      {isAccessDenied && <AccessBanner title="Allow access, then retry" />}
      {isStoreUnavailable && <AccessBanner />}
      {!isAccessDenied && !isStoreUnavailable && <StepList action={action} job={failure} />}
    </ResultLayout>
  );
};

export default FailureView;
