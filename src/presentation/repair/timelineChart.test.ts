import { completeTask } from '@/utils/task';
import { METRIC_FORMAT } from '@test/builders/formats';
import { buildContent, buildRecordedRun } from '@test/builders/workouts';
import { createRangePreview } from './rangePreview';
import { buildTimelineChart } from './timelineChart';
import { createDistanceScale, createTimeScale } from './timelineScale';

/** 5:00 a kilometer, with a pause from 25:00 to 35:00 of its hour. */
const RUN = buildRecordedRun();

function buildChart(content, { units = 'metric', isByDistance = false } = {}) {
  const format = { ...METRIC_FORMAT, units };
  const preview = completeTask(createRangePreview(content, 'keep'));
  const scale = isByDistance
    ? createDistanceScale(content, preview.curves.distance, format)
    : createTimeScale(3600);
  return completeTask(buildTimelineChart(content, preview, scale, format));
}

function countGapPoints({ points }) {
  return points.filter(({ y }) => y === null).length;
}

describe('buildTimelineChart', () => {
  it.each([
    ['running', 'metric', ['Pace', '/km', '5:00', '14:00']],
    ['running', 'imperial', ['Pace', '/mi', '8:00', '22:00']],
    ['cycling', 'metric', ['Speed', 'km/h', '12', '5']],
  ])('labels %s in %s units', (activityType, units, expectedLabels) => {
    const { label, unitLabel, valueTicks } = buildChart({ ...RUN, activityType }, { units });

    expect([label, unitLabel, ...valueTicks.map((tick) => tick.label)]).toEqual(expectedLabels);
  });

  it('labels the usual pace at its height', () => {
    const { points, valueTicks } = buildChart(RUN);

    expect(valueTicks[0]).toEqual({ label: '5:00', fraction: expect.closeTo(points[0].y) });
  });

  it.each([
    ['20 points by time', false, 20],
    ['no point by distance', true, 0],
  ])('gives a pause %s', (_name, isByDistance, expectedCount) => {
    expect(countGapPoints(buildChart(RUN, { isByDistance }))).toBe(expectedCount);
  });

  it('charts the heart rate of a workout without a distance', () => {
    expect(buildChart({ ...RUN, totals: {} })).toMatchObject({
      label: 'Heart rate',
      valueTicks: [{ label: '140' }, { label: '148' }, { label: '158' }],
    });
  });

  it('has no chart for a typed distance', () => {
    expect(buildChart(buildContent({ totals: { distance: 5000 } }))).toBeNull();
  });
});
