import Lock from 'lucide-react-native/icons/lock';
import React, { useCallback } from 'react';
import Notice from '@/components/common/Notice';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { formatPartNames } from '@/presentation/format/textFormat';
import type { UnreadableParts, UnreadableReason, WorkoutPart } from '@/workout/model/workout';

interface UnreadableNoticesProps {
  unreadableParts: UnreadableParts;
  onReload: () => void;
}

/** "heart rate and route", or an empty string if no part is unreadable for `reason`. */
function formatUnreadableParts(unreadableParts: UnreadableParts, reason: UnreadableReason): string {
  const parts = Object.keys(unreadableParts) as WorkoutPart[];
  return formatPartNames(parts.filter((part) => unreadableParts[part] === reason));
}

/** Names the parts that the workout may have but that the screen cannot show. */
const UnreadableNotices: React.FC<UnreadableNoticesProps> = ({ unreadableParts, onReload }) => {
  const { storeName } = useStoreTexts();
  const openLink = useOpenLink();
  const deniedNames = formatUnreadableParts(unreadableParts, 'accessDenied');
  const failedNames = formatUnreadableParts(unreadableParts, 'failed');
  const hasDeniedParts = deniedNames !== '';

  const handleForeground = useCallback(() => {
    if (hasDeniedParts) onReload();
  }, [hasDeniedParts, onReload]);
  useOnForeground(handleForeground);

  return (
    <>
      {hasDeniedParts && (
        <Notice
          icon={Lock}
          message={`Access to ${deniedNames} is off in ${storeName}.`}
          action={{ label: 'Open settings', onPress: () => openLink('openHealthAccess') }}
        />
      )}
      {failedNames !== '' && (
        <Notice
          message={`This workout’s ${failedNames} couldn’t be read.`}
          action={{ label: 'Retry', onPress: onReload }}
        />
      )}
    </>
  );
};

export default UnreadableNotices;
