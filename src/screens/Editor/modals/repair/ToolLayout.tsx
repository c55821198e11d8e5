import React from 'react';
import Button from '@/components/common/Button';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import type { RepairResult, RepairToolProps } from '@/editor/draft/repair';
import ApplyFailureNotice from '../../components/ApplyFailureNotice';
import { useApplyResult, type ResultFactory } from '../../hooks/useApplyResult';

interface ToolLayoutProps extends Omit<RepairToolProps, 'content'> {
  title: string;
  subtitle: string;
  /** Null disables Apply. */
  createResult: ResultFactory<RepairResult> | null;
  /** A `ToolMap`, for a workout with a route. */
  map?: React.ReactNode;
  children: React.ReactNode;
}

const ToolLayout: React.FC<ToolLayoutProps> = ({
  title,
  subtitle,
  createResult,
  map,
  onApply,
  onClose,
  children,
}) => {
  const { status, applyResult } = useApplyResult(onApply);
  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        leaveKind="close"
        onLeave={onClose}
        trailing={
          <Button
            label="Apply"
            isCompact
            isDisabled={!createResult}
            isBusy={status === 'busy'}
            onPress={() => createResult && void applyResult(createResult)}
          />
        }
      />
      <ScrollBody>
        {map}
        {status === 'failed' && <ApplyFailureNotice />}
        {children}
      </ScrollBody>
    </>
  );
};

export default ToolLayout;
