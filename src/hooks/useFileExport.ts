import { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { ExportFile } from '@/types/services';
import type { YieldControl } from '@/types/time';
import { createAbortableYield } from '@/utils/task';
import { useAbortControls } from './useAbortControls';

interface ExportJob<JobName> {
  name: JobName;
  createFile: (yieldControl: YieldControl) => Promise<ExportFile>;
  /** Defaults to the share sheet. */
  deliverFile?: (file: ExportFile) => Promise<void>;
  /** "The PDF couldn’t be shared." */
  failureSentence?: string;
}

interface FileExport<JobName> {
  runningJobName: JobName | null;
  /** Cancels the running job first. */
  runExport: (job: ExportJob<JobName>) => Promise<void>;
  cancelExport: () => void;
}

/** Creates a file, delivers it and releases it. A job is cancelled when its component unmounts. */
export function useFileExport<JobName extends string>(
  showFailure: (message: string) => void,
): FileExport<JobName> {
  const { exportFiles, haptics, yieldControl } = useServices();
  const [runningJobName, setRunningJobName] = useState<JobName | null>(null);
  const { createSignal, abortOperation } = useAbortControls();

  const cancelExport = (): void => {
    abortOperation();
    setRunningJobName(null);
  };

  const runExport = async (job: ExportJob<JobName>): Promise<void> => {
    const {
      name,
      createFile,
      deliverFile = exportFiles.shareFile,
      failureSentence = 'The file couldn’t be shared.',
    } = job;
    const signal = createSignal();
    setRunningJobName(name);

    let file: ExportFile | null = null;
    try {
      file = await createFile(createAbortableYield(yieldControl, signal));
      if (!signal.aborted) await deliverFile(file);
    } catch {
      if (!signal.aborted) {
        haptics.playError();
        showFailure(`${failureSentence} Check your phone’s free storage and try again.`);
      }
    }
    if (!signal.aborted) setRunningJobName(null);
    // The next launch deletes a file that cannot be released now.
    if (file) await exportFiles.releaseFile(file).catch(() => undefined);
  };

  return { runningJobName, runExport, cancelExport };
}
