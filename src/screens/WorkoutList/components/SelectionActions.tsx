import Clock from 'lucide-react-native/icons/clock';
import Shapes from 'lucide-react-native/icons/shapes';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import FooterBar from '@/components/common/FooterBar';
import TileButton from '@/components/common/TileButton';
import type { WorkoutSummary } from '@/workout/model/workout';
import ActivitySheet from '../modals/ActivitySheet';
import DeleteSheet from '../modals/DeleteSheet';
import ExportManySheet from '../modals/ExportManySheet';
import TimeSheet from '../modals/TimeSheet';

const ACTIONS = [
  { label: 'Activity', icon: Shapes, ActionSheet: ActivitySheet },
  { label: 'Time', icon: Clock, ActionSheet: TimeSheet },
  { label: 'Export', icon: Share, ActionSheet: ExportManySheet },
  { label: 'Delete', icon: Trash, ActionSheet: DeleteSheet, isDestructive: true },
];

interface SelectionActionsProps {
  summaries: readonly WorkoutSummary[];
  onStart: () => void;
}

const SelectionActions: React.FC<SelectionActionsProps> = ({ summaries, onStart }) => {
  const [openAction, setOpenAction] = useState<(typeof ACTIONS)[number] | null>(null);
  return (
    <>
      <FooterBar>
        {ACTIONS.map((action) => (
          <TileButton
            key={action.label}
            label={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            isDisabled={summaries.length === 0}
            onPress={() => setOpenAction(action)}
            style={styles.tile}
          />
        ))}
      </FooterBar>
      {openAction && summaries.length > 0 && (
        <openAction.ActionSheet
          summaries={summaries}
          onStart={onStart}
          onClose={() => setOpenAction(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tile: { flex: 1 },
});

export default SelectionActions;
