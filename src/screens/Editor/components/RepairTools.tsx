import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import React, { useState } from 'react';
import { View } from 'react-native';
import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import FullScreenModal from '@/components/common/FullScreenModal';
import RepairSheet from '@/components/RepairSheet/RepairSheet';
import { REPAIR_TOOLS } from '@/components/RepairSheet/repairTools';
import type { RepairCommand, RepairTool } from '@/editor/commands/command';
import type { DraftWorkout } from '@/editor/draft/draft';
import { useEditorControls } from '../hooks/useEditorControls';
import CombineTool from '../modals/combine/CombineTool';
import LapsTool from '../modals/laps/LapsTool';
import LengthsTool from '../modals/lengths/LengthsTool';
import CleanUpTool from '../modals/repair/CleanUpTool';
import JoinTool from '../modals/repair/JoinTool';
import SplitTool from '../modals/repair/SplitTool';
import type { RepairToolProps, ToolRequest } from '../modals/repair/ToolLayout';
import TrimTool from '../modals/repair/TrimTool';
import FinishRouteTool from '../modals/routeRepair/FinishRouteTool';
import FixSectionTool from '../modals/routeRepair/FixSectionTool';

const TOOL_COMPONENTS: Record<RepairTool, React.FC<RepairToolProps>> = {
  trim: TrimTool,
  cleanUp: CleanUpTool,
  fixSection: FixSectionTool,
  finishRoute: FinishRouteTool,
  join: JoinTool,
  split: SplitTool,
  combine: CombineTool,
  laps: LapsTool,
  lengths: LengthsTool,
};

interface RepairToolsProps {
  draft: DraftWorkout;
  /** The open tool. */
  request: ToolRequest | null;
  onRequestChange: (request: ToolRequest | null) => void;
}

/** The Repair button, its sheet, and the open tool. */
const RepairTools: React.FC<RepairToolsProps> = ({ draft, request, onRequestChange }) => {
  const { controller, focusInvalidField } = useEditorControls();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isToolDirty, setIsToolDirty] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const handleOpenSheet = async (): Promise<void> => {
    if (await controller.commitFields()) setIsSheetOpen(true);
    else focusInvalidField();
  };
  const closeTool = (): void => {
    setIsDiscarding(false);
    onRequestChange(null);
  };
  const handleClose = (): void => (isToolDirty ? setIsDiscarding(true) : closeTool());
  const handleApply = (command: RepairCommand): void => {
    onRequestChange(null);
    void controller.applyCommand(command);
  };

  const renderTool = (openRequest: ToolRequest): React.ReactNode => {
    const { name, isApplicable, alternative } = REPAIR_TOOLS[openRequest.tool];
    const Tool = TOOL_COMPONENTS[openRequest.tool];
    return isApplicable(draft) ? (
      <FullScreenModal onClose={handleClose}>
        <Tool
          content={draft.content}
          originals={draft.originals}
          hasSecondPart={draft.secondPart !== null}
          request={openRequest}
          onOpenTool={onRequestChange}
          onApply={handleApply}
          onDirtyChange={setIsToolDirty}
          onClose={handleClose}
        />
        {isDiscarding && (
          <Dialog
            title="Discard these changes?"
            message="They haven’t been applied."
            actions={[{ label: 'Discard', variant: 'destructive', onPress: closeTool }]}
            dismissLabel="Keep editing"
            onDismiss={() => setIsDiscarding(false)}
          />
        )}
      </FullScreenModal>
    ) : (
      <Dialog
        title={`${name} isn’t available`}
        message={
          alternative ??
          'This workout doesn’t have what the tool needs. Tap Repair to see the tools that fit.'
        }
        dismissLabel="OK"
        onDismiss={handleClose}
      />
    );
  };

  return (
    <View>
      <Button label="Repair" icon={WandSparkles} variant="tinted" onPress={handleOpenSheet} />
      {isSheetOpen && (
        <RepairSheet
          target={draft}
          onSelect={(tool) => onRequestChange({ tool })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {request && renderTool(request)}
    </View>
  );
};

export default RepairTools;
