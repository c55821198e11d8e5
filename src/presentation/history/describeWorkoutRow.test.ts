import { METRIC_FORMAT } from '@test/builders/formats';
import { buildSummary, NOW_MS } from '@test/builders/workouts';
import { describeWorkoutRow } from './describeWorkoutRow';

const WEDNESDAY_RUN = { startMs: Date.parse('2026-05-06T07:30'), sourceName: 'Strava' };

function describeRow(overrides = {}, isInMonth = true) {
  const summary = buildSummary({ ...WEDNESDAY_RUN, ...overrides });
  return describeWorkoutRow(summary, isInMonth, METRIC_FORMAT, NOW_MS);
}

describe('describeWorkoutRow', () => {
  it.each([
    [true, 'Wed 6 · Strava'],
    [false, 'Wed 6 May, 7:30 · Strava'],
  ])('has the subtitle for isInMonth %s', (isInMonth, expectedSubtitle) => {
    expect(describeRow({}, isInMonth).subtitle).toBe(expectedSubtitle);
  });

  it('gives the day in the zone of the workout', () => {
    expect(describeRow({ timeZone: 'America/Denver' }).subtitle).toBe('Tue 5 · Strava');
  });

  it('leads with the time when there is no distance', () => {
    expect(describeRow({ distanceM: null, energyKcal: 261 })).toMatchObject({
      headline: { value: '50:00' },
      details: ['261 kcal'],
    });
  });

  it('gives a screen reader the activity as well as the name', () => {
    expect(describeRow({ title: 'Lake tempo' }).accessibilityLabel).toBe(
      'Running, Lake tempo, Wed 6 May, 7:30, 10.00 km, 50:00, 5:00 /km, Strava',
    );
  });
});
