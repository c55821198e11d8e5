import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionRow from '@/components/common/ActionRow';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import ProgressBar from '@/components/common/ProgressBar';
import RowGroup from '@/components/common/RowGroup';
import Sheet from '@/components/common/Sheet';
import { SPACE_SCALE } from '@/constants/theme';
import { TRACK_FORMATS } from '@/formats/exportWorkout';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { describeMissingParts, describeTrackExport } from '@/presentation/files/exportTexts';
import type { TrackFormat } from '@/types/services';
import type { WorkoutRecord } from '@/workout/model/workout';
import { useWorkoutExports } from '../hooks/useWorkoutExports';
import PdfOptions from './PdfOptions';

/** A shorter route is written before its progress could be read. */
const MIN_PROGRESS_POINT_COUNT = 5000;

const FORMAT_ICONS: Record<TrackFormat, LucideIcon> = { fit: Activity, gpx: Route, tcx: FileCode };

interface ExportSheetProps {
  record: WorkoutRecord;
  onClose: () => void;
}

/** It stays open under the share sheet, which iOS cannot present while another modal closes. */
const ExportSheet: React.FC<ExportSheetProps> = ({ record, onClose }) => {
  const { storeName } = useStoreTexts();
  const { runningJobName, writtenFraction, failureMessage, exportTrack, exportPdf, cancelExport } =
    useWorkoutExports(record, onClose);
  const [isPdfChosen, setIsPdfChosen] = useState(false);

  const { route } = record.content;
  const missingPartsText = describeMissingParts(record.unreadableParts, storeName);
  const isLongExport =
    runningJobName !== null && runningJobName !== 'pdf' && route.length >= MIN_PROGRESS_POINT_COUNT;

  const handleChangePage = (): void => {
    cancelExport();
    setIsPdfChosen(!isPdfChosen);
  };

  return (
    <Sheet title={isPdfChosen ? 'PDF summary' : 'Export'} onClose={onClose}>
      {failureMessage !== null && <Notice tone="error" message={failureMessage} />}
      {missingPartsText !== null && <Notice message={missingPartsText} />}
      {isLongExport && (
        <View style={styles.progress}>
          <View style={styles.progressBar}>
            <AppText variant="small" color="body">
              {`Writing your ${runningJobName.toUpperCase()} file`}
            </AppText>
            <ProgressBar label="Export progress" fraction={writtenFraction} />
          </View>
          <Button label="Cancel" variant="tinted" isCompact onPress={cancelExport} />
        </View>
      )}
      {isPdfChosen ? (
        <PdfOptions
          isBusy={runningJobName === 'pdf'}
          onCreate={exportPdf}
          onBack={handleChangePage}
        />
      ) : (
        <RowGroup>
          {TRACK_FORMATS.map((trackFormat) => (
            <ActionRow
              key={trackFormat}
              icon={FORMAT_ICONS[trackFormat]}
              {...describeTrackExport(record, trackFormat)}
              isBusy={runningJobName === trackFormat}
              onPress={() => exportTrack(trackFormat)}
            />
          ))}
          <ActionRow
            icon={FileText}
            label="PDF summary"
            description="To print, or to send to a coach"
            isBusy={runningJobName === 'pdf'}
            onPress={route.length > 0 ? handleChangePage : () => exportPdf(true)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.lg },
  progressBar: { flex: 1, gap: SPACE_SCALE.sm },
});

export default ExportSheet;
