import React from 'react';
import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import type { RepairToolProps } from '@/types/repair';
import { useApplyRepair, type ResultFactory } from './useApplyRepair';

interface ToolLayoutProps extends Omit<RepairToolProps, 'content'> {
  title: string;
  subtitle: string;
  /** Null disables Apply. */
  createResult: ResultFactory | null;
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
  const { status, applyRepair } = useApplyRepair(onApply);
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
            onPress={() => createResult && void applyRepair(createResult)}
          />
        }
      />
      <ScrollBody>
        {map}
        {status === 'failed' && (
          <Notice tone="error" message="That didn’t work. Your workout is unchanged." />
        )}
        {children}
      </ScrollBody>
    </>
  );
};

export default ToolLayout;
