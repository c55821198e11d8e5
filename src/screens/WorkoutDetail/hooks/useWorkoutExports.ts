import { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat, useSettings } from '@/context/SettingsContext';
import { exportWorkout } from '@/formats/exportWorkout';
import { useFileExport } from '@/hooks/useFileExport';
import { buildExportFileName } from '@/presentation/files/exportTexts';
import { buildSummaryHtml } from '@/presentation/pdf/buildSummaryHtml';
import type { ExportFile, TrackFormat } from '@/types/services';
import type { YieldControl } from '@/types/time';
import { runTask } from '@/utils/task';
import type { WorkoutRecord } from '@/workout/model/workout';

/** Limits how often progress is rendered. */
const PROGRESS_STEP_COUNT = 20;

interface WorkoutExports {
  runningJobName: TrackFormat | 'pdf' | null;
  /** How much of the running track file is written, from 0 to 1. */
  writtenFraction: number;
  failureMessage: string | null;
  exportTrack: (trackFormat: TrackFormat) => void;
  exportPdf: (areEndsHidden: boolean) => void;
  cancelExport: () => void;
}

/** `onShared` is called after the share sheet has closed. */
export function useWorkoutExports(record: WorkoutRecord, onShared: () => void): WorkoutExports {
  const { exportFiles } = useServices();
  const format = useDisplayFormat();
  const { maxHeartRateBpm } = useSettings().settings;
  const [writtenFraction, setWrittenFraction] = useState(0);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { runningJobName, runExport, cancelExport } = useFileExport<TrackFormat | 'pdf'>(
    setFailureMessage,
  );
  const { content } = record;

  const startJob = (
    name: TrackFormat | 'pdf',
    createFile: (yieldControl: YieldControl) => Promise<ExportFile>,
  ): void => {
    setWrittenFraction(0);
    setFailureMessage(null);
    void runExport({
      name,
      createFile,
      deliverFile: (file) => exportFiles.shareFile(file).then(onShared),
      failureSentence: `The ${name.toUpperCase()} file couldn’t be shared.`,
    });
  };

  const handleProgress = (fraction: number): void =>
    setWrittenFraction(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);

  const exportTrack = (trackFormat: TrackFormat): void =>
    startJob(trackFormat, (yieldControl) => {
      const chunks = exportWorkout(content, trackFormat, yieldControl, handleProgress);
      return exportFiles.writeTrackFile(
        buildExportFileName(content, trackFormat),
        trackFormat,
        chunks,
      );
    });

  const exportPdf = (areEndsHidden: boolean): void =>
    startJob('pdf', async (yieldControl) => {
      const options = { format, areEndsHidden, maxHeartRateBpm };
      const html = await runTask(buildSummaryHtml(record, options), yieldControl);
      return exportFiles.printPdfFile(buildExportFileName(content, 'pdf'), html);
    });

  return { runningJobName, writtenFraction, failureMessage, exportTrack, exportPdf, cancelExport };
}
