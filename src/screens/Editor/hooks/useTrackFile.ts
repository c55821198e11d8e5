import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { importTrackFile } from '@/formats/importTrackFile';
import type { ImportedTrack } from '@/formats/track';
import { TrackFileError } from '@/formats/trackFileError';
import { describeTrackFileError } from '@/presentation/files/trackFileTexts';
import { createAbortableYield } from '@/utils/task';

const PROGRESS_INTERVAL_MS = 100;

const OPEN_FAILURE = {
  title: 'This file didn’t open.',
  message: 'If it’s in cloud storage or an email, save it to your phone and try again.',
};

interface ErrorText {
  title: string;
  message: string;
}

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

export function useTrackFile(): TrackFileControls {
  const { trackFiles, haptics, getNowMs, yieldControl } = useServices();
  const [status, setStatus] = useState<TrackFileStatus>({ step: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const resetStatus = (): void => {
    controllerRef.current?.abort();
    setStatus({ step: 'idle' });
  };

  const refuseFile = (errorText: ErrorText, recovery?: Recovery): void => {
    haptics.playError();
    setStatus({ step: 'refused', ...errorText, recovery });
  };

  const createProgressHandler = (fileName: string): ((fraction: number) => void) => {
    let renderedAtMs = -Infinity;
    return (fraction) => {
      if (getNowMs() - renderedAtMs < PROGRESS_INTERVAL_MS) return;
      renderedAtMs = getNowMs();
      setStatus((current) =>
        current.step === 'reading' ? { step: 'reading', fileName, fraction } : current,
      );
    };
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

  const readFile = async (fileUri?: string): Promise<ImportedFile | null> => {
    resetStatus();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const recoverTracks = (error: unknown): Promise<ImportedTrack[] | null> => {
      const isRecoverable = error instanceof TrackFileError && error.recoverableTracks.length > 0;
      return isRecoverable && !signal.aborted
        ? offerRecovery(error, signal)
        : Promise.reject(error);
    };
    try {
      const file = await (fileUri ? trackFiles.openFile(fileUri) : trackFiles.pickFile());
      if (!file) return null;
      setStatus({ step: 'reading', fileName: file.name, fraction: 0 });
      const tracks = await importTrackFile(
        file,
        createProgressHandler(file.name),
        createAbortableYield(yieldControl, signal),
      ).catch(recoverTracks);
      if (!tracks) return null;
      setStatus({ step: 'idle' });
      return { fileName: file.name, tracks };
    } catch (error) {
      if (signal.aborted) return null;
      refuseFile(error instanceof TrackFileError ? describeTrackFileError(error) : OPEN_FAILURE);
      return null;
    }
  };

  return { status, readFile, refuseFile, resetStatus };
}
