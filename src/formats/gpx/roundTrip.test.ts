import fc from 'fast-check';
import { skipYield } from '@/utils/task';
import { mergeRanges } from '@/utils/timeRanges';
import { ACTIVITY_TYPES } from '@/workout/model/activities';
import type { SeriesByKind } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import { createMemoryTrackFile } from '@dev/fakes/memoryTrackFile';
import { exportGpxText } from '@test/builders/exports';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecordedRun,
  buildSeries,
  START_MS,
} from '@test/builders/workouts';
import { readTrackFile } from '../readTrackFile';
import type { ImportedTrack } from '../track';

const SENSOR_KINDS = ['heartRate', 'cadence', 'power'] as const;

/** A null sensor value is a dropout. A pause starts after its point, and can cover later ones. */
const steps = fc.record({
  intervalMs: fc.integer({ min: 1, max: 200_000 }),
  latOffset: fc.integer({ min: -1e7, max: 1e7 }).map((value) => value / 3e8),
  lonOffset: fc.integer({ min: -1e7, max: 1e7 }).map((value) => value / 3e8),
  altM: fc.option(fc.integer({ min: -3000, max: 60_000 }).map((value) => value / 7)),
  heartRate: fc.option(fc.integer({ min: 25, max: 250 })),
  cadence: fc.option(fc.integer({ min: 0, max: 250 })),
  power: fc.option(fc.integer({ min: 0, max: 2500 })),
  pause: fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    fc.record({ delayMs: fc.nat(2000), durationMs: fc.integer({ min: 1, max: 400_000 }) }),
  ),
});

const workouts = fc
  .record({
    activityType: fc.constantFrom('running', 'walking', 'cycling'),
    origin: fc.constantFrom({ lat: 51.48, lon: 0 }, { lat: -33.86, lon: 151.21 }),
    stepList: fc.array(steps, { minLength: 2, maxLength: 120, size: 'max' }),
  })
  .map(({ activityType, origin, stepList }): WorkoutContent => {
    let endMs = START_MS;
    const timedSteps = stepList.map((step) => ({ ...step, timeMs: (endMs += step.intervalMs) }));
    const route = timedSteps.map(({ latOffset, lonOffset, altM, timeMs }) => ({
      lat: origin.lat + latOffset,
      lon: origin.lon + lonOffset,
      altM,
      timeMs,
      hAcc: null,
    }));
    const pauses = timedSteps.flatMap(({ timeMs, pause }) => {
      if (!pause) return [];
      const startMs = timeMs + pause.delayMs;
      return { startMs, endMs: startMs + pause.durationMs };
    });
    const series: SeriesByKind = {};
    for (const kind of SENSOR_KINDS) {
      const samples = timedSteps.flatMap(({ timeMs, [kind]: value }) =>
        value === null ? [] : { startMs: timeMs, endMs: timeMs, value },
      );
      if (samples.length > 0) series[kind] = buildSeries(kind, samples);
    }
    const innerPauses = mergeRanges(pauses.filter((pause) => pause.endMs <= endMs));
    return buildContent({ activityType, endMs, route, series, pauses: innerPauses });
  });

async function exportAndImport(content: WorkoutContent) {
  const file = createMemoryTrackFile('export.gpx', await exportGpxText(content));
  const [track] = await readTrackFile(file.readChunks(), skipYield);
  return track;
}

function assertRoundTrip(compare: (track: ImportedTrack, content: WorkoutContent) => void) {
  const property = fc.asyncProperty(workouts, async (content) =>
    compare(await exportAndImport(content), content),
  );
  return fc.assert(property, { seed: 11, numRuns: 40 });
}

describe('exporting and importing a GPX file', () => {
  it('keeps every position, time and altitude', () =>
    assertRoundTrip((track, content) => expect(track.route).toEqual(content.route)));

  it('keeps every pause', () =>
    assertRoundTrip((track, content) => expect(track.pauses).toEqual(content.pauses)));

  it.each(['heartRate', 'power'] as const)('keeps the %s at each point', (kind) =>
    assertRoundTrip((track, content) => expect(track.series[kind]).toEqual(content.series[kind])),
  );

  it('keeps the cadence at each point within 1 per minute', () =>
    assertRoundTrip((track, content) => {
      const [samples, expectedSamples] = [track, content].map(
        ({ series }) => series.cadence?.samples ?? [],
      );
      expect(samples.map(({ startMs }) => startMs)).toEqual(
        expectedSamples.map(({ startMs }) => startMs),
      );
      const errors = samples.map(({ value }, index) =>
        Math.abs(value - expectedSamples[index].value),
      );
      expect(Math.max(...errors)).toBeLessThanOrEqual(1);
    }));

  it('keeps a pause that covers the last points, up to the last point', async () => {
    const route = [0, 10, 20, 30].map((offsetSec) => buildPoint(offsetSec, offsetSec));

    const track = await exportAndImport(buildContent({ route, pauses: [buildRange(15, 60)] }));

    expect(track.pauses).toEqual([buildRange(15, 30)]);
  });

  it.each(ACTIVITY_TYPES.filter((type) => type !== 'other'))(
    'keeps the activity %s',
    async (activityType) => {
      const track = await exportAndImport(buildRecordedRun({ activityType }));

      expect(track.activityType).toBe(activityType);
    },
  );
});
