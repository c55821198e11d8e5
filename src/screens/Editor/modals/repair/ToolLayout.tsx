import React from 'react';
import Button from '@/components/common/Button';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import { useServices } from '@/context/ServicesContext';
import type { RepairCommand, RepairTool } from '@/editor/commands/command';
import type { NamedCourse } from '@/editor/routeRepair/course';
import type { StackRouteParams } from '@/navigation/routeParams';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';

/** A tool to open, with the editor's params that preselect something in it. */
export type ToolRequest = StackRouteParams['Editor'] & { tool: RepairTool; course?: NamedCourse };

export interface RepairToolProps {
  content: WorkoutContent;
  originals: readonly WorkoutRecord[];
  /** True after a split. `content` is then the first part. */
  hasSecondPart: boolean;
  request: ToolRequest;
  /** Replaces this tool with another. */
  onOpenTool: (request: ToolRequest) => void;
  /** While the tool holds work of several steps, closing it needs a confirmation. */
  onDirtyChange: (isDirty: boolean) => void;
  onApply: (command: RepairCommand) => void;
  onClose: () => void;
}

interface ToolLayoutProps extends Pick<RepairToolProps, 'onApply' | 'onClose'> {
  title: string;
  subtitle: string;
  /** Null disables Apply. */
  command: RepairCommand | null;
  /** A `ToolMap`, for a workout with a route. */
  map?: React.ReactNode;
  children: React.ReactNode;
}

const ToolLayout: React.FC<ToolLayoutProps> = ({
  title,
  subtitle,
  command,
  map,
  onApply,
  onClose,
  children,
}) => {
  const { haptics } = useServices();

  const handleApply = (): void => {
    if (!command) return;
    haptics.playConfirmation();
    onApply(command);
  };
  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        leaveKind="close"
        onLeave={onClose}
        trailing={<Button label="Apply" isCompact isDisabled={!command} onPress={handleApply} />}
      />
      <ScrollBody>
        {map}
        {children}
      </ScrollBody>
    </>
  );
};

export default ToolLayout;
