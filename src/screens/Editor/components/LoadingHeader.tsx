import React from 'react';
import ScreenHeader from '@/components/common/ScreenHeader';
import Skeleton from '@/components/common/Skeleton';
import { useIsNarrow } from '@/hooks/useIsNarrow';

interface LoadingHeaderProps {
  verb: 'Edit' | 'New';
  onClose: () => void;
}

/** Has the layout of `DraftEditor`'s header, so that nothing moves when that replaces it. */
const LoadingHeader: React.FC<LoadingHeaderProps> = ({ verb, onClose }) => (
  <ScreenHeader
    title={useIsNarrow() ? verb : `${verb} workout`}
    subtitle="Loading…"
    leaveKind="dismiss"
    onLeave={onClose}
    actions={[]}
    trailing={<Skeleton height={36} width={62} />}
  />
);

export default LoadingHeader;
