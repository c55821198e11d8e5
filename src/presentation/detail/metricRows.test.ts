import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { buildContent, buildRange } from '@test/builders/workouts';
import { listSeriesRows, listTotalRows } from './metricRows';

describe('listSeriesRows', () => {
  it('lists only the series that the workout has, in the athlete’s units', () => {
    expect(listSeriesRows(buildContent(), { speed: { avg: 4, max: 5 } }, US_FORMAT)).toEqual([
      {
        kind: 'speed',
        label: 'Speed',
        avg: { value: '8.9', unit: 'mph' },
        max: { value: '11.2', unit: 'mph' },
      },
    ]);
  });

  it('gives no maximum for a constant series', () => {
    const [row] = listSeriesRows(buildContent(), { heartRate: { avg: 150, max: 150 } }, US_FORMAT);

    expect(row.max).toBeNull();
  });
});

describe('listTotalRows', () => {
  it('lists only the totals that the workout has', () => {
    const rows = listTotalRows(buildContent({ totals: { energy: 300 } }), METRIC_FORMAT);

    expect(rows.map(({ label }) => label)).toEqual(['Active time', 'Energy']);
  });

  it('adds the elapsed time of a workout with a pause', () => {
    const rows = listTotalRows(buildContent({ pauses: [buildRange(60, 180)] }), METRIC_FORMAT);

    expect(rows.map(({ label, measurement }) => [label, measurement.value])).toEqual([
      ['Active time', '48:00'],
      ['Elapsed time', '50:00'],
    ]);
  });
});
