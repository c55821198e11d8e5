import Pencil from 'lucide-react-native/icons/pencil';
import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '@/components/common/Button';
import FooterBar from '@/components/common/FooterBar';
import DeleteWorkoutDialog from '@/components/DeleteWorkoutDialog';
import { SPACE_SCALE } from '@/constants/theme';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import type { TextField } from '@/presentation/detail/textForm';
import type { WorkoutRecord } from '@/workout/model/workout';
import MoreMenu from '../modals/MoreMenu';
import NameAndNotesModal from '../modals/NameAndNotesModal';
import CursorScrollView from './CursorScrollView';
import DetailHeader from './DetailHeader';
import DetailSections from './DetailSections';
import ExportActions from './ExportActions';
import RepairAction from './RepairAction';
import WorkoutOverview from './WorkoutOverview';

/** The scroll offset at which the name has passed under the header. */
const NAME_HIDDEN_OFFSET = 32;

interface WorkoutDetailsProps {
  /** Has a new name or note at once, while `analysis` is still being computed again. */
  record: WorkoutRecord;
  analysis: WorkoutAnalysis;
  onEdit: () => void;
  onReload: () => void;
  onLeave: () => void;
}

const WorkoutDetails: React.FC<WorkoutDetailsProps> = ({
  record,
  analysis,
  onEdit,
  onReload,
  onLeave,
}) => {
  const { summary } = record;
  const [openModal, setOpenModal] = useState<'menu' | 'delete' | TextField | null>(null);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const handleCloseModal = (): void => setOpenModal(null);

  return (
    <>
      <DetailHeader
        summary={isNameHidden ? summary : undefined}
        onLeave={onLeave}
        onOpenMenu={() => setOpenModal('menu')}
      />
      <CursorScrollView
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
        onScroll={(event) =>
          setIsNameHidden(event.nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)
        }
      >
        <WorkoutOverview record={record} stats={analysis.stats} onEditText={setOpenModal} />
        <DetailSections analysis={analysis} onReload={onReload} />
      </CursorScrollView>
      <FooterBar>
        <Button label="Edit" icon={Pencil} style={styles.editButton} onPress={onEdit} />
        <RepairAction record={record} />
        <ExportActions record={record} onReload={onReload} />
      </FooterBar>
      {openModal === 'menu' && (
        <MoreMenu
          onEditTexts={() => setOpenModal('title')}
          onDelete={() => setOpenModal('delete')}
          onClose={handleCloseModal}
        />
      )}
      {(openModal === 'title' || openModal === 'notes') && (
        <NameAndNotesModal summary={summary} initialField={openModal} onClose={handleCloseModal} />
      )}
      {openModal === 'delete' && (
        <DeleteWorkoutDialog summary={summary} onClose={handleCloseModal} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACE_SCALE.lg,
    paddingTop: SPACE_SCALE.xs,
    paddingBottom: SPACE_SCALE.xl,
    gap: SPACE_SCALE.md,
  },
  editButton: { flex: 1, paddingHorizontal: SPACE_SCALE.xs },
});

export default WorkoutDetails;
