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

  it('gives a typed maximum that equals its average', () => {
    const summaryStats = { heartRate: { avg: 150, max: 150 } };

    const [row] = listSeriesRows(buildContent({ summaryStats }), summaryStats, US_FORMAT);

    expect(row.max).toEqual({ value: '150', unit: 'bpm' });
  });
});

describe('listTotalRows', () => {
  it('lists only the totals that the header leaves out', () => {
    const totals = { distance: 10_000, elevation: 100, energy: 700, steps: 8400 };
    const stats = { heartRate: { avg: 150, max: 160 } };

    const rows = listTotalRows(buildContent({ totals, effortScore: 7 }), stats, METRIC_FORMAT);

    expect(rows.map(({ label }) => label)).toEqual(['Steps']);
  });

  it('adds the elapsed time of a workout with a pause', () => {
    const rows = listTotalRows(buildContent({ pauses: [buildRange(60, 180)] }), {}, METRIC_FORMAT);

    expect(rows).toMatchObject([{ label: 'Elapsed time', measurement: { value: '50:00' } }]);
  });
});
