import { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { generateGpx } from '@/formats/gpx/generateGpx';
import { useFileExport } from '@/hooks/useFileExport';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { buildExportFileName } from '@/presentation/files/exportTexts';
import { buildSummaryHtml } from '@/presentation/pdf/buildSummaryHtml';
import type { ExportFile } from '@/types/services';
import type { YieldControl } from '@/types/time';
import { runTask } from '@/utils/task';
import type { WorkoutRecord } from '@/workout/model/workout';

/** A shorter route is written before a progress dialog could be read. */
const MIN_PROGRESS_POINT_COUNT = 5000;
/** Limits how often progress is rendered. */
const PROGRESS_STEP_COUNT = 25;

interface WorkoutExports {
  runningJobName: 'gpx' | 'pdf' | null;
  /** From 0 to 1 while a long route is being written, and null otherwise. */
  gpxProgress: number | null;
  exportGpx: () => void;
  exportPdf: (areEndsHidden: boolean) => void;
  cancelExport: () => void;
}

export function useWorkoutExports(record: WorkoutRecord): WorkoutExports {
  const { exportFiles } = useServices();
  const format = useDisplayFormat();
  const { runningJobName, runExport, cancelExport } = useFileExport<'gpx' | 'pdf'>();
  const [writtenFraction, setWrittenFraction] = useState(0);
  const { content } = record;

  const handleProgress = (fraction: number): void =>
    setWrittenFraction(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);

  const exportGpx = (): void => {
    const createFile = (yieldControl: YieldControl): Promise<ExportFile> => {
      const textChunks = generateGpx(
        content,
        ACTIVITY_APPEARANCE[content.activityType].label,
        handleProgress,
        yieldControl,
      );
      return exportFiles.writeGpxFile(buildExportFileName(content, 'gpx'), textChunks);
    };
    setWrittenFraction(0);
    void runExport({
      name: 'gpx',
      createFile,
      failureSentence: 'The GPX file couldn’t be shared.',
    });
  };

  const exportPdf = (areEndsHidden: boolean): void => {
    const createFile = async (yieldControl: YieldControl): Promise<ExportFile> => {
      const html = await runTask(buildSummaryHtml(record, { format, areEndsHidden }), yieldControl);
      return exportFiles.printPdfFile(buildExportFileName(content, 'pdf'), html);
    };
    void runExport({ name: 'pdf', createFile, failureSentence: 'The PDF couldn’t be shared.' });
  };

  const isWriting = runningJobName === 'gpx' && writtenFraction < 1;
  const isLongRoute = content.route.length >= MIN_PROGRESS_POINT_COUNT;
  const gpxProgress = isWriting && isLongRoute ? writtenFraction : null;
  return { runningJobName, gpxProgress, exportGpx, exportPdf, cancelExport };
}
