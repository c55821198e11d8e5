import { completeTask } from '@/utils/task';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import type { WorkoutContent } from '@/workout/model/workout';
import { METRIC_FORMAT } from '@test/builders/formats';
import { buildTriathlon } from '@test/builders/triathlon';
import { buildRange, buildRecord, buildSample, buildSeries } from '@test/builders/workouts';
import { analyzeWorkout } from './analyzeWorkout';

function listLegRows(content: WorkoutContent, format = METRIC_FORMAT) {
  const { segmentTables } = completeTask(analyzeWorkout(buildRecord(content), format));
  const table = segmentTables.find(({ title }) => title === 'Legs');
  return table?.rows.map(({ texts }) => texts.map((text) => text.replace(/\s/g, ' ')));
}

describe('the table of legs', () => {
  it('gives each leg the pace or speed of its sport, and lists the transitions', () => {
    expect(listLegRows(buildTriathlon())).toEqual([
      ['Swim', '0.50', '10:00', '2:00 /100 m'],
      ['T1', '', '2:00', ''],
      ['Ride', '12.00', '24:00', '30.0 km/h'],
      ['T2', '', '1:00', ''],
      ['Run', '2.60', '13:00', '5:00 /km'],
    ]);
  });

  it('gives each leg the power of its sport', () => {
    const ridePower = buildSeries('ridePower', [buildSample(720, 2160, 200)]);
    const runPower = buildSeries('runPower', [buildSample(2220, 3000, 300)]);

    const rows = listLegRows(buildTriathlon({ series: { ridePower, runPower } }));

    expect(rows.map((texts) => texts.at(-1))).toEqual(['–', '', '200', '', '300']);
  });

  it('gives a transition no power', () => {
    const ridePower = buildSeries('ridePower', [
      buildSample(720, 2160, 200),
      buildSample(2160, 2161, 90),
    ]);

    expect(listLegRows(buildTriathlon({ series: { ridePower } }))[3].at(-1)).toBe('');
  });

  it('is in the athlete’s units', () => {
    expect(listLegRows(buildTriathlon(), { ...METRIC_FORMAT, units: 'imperial' })[4]).toEqual([
      'Run',
      '1.62',
      '13:00',
      '8:03 /mi',
    ]);
  });

  it('has no transition where the watch was paused', () => {
    const rows = listLegRows(buildTriathlon({ pauses: [buildRange(600, 720)] }));

    expect(rows.map(([label]) => label)).toEqual(['Swim', 'Ride', 'T2', 'Run']);
  });

  it('has no distance for a leg that recorded none', () => {
    const samples = [buildSample(720, 2160, 12_000), buildSample(2220, 3000, 2600)];
    const series = { distance: buildSeries('distance', samples) };

    const [swimRow] = listLegRows(buildTriathlon({ series, totals: { distance: 14_600 } }));

    expect(swimRow).toEqual(['Swim', '–', '10:00', '–']);
  });

  it('is absent once one leg is left', () => {
    const run = completeTask(trimWorkout(buildTriathlon(), buildRange(2220, 3000)));

    expect(listLegRows(run)).toBeUndefined();
  });
});
