import Pencil from 'lucide-react-native/icons/pencil';
import React, { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Button from '@/components/common/Button';
import FooterBar from '@/components/common/FooterBar';
import DeleteWorkoutDialog from '@/components/DeleteWorkoutDialog';
import { SPACE_SCALE } from '@/constants/theme';
import { useRouteLines } from '@/hooks/useRouteLines';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import { useDetailLayout } from '../hooks/useDetailLayout';
import MapModal from '../modals/MapModal';
import MoreMenu from '../modals/MoreMenu';
import CursorMap from './CursorMap';
import CursorScrollView from './CursorScrollView';
import DetailHeader from './DetailHeader';
import DetailSections from './DetailSections';
import ElevationProfile from './ElevationProfile';
import ExportActions from './ExportActions';
import RepairAction from './RepairAction';
import RouteConsentPanel from './RouteConsentPanel';

interface WorkoutDetailsProps {
  analysis: WorkoutAnalysis;
  onEdit: () => void;
  onReload: () => void;
  onLeave: () => void;
}

const WorkoutDetails: React.FC<WorkoutDetailsProps> = ({ analysis, onEdit, onReload, onLeave }) => {
  const { record } = analysis;
  const { content, summary, unreadableParts } = record;
  const { headerHeight, mapHeight } = useDetailLayout();
  const lines = useRouteLines(content);
  const [openModal, setOpenModal] = useState<'map' | 'menu' | 'delete' | null>(null);
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);

  const hasRoute = content.route.length > 0;
  const needsConsent = unreadableParts.route === 'consentRequired';
  const solidHeaderOffset = hasRoute ? mapHeight - headerHeight : 0;
  const handleExpandMap = (): void => setOpenModal('map');
  const handleCloseModal = (): void => setOpenModal(null);

  return (
    <>
      <DetailHeader
        summary={summary}
        isSolid={isHeaderSolid}
        onLeave={onLeave}
        onExpandMap={hasRoute ? handleExpandMap : undefined}
        onOpenMenu={() => setOpenModal('menu')}
      />
      <CursorScrollView
        scrollEventThrottle={16}
        onScroll={(event) =>
          setIsHeaderSolid(event.nativeEvent.contentOffset.y > solidHeaderOffset)
        }
      >
        {hasRoute && (
          <>
            {/* A screen reader has the header's Expand map button for this action. */}
            <Pressable accessible={false} style={styles.mapButton} onPress={handleExpandMap}>
              <CursorMap
                analysis={analysis}
                lines={lines}
                maxMarkerCount={6}
                style={{ height: mapHeight }}
              />
            </Pressable>
            <ElevationProfile analysis={analysis} plotHeight={56} />
          </>
        )}
        {needsConsent && <RouteConsentPanel workoutId={summary.id} onGranted={onReload} />}
        {!hasRoute && !needsConsent && <View style={{ height: headerHeight }} />}
        <DetailSections analysis={analysis} onReload={onReload} />
      </CursorScrollView>
      <FooterBar>
        <Button label="Edit" icon={Pencil} style={styles.editButton} onPress={onEdit} />
        <RepairAction record={record} />
        <ExportActions record={record} />
      </FooterBar>
      {openModal === 'map' && (
        <MapModal analysis={analysis} lines={lines} onClose={handleCloseModal} />
      )}
      {openModal === 'menu' && (
        <MoreMenu onDelete={() => setOpenModal('delete')} onClose={handleCloseModal} />
      )}
      {openModal === 'delete' && (
        <DeleteWorkoutDialog summary={summary} onClose={handleCloseModal} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  editButton: { flex: 1, paddingHorizontal: SPACE_SCALE.xs },
  mapButton: { pointerEvents: 'box-only' },
});

export default WorkoutDetails;
