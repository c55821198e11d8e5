import { completeTask } from '@/utils/task';
import { joinWorkouts } from '@/workout/edits/joinWorkouts';
import type { WorkoutContent } from '@/workout/model/workout';
import { IOS_CAPABILITIES } from '@test/builders/capabilities';
import { buildSaveServices, readAllRecords, replaceAllWorkouts } from '@test/builders/saveJobs';
import { buildTriathlon } from '@test/builders/triathlon';
import { buildContent, buildRange } from '@test/builders/workouts';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';

const SWIM = buildContent({
  activityType: 'openWaterSwimming',
  ...buildRange(3100, 4000),
  totals: { swimStrokes: 800 },
});

async function readSavedTotals(content: WorkoutContent) {
  const { store } = createTestStore();
  await replaceAllWorkouts(buildSaveServices(store), [content]);
  return (await readAllRecords(store)).at(0)?.content.totals;
}

describe('a count without samples that the HKWorkout has no field for', () => {
  it('is saved for the strokes of a swim that is joined to a triathlon', async () => {
    const joined = completeTask(joinWorkouts(buildTriathlon(), SWIM, 'other', IOS_CAPABILITIES));

    expect((await readSavedTotals(joined))?.swimStrokes).toBe(800);
  });

  it('is saved for the floors of a swim', async () => {
    const totals = { swimStrokes: 800, flightsClimbed: 2 };

    expect(await readSavedTotals({ ...SWIM, totals })).toEqual(totals);
  });
});
