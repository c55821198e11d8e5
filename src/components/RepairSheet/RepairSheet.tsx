import React, { startTransition } from 'react';
import ActionRow from '@/components/common/ActionRow';
import RowGroup from '@/components/common/RowGroup';
import Sheet from '@/components/common/Sheet';
import type { RepairTool } from '@/editor/commands/command';
import { joinWithDots } from '@/presentation/format/textFormat';
import type { RepairTarget } from '@/presentation/repair/toolAvailability';
import { listApplicableTools, REPAIR_TOOLS } from './repairTools';

interface RepairSheetProps {
  target: RepairTarget;
  /** Called after `onClose`. */
  onSelect: (tool: RepairTool) => void;
  onClose: () => void;
}

/** Lists the tools that apply to a workout, each by the problem that it solves. */
const RepairSheet: React.FC<RepairSheetProps> = ({ target, onSelect, onClose }) => {
  const handleSelect = (tool: RepairTool): void => {
    onClose();
    // iOS presents one modal from each parent, so the tool opens a frame after the sheet has closed.
    requestAnimationFrame(() => startTransition(() => onSelect(tool)));
  };

  return (
    <Sheet title="What went wrong?" onClose={onClose}>
      <RowGroup>
        {listApplicableTools(target).map((tool) => {
          const { name, problem, effect, icon } = REPAIR_TOOLS[tool];
          return (
            <ActionRow
              key={tool}
              icon={icon}
              label={problem}
              description={joinWithDots([name, effect])}
              accessibilityLabel={`${name}: ${problem}`}
              onPress={() => handleSelect(tool)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
};

export default RepairSheet;
