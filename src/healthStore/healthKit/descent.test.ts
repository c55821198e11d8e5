import { completeTask } from '@/utils/task';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import type { WorkoutContent } from '@/workout/model/workout';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';
import { saveContent } from '@test/nativeFakes/saveContent';

/** 100 m up and down in 20:00, and then a drive of 10:00 that descends 400 m. */
const ALTITUDES_M = [500, 500, 500, 550, 600, 600, 600, 600, 600, 550, 500, 500, 500];
const RUN_AND_DRIVE = buildContent({
  ...buildRange(0, 1800),
  totals: { distance: 12_000, elevation: 100, descent: 500 },
  route: [
    ...ALTITUDES_M.map((altM, index) => buildPoint(index * 100, index * 300, altM)),
    buildPoint(1500, 8000, 300),
    buildPoint(1800, 12_000, 100),
  ],
});

const trimDrive = (content: WorkoutContent) =>
  completeTask(trimWorkout(content, buildRange(0, 1200)));

async function readEditedDescent(
  overrides: Partial<WorkoutContent>,
  editContent: (content: WorkoutContent) => WorkoutContent,
) {
  const { store, readRecord } = createTestStore();
  const original = await saveContent(store, { ...RUN_AND_DRIVE, ...overrides });
  const copy = await saveContent(store, editContent((await readRecord(original.id)).content));
  return (await readRecord(copy.id)).content.totals.descent;
}

describe('the descent of a copy', () => {
  const runDistance = buildSeries('distance', [
    buildSample(0, 1200, 12_000),
    buildSample(1200, 1800, 0),
  ]);

  it.each([
    ['the climb stays', {}],
    ['the drive added no distance', { series: { distance: runDistance } }],
    ['no climb is stated', { totals: { distance: 12_000, descent: 500 } }],
  ])('excludes a trimmed drive when %s', async (_case, overrides) => {
    expect(await readEditedDescent(overrides, trimDrive)).toBe(100);
  });

  it('excludes what a new pause covers', async () => {
    const addPause = (content) => ({ ...content, pauses: [buildRange(1200, 1500)] });

    expect(await readEditedDescent({}, addPause)).toBe(300);
  });

  it('is the stated one when the workout only moves', async () => {
    const totals = { elevation: 100, descent: 487 };
    const moveContent = (content) => completeTask(shiftWorkout(content, -3_600_000));

    expect(await readEditedDescent({ totals }, moveContent)).toBe(487);
  });
});
