import { completeTask } from '@/utils/task';
import { combineWorkouts } from '@/workout/edits/combine/combineWorkouts';
import { joinWorkouts } from '@/workout/edits/joinWorkouts';
import { mergeIntoWorkout } from '@/workout/edits/mergeIntoWorkout';
import type { WorkoutContent } from '@/workout/model/workout';
import { ANDROID_CAPABILITIES } from '@test/builders/capabilities';
import { buildRun } from '@test/builders/combine';
import { buildContent, buildRange } from '@test/builders/workouts';
import { createHealthConnectSetup } from '@test/nativeFakes/healthConnect/harness';
import { saveContent } from '@test/nativeFakes/saveContent';

const ENERGY_FORMS = {
  active: { totals: { energy: 400, restingEnergy: 40 } },
  total: { totals: { energy: 300 }, passthrough: { isTotalEnergy: true } },
  no: {},
};

async function readStoredRun(overrides: Partial<WorkoutContent>) {
  const { store, readRecord } = createHealthConnectSetup();
  return (await readRecord((await saveContent(store, buildContent(overrides))).id)).content;
}

/** Resolves the sums of the active and of the total calorie records that `content` is saved as. */
async function sumSavedCalories(content: WorkoutContent) {
  const { store, library } = createHealthConnectSetup();
  const insertRecords = jest.spyOn(library, 'insertRecords');
  await saveContent(store, content);
  const records = insertRecords.mock.calls.flatMap(([inputs]) => inputs);
  return ['ActiveCaloriesBurned', 'TotalCaloriesBurned'].map((type) =>
    records
      .filter(({ recordType }) => recordType === type)
      .reduce((sum, { energy }) => sum + energy.value, 0),
  );
}

describe('the active and total calories of two workouts', () => {
  it.each([
    ['active', 'total', [700, 740]],
    ['total', 'active', [700, 740]],
    ['total', 'total', [0, 600]],
    ['no', 'total', [0, 300]],
  ])('after a join of %s energy with %s energy are %j', async (baseForm, otherForm, expected) => {
    const base = await readStoredRun(ENERGY_FORMS[baseForm]);
    const other = await readStoredRun({ ...ENERGY_FORMS[otherForm], ...buildRange(3600, 5400) });

    const joined = completeTask(joinWorkouts(base, other, 'running', ANDROID_CAPABILITIES));

    expect(await sumSavedCalories(joined)).toEqual(expected);
  });

  it.each([
    ['base', [400, 440]],
    ['other', [0, 300]],
  ] as const)('after Combine with the energy of %s are %j', async (energy, expected) => {
    const base = await readStoredRun(ENERGY_FORMS.active);
    const other = await readStoredRun(ENERGY_FORMS.total);

    const combined = completeTask(combineWorkouts({ base, other }, { energy }));

    expect(await sumSavedCalories(combined)).toEqual(expected);
  });

  it.each([
    ['active', 'total', [550, 590]],
    ['total', 'active', [0, 520]],
  ])(
    'after Combine of %s energy with %s energy that goes on longer are %j',
    async (baseForm, otherForm, expected) => {
      const base = await readStoredRun({ ...ENERGY_FORMS[baseForm], ...buildRange(0, 1800) });
      const other = await readStoredRun({
        ...ENERGY_FORMS[otherForm],
        ...buildRange(0, 3600),
        route: buildRun(0, 3600).route,
      });

      const combined = completeTask(combineWorkouts({ base, other }, {}));

      expect(await sumSavedCalories(combined)).toEqual(expected);
    },
  );

  it('after total energy is updated with active energy are those of the update', async () => {
    const existing = await readStoredRun(ENERGY_FORMS.total);
    const draft = buildContent(ENERGY_FORMS.active);

    const updated = completeTask(mergeIntoWorkout(existing, draft, ANDROID_CAPABILITIES));

    expect(await sumSavedCalories(updated)).toEqual([400, 440]);
  });
});
