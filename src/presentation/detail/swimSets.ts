import { millisecondsInSecond } from 'date-fns/constants';
import type { DisplayFormat } from '@/types/settings';
import type { TimeRange } from '@/types/time';
import { filterInBatches, mapInBatches } from '@/utils/batches';
import { sumBy } from '@/utils/collections';
import { mergeSorted } from '@/utils/mergeSorted';
import { formatElapsedTime } from '@/utils/numberFormat';
import type { Task } from '@/utils/task';
import { compareRanges, subtractRanges } from '@/utils/timeRanges';
import { isPoolLength, selectLengths, type SwimStroke } from '@/workout/model/laps';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import {
  getCommonStroke,
  listLengthsBySet,
  measurePoolLength,
  sumDistances,
} from '@/workout/pool/poolLengths';
import { POOL_LENGTH_RANGE_M } from '@/workout/pool/poolUnits';
import { getAmountInRange } from '@/workout/series/curve';
import { createTotalCurve } from '@/workout/series/totalCurve';
import {
  formatMetric,
  formatPaceOrSpeed,
  joinMeasurement,
  type Measurement,
} from '../format/metricFormat';
import { formatPoolLength, getPoolFormat, STROKE_LABELS } from '../format/poolFormat';
import { formatCount, joinWithDots } from '../format/textFormat';
import { measureSegments, type WorkoutSegment } from './segments';

/** A shorter time between two sets comes from rounded times. */
const MIN_REST_SEC = 2;

export interface SwimSetRow {
  /** "200 m freestyle". */
  title: string;
  /** "8 lengths · 134 bpm". */
  details: string;
  time: string;
  pace: string;
  /** The rest that follows the set. */
  restTime: string | null;
}

/** A pool swim in the unit of its pool. */
export interface SwimSummary {
  format: DisplayFormat;
  poolLength: Measurement | null;
  lengthCount: number;
  distance: Measurement;
  /** Over the workout's active time, rests included. */
  pace: Measurement | null;
  paceWithoutRests: Measurement | null;
  restSec: number;
  /** The time outside the sets. Empty without sets. */
  rests: readonly TimeRange[];
  /** Empty for a swim that recorded neither lengths nor rests. */
  sets: readonly SwimSetRow[];
}

interface SwimSet extends TimeRange {
  distanceM: number;
  lengthCount: number;
  stroke: SwimStroke | null;
}

/** A lap without lengths, such as a logged drill, is a set too. */
function* listSets(content: WorkoutContent): Task<SwimSet[]> {
  const allLengths = content.laps.filter(isPoolLength);
  if (allLengths.length === 0 && !content.laps.some(({ kind }) => kind === 'rest')) return [];
  const curve = yield* createTotalCurve(content, 'distance');
  const lapSets = (yield* filterInBatches(
    content.laps,
    (lap) => lap.kind === 'lap' && selectLengths(allLengths, lap).length === 0,
  ))
    .map((lap) => ({
      ...lap,
      distanceM: lap.distanceM ?? getAmountInRange(curve, lap),
      lengthCount: 0,
    }))
    .filter(({ distanceM }) => distanceM >= POOL_LENGTH_RANGE_M.min);
  const lengthSets = yield* mapInBatches(yield* listLengthsBySet(content), (lengths) => ({
    startMs: lengths[0].startMs,
    endMs: lengths[lengths.length - 1].endMs,
    distanceM: sumDistances(lengths),
    lengthCount: lengths.length,
    stroke: getCommonStroke(lengths),
  }));
  return yield* mergeSorted<SwimSet>(lengthSets, lapSets, compareRanges);
}

function describeSet(
  { lengthCount, stroke }: SwimSet,
  { distance, heartRate, activeSec, pace }: WorkoutSegment,
  restSec: number,
  format: DisplayFormat,
): SwimSetRow {
  const titleWords = [
    distance && joinMeasurement(distance),
    stroke && STROKE_LABELS[stroke].toLowerCase(),
  ];
  return {
    title: titleWords.filter(Boolean).join(' '),
    details: joinWithDots([
      lengthCount > 0 && formatCount(lengthCount, 'length', format),
      heartRate && joinMeasurement(heartRate),
    ]),
    time: formatElapsedTime(activeSec),
    pace: pace ? joinMeasurement(pace) : '',
    restTime: restSec >= MIN_REST_SEC ? formatElapsedTime(restSec) : null,
  };
}

export function* describeSwim(
  content: WorkoutContent,
  settingsFormat: DisplayFormat,
): Task<SwimSummary> {
  const { activityType, pauses, totals } = content;
  const poolLengthM = yield* measurePoolLength(content);
  const format = getPoolFormat(poolLengthM, settingsFormat);
  const getActiveSec = (startMs: number, endMs: number): number =>
    getActiveMs({ startMs, endMs, pauses }) / millisecondsInSecond;

  const sets = yield* listSets(content);
  const segments = yield* measureSegments(
    sets.map((set) => ({ ...set, label: '' })),
    content,
    format,
  );
  const rows: SwimSetRow[] = [];
  for (const [index, set] of sets.entries()) {
    const restSec = getActiveSec(set.endMs, sets.at(index + 1)?.startMs ?? set.endMs);
    rows.push(describeSet(set, segments[index], restSec, format));
    yield;
  }
  const activeSec = getActiveSec(content.startMs, content.endMs);
  const swimSec = sumBy(segments, (segment) => segment.activeSec);
  return {
    format,
    poolLength: poolLengthM ? formatPoolLength(poolLengthM, format) : null,
    lengthCount: sumBy(sets, (set) => set.lengthCount),
    distance: formatMetric('distance', totals.distance ?? 0, activityType, format),
    pace: formatPaceOrSpeed(totals.distance, activeSec, activityType, format),
    paceWithoutRests: formatPaceOrSpeed(sumDistances(sets), swimSec, activityType, format),
    restSec: activeSec - swimSec,
    rests: sets.length > 0 ? subtractRanges(content, sets) : [],
    sets: rows,
  };
}
