import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { readPickedFile } from '@/batchJob/import/readPickedFile';
import type { ImportFiles } from '@/batchJob/import/scanImport';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { getDisplayName } from '@/formats/archives/archiveEntry';
import type { ImportedTrack } from '@/formats/track';
import { TrackFileError } from '@/formats/trackFileError';
import { useAbortControls } from '@/hooks/useAbortControls';
import type { StackNavigation } from '@/navigation/routeParams';
import { describeTrackFileError } from '@/presentation/files/trackFileTexts';
import { describeImportError, type ErrorText } from '@/presentation/import/describeProblem';
import type { TrackFile } from '@/types/services';
import { createAbortableYield } from '@/utils/task';
import { throttleProgress } from '@/utils/throttleProgress';

const ARCHIVE_FAILURE = {
  title: 'This ZIP isn’t a single workout.',
  message: 'Choose one GPX, TCX or FIT file here. Import, on your workout list, takes whole ZIPs.',
};

/** What a damaged file still holds. */
interface Recovery {
  tracks: ImportedTrack[];
  onRecover: () => void;
}

export interface ImportedFile {
  fileName: string;
  tracks: ImportedTrack[];
}

export type TrackFileStatus =
  | { step: 'idle' }
  | { step: 'reading'; fileName: string; fraction: number }
  | ({ step: 'refused'; recovery?: Recovery } & ErrorText);

interface TrackFileControls {
  status: TrackFileStatus;
  /** Opens `fileUri`, or the picker. Resolves null when cancelled, or refused and not recovered. */
  readFile: (fileUri?: string) => Promise<ImportedFile | null>;
  refuseFile: (errorText: ErrorText) => void;
  /** Cancels the read, or clears the error. */
  resetStatus: () => void;
}

/**
 * With `leadsToImport`, the Import screen replaces the editor for a ZIP of several files, and for a
 * file of several workouts that another app has opened.
 */
export function useTrackFile({ leadsToImport = false } = {}): TrackFileControls {
  const navigation = useNavigation<StackNavigation>();
  const { trackFiles, batchFiles, batchRunner, haptics, yieldControl } = useServices();
  const format = useDisplayFormat();
  const [status, setStatus] = useState<TrackFileStatus>({ step: 'idle' });
  const { createSignal, abortOperation } = useAbortControls();

  const resetStatus = (): void => {
    abortOperation();
    setStatus({ step: 'idle' });
  };

  const refuseFile = (errorText: ErrorText, recovery?: Recovery): void => {
    haptics.playError();
    setStatus({ step: 'refused', ...errorText, recovery });
  };

  /** Shows `error`, and resolves its tracks if the athlete then chooses Recover. */
  const offerRecovery = (
    error: TrackFileError,
    signal: AbortSignal,
  ): Promise<ImportedTrack[] | null> =>
    new Promise((resolve) => {
      const tracks = error.recoverableTracks;
      signal.addEventListener('abort', () => resolve(null));
      refuseFile(describeTrackFileError(error), { tracks, onRecover: () => resolve(tracks) });
    });

  /** The editor asks first if it has changes. If the athlete stays, the files go with `signal`. */
  const openImport = (files: ImportFiles, signal: AbortSignal): void => {
    signal.addEventListener('abort', () => {
      const isOpen = navigation.getState().routes.some(({ name }) => name === 'Import');
      if (!isOpen) void batchRunner.releaseBatchId(files.batchId);
    });
    navigation.replace('Import', files);
  };

  /** Resolves null when `file` is not for the editor. */
  const readTracks = async (
    file: TrackFile,
    isOpenedByApp: boolean,
    signal: AbortSignal,
  ): Promise<ImportedTrack[] | null> => {
    const fileName = getDisplayName(file.name);
    const showProgress = (fraction: number): void => {
      if (!signal.aborted) setStatus({ step: 'reading', fileName, fraction });
    };
    const services = { batchFiles, yieldControl: createAbortableYield(yieldControl, signal) };
    const batchId = batchRunner.reserveBatchId();
    let importFiles: ImportFiles | undefined;
    try {
      showProgress(0);
      const { tracks, keepFile } = await readPickedFile(
        file,
        batchId,
        services,
        throttleProgress(showProgress),
      );
      const timedCount = tracks?.filter(({ timing }) => timing !== 'absent').length ?? 0;
      if (tracks && !(isOpenedByApp && timedCount > 1)) return tracks;
      if (!leadsToImport) {
        refuseFile(ARCHIVE_FAILURE);
        return null;
      }
      importFiles = await keepFile();
      setStatus({ step: 'idle' });
      openImport(importFiles, signal);
      return null;
    } finally {
      await file.dispose();
      if (!importFiles) await batchRunner.releaseBatchId(batchId);
    }
  };

  const readFile = async (fileUri?: string): Promise<ImportedFile | null> => {
    resetStatus();
    const signal = createSignal();
    const recoverTracks = (error: unknown): Promise<ImportedTrack[] | null> => {
      const isRecoverable = error instanceof TrackFileError && error.recoverableTracks.length > 0;
      return isRecoverable && !signal.aborted
        ? offerRecovery(error, signal)
        : Promise.reject(error);
    };
    try {
      // Copying a large archive takes a while.
      if (fileUri) setStatus({ step: 'reading', fileName: 'Opening…', fraction: 0 });
      const file = await (fileUri ? trackFiles.openFile(fileUri) : trackFiles.pickFile());
      if (!file) return null;
      const tracks = await readTracks(file, Boolean(fileUri), signal).catch(recoverTracks);
      if (!tracks) return null;
      setStatus({ step: 'idle' });
      return { fileName: getDisplayName(file.name), tracks };
    } catch (error) {
      if (!signal.aborted) refuseFile(describeImportError(error, format));
      return null;
    }
  };

  return { status, readFile, refuseFile, resetStatus };
}
