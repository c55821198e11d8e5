import type { Task } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import type { TrackTiming } from '../track';

/** A stored workout has no `timing`, since its times are real. A track from a file can have another. */
export type ExportContent = WorkoutContent & { timing?: TrackTiming };

/** Why a format cannot hold a workout. */
export type ExportErrorCode = 'noRoute' | 'noTimes' | 'dateTooEarly' | 'tooLarge';

export interface ExportOutput {
  /** Appends to the file. Text is encoded as UTF-8. */
  write(chunk: string | Uint8Array): void;
  reportProgress(fraction: number): void;
}

/** Writes one format. */
export interface TrackWriter {
  findError(content: ExportContent): ExportErrorCode | null;
  writeFile(content: ExportContent, output: ExportOutput): Task<void>;
}
