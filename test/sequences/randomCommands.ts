import { createTrimCommand, type DraftCommand } from '@/editor/commands/command';
import type { DraftWorkout } from '@/editor/draft/draft';
import { createReplay } from '@/editor/history/replay';
import { planFinish } from '@/editor/routeRepair/planFinish';
import { planSection } from '@/editor/routeRepair/planSection';
import { createImportOptions } from '@/editor/trackImport/importOptions';
import { hasMinDuration } from '@/presentation/repair/cutPoints';
import { canRedrawRoute } from '@/presentation/repair/toolAvailability';
import { offsetCoordinate } from '@/utils/geo';
import { clampValue, interpolateValue, selectEvenly } from '@/utils/math';
import { completeTask } from '@/utils/task';
import { CLEAN_UP_KINDS } from '@/workout/edits/cleanUpWorkout';
import { getJoinError } from '@/workout/edits/joinCandidates';
import { getOutsideDataMs } from '@/workout/edits/outsideData';
import { getSplitRanges } from '@/workout/edits/splitWorkout';
import {
  METRIC_DEFINITIONS,
  SERIES_METRIC_KINDS,
  TOTAL_METRIC_KINDS,
} from '@/workout/model/metrics';
import type { WorkoutContent } from '@/workout/model/workout';
import { getPositionAtTime } from '@/workout/route/routeSlices';
import { getMeanRate } from '@/workout/series/seriesStats';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isKindEditable } from '@/workout/store/metricAvailability';
import type { RandomSource } from '@dev/sampleData/random';
import { addGpsSpikes } from '@dev/sampleData/recordingFaults';
import { createSeedContent } from '@dev/sampleData/workoutSeed';
import { buildSourceSeed, convertToTrack } from '../builders/sourceWorkouts';
import { buildRecord } from '../builders/workouts';
import {
  createCombineCommand,
  createLapsCommand,
  createLengthsCommand,
} from './combineAndLapCommands';
import { pickItem } from './pickItem';

type CommandFactory = (
  draft: DraftWorkout,
  getRandom: RandomSource,
  capabilities: StoreCapabilities,
) => DraftCommand | null;

/** Returns another recording near `startMs`, with GPS spikes in one of two. */
function createOtherRun(startMs: number, getRandom: RandomSource) {
  const overrides = { startMs: Math.round(startMs), seed: Math.floor(getRandom(0, 100)) };
  const content = createSeedContent(
    buildSourceSeed('watch', Math.round(getRandom(15, 25)) / 10, overrides),
  );
  return getRandom(0, 1) < 0.5 ? content : { ...addGpsSpikes(content), laps: [] };
}

function pickEditableKind(
  kinds,
  { activityType }: WorkoutContent,
  getRandom: RandomSource,
  capabilities: StoreCapabilities,
) {
  return pickItem(
    kinds.filter((kind) => isKindEditable(kind, activityType, capabilities)),
    getRandom,
  );
}

function pickNearbyPosition({ route }: WorkoutContent, timeMs: number, getRandom: RandomSource) {
  return offsetCoordinate(
    getPositionAtTime(route, timeMs),
    getRandom(-300, 300),
    getRandom(-300, 300),
  );
}

const ACTIVITY_CHOICES = [
  'running',
  'walking',
  'cycling',
  'treadmillRunning',
  'poolSwimming',
  'tennis',
] as const;
const SECTION_METHODS = ['straight', 'draw', 'course', 'pause'] as const;
const RESIZE_MODES = ['keep', 'cut', 'fit'] as const;

/** Each returns a command that the editor could give for the draft, or null if there is none. */
export const COMMAND_FACTORIES: Record<DraftCommand['type'], CommandFactory> = {
  activity: (_, getRandom) => ({
    type: 'activity',
    activityType: pickItem(ACTIVITY_CHOICES, getRandom),
  }),
  start: ({ content }, getRandom) => ({
    type: 'start',
    startMs: content.startMs - Math.round(getRandom(1, 600)) * 60_000,
  }),
  timeZone: (_, getRandom) => ({
    type: 'timeZone',
    timeZone: pickItem(['Asia/Tokyo', 'America/Denver'], getRandom),
  }),
  effort: (_, getRandom) => ({ type: 'effort', effortScore: Math.round(getRandom(1, 10)) }),
  end: (_, getRandom) => ({
    type: 'end',
    elapsedMs: Math.round(getRandom(200, 1200)) * 1000,
    mode: pickItem(RESIZE_MODES, getRandom),
  }),
  duration: (_, getRandom) => ({
    type: 'duration',
    activeMs: Math.round(getRandom(200, 1200)) * 1000,
    mode: pickItem(RESIZE_MODES, getRandom),
  }),
  pace: ({ content }, getRandom) => {
    const speed = getMeanRate(content.totals.distance, content, 1000);
    return speed ? { type: 'pace', speed: speed * getRandom(0.7, 1.3), mode: 'fit' } : null;
  },
  total: ({ content }, getRandom, capabilities) => {
    const kind = pickEditableKind(TOTAL_METRIC_KINDS, content, getRandom, capabilities);
    const total = Math.ceil((content.totals[kind] || 500) * getRandom(0.7, 1.3));
    return {
      type: 'total',
      kind,
      total: getRandom(0, 1) < 0.15 ? null : total,
      activityType: content.activityType,
    };
  },
  stats: ({ content, recordedStats }, getRandom, capabilities) => {
    const kind = pickEditableKind(SERIES_METRIC_KINDS, content, getRandom, capabilities);
    const { avg, max } = recordedStats[kind] ?? {
      avg: METRIC_DEFINITIONS[kind].max / 2,
      max: METRIC_DEFINITIONS[kind].max * 0.7,
    };
    const isAveragePace = kind === 'speed' && content.totals.distance;
    const stats = isAveragePace
      ? { max: max * 1.05 }
      : { avg: avg * getRandom(0.9, 1), max: max * getRandom(1, 1.1) };
    return {
      type: 'stats',
      kind,
      stats,
      isRecordingRemoved: getRandom(0, 1) < 0.2,
      activityType: content.activityType,
    };
  },
  trim: ({ content }, getRandom) => {
    const [startMs, endMs] = [getRandom(0, 0.3), getRandom(0.6, 1)].map((fraction) =>
      Math.round(interpolateValue(content.startMs, content.endMs, fraction)),
    );
    return hasMinDuration({ startMs, endMs }, content.pauses)
      ? createTrimCommand(content, { startMs, endMs })
      : null;
  },
  split: ({ content, secondPart }, getRandom) => {
    const elapsedMs = content.endMs - content.startMs;
    const offsetMs = Math.round(elapsedMs * getRandom(0.3, 0.7));
    if (
      secondPart ||
      !getSplitRanges(content, content.startMs + offsetMs).every((range) =>
        hasMinDuration(range, content.pauses),
      )
    )
      return null;
    return {
      type: 'split',
      elapsedMs,
      offsetMs,
      activityTypes: [content.activityType, content.activityType],
      firstTotals: {},
    };
  },
  join: ({ content, secondPart }, getRandom) => {
    const record = buildRecord(
      createOtherRun(content.endMs + getRandom(-30_000, 300_000), getRandom),
    );
    return secondPart || getJoinError(content, record.content)
      ? null
      : { type: 'join', record, activityType: content.activityType };
  },
  fixSection: (draft, getRandom) => {
    const { content } = draft;
    if (content.route.length < 2 || !canRedrawRoute(draft)) return null;
    const [startMs, endMs] = [getRandom(-0.2, 0.4), getRandom(0.5, 1.2)].map((fraction) =>
      Math.round(interpolateValue(content.startMs, content.endMs, clampValue(fraction, 0, 1))),
    );
    const input = {
      range: { startMs, endMs },
      method: pickItem(SECTION_METHODS, getRandom),
      drawnPoints: [pickNearbyPosition(content, (startMs + endMs) / 2, getRandom)],
      course: {
        name: 'course.gpx',
        tracks: [{ ...content, route: selectEvenly(content.route, 30) }],
      },
      isPauseRemoved: getRandom(0, 1) < 0.5,
    };
    return completeTask(planSection(content, input)).command ?? null;
  },
  finishRoute: (draft, getRandom) => {
    const { content } = draft;
    if (content.route.length < 2 || !canRedrawRoute(draft)) return null;
    const edge = pickItem(['start', 'end'] as const, getRandom);
    const waypoints = [pickNearbyPosition(content, content[`${edge}Ms`], getRandom)];
    return (
      completeTask(planFinish(content, { edge, waypoints, typedMs: null }, Infinity)).command ??
      null
    );
  },
  cleanUp: () => ({ type: 'cleanUp', kinds: CLEAN_UP_KINDS }),
  combine: createCombineCommand,
  laps: createLapsCommand,
  lengths: createLengthsCommand,
  extend: ({ content }) => (getOutsideDataMs(content) > 0 ? { type: 'extend' } : null),
  import: (draft, getRandom, capabilities) => {
    const offsetMs = pickItem([0, 20_000, -200_000, -86_400_000], getRandom);
    const track = convertToTrack(createOtherRun(draft.content.startMs + offsetMs, getRandom));
    const options = completeTask(
      createImportOptions(
        track,
        draft.content.activityType,
        createReplay(draft, capabilities),
        capabilities,
      ),
    );
    const acceptedKeys =
      getRandom(0, 1) < 0.5
        ? options.defaultKeys
        : options.keys.filter(() => getRandom(0, 1) < 0.5);
    return {
      type: 'import',
      track,
      acceptedKeys,
      startMs: track.startMs,
      isRecordingKept: getRandom(0, 1) < 0.5,
    };
  },
  altitudes: ({ content: { route } }) =>
    route.length > 1
      ? {
          type: 'altitudes',
          route: route.map((point, index) => ({ ...point, altM: 400 + index / 4 })),
        }
      : null,
  removeRoute: ({ content }) => (content.route.length > 0 ? { type: 'removeRoute' } : null),
};
