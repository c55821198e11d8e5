import { METRIC_FORMAT } from '@test/builders/formats';
import { buildContent, buildRecordedRun } from '@test/builders/workouts';
import { joinMeasurement } from '../format/metricFormat';
import { getHeaderStats } from './workoutStats';

describe('getHeaderStats', () => {
  it('gives the six most important stats after the distance', () => {
    const stats = { heartRate: { avg: 150, max: 160 } };

    const { tiles } = getHeaderStats(buildRecordedRun({ effortScore: 7 }), stats, METRIC_FORMAT);

    expect(
      tiles.map(({ label, measurement }) => `${label} ${joinMeasurement(measurement)}`),
    ).toEqual([
      'Time 50:00',
      'Pace 5:00 /km',
      'Climb 100 m',
      'Avg HR 150 bpm',
      'Energy 700 kcal',
      'Effort 7 Hard',
    ]);
  });

  it('says that an effort is the device’s estimate', () => {
    const content = buildContent({ effortScore: 5, estimatedEffortScore: 5 });

    expect(getHeaderStats(content, {}, METRIC_FORMAT).tiles[0].label).toBe('Est. effort');
  });

  it('leads with the time, and gives no pace, for a distance of 0', () => {
    const content = buildContent({ totals: { distance: 0 } });

    expect(getHeaderStats(content, {}, METRIC_FORMAT)).toEqual({
      hero: { kind: 'time', label: 'Time', measurement: { value: '50:00', unit: '' } },
      tiles: [],
    });
  });
});
