import type { SeriesMetricKind } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import { analyzeContent, buildPacedWorkout, buildSteadyWorkout } from '@test/builders/analysis';
import { US_FORMAT } from '@test/builders/formats';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecordedRun,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';
import type { WorkoutChart } from './workoutCharts';

function buildInstants(fromSec: number, toSec: number, intervalSec: number, value: number) {
  return Array.from({ length: (toSec - fromSec) / intervalSec + 1 }, (_, index) => {
    const offsetSec = fromSec + index * intervalSec;
    return buildSample(offsetSec, offsetSec, value);
  });
}

function buildSteadySeries(kind: SeriesMetricKind, value: number, intervalSec = 5) {
  return buildSeries(kind, buildInstants(0, 3000, intervalSec, value));
}

async function getFirstChart(content: WorkoutContent) {
  return analyzeContent(content).metricCharts[0];
}

function getTickLabels(chart: WorkoutChart | null) {
  return chart?.valueTicks.map(({ label }) => label);
}

describe('buildMetricCharts', () => {
  it('charts the pace and each recorded series', () => {
    const { metricCharts } = analyzeContent(buildRecordedRun());

    expect(metricCharts.map(({ label }) => label)).toEqual(['Pace', 'Heart rate']);
  });

  it.each([
    ['one sample for the whole workout', buildSeries('heartRate', [buildSample(0, 3000, 150)])],
  ])('does not chart %s', (_title, heartRate) => {
    const { metricCharts } = analyzeContent(buildContent({ series: { heartRate } }));

    expect(metricCharts).toEqual([]);
  });

  it('charts only the recorded speed of a ride that also has distance samples', () => {
    const ride = buildSteadyWorkout(20_000, 'cycling');
    const series = { ...ride.series, speed: buildSteadySeries('speed', 10) };

    const { metricCharts } = analyzeContent({ ...ride, series });

    expect(metricCharts.map((chart) => chart.getMeasurement(100))).toEqual([
      { value: '36.0', unit: 'km/h' },
    ]);
  });

  it('charts the pace of a run, and not its speed as well', () => {
    const run = buildSteadyWorkout(9000);
    const series = { ...run.series, speed: buildSteadySeries('speed', 3) };

    const { metricCharts } = analyzeContent({ ...run, series });

    expect(metricCharts.map(({ label }) => label)).toEqual(['Pace']);
  });

  it('gives the range of the heart rate, whose average is in the header', () => {
    const [, chart] = analyzeContent(buildRecordedRun()).metricCharts;

    expect(chart.readings).toMatchObject([
      { label: 'Min', measurement: { value: '140' } },
      { label: 'Max', measurement: { value: '160' } },
    ]);
  });

  it('gives the average and the best pace', async () => {
    const chart = await getFirstChart(buildPacedWorkout([150, 150, 250, 250]));

    expect(chart.readings).toMatchObject([
      { label: 'Average', measurement: { value: '5:00' } },
      { label: 'Best', measurement: { value: '4:00' } },
    ]);
  });

  it('puts a faster pace higher, between round ticks', async () => {
    const chart = await getFirstChart(buildPacedWorkout([170, 170, 240, 240]));

    expect(getTickLabels(chart)).toEqual(['6:00', '5:30', '5:00', '4:30', '4:00']);
    expect([chart.points[0].y, chart.points[200].y]).toEqual([
      expect.closeTo(0.06),
      expect.closeTo(0.92),
    ]);
  });

  it('keeps a short stop from compressing the pace scale', async () => {
    const chart = await getFirstChart(buildPacedWorkout([...Array(49).fill(190), 2]));

    expect(getTickLabels(chart)).toEqual(['8:00', '7:00', '6:00', '5:00']);
  });

  it('does not extend a wide pace scale to 0:00', async () => {
    const chart = await getFirstChart(buildPacedWorkout([70, 70, 230, 230]));

    expect(getTickLabels(chart)).toEqual(['16:00', '13:00', '10:00', '7:00', '4:00']);
  });

  it('puts the recorded speed of a ride first', async () => {
    const series = {
      heartRate: buildSteadySeries('heartRate', 150),
      speed: buildSteadySeries('speed', 10),
    };

    const chart = await getFirstChart(buildContent({ activityType: 'cycling', series }));

    expect(chart.label).toBe('Speed');
  });

  it('leaves a gap for a sensor dropout', async () => {
    const samples = [...buildInstants(0, 1200, 5, 140), ...buildInstants(1800, 3000, 5, 160)];

    const chart = await getFirstChart(
      buildContent({ series: { heartRate: buildSeries('heartRate', samples) } }),
    );

    expect([80, 81, 119, 120].map((index) => chart.getMeasurement(index)?.value)).toEqual([
      '140',
      undefined,
      undefined,
      '160',
    ]);
  });

  it('leaves a gap for a pause on a time axis', async () => {
    const series = { heartRate: buildSteadySeries('heartRate', 150) };

    const chart = await getFirstChart(buildContent({ series, pauses: [buildRange(1400, 1600)] }));

    expect(chart.points[100].y).toBeNull();
  });

  it('connects the samples of a series that is sparse throughout', async () => {
    const series = { heartRate: buildSteadySeries('heartRate', 150, 120) };

    const chart = await getFirstChart(buildContent({ series }));

    expect(chart.points.filter(({ y }) => y === null)).toEqual([]);
  });

  it('labels ticks in the display unit, with the digits that they need', async () => {
    const series = { strideLength: buildSteadySeries('strideLength', 1.2) };

    const chart = await getFirstChart(buildContent({ series }));

    expect(getTickLabels(chart)).toEqual(['1.10', '1.15', '1.20', '1.25', '1.30']);
  });
});

describe('buildElevationChart', () => {
  it('gives the highest altitude in the athlete’s units', () => {
    const { elevationChart } = analyzeContent(buildRecordedRun(), { format: US_FORMAT });

    expect(elevationChart?.readings[0].measurement).toEqual({ value: '1,640', unit: 'ft' });
  });

  it('does not magnify a flat route', () => {
    const route = [buildPoint(0, 0, 404), buildPoint(3000, 5000, 406)];

    const { elevationChart } = analyzeContent(buildContent({ route }));

    expect(getTickLabels(elevationChart)).toEqual(['390', '400', '410', '420']);
  });

  it('returns null for a route without altitudes', () => {
    const route = [buildPoint(0, 0), buildPoint(3000, 5000)];

    expect(analyzeContent(buildContent({ route })).elevationChart).toBeNull();
  });
});
