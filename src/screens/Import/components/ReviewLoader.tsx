import type React from 'react';
import type { ImportScan } from '@/batchJob/import/scanImport';
import ScrollBody from '@/components/common/ScrollBody';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { useImportReview } from '../hooks/useImportReview';
import ImportProgress from './ImportProgress';
import ReviewForm from './ReviewForm';

interface ReviewLoaderProps {
  scan: ImportScan;
  batchId: string;
  onCancel: () => void;
}

const ReviewLoader: React.FC<ReviewLoaderProps> = ({ scan, batchId, onCancel }) => {
  const { storeName } = useStoreTexts();
  const { review, errorCode, isUpdating, fraction, setValues, retryReview, checkMoreWorkouts } =
    useImportReview(scan.candidates);

  if (errorCode) {
    return (
      <ScrollBody>
        <StoreErrorMessage
          title="Couldn’t check for duplicates"
          errorCode={errorCode}
          onRetry={retryReview}
        />
      </ScrollBody>
    );
  }
  if (!review) {
    return (
      <ImportProgress
        title={`Comparing with ${storeName}`}
        fraction={fraction}
        onCancel={onCancel}
      />
    );
  }
  return (
    <ReviewForm
      review={review}
      failures={scan.failures}
      batchId={batchId}
      isUpdating={isUpdating}
      onEnterValues={setValues}
      onCheckMore={checkMoreWorkouts}
    />
  );
};

export default ReviewLoader;
