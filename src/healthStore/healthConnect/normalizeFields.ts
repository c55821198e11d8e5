import type { Task } from '@/utils/task';
import { isLeg, type WorkoutLap } from '@/workout/model/laps';
import type { DeviceInfo, WorkoutContent } from '@/workout/model/workout';
import type { NormalizedWorkout, StoreLoss } from '@/workout/store/storeLoss';
import { buildIntervals, getSegmentType } from './buildIntervals';
import { toExerciseType } from './exerciseTypes';
import { DEVICE_TYPE, RECORDING_METHOD } from './library';
import { parseIntervals } from './parseIntervals';
import { SEGMENT_TYPE } from './segmentTypes';
import type { SessionPassthrough } from './sessionMapping';

/** A file names its device and not the type. Health Connect has no type for a cycling computer. */
const WATCH_MODEL_PATTERN =
  /watch|forerunner|\bfr\d|f[eē]nix|epix|enduro|instinct|venu|v[ií]voactive|vantage|grit x|ambit|apex|vertix|\bpace/i;

function removeDeviceName(device: DeviceInfo | null): DeviceInfo | null {
  return device?.model || device?.manufacturer ? { ...device, name: null } : null;
}

/** Health Connect requires a recording method. A copy keeps that of its original. */
function buildOriginFields({ route, series, device }: WorkoutContent): SessionPassthrough {
  const isRecorded =
    device !== null || route.length > 0 || Object.values(series).some(({ isManual }) => !isManual);
  if (!isRecorded) {
    return { recordingMethod: RECORDING_METHOD.manualEntry, deviceType: DEVICE_TYPE.phone };
  }
  const origin = { recordingMethod: RECORDING_METHOD.activelyRecorded };
  const isWatch = WATCH_MODEL_PATTERN.test(device?.model ?? '');
  return isWatch ? { ...origin, deviceType: DEVICE_TYPE.watch } : origin;
}

/** Resting energy is stored as the difference between total and active calories. */
function removeUnpairedRestingEnergy(content: WorkoutContent): WorkoutContent {
  if (content.series.energy && !content.passthrough.isTotalEnergy) return content;
  const series = { ...content.series };
  const totals = { ...content.totals };
  delete series.restingEnergy;
  delete totals.restingEnergy;
  return { ...content, series, totals };
}

function findLapLosses(content: WorkoutContent): StoreLoss[] {
  const isExerciseLost = (lap: WorkoutLap): boolean =>
    !isLeg(lap) &&
    Boolean(lap.passthrough?.segmentType) &&
    getSegmentType(lap, content) === SEGMENT_TYPE.unknown;
  const losses: StoreLoss[] = [];
  if (content.laps.some(({ kind }) => kind === 'marker')) losses.push({ type: 'markers' });
  if (content.laps.some(isExerciseLost)) losses.push({ type: 'setExercises' });
  return losses;
}

export function* normalizeFields(requested: WorkoutContent): Task<NormalizedWorkout> {
  const intervals = buildIntervals(requested);
  yield;
  const passthrough: SessionPassthrough = {
    ...buildOriginFields(requested),
    ...requested.passthrough,
  };
  if (intervals.exerciseType === toExerciseType(requested.activityType)) {
    delete passthrough.exerciseType;
  }
  const content = {
    ...removeUnpairedRestingEnergy(requested),
    ...parseIntervals(intervals),
    device: removeDeviceName(requested.device),
    passthrough,
  };
  return { content, losses: findLapLosses(requested) };
}
