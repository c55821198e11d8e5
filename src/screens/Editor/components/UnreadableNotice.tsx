import type React from 'react';
import { useState } from 'react';
import Notice from '@/components/common/Notice';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import type { RouteOrigin } from '@/editor/draft/draft';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { describeUnreadableParts } from '@/presentation/editor/editorTexts';
import { describeStoreError } from '@/presentation/store/storeTexts';
import type { WorkoutRecord } from '@/workout/model/workout';
import { getStoreErrorCode } from '@/workout/store/healthStoreError';
import { useEditorControls } from '../hooks/useEditorControls';

interface UnreadableNoticeProps {
  original: WorkoutRecord;
  routeOrigin: RouteOrigin;
}

const UnreadableNotice: React.FC<UnreadableNoticeProps> = ({ original, routeOrigin }) => {
  const { healthStore } = useServices();
  const { refreshOriginals } = useEditorControls();
  const openLink = useOpenLink();
  const showToast = useShowToast();
  const { storeName } = useStoreTexts();
  const [isReloading, setIsReloading] = useState(false);
  const description = describeUnreadableParts(original, routeOrigin, storeName);

  if (!description) return null;
  if (isReloading) return <Notice tone="info" message="Reading the workout again…" />;

  const handleReload = async (): Promise<void> => {
    setIsReloading(true);
    try {
      if (description.reason === 'consentRequired')
        await healthStore.requestRouteConsent(original.summary.id);
      await refreshOriginals();
    } catch (error) {
      showToast(describeStoreError(getStoreErrorCode(error), healthStore.capabilities.platform));
    } finally {
      setIsReloading(false);
    }
  };

  const actionsByReason = {
    consentRequired: { label: 'Allow', onPress: handleReload },
    failed: { label: 'Retry', onPress: handleReload },
    accessDenied: { label: 'Turn on', onPress: () => openLink('openHealthAccess') },
  };
  return <Notice message={description.message} action={actionsByReason[description.reason]} />;
};

export default UnreadableNotice;
