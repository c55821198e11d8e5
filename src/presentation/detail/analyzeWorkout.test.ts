import fc from 'fast-check';
import { analyzeContent, buildSteadyWorkout } from '@test/builders/analysis';
import { buildRoute } from '@test/builders/repair';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecordedRun,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';

describe('analyzeWorkout', () => {
  it.each([
    ['no distance samples', undefined],

    ['one distance sample', buildSeries('distance', [buildSample(0, 3600, 10_000)])],
    [
      'one distance sample for each half',
      buildSeries('distance', [buildSample(0, 1500, 5000), buildSample(2100, 3600, 5000)]),
    ],
  ])('gives no splits or pace chart without a route and with %s', (_title, distance) => {
    const analysis = analyzeContent(buildRecordedRun({ series: { distance }, route: [] }));

    expect(analysis).toMatchObject({ splits: null, metricCharts: [] });
  });

  it('plots the elevation of an untimed route over its distance', () => {
    const { axis, elevationChart } = analyzeContent(buildRecordedRun({ series: {} }));

    expect([axis.kind, elevationChart?.getMeasurement(50)?.value]).toEqual(['distance', '425']);
  });

  it('takes splits from the route of a workout without distance samples', () => {
    const content = buildRecordedRun({ series: {} });

    const { splits } = analyzeContent(content);

    expect(splits?.segments.map(({ pace }) => pace?.value)).toEqual(Array(10).fill('5:00'));
  });

  it('prefers distance samples to the route', () => {
    const content = { ...buildSteadyWorkout(12_000), route: buildRecordedRun().route };

    const { splits } = analyzeContent(content);

    expect(splits?.segments).toHaveLength(12);
  });

  it('gives splits of 5:00 for 10 km in 50:00 along a route of 9.3 km', () => {
    const content = buildContent({ route: buildRoute([3000, 3.1]), totals: { distance: 10_000 } });

    const { splits } = analyzeContent(content);

    expect(splits?.segments.map(({ pace }) => pace?.value)).toEqual(Array(10).fill('5:00'));
  });

  it('gives no splits from a route that is far longer than the total', () => {
    const content = buildRecordedRun({ series: {}, totals: { distance: 3000 } });

    expect(analyzeContent(content).splits).toBeNull();
  });

  it('takes the average speed from the distance and the active time', () => {
    const speed = buildSeries('speed', [buildSample(0, 0, 5), buildSample(10, 10, 7)]);

    const { stats } = analyzeContent(
      buildContent({ totals: { distance: 12_000 }, series: { speed } }),
    );

    expect(stats.speed).toEqual({ avg: 4, max: 7 });
  });

  it('gives only finite stats for any samples, points and pauses', async () => {
    const offsetSec = fc.integer({ min: 0, max: 2900 });
    const listSorted = (maxValue: number) =>
      fc
        .array(fc.tuple(offsetSec, fc.nat(100), fc.nat(maxValue)), {
          minLength: 1,
          maxLength: 40,
          size: 'max',
        })
        .map((rows) => rows.sort((first, second) => first[0] - second[0]));
    const createSamplesArbitrary = (maxValue: number) =>
      listSorted(maxValue).map((rows) =>
        rows.map(([fromSec, spanSec, value]) => buildSample(fromSec, fromSec + spanSec, value)),
      );
    const contents = fc
      .record({
        activityType: fc.constantFrom('running', 'cycling', 'poolSwimming', 'rowing', 'tennis'),
        pauses: fc.array(
          offsetSec.map((fromSec) => buildRange(fromSec, fromSec + 100)),
          { maxLength: 1 },
        ),
        route: listSorted(5000).map((rows) =>
          rows.map(([timeSec, altM, northM]) =>
            buildPoint(timeSec, northM, altM > 80 ? null : altM - 20),
          ),
        ),
        series: fc.record(
          {
            distance: createSamplesArbitrary(400).map((values) => buildSeries('distance', values)),
            power: createSamplesArbitrary(2).map((values) => buildSeries('power', values)),
          },
          { requiredKeys: [] },
        ),
      })
      .map(buildContent);

    await fc.assert(
      fc.asyncProperty(contents, async (content) => {
        const analysis = analyzeContent(content);

        const text = JSON.stringify(analysis, (_key, value) =>
          typeof value === 'number' ? String(value) : value,
        );
        expect(text).not.toMatch(/NaN|Infinity/);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
