import { useNavigation } from '@react-navigation/native';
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
import type { StackNavigation } from '@/navigation/routeParams';
import { canRetry, describeFailure } from '@/presentation/saving/describeFailure';
import type { SaveAction, SaveFailure } from '@/saveJob/saveJob';
import ErrorDetails from '@/components/ErrorDetails';
import ResultLayout from './ResultLayout';
import StepList from './StepList';

interface FailureViewProps {
  action: SaveAction;
  failure: SaveFailure;
  onRetry: () => void;
}

const FailureView: React.FC<FailureViewProps> = ({ action, failure, onRetry }) => {
  const navigation = useNavigation<StackNavigation>();
  const isEditorOpen = navigation.getState().routes.some(({ name }) => name === 'Editor');
  const { platform } = useServices().healthStore.capabilities;
  const { storeName } = useStoreTexts();
  const isAccessDenied = failure.errorCode === 'accessDenied';
  const isStoreUnavailable = failure.errorCode === 'unavailable';
  const footer = (
    <>
      <Button
        label={isEditorOpen ? 'Back to editor' : 'Go back'}
        variant={canRetry(failure) || failure.needsRestore ? 'tinted' : 'primary'}
        onPress={navigation.goBack}
        style={FOOTER_BUTTON_STYLE}
      />
      {canRetry(failure) && <Button label="Retry" onPress={onRetry} style={FOOTER_BUTTON_STYLE} />}
      {failure.needsRestore && (
        <Button
          label="Open Restore"
          onPress={() => navigation.replace('Restore')}
          style={FOOTER_BUTTON_STYLE}
        />
      )}
    </>
  );

  return (
    <ResultLayout footer={footer}>
      <StateMessage
        icon={isAccessDenied ? Lock : CircleAlert}
        color={isAccessDenied ? 'time' : 'error'}
        {...describeFailure(action, failure, platform, { isEditorOpen })}
      />
      {failure.isCleanupPending && (
        <Notice
          message={`A partly saved workout may still be in ${storeName}. Lapwright removes it when you retry, or the next time you open the app.`}
        />
      )}
      {isAccessDenied && <AccessBanner title="Allow access, then retry" />}
      {isStoreUnavailable && <AccessBanner />}
      {!isAccessDenied && !isStoreUnavailable && canRetry(failure) && (
        <StepList action={action} job={failure} />
      )}
      <ErrorDetails error={failure} />
    </ResultLayout>
  );
};

export default FailureView;
