import { analyzeContent, buildSteadyWorkout } from '@test/builders/analysis';
import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { buildContent, buildPoint, buildRange, buildRecordedRun } from '@test/builders/workouts';
import { formatAxisPosition, formatRoutePosition } from './chartAxis';

const RUN = buildRecordedRun();

describe('buildChartAxis', () => {
  it.each([
    ['kilometers for a run with a route', RUN, METRIC_FORMAT, '0 2 4 6 8 10 km'],
    ['miles in imperial units', RUN, US_FORMAT, '0 2 4 6 mi'],
    [
      'fractions for a short route',
      buildContent({ route: [buildPoint(0, 0), buildPoint(3000, 1700)] }),
      METRIC_FORMAT,
      '0 0.5 1.0 1.5 km',
    ],
    ['minutes without a route', buildSteadyWorkout(8000), METRIC_FORMAT, '0 10 20 30 40 50 min'],
    ['hours for a long workout', buildContent(buildRange(0, 15_000)), METRIC_FORMAT, '0 1 2 3 4 h'],
    [
      'minutes when the movement ends halfway',
      buildRecordedRun({ totals: { distance: 4900 }, series: {}, route: RUN.route.slice(0, 50) }),
      METRIC_FORMAT,
      '0 10 20 30 40 50 60 min',
    ],
  ])('labels %s', (_title, content, format, expectedLabels) => {
    const { axis } = analyzeContent(content, { format });

    expect(axis.ticks.map(({ label }) => label).join(' ')).toBe(expectedLabels);
  });
});

describe('formatAxisPosition', () => {
  it('gives the elapsed time on a time axis', () => {
    const content = buildContent();
    const { axis } = analyzeContent(content);

    expect(formatAxisPosition(axis.positions[50], axis.kind, content, METRIC_FORMAT)).toBe(
      'after 12:30',
    );
  });
});

describe('formatRoutePosition', () => {
  it('includes an earlier pause in the clock time', () => {
    const { axis } = analyzeContent(RUN);

    expect(formatRoutePosition(axis.positions[120], RUN, METRIC_FORMAT)).toBe('at 6.00 km · 8:10');
  });
});
