import { addToTotals, createEmptyTotals } from '@/history/totals/workoutTotals';
import type { ActivityType } from '@/workout/model/activity';
import { buildSummary } from '@test/builders/workouts';
import { buildSportChart } from './sportChart';

function buildTotals(durationsByActivity: Partial<Record<ActivityType, number>>) {
  const totals = createEmptyTotals();
  for (const [activityType, durationSec] of Object.entries(durationsByActivity)) {
    addToTotals(totals, buildSummary({ activityType: activityType as ActivityType, durationSec }));
  }
  return totals;
}

describe('buildSportChart', () => {
  it('stacks every bar in one order, as fractions of the highest bar', () => {
    const periods = [
      buildTotals({ running: 100, poolSwimming: 300 }),
      buildTotals({ running: 500, hiking: 500 }),
      buildTotals({}),
    ];

    expect(buildSportChart(periods).bars).toEqual([
      [
        { color: 'distance', fraction: 0.1 },
        { color: 'waterFill', fraction: 0.3 },
      ],
      [{ color: 'distance', fraction: 1 }],
      [],
    ]);
  });

  it('combines the sports after the fourth', () => {
    const durationsSec = { running: 6, cycling: 4, rowing: 2, hiit: 2, yoga: 1, tennis: 1 };

    const { sports, bars } = buildSportChart([buildTotals(durationsSec)]);

    expect([sports[4].label, bars[0][4].fraction]).toEqual(['Other', 0.125]);
  });
});
