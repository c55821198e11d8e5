import { forEachBatch } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import { toWallClockMs } from '@/utils/timeZone';
import { PRIMARY_SERIES_KINDS } from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { buildExportRows, type RowFormat } from '../export/buildExportRows';
import { summarizeLaps } from '../export/summarizeLaps';
import type { ExportOutput, TrackWriter } from '../export/trackWriter';
import { EXPORT_CREATOR } from '../extension/extensionFormat';
import { writeExtension } from '../extension/writeExtension';
import { countPoints, type Points } from '../points';
import { MIN_REAL_TIME_MS } from '../track';
import { encodeMessages, writeFitFile } from './fitEncoding';
import {
  ACTIVITY_FILE_TYPE,
  EVENT_TYPES,
  EVENTS,
  FIT_PROFILE,
  fromFitTime,
  toFitTime,
  type FitMessageSpec,
  type FitValues,
} from './fitProfile';
import { readActivityName } from './fitSummary';
import {
  encodeRecordDefinition,
  EXTENSION_DEFINITION,
  listRecordFields,
  packExtensionText,
  packRecords,
} from './packMessages';
import { buildSummaryMessages } from './summaryMessages';
/** The profile's number for a maker without one of its own. */
const DEVELOPMENT_MANUFACTURER = 255;
const RECORD_BATCH_SIZE = 500;
const MESSAGE_BATCH_SIZE = 20;

const RECORD_SPECS = FIT_PROFILE.record.fields;
const ROW_FORMAT: RowFormat = {
  scales: {
    ...Object.fromEntries(PRIMARY_SERIES_KINDS.map((kind) => [kind, RECORD_SPECS[kind].scale])),
    cadence: RECORD_SPECS.fractionalCadence.scale,
  },
  isPositionRequired: false,
  hasWholeSeconds: true,
  hasRoundedPositions: true,
};

function encodeFileId({ startMs }: WorkoutContent): Uint8Array {
  return encodeMessages(FIT_PROFILE.fileId, [
    {
      type: ACTIVITY_FILE_TYPE,
      manufacturer: DEVELOPMENT_MANUFACTURER,
      product: 0,
      serialNumber: 1,
      timeCreated: toFitTime(startMs),
      productName: EXPORT_CREATOR,
    },
  ]);
}

function encodeTimerEvent(timeMs: number, eventType: number): Uint8Array {
  return encodeMessages(FIT_PROFILE.event, [
    { timestamp: toFitTime(timeMs), event: EVENTS.timer, eventType },
  ]);
}

function encodeActivity(content: WorkoutContent): Uint8Array {
  const { startMs, endMs, timeZone } = content;
  return encodeMessages(FIT_PROFILE.activity, [
    {
      timestamp: toFitTime(endMs),
      timerMs: getActiveMs(content),
      sessionCount: 1,
      event: EVENTS.activity,
      eventType: EVENT_TYPES.stop,
      localTimestamp: toFitTime(toWallClockMs(startMs, timeZone) + endMs - startMs),
    },
  ]);
}

/** Returns the records, with a timer event at each end of the workout and of its pauses. */
function* encodeRecording(
  content: WorkoutContent,
  points: Points,
  output: ExportOutput,
): Task<Uint8Array[]> {
  const fields = listRecordFields(points);
  const parts = [
    encodeTimerEvent(content.startMs, EVENT_TYPES.start),
    encodeRecordDefinition(fields),
  ];
  function* addRecords(segmentIndex: number): Task<void> {
    const startIndex = findFirstIndex(points.segmentIndex, (index) => index >= segmentIndex);
    const endIndex = findFirstIndex(points.segmentIndex, (index) => index > segmentIndex);
    const addBatch = (fromOffset: number, toOffset: number): void => {
      parts.push(packRecords(fields, startIndex + fromOffset, startIndex + toOffset));
      output.reportProgress((startIndex + toOffset) / countPoints(points));
    };
    yield* forEachBatch(endIndex - startIndex, addBatch, RECORD_BATCH_SIZE);
  }
  yield* addRecords(0);
  for (const [index, pause] of content.pauses.entries()) {
    parts.push(encodeTimerEvent(pause.startMs, EVENT_TYPES.stopAll));
    yield* addRecords(2 * index + 1);
    parts.push(encodeTimerEvent(pause.endMs, EVENT_TYPES.start));
    yield* addRecords(2 * index + 2);
  }
  parts.push(encodeTimerEvent(content.endMs, EVENT_TYPES.stopAll));
  return parts;
}

/** Writes an activity file with one session. Its header states its size, so it is built in memory. */
export const FIT_WRITER: TrackWriter = {
  findError({ timing = 'real', startMs }) {
    if (timing === 'absent') return 'noTimes';
    return startMs < (timing === 'real' ? MIN_REAL_TIME_MS : fromFitTime(0))
      ? 'dateTooEarly'
      : null;
  },

  *writeFile(content, output) {
    const rows = yield* buildExportRows(content, ROW_FORMAT);
    const summary = yield* buildSummaryMessages(
      content,
      yield* summarizeLaps(content, rows.distance),
    );
    const parts = [encodeFileId(content)].concat(
      yield* encodeRecording(content, rows.points, output),
    );
    const addMessages = <Spec extends FitMessageSpec>(
      spec: Spec,
      messages: FitValues<Spec>[],
    ): Task<void> =>
      forEachBatch(
        messages.length,
        (startIndex, endIndex) =>
          parts.push(encodeMessages(spec, messages.slice(startIndex, endIndex))),
        MESSAGE_BATCH_SIZE,
      );

    parts.push(EXTENSION_DEFINITION);
    const sportName = readActivityName(summary.session) ?? '';
    yield* writeExtension(content, rows, sportName, (text) => parts.push(packExtensionText(text)));
    yield* addMessages(FIT_PROFILE.length, summary.lengths);
    yield* addMessages(FIT_PROFILE.lap, summary.laps);
    yield* addMessages(FIT_PROFILE.session, [summary.session]);
    parts.push(encodeActivity(content));
    yield* writeFitFile(parts, output.write);
  },
};
