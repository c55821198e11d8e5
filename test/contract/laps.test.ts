import fc from 'fast-check';
import { completeTask } from '@/utils/task';
import { compareRanges, mergeRanges } from '@/utils/timeRanges';
import { createLap, LAP_KINDS, SWIM_STROKES } from '@/workout/model/laps';
import { normalizeForStore } from '@/workout/store/normalizeForStore';
import { buildContent, buildRange } from '../builders/workouts';
import { saveContent } from '../nativeFakes/saveContent';
import { STORE_HARNESSES } from '../nativeFakes/storeHarnesses';
import { readRecord } from './contractSetup';

const RUN_OPTIONS = { seed: 12, numRuns: 150 };

const RANGE = fc
  .tuple(fc.nat(20), fc.nat(10))
  .map(([start, duration]) => buildRange(start * 100, (start + duration) * 100));

const LAP = fc
  .tuple(
    RANGE,
    fc.record({
      kind: fc.constantFrom(...LAP_KINDS),
      distanceM: fc.constantFrom(null, 0, 25, 50),
      energyKcal: fc.constantFrom(null, 10),
      stroke: fc.constantFrom(null, ...SWIM_STROKES),
    }),
  )
  .map(([range, fields]) => createLap({ ...range, ...fields }));

const WORKOUT = fc
  .record({
    activityType: fc.constantFrom('poolSwimming', 'openWaterSwimming', 'running'),
    poolLengthM: fc.constantFrom(null, 25),
    totals: fc.constantFrom({}, { distance: 50 }, { distance: 75 }),
    laps: fc.array(LAP, { maxLength: 8 }).map((laps) => laps.sort(compareRanges)),
    pauses: fc.array(RANGE, { maxLength: 2 }).map(mergeRanges),
  })
  .map(buildContent);

describe.each(STORE_HARNESSES)('%s: any laps and pauses', (_name, createHarness) => {
  it('read back as normalizeForStore predicts', async () => {
    const property = fc.asyncProperty(WORKOUT, async (content) => {
      const store = createHarness().createStore();
      const { id, written } = await saveContent(store, content);

      expect((await readRecord(store, id)).content).toEqual(written);
    });

    await fc.assert(property, RUN_OPTIONS);
  });

  it('do not change when they are normalized again', () => {
    const { capabilities } = createHarness().createStore();
    const property = fc.property(WORKOUT, (requested) => {
      const { content } = completeTask(normalizeForStore(requested, capabilities));

      expect(completeTask(normalizeForStore(content, capabilities))).toEqual({
        content,
        losses: [],
      });
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
