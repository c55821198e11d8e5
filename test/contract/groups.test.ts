import { writeWorkoutGroup } from '@/saveJob/writeWorkoutGroup';
import { completeTask, skipYield } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import { deleteWorkouts, readStoredRecords } from '@/workout/store/groupCalls';
import { normalizeForStore } from '@/workout/store/normalizeForStore';
import { buildShortRun } from '../builders/saveJobs';
import { buildContent, buildRange, buildSample, buildSeries } from '../builders/workouts';
import { saveContent } from '../nativeFakes/saveContent';
import { CONTRACT_HARNESSES, readRecord } from './contractSetup';

function addCadence(content: WorkoutContent, fromSec: number, value: number): WorkoutContent {
  const samples = [fromSec, fromSec + 5].map((second) => buildSample(second, second, value));
  return { ...content, series: { ...content.series, cadence: buildSeries('cadence', samples) } };
}

/** The first two overlap, the third has no route, and cadence has a record type for each sport. */
const GROUP = [
  addCadence(buildShortRun(1000), 0, 170),
  addCadence({ ...buildShortRun(4000, 60, 660), activityType: 'cycling' }, 60, 90),
  buildContent({ ...buildRange(9000, 9600), totals: { energy: 80, restingEnergy: 12 } }),
  buildShortRun(1500, 90_000, 90_600),
];

describe.each(CONTRACT_HARNESSES)('a group of workouts in %s', (_name, createHarness) => {
  async function setUpGroup() {
    const harness = createHarness();
    const store = harness.createStore();
    // More workouts than a page of sessions lie between the last two of the group.
    for (let fromSec = 20_000; fromSec < 29_000; fromSec += 1000) {
      await saveContent(store, buildShortRun(900, fromSec, fromSec + 600));
    }
    const initialObjectCount = harness.countNativeObjects();
    const contents = GROUP.map(
      (content) => completeTask(normalizeForStore(content, store.capabilities)).content,
    );
    const workouts = contents.map((content, index) => ({ content, saveId: `group-${index}` }));
    const records = [];
    for (const id of await writeWorkoutGroup(store, workouts)) {
      records.push(await readRecord(store, id));
    }
    const summaries = records.map(({ summary }) => summary);
    return { harness, store, initialObjectCount, contents, records, summaries };
  }

  it('is written as each would be alone', async () => {
    const { contents, records } = await setUpGroup();

    expect(records.map(({ content }) => content)).toEqual(contents);
  });

  it('is read as each would be alone', async () => {
    const { store, records, summaries } = await setUpGroup();

    expect(await readStoredRecords(store, summaries, skipYield)).toEqual(records);
  });

  it('cannot be read once one of them is deleted', async () => {
    const { harness, store, summaries } = await setUpGroup();
    harness.deleteExternally(summaries[1].id);

    await expect(readStoredRecords(store, summaries, skipYield)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('is deleted with all its samples and no others', async () => {
    const { harness, store, initialObjectCount, summaries } = await setUpGroup();

    await deleteWorkouts(store, summaries);

    expect(harness.countNativeObjects()).toBe(initialObjectCount);
  });
});
