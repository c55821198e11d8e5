import { getDistanceM } from '@/utils/geo';
import { setEntry } from '@/utils/setEntry';
import { containsRange, subtractRanges } from '@/utils/timeRanges';
import type { MetricSample, SampledMetricKind } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { sliceRoute } from '@/workout/route/routeSlices';
import { setSamples } from '@/workout/series/contentSeries';
import { movePoint, sumTotals } from './idleRecording';
import { SAMPLE_INTERVAL_SEC } from './planTimeline';

type ValuesByIndex = Record<number, number | undefined>;

const SPIKE_OFFSETS_M: ValuesByIndex = { 130: 340, 310: 260, 311: 270, 480: 390, 690: 280 };
const HEART_RATE_FAULTS: ValuesByIndex = {
  260: 214,
  261: 221,
  262: 217,
  700: 208,
  980: 48,
  981: 46,
};
const POWER_FAULTS: ValuesByIndex = { 410: 1980, 850: 0, 851: 0, 852: 0, 1120: 2240 };

function replaceValues(
  content: WorkoutContent,
  kind: SampledMetricKind,
  getValue: (index: number) => number | undefined,
): WorkoutContent {
  const samples = (content.series[kind]?.samples ?? []).map((sample, index): MetricSample => ({
    ...sample,
    value: getValue(index) ?? sample.value,
  }));
  return setSamples(content, kind, samples);
}

/** Moves a few points off course. */
export function addGpsSpikes(content: WorkoutContent): WorkoutContent {
  const route = content.route.map((point, index) =>
    movePoint(point, SPIKE_OFFSETS_M[index] ?? 0, (2 * Math.PI * index) / content.route.length),
  );
  return recordAlongRoute(content, route);
}

/** Replaces the route point for point. Distance and speed follow, as in an app that filters nothing. */
export function recordAlongRoute(content: WorkoutContent, route: RoutePoint[]): WorkoutContent {
  const getStepM = (index: number): number => getDistanceM(route[index], route[index + 1]);
  const withDistance = sumTotals(replaceValues({ ...content, route }, 'distance', getStepM));
  return replaceValues(withDistance, 'speed', (index) => getStepM(index) / SAMPLE_INTERVAL_SEC);
}

export function addSensorFaults(content: WorkoutContent): WorkoutContent {
  const withHeartRate = replaceValues(content, 'heartRate', (index) => HEART_RATE_FAULTS[index]);
  return replaceValues(withHeartRate, 'power', (index) => POWER_FAULTS[index]);
}

export function removeElevationGain(content: WorkoutContent): WorkoutContent {
  return {
    ...content,
    totals: setEntry(content.totals, 'elevation', null),
    series: setEntry(content.series, 'elevation', null),
  };
}

export function removeAltitudes(content: WorkoutContent): WorkoutContent {
  const route = content.route.map((point) => ({ ...point, altM: null }));
  return removeElevationGain({ ...content, route });
}

/** Returns each stretch between the pauses of `content` as a workout of its own. */
export function separateAtPauses(content: WorkoutContent): WorkoutContent[] {
  return subtractRanges(content, content.pauses).map((range) => {
    let { series } = content;
    for (const { kind, samples } of Object.values(content.series)) {
      const keptSamples = samples.filter((sample) => containsRange(range, sample));
      series = setSamples({ ...content, series }, kind, keptSamples).series;
    }
    const route = sliceRoute(content.route, range);
    return sumTotals({ ...content, ...range, pauses: [], series, route });
  });
}
