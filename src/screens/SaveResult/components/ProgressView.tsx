import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React, { useDeferredValue } from 'react';
import StateMessage from '@/components/common/StateMessage';
import { ACTION_VERBS } from '@/presentation/saving/saveTexts';
import type { SaveAction, SaveProgress } from '@/saveJob/saveJob';
import ResultLayout from './ResultLayout';
import StepList from './StepList';

interface ProgressViewProps {
  action: SaveAction;
  progress: SaveProgress;
}

const ProgressView: React.FC<ProgressViewProps> = ({ action, progress }) => {
  const { outputIndex, outputCount } = progress;
  // A job reports each series that it writes. Reports in quick succession render once.
  const deferredProgress = useDeferredValue(progress);
  const subject = outputCount > 1 ? `workout ${outputIndex + 1} of ${outputCount}` : 'your workout';
  return (
    <ResultLayout>
      <StateMessage
        icon={ShieldCheck}
        title={`${ACTION_VERBS[action].gerund} ${subject}`}
        message="Keep Lapwright open for a moment. If this is interrupted, your history stays safe."
      />
      <StepList action={action} job={deferredProgress} />
    </ResultLayout>
  );
};

export default React.memo(ProgressView);
