import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import React, { useState } from 'react';
import Dialog from '@/components/common/Dialog';
import ProgressBar from '@/components/common/ProgressBar';
import TileButton from '@/components/common/TileButton';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import type { StackNavigation } from '@/navigation/routeParams';
import { describeUnreadableRoute } from '@/presentation/files/exportTexts';
import { formatCount } from '@/presentation/format/textFormat';
import type { WorkoutRecord } from '@/workout/model/workout';
import { useWorkoutExports } from '../hooks/useWorkoutExports';
import PdfOptionsDialog from '../modals/PdfOptionsDialog';

const NO_ROUTE_MESSAGE =
  'A GPX file holds a route, and this workout has none. Share it as a PDF or a card instead.';

interface ExportActionsProps {
  record: WorkoutRecord;
}

/** The GPX, PDF and Card buttons of the footer. */
const ExportActions: React.FC<ExportActionsProps> = ({ record }) => {
  const navigation = useNavigation<StackNavigation>();
  const format = useDisplayFormat();
  const { storeName } = useStoreTexts();
  const { runningJobName, gpxProgress, exportGpx, exportPdf, cancelExport } =
    useWorkoutExports(record);
  const [openDialog, setOpenDialog] = useState<'noRoute' | 'pdfOptions' | null>(null);

  const { content, summary, unreadableParts } = record;
  const hasRoute = content.route.length > 0;
  const routeProblem =
    unreadableParts.route && describeUnreadableRoute(unreadableParts.route, storeName);

  const handleCloseDialog = (): void => setOpenDialog(null);
  const handleCreatePdf = (areEndsHidden = true): void => {
    handleCloseDialog();
    exportPdf(areEndsHidden);
  };
  const handleOpenCard = (): void => {
    cancelExport();
    navigation.navigate('ShareCard', { workoutId: summary.id });
  };

  return (
    <>
      <TileButton
        icon={FileDown}
        label="GPX"
        accessibilityLabel="Export GPX"
        isUnavailable={!hasRoute}
        isBusy={runningJobName === 'gpx'}
        onPress={hasRoute ? exportGpx : () => setOpenDialog('noRoute')}
      />
      <TileButton
        icon={FileText}
        label="PDF"
        accessibilityLabel="PDF summary"
        isBusy={runningJobName === 'pdf'}
        onPress={hasRoute || routeProblem ? () => setOpenDialog('pdfOptions') : handleCreatePdf}
      />
      <TileButton
        icon={ImageIcon}
        label="Card"
        accessibilityLabel="Share card"
        onPress={handleOpenCard}
      />
      {openDialog === 'noRoute' && (
        <Dialog
          title={routeProblem ? 'The route isn’t available' : 'No route to export'}
          message={routeProblem ?? NO_ROUTE_MESSAGE}
          dismissLabel="OK"
          onDismiss={handleCloseDialog}
        />
      )}
      {openDialog === 'pdfOptions' && (
        <PdfOptionsDialog
          routeProblem={routeProblem}
          onCreate={handleCreatePdf}
          onDismiss={handleCloseDialog}
        />
      )}
      {gpxProgress !== null && (
        <Dialog
          title="Writing your GPX file"
          message={formatCount(content.route.length, 'point', format)}
          onDismiss={cancelExport}
        >
          <ProgressBar label="Export progress" fraction={gpxProgress} />
        </Dialog>
      )}
    </>
  );
};

export default ExportActions;
