import React, { useMemo } from 'react';
import Skeleton from '@/components/common/Skeleton';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import { CORNER_RADII } from '@/constants/theme';
import type { WorkoutSummary } from '@/workout/model/workout';
import { useConsentedRecord } from '@/hooks/useConsentedRecord';
import OtherUnreadableNotice from '../repair/OtherUnreadableNotice';
import ToolLayout, { type RepairToolProps } from '../repair/ToolLayout';
import CombineReview, { COMBINE_TITLES } from './CombineReview';

interface StoredCombineReviewProps extends RepairToolProps {
  summary: WorkoutSummary;
  children: React.ReactNode;
}

/** Loads the other workout whole, with consent for its route, then shows the review. */
const StoredCombineReview: React.FC<StoredCombineReviewProps> = ({
  summary,
  children,
  ...toolProps
}) => {
  const { record, errorCode, reloadRecord } = useConsentedRecord(summary.id);
  const other = useMemo(() => record && { record }, [record]);

  if (other) {
    return (
      <CombineReview {...toolProps} other={other} sourceName={summary.sourceName}>
        {children}
        <OtherUnreadableNotice record={other.record} onReload={reloadRecord} />
      </CombineReview>
    );
  }
  return (
    <ToolLayout {...toolProps} {...COMBINE_TITLES} command={null}>
      {children}
      {errorCode ? (
        <StoreErrorMessage
          title="That workout didn’t load"
          errorCode={errorCode}
          onRetry={reloadRecord}
        />
      ) : (
        <Skeleton height={360} radius={CORNER_RADII.card} />
      )}
    </ToolLayout>
  );
};

export default StoredCombineReview;
