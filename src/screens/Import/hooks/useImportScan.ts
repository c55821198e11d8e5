import { useEffect, useState } from 'react';
import {
  keepImportFiles,
  scanImport,
  type ImportFiles,
  type ImportScan,
} from '@/batchJob/import/scanImport';
import type { AppServices } from '@/context/appServices';
import { useServices } from '@/context/ServicesContext';
import type { ScanStep } from '@/formats/archives/scanArchives';
import type { StackRouteParams } from '@/navigation/routeParams';
import type { TrackFile } from '@/types/services';
import { createAbortableYield } from '@/utils/task';
import { throttleProgress } from '@/utils/throttleProgress';

type ImportInput = NonNullable<StackRouteParams['Import']> | { pickedFiles: readonly TrackFile[] };

type ScanStatus =
  | { step: 'choosing' }
  | { step: ScanStep; fraction: number; workoutCount: number }
  | { step: 'failed'; error: unknown }
  | { step: 'scanned'; scan: ImportScan; batchId: string };

const STARTED_STATUS: ScanStatus = { step: 'reading', fraction: 0, workoutCount: 0 };

interface ImportScanControls {
  status: ScanStatus;
  isPicking: boolean;
  pickFiles: () => Promise<void>;
  /** Stops reading, and deletes the app's copies of the files. */
  cancelScan: () => void;
}

async function keepInput(
  input: ImportInput,
  batchId: string,
  { trackFiles, batchFiles }: AppServices,
): Promise<ImportFiles> {
  if ('keptFiles' in input) return input;
  const files =
    'pickedFiles' in input
      ? input.pickedFiles
      : await Promise.all(input.fileUris.map(trackFiles.openFile));
  return keepImportFiles(files, batchId, batchFiles);
}

/** Reads the files of `params`, or those that the athlete picks. It owns them until a batch starts. */
export function useImportScan(params: StackRouteParams['Import']): ImportScanControls {
  const services = useServices();
  const [input, setInput] = useState<ImportInput | undefined>(params);
  const [status, setStatus] = useState<ScanStatus>(params ? STARTED_STATUS : { step: 'choosing' });
  const [isPicking, setIsPicking] = useState(false);

  useEffect(() => {
    if (!input) return;
    const { batchRunner } = services;
    const batchId = 'batchId' in input ? input.batchId : batchRunner.reserveBatchId();
    const controller = new AbortController();
    const yieldControl = createAbortableYield(services.yieldControl, controller.signal);
    const showStatus = (nextStatus: ScanStatus): void => {
      if (!controller.signal.aborted) setStatus(nextStatus);
    };
    const showProgress = throttleProgress(
      (step: ScanStep, fraction: number, workoutCount: number) =>
        showStatus({ step, fraction, workoutCount }),
    );
    const scanning = keepInput(input, batchId, services)
      .then((files) => scanImport(files, { ...services, yieldControl }, showProgress))
      .then(
        (scan) => showStatus({ step: 'scanned', scan, batchId }),
        async (error: unknown) => {
          // On a full disk, the next attempt needs the space of these copies.
          await batchRunner.releaseBatchId(batchId);
          showStatus({ step: 'failed', error });
        },
      )
      .finally(services.keepScreenAwake());
    return () => {
      controller.abort();
      void scanning.then(() => batchRunner.releaseBatchId(batchId));
    };
  }, [input, services]);

  const pickFiles = async (): Promise<void> => {
    setIsPicking(true);
    try {
      const pickedFiles = await services.trackFiles.pickFiles();
      if (pickedFiles.length > 0) {
        setInput({ pickedFiles });
        setStatus(STARTED_STATUS);
      }
    } catch (error) {
      setStatus({ step: 'failed', error });
    }
    setIsPicking(false);
  };

  const cancelScan = (): void => {
    setInput(undefined);
    setStatus({ step: 'choosing' });
  };

  return { status, isPicking, pickFiles, cancelScan };
}
