import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import type { TrackFormat } from '@/types/services';
import { joinChunks } from '@/utils/fileChunks';
import { completeTask, skipYield } from '@/utils/task';
import { mergeRanges } from '@/utils/timeRanges';
import { spreadRoute } from '@/workout/edits/spreadRoute';
import { ACTIVITY_TYPES } from '@/workout/model/activities';
import { LAP_KINDS, SWIM_STROKES } from '@/workout/model/laps';
import type { SeriesByKind } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import { hasGeneratedTimes } from '@/workout/route/generatedTimes';
import { exportBytes, exportText } from '@test/builders/exports';
import { importTrack } from '@test/builders/trackFiles';
import { buildTriathlon } from '@test/builders/triathlon';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecordedRun,
  buildSample,
  buildSeries,
  START_MS,
} from '@test/builders/workouts';
import { exportWorkout, TRACK_FORMATS } from './exportWorkout';

const SAMPLED_KINDS = ['heartRate', 'cadence', 'power', 'speed', 'strideLength', 'energy'] as const;

function createFraction(min: number, max: number, divisor: number) {
  return fc.integer({ min: min * divisor, max: max * divisor }).map((value) => value / divisor);
}

function createRare<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.oneof({ weight: 6, arbitrary: fc.constant(null) }, arbitrary);
}

/** A null sensor value is a dropout. A pause or a lap starts at its step, and can cover later ones. */
const steps = fc.record({
  intervalMs: fc.oneof(fc.constant(1000), fc.integer({ min: 1, max: 20_000 })),
  lat: createFraction(-80, 80, 7e6),
  lon: createFraction(1, 179, 7e6),
  altM: fc.option(createFraction(-400, 8000, 7)),
  hAcc: fc.option(createFraction(1, 50, 100)),
  heartRate: fc.option(fc.integer({ min: 20, max: 250 })),
  cadence: fc.option(fc.integer({ min: 0, max: 250 })),
  power: fc.option(fc.integer({ min: 0, max: 2500 })),
  speed: fc.option(createFraction(0, 30, 1000)),
  strideLength: createRare(createFraction(1, 2, 7)),
  energy: createRare(createFraction(0, 9, 7)),
  pauseMs: createRare(fc.integer({ min: 1, max: 30_000 })),
  lap: createRare(
    fc.record({
      kind: fc.constantFrom(...LAP_KINDS),
      distanceM: fc.option(createFraction(0, 400, 3)),
      energyKcal: fc.option(fc.nat(50)),
      stroke: fc.option(fc.constantFrom(...SWIM_STROKES)),
    }),
  ),
});

const attributes = fc.record({
  activityType: fc.constantFrom(...ACTIVITY_TYPES),
  timeZone: fc.constantFrom(null, '+05:45', 'America/St_Johns'),
  title: fc.option(fc.oneof(fc.string({ unit: 'binary' }), fc.constant(' <a href="]]>">&amp;; '))),
  effortScore: fc.option(fc.integer({ min: 1, max: 10 })),
  poolLengthM: fc.constantFrom(null, 25, 22.86),
  totals: fc.record(
    { distance: createFraction(0, 9000, 7), energy: fc.nat(100_000), elevation: fc.nat(90) },
    { requiredKeys: [] },
  ),
  summaryStats: fc.constantFrom({}, { groundContactTime: { avg: 0.25, max: null } }),
});

const workouts = fc
  .tuple(attributes, fc.array(steps, { minLength: 1, maxLength: 40, size: 'max' }), fc.boolean())
  .map(([fields, stepList, isManual]): WorkoutContent => {
    let timeMs = START_MS;
    const timedSteps = stepList.map((step) => ({ ...step, timeMs: (timeMs += step.intervalMs) }));
    const series: SeriesByKind = {};
    for (const kind of SAMPLED_KINDS) {
      const samples = timedSteps.flatMap(({ timeMs: startMs, [kind]: value }) =>
        value === null ? [] : { startMs, endMs: startMs + (kind === 'energy' ? 2500 : 0), value },
      );
      if (samples.length > 0) series[kind] = { kind, samples, isManual };
    }
    return buildContent({
      ...fields,
      endMs: timeMs + 40_000,
      series,
      route: timedSteps.map(({ lat, lon, altM, hAcc, ...step }) => ({
        lat,
        lon,
        altM,
        hAcc,
        timeMs: step.timeMs,
      })),
      pauses: mergeRanges(
        timedSteps.flatMap(({ timeMs: startMs, pauseMs }) =>
          pauseMs ? { startMs, endMs: startMs + pauseMs } : [],
        ),
      ),
      laps: timedSteps.flatMap(({ timeMs: startMs, lap }) =>
        lap ? { ...lap, startMs, endMs: startMs + 9000 } : [],
      ),
    });
  });

async function exportAndImport(content: WorkoutContent, format: TrackFormat) {
  return importTrack(await exportBytes(content, format));
}

function importWithoutExtension(exportedBytes: Uint8Array, format: string) {
  const bytes = Buffer.from(exportedBytes);
  bytes.write('Other app', bytes.indexOf('Lapwright'));
  // A FIT checksum of 0 is not verified.
  if (format === 'fit') bytes.fill(0, bytes.length - 2);
  return importTrack(bytes);
}

describe.each(TRACK_FORMATS)('exporting as %s and importing', (format) => {
  it('gives the same workout', () =>
    fc.assert(
      fc.asyncProperty(workouts, async (content) => {
        // FIT stores a position to a centimeter, and an altitude in steps of 0.2 m.
        const roundedRoute = content.route.map((point) => ({
          ...point,
          lat: expect.closeTo(point.lat, 6),
          lon: expect.closeTo(point.lon, 6),
          altM: point.altM && expect.closeTo(point.altM, 0.6),
        }));

        const track = await exportAndImport(content, format);

        expect({ effortScore: null, passthrough: {}, ...track }).toEqual(
          expect.objectContaining({
            ...content,
            route: format === 'fit' ? roundedRoute : content.route,
          }),
        );
      }),
      { seed: 11, numRuns: 40 },
    ));

  it('keeps generated times recognizable, and invents no distance samples for them', async () => {
    const course = Array.from({ length: 20 }, (_, index) => buildPoint(index, 3 * index ** 2));
    const route = completeTask(spreadRoute({ route: course, pauses: [] }, buildContent()));

    const track = await exportAndImport(
      buildContent({ route, totals: { distance: 7000 } }),
      format,
    );

    expect([hasGeneratedTimes(track), track.series]).toEqual([true, {}]);
  });

  it('leaves the notes and the name of the device out of the file', async () => {
    const device = { name: 'Anna’s Apple Watch', model: 'Watch', manufacturer: 'Apple' };

    expect(await exportText(buildRecordedRun({ device, notes: 'Anna' }), format)).not.toContain(
      'Anna',
    );
  });

  it('gives the distance, time and heart rate also to a reader that ignores the extension', async () => {
    const bytes = await exportBytes(buildRecordedRun({ totals: { distance: 10_500 } }), format);

    expect(await importWithoutExtension(bytes, format)).toMatchObject({
      ...buildRange(0, 3600),
      activityType: 'running',
      pauses: [buildRange(1500, 2100)],
      totals: { distance: 10_500 },
      series: { heartRate: { samples: { 0: { value: 140 }, 99: { value: 160 } } } },
    });
  });

  it('reports progress up to 1', async () => {
    const onProgress = jest.fn();

    await joinChunks(exportWorkout(buildRecordedRun(), format, skipYield, onProgress));

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});

describe.each(['fit', 'tcx'] as const)('exporting a workout without a route as %s', (format) => {
  it('gives the same workout on import', () =>
    fc.assert(
      fc.asyncProperty(workouts, async (content) => {
        const track = await exportAndImport({ ...content, route: [] }, format);

        expect({ effortScore: null, passthrough: {}, ...track }).toEqual(
          expect.objectContaining({ ...content, route: [] }),
        );
      }),
      { seed: 12, numRuns: 20 },
    ));
});

describe.each(['fit', 'tcx'] as const)('exporting a triathlon as %s', (format) => {
  const buildSamples = (fromSec: number, value: number) =>
    [0, 5, 10].map((offsetSec) => buildSample(fromSec + offsetSec, fromSec + offsetSec, value));
  const ridePower = buildSeries('ridePower', buildSamples(1000, 200));
  const runPower = buildSeries('runPower', buildSamples(2500, 300));
  const triathlon = buildTriathlon({ series: { ...buildTriathlon().series, ridePower, runPower } });

  it('gives other apps the power of each sport', async () => {
    const { series } = await importWithoutExtension(await exportBytes(triathlon, format), format);

    expect(new Set(series.power.samples.map(({ value }) => value))).toEqual(new Set([200, 300]));
  });

  it('gives other apps a lap for each leg and transition', async () => {
    const { laps } = await importWithoutExtension(await exportBytes(triathlon, format), format);

    expect(laps.map(({ distanceM }) => distanceM)).toEqual([500, 0, 12_000, 0, 2600]);
  });

  it('gives the same series on import', async () => {
    const { series } = await importTrack(await exportBytes(triathlon, format));

    expect(series).toEqual(triathlon.series);
  });
});

describe('importing an export', () => {
  it('ignores the extension after another app has cropped the points', async () => {
    const text = await exportText(buildRecordedRun(), 'gpx');

    const track = await importTrack(text.replace(/<trkseg>.*?<\/trkseg>/s, ''));

    expect(track).toMatchObject({ ...buildRange(2100, 3600), totals: { distance: 5000 } });
  });

  it.each([
    ['title', '<name>Tempo</name>', '<name>Race</name>', { title: 'Race' }],
    ['notes', '</name>', '</name><desc>Windy</desc>', { notes: 'Windy' }],
    [
      'sport',
      '<type>running</type>',
      '<type>treadmill</type>',
      { activityType: 'treadmillRunning' },
    ],
  ])('takes the %s that another app has changed', async (_label, oldXml, newXml, expected) => {
    const text = await exportText(buildRecordedRun({ title: 'Tempo' }), 'gpx');

    expect(await importTrack(text.replace(oldXml, newXml))).toMatchObject(expected);
  });

  it('reads a GPX file of version 1 whole', async () => {
    expect(await importTrack(readFileSync('test/fixtures/version1/export.gpx'))).toMatchObject({
      ...buildRange(0, 3600),
      activityType: 'running',
      title: null,
      pauses: [buildRange(1500, 2100)],
      totals: { distance: expect.closeTo(10_000), elevation: expect.closeTo(100) },
      route: { length: 102 },
      series: { heartRate: { samples: { length: 100 } } },
    });
  });
});
