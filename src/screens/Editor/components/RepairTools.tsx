import type { LucideIcon } from 'lucide-react-native';
import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import Split from 'lucide-react-native/icons/split';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import React, { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Dialog from '@/components/common/Dialog';
import FullScreenModal from '@/components/common/FullScreenModal';
import TileButton from '@/components/common/TileButton';
import { SPACE_SCALE } from '@/constants/theme';
import type { RepairCommand, RepairTool } from '@/editor/commands/command';
import type { DraftWorkout } from '@/editor/draft/draft';
import { getUnavailableReason } from '@/presentation/repair/toolAvailability';
import { useEditorControls } from '../hooks/useEditorControls';
import CleanUpTool from '../modals/repair/CleanUpTool';
import JoinTool from '../modals/repair/JoinTool';
import SplitTool from '../modals/repair/SplitTool';
import TrimTool from '../modals/repair/TrimTool';

const TOOL_TILES: Record<RepairTool, { label: string; icon: LucideIcon }> = {
  trim: { label: 'Trim', icon: Scissors },
  split: { label: 'Split', icon: Split },
  join: { label: 'Join', icon: Merge },
  cleanUp: { label: 'Clean up', icon: WandSparkles },
};
const TOOLS = Object.keys(TOOL_TILES) as RepairTool[];

interface RepairToolsProps {
  draft: DraftWorkout;
  initialTool?: RepairTool;
  joinWorkoutId?: string;
}

/** The row of repair tools and their modals. */
const RepairTools: React.FC<RepairToolsProps> = ({ draft, initialTool, joinWorkoutId }) => {
  const { content, originals } = draft;
  const { controller, focusInvalidField } = useEditorControls();
  const [openTool, setOpenTool] = useState(initialTool ?? null);
  const unavailableReason = openTool && getUnavailableReason(openTool, draft);

  const handleOpen = async (tool: RepairTool): Promise<void> => {
    if (!(await controller.commitFields())) {
      focusInvalidField();
      return;
    }
    Keyboard.dismiss();
    setOpenTool(tool);
  };
  const handleClose = (): void => setOpenTool(null);
  const handleApply = (command: RepairCommand): void => {
    setOpenTool(null);
    void controller.applyCommand(command);
  };
  const toolProps = { content, onApply: handleApply, onClose: handleClose };

  return (
    <View>
      <View style={styles.row}>
        {TOOLS.map((tool) => (
          <TileButton
            key={tool}
            {...TOOL_TILES[tool]}
            isUnavailable={getUnavailableReason(tool, draft) !== null}
            onPress={() => void handleOpen(tool)}
            style={styles.tile}
          />
        ))}
      </View>
      {openTool && unavailableReason !== null && (
        <Dialog
          title={`${TOOL_TILES[openTool].label} isn’t available`}
          message={unavailableReason}
          dismissLabel="OK"
          onDismiss={handleClose}
        />
      )}
      {openTool && unavailableReason === null && (
        <FullScreenModal onClose={handleClose}>
          {openTool === 'trim' && <TrimTool {...toolProps} />}
          {openTool === 'split' && <SplitTool {...toolProps} />}
          {openTool === 'join' && (
            <JoinTool {...toolProps} originals={originals} initialWorkoutId={joinWorkoutId} />
          )}
          {openTool === 'cleanUp' && <CleanUpTool {...toolProps} />}
        </FullScreenModal>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE_SCALE.sm },
  tile: { flex: 1, minHeight: 56 },
});

export default RepairTools;
