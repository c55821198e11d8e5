import { reviewSave } from '@/presentation/saving/reviewSave';
import { completeTask, skipYield } from '@/utils/task';
import { mergeParts } from '@/workout/edits/mergeParts';
import { createLap } from '@/workout/model/laps';
import type { WorkoutContent } from '@/workout/model/workout';
import { METRIC_FORMAT } from '../builders/formats';
import { buildContent, buildRange, buildSample, buildSeries } from '../builders/workouts';
import { createHealthKitHarness } from '../nativeFakes/healthKit/harness';
import { saveContent } from '../nativeFakes/saveContent';
import type { StoreHarness } from '../nativeFakes/storeHarness';
import { STORE_HARNESSES } from '../nativeFakes/storeHarnesses';
import { readRecord } from './contractSetup';

const TOTALS = { distance: 10_000, energy: 700 };
const LAPS = [
  createLap({ ...buildRange(0, 1400), distanceM: 6000, energyKcal: 450 }),
  createLap({ ...buildRange(1400, 1600), kind: 'rest', distanceM: 0, energyKcal: 10 }),
  createLap({ ...buildRange(1600, 3000), distanceM: 4000, energyKcal: 240 }),
];

async function saveAndRead(harness: StoreHarness, fields: Partial<WorkoutContent>) {
  const store = harness.createStore();
  const { id } = await saveContent(store, buildContent(fields));
  return (await readRecord(store, id)).content;
}

function formatLaps({ laps }: WorkoutContent) {
  return laps.map(({ kind, distanceM }) => `${kind} ${distanceM}`);
}

describe.each(STORE_HARNESSES)('%s: saved laps', (_name, createHarness) => {
  it.each(['running', 'elliptical'] as const)(
    'keep their distances in %s without distance samples',
    async (activityType) => {
      const saved = await saveAndRead(createHarness(), {
        activityType,
        totals: TOTALS,
        laps: LAPS,
      });

      expect(formatLaps(saved)).toEqual(['lap 6000', 'rest 0', 'lap 4000']);
    },
  );

  it('keep the distances of lengths that do not add up to the swim', async () => {
    const laps = [
      createLap({ ...buildRange(0, 30), kind: 'length', distanceM: 25 }),
      createLap({ ...buildRange(0, 3000), distanceM: 50 }),
      createLap({ ...buildRange(30, 60), kind: 'length', distanceM: 25 }),
    ];
    const swim = { activityType: 'poolSwimming', poolLengthM: 25, laps } as const;

    const saved = await saveAndRead(createHarness(), { ...swim, totals: { distance: 400 } });

    expect(formatLaps(saved)).toEqual(['length 25', 'lap 50', 'length 25']);
  });

  it('keep their energy as samples', async () => {
    const series = { energy: buildSeries('energy', [buildSample(0, 3000, 700)]) };

    const saved = await saveAndRead(createHarness(), { totals: TOTALS, laps: LAPS, series });

    expect(saved.series.energy.samples).toEqual([
      buildSample(0, 1400, 450),
      buildSample(1400, 1600, 10),
      buildSample(1600, 3000, 240),
    ]);
  });
});

describe('HealthKitStore: saved laps', () => {
  it('add nothing to the daily totals of a workout without samples', async () => {
    const saved = await saveAndRead(createHealthKitHarness(), { totals: TOTALS, laps: LAPS });

    expect(saved.series).toEqual({});
  });

  it('take the distances of samples that the activity has no type for', async () => {
    const samples = [buildSample(0, 1000, 6000), buildSample(1000, 3000, 4000)];

    const saved = await saveAndRead(createHealthKitHarness(), {
      activityType: 'sailing',
      totals: TOTALS,
      series: { distance: buildSeries('distance', samples) },
      laps: [buildRange(0, 2000), buildRange(2000, 3000)].map(createLap),
    });

    expect(formatLaps(saved)).toEqual(['lap 8000', 'lap 2000']);
  });

  it('are the only change on the save sheet after an import onto a bare total', async () => {
    const store = createHealthKitHarness().createStore();
    const { id } = await saveContent(store, buildContent({ totals: TOTALS }));
    const original = await readRecord(store, id);
    const track = buildContent({ totals: TOTALS, laps: LAPS });
    const outputs = [completeTask(mergeParts(original.content, track, ['laps']))];

    const review = await reviewSave(
      store,
      { outputs, originals: [original] },
      METRIC_FORMAT,
      skipYield,
    );

    expect(review).toMatchObject({
      isCopyIncomplete: false,
      warnings: ['Apple Health keeps this workout’s total energy, but not that of each lap.'],
      diff: { changes: [{ label: 'Laps', before: 'none', after: '2' }], keptNames: [] },
    });
  });
});
