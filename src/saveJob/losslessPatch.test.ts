import fc from 'fast-check';
import type { DraftCommand } from '@/editor/commands/command';
import { interpolateValue } from '@/utils/math';
import { completeTask } from '@/utils/task';
import { ACTIVITY_DEFINITIONS, ACTIVITY_TYPES } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import type { SampledMetricKind } from '@/workout/model/metric';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';
import type { HealthStore } from '@/workout/store/healthStore';
import { interpretRecord } from '@/workout/store/interpretRecord';
import { normalizeForStore } from '@/workout/store/normalizeForStore';
import { openRecord } from '@test/builders/drafts';
import { buildSaveServices, readAllRecords } from '@test/builders/saveJobs';
import { buildContent, buildRange, START_MS } from '@test/builders/workouts';
import { saveContent } from '@test/nativeFakes/saveContent';
import { STORE_HARNESSES } from '@test/nativeFakes/storeHarnesses';
import { runSaveJob } from './runSaveJob';

const PROPERTY_OPTIONS = { seed: 20260509, numRuns: 40 };
const DURATION_MS = 3_000_000;

const TIMES_MS = fc
  .uniqueArray(fc.integer({ min: START_MS, max: START_MS + DURATION_MS }), {
    minLength: 2,
    maxLength: 12,
  })
  .map((timesMs) => timesMs.sort((first, second) => first - second));

const RANGES = TIMES_MS.map((timesMs) =>
  timesMs.slice(1).map((endMs, index) => ({ startMs: timesMs[index], endMs })),
);

function generateSeries(kind: SampledMetricKind) {
  const { min, max } = isSeriesKind(kind) ? METRIC_DEFINITIONS[kind] : { min: 0, max: 500 };
  const values = fc.infiniteStream(
    fc.integer({ min: 1, max: 997 }).map((step) => interpolateValue(min, max, step / 997)),
  );
  return fc.tuple(RANGES, values, fc.boolean()).map(([ranges, valueStream, isManual]) => ({
    kind,
    isManual,
    samples: ranges.map(({ startMs, endMs }) => ({
      startMs,
      endMs: isSeriesKind(kind) ? startMs : endMs,
      value: valueStream.next().value,
    })),
  }));
}

const ROUTE = TIMES_MS.chain((timesMs) =>
  fc.tuple(
    ...timesMs.map((timeMs) =>
      fc.record({
        timeMs: fc.constant(timeMs),
        lat: fc.double({ min: 47, max: 48, noNaN: true }),
        lon: fc.double({ min: 8, max: 9, noNaN: true }),
        altM: fc.option(fc.integer({ min: -400, max: 8000 })),
        hAcc: fc.option(fc.integer({ min: 1, max: 50 })),
      }),
    ),
  ),
);

function generateWorkout(activityType: ActivityType): fc.Arbitrary<WorkoutContent> {
  const kinds = ACTIVITY_DEFINITIONS[activityType].metricKinds.filter(
    (kind) => kind !== 'effortScore',
  );
  return fc
    .record({
      series: fc.record(Object.fromEntries(kinds.map((kind) => [kind, generateSeries(kind)])), {
        requiredKeys: [],
      }),
      route: fc.oneof(ROUTE, fc.constant([])),
      pauses: fc.subarray([buildRange(300, 900), buildRange(2000, 2030)]),
      laps: RANGES.map((ranges) => ranges.map((range) => ({ ...range, distanceM: 400 }))),
      timeZone: fc.constantFrom('Asia/Tokyo', 'America/St_Johns', '+05:45', null),
      effortScore: fc.option(fc.integer({ min: 1, max: 9 })),
    })
    .map((values) => buildContent({ ...values, activityType }));
}

const WORKOUT = fc
  .oneof(fc.constantFrom<ActivityType>('running', 'cycling'), fc.constantFrom(...ACTIVITY_TYPES))
  .chain(generateWorkout);

/** Saves one edit as the editor does, and resolves the new workout as the store returns it. */
async function patchWorkout(store: HealthStore, original: WorkoutRecord, command: DraftCommand) {
  const controller = openRecord(completeTask(interpretRecord(original)), {
    capabilities: store.capabilities,
  });
  await controller.applyCommand({ activityType: original.content.activityType, ...command });
  await runSaveJob(buildSaveServices(store), {
    action: 'save',
    ...(await controller.prepareChanges()),
  });
  const records = await readAllRecords(store);
  return records.find(({ summary }) => summary.id !== original.summary.id)!.content;
}

async function expectLosslessPatch(store: HealthStore) {
  const [original] = await readAllRecords(store);
  const { content } = original;
  if (store.capabilities.platform === 'healthKit') {
    const patched = await patchWorkout(store, original, {
      type: 'effort',
      kind: 'effortScore',
      effortScore: 10,
    });
    expect(patched).toEqual({ ...content, effortScore: 10 });
  } else {
    const patched = await patchWorkout(store, original, {
      type: 'total',
      kind: 'energy',
      total: 640,
    });
    expect(patched).toEqual({
      ...content,
      totals: { ...content.totals, energy: expect.closeTo(640) },
      series: { ...content.series, energy: expect.anything() },
    });
  }
}

describe.each(STORE_HARNESSES)('on %s', (_storeName, createHarness) => {
  it('changing only the effort (on Android, the energy) of our workout changes nothing else', () =>
    fc.assert(
      fc.asyncProperty(WORKOUT, async (content) => {
        const store = createHarness().createStore();
        await saveContent(store, content);
        await expectLosslessPatch(store);
      }),
      PROPERTY_OPTIONS,
    ));

  it('changing only the effort (on Android, the energy) of a foreign workout changes nothing else', () =>
    fc.assert(
      fc.asyncProperty(WORKOUT, async (content) => {
        const harness = createHarness();
        const store = harness.createStore();
        const normalized = completeTask(normalizeForStore(content, store.capabilities));
        await harness.seedForeignWorkout(normalized.content);
        await expectLosslessPatch(store);
      }),
      PROPERTY_OPTIONS,
    ));

  it('normalizing a normalized workout changes nothing and names no loss', () => {
    const { capabilities } = createHarness().createStore();
    return fc.assert(
      fc.asyncProperty(WORKOUT, async (workout) => {
        const { content } = completeTask(normalizeForStore(workout, capabilities));
        expect(completeTask(normalizeForStore(content, capabilities))).toEqual({
          content,
          losses: [],
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
