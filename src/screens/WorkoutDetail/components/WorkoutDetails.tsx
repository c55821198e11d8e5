import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import React, { useCallback, useState } from 'react';
import Button from '@/components/common/Button';
import FooterBar, { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import IconButton from '@/components/common/IconButton';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import DeleteWorkoutDialog from '@/components/DeleteWorkoutDialog';
import { useServices } from '@/context/ServicesContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useRouteLines } from '@/hooks/useRouteLines';
import type { StackNavigation } from '@/types/navigation';
import type { YieldControl } from '@/types/time';
import type { WorkoutRecord } from '@/types/workout';
import { computeWorkoutStats } from '@/utils/seriesStats';
import MoreMenu from '../modals/MoreMenu';
import ExportActions from './ExportActions';
import SourceSection from './SourceSection';
import WorkoutOverview from './WorkoutOverview';
import WorkoutSuggestions from './WorkoutSuggestions';

interface WorkoutDetailsProps {
  record: WorkoutRecord;
}

const WorkoutDetails: React.FC<WorkoutDetailsProps> = ({ record }) => {
  const navigation = useNavigation<StackNavigation>();
  const { RouteMap } = useServices();
  const { content, summary } = record;
  const [openModal, setOpenModal] = useState<'menu' | 'delete' | null>(null);
  const lines = useRouteLines(content);
  const computeStats = useCallback(
    (yieldControl: YieldControl) => computeWorkoutStats(content, yieldControl),
    [content],
  );
  const stats = useAsyncValue(computeStats) ?? {};
  const handleCloseModal = (): void => setOpenModal(null);

  return (
    <>
      <ScreenHeader
        title="Workout"
        onLeave={navigation.goBack}
        trailing={<IconButton icon={Ellipsis} label="More" onPress={() => setOpenModal('menu')} />}
      />
      <ScrollBody>
        {lines.length > 0 && <RouteMap lines={lines} hasScaleBar style={{ height: 260 }} />}
        <WorkoutOverview workout={content} stats={stats} />
        <WorkoutSuggestions record={record} />
        <SourceSection summary={summary} />
      </ScrollBody>
      <FooterBar>
        <Button
          label="Edit"
          icon={Pencil}
          style={FOOTER_BUTTON_STYLE}
          onPress={() => navigation.navigate('Editor', { workoutId: summary.id })}
        />
        <ExportActions record={record} />
      </FooterBar>
      {openModal === 'menu' && (
        <MoreMenu onDelete={() => setOpenModal('delete')} onClose={handleCloseModal} />
      )}
      {openModal === 'delete' && (
        <DeleteWorkoutDialog summary={summary} onClose={handleCloseModal} />
      )}
    </>
  );
};

export default WorkoutDetails;
