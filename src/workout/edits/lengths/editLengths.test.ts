import { completeTask } from '@/utils/task';
import { createLap, isLapOrRest, isPoolLength } from '@/workout/model/laps';
import type { WorkoutContent } from '@/workout/model/workout';
import { ANDROID_CAPABILITIES, IOS_CAPABILITIES } from '@test/builders/capabilities';
import { saveAndRead } from '@test/builders/sourceWorkouts';
import { buildSwim, listLengthTimesSec } from '@test/builders/swims';
import {
  buildContent,
  buildRange,
  buildSample,
  buildSeries,
  START_MS,
} from '@test/builders/workouts';
import { setTotal } from '../setTotal';
import { splitWorkout } from '../splitWorkout';
import { trimWorkout } from '../trimWorkout';
import { editLengths } from './editLengths';
import type { LengthEdit } from './lengthEdit';

/** 125 m, with 10, 20, 5, 5 and 10 strokes. */
const SWIM = buildSwim([24, 48, 12, 12], [24]);
const SWIM_WITHOUT_LENGTHS = buildContent({
  activityType: 'poolSwimming',
  poolLengthM: 25,
  totals: { distance: 2000 },
});

function applyEdits(edits: LengthEdit[], content = SWIM) {
  return completeTask(editLengths(content, { poolLengthM: null, edits }));
}

function setPool(poolLengthM: number, content = SWIM) {
  return completeTask(editLengths(content, { poolLengthM, edits: [] }));
}

describe('editLengths', () => {
  it.each<[LengthEdit, number[], number, number]>([
    [{ action: 'split', index: 1, partCount: 2 }, [24, 24, 24, 12, 12, 24], 150, 50],
    [{ action: 'merge', index: 2 }, [24, 48, 24, 24], 100, 50],
    [{ action: 'rest', index: 1 }, [24, 12, 12, 24], 100, 30],
  ])('applies %j', (edit, timesSec, distance, swimStrokes) => {
    const edited = applyEdits([edit]);

    expect(listLengthTimesSec(edited)).toEqual(timesSec);
    expect(edited.totals).toEqual({ distance, swimStrokes });
  });

  it('ends a set with its last remaining length', () => {
    const [firstSet] = applyEdits([{ action: 'rest', index: 3 }]).laps.filter(isLapOrRest);

    expect(firstSet).toMatchObject({ ...buildRange(0, 84), distanceM: 75 });
  });

  it('turns a set without a length into a rest', () => {
    expect(applyEdits([{ action: 'rest', index: 4 }]).laps.at(-1)).toEqual(
      createLap({ ...buildRange(126, 150), kind: 'rest', distanceM: 0 }),
    );
  });

  it('calls a set with two strokes mixed', () => {
    const { laps } = applyEdits([
      { action: 'stroke', index: 0, lengthCount: 1, stroke: 'butterfly' },
    ]);

    expect(laps.slice(0, 3)).toMatchObject([
      { kind: 'length', stroke: 'butterfly' },
      { kind: 'lap', stroke: 'mixed' },
      { kind: 'length', stroke: 'freestyle' },
    ]);
  });

  it('keeps a logged drill that has no lengths', () => {
    const samples = SWIM.series.distance!.samples.toSpliced(4, 0, buildSample(96, 126, 50));
    const swim = {
      ...SWIM,
      totals: { distance: 175 },
      series: { distance: buildSeries('distance', samples) },
    };

    expect(
      applyEdits([{ action: 'merge', index: 2 }], swim).series.distance.samples,
    ).toContainEqual(buildSample(96, 126, 50));
  });

  it('scales the distance of a swim without lengths to the new pool', () => {
    expect(setPool(50, SWIM_WITHOUT_LENGTHS)).toMatchObject({
      poolLengthM: 50,
      totals: { distance: 4000 },
    });
  });

  it('returns null for a length that the swim does not have', () => {
    expect(applyEdits([{ action: 'merge', index: 4 }])).toBeNull();
  });
});

describe('a typed distance of a swim without lengths', () => {
  it.each([
    [2100, 25],
    [1829, 22.86],
    [2010, 25],
  ])('of %i m gives a pool of %d m', (distanceM, poolLengthM) => {
    expect(
      completeTask(setTotal(SWIM_WITHOUT_LENGTHS, 'distance', distanceM)).poolLengthM,
    ).toBeCloseTo(poolLengthM);
  });
});

describe.each([IOS_CAPABILITIES, ANDROID_CAPABILITIES])('on $platform', (capabilities) => {
  it.each<[string, () => WorkoutContent, number, number]>([
    ['another pool', () => setPool(22.86), 5, 22.86],
    ['a split length', () => applyEdits([{ action: 'split', index: 1, partCount: 2 }]), 6, 25],
    ['merged lengths', () => applyEdits([{ action: 'merge', index: 2 }]), 4, 25],
    ['a rest', () => applyEdits([{ action: 'rest', index: 1 }]), 4, 25],
    ['a typed distance', () => completeTask(setTotal(SWIM, 'distance', 100)), 5, 20],
    ['a trim inside a length', () => completeTask(trimWorkout(SWIM, buildRange(20, 80))), 2, 25],
    [
      'a split inside a length',
      () =>
        completeTask(
          splitWorkout(SWIM, START_MS + 30_000, ['poolSwimming', 'poolSwimming'], capabilities),
        )[1],
      4,
      25,
    ],
  ])(
    'the pool, the lengths and the samples agree after %s',
    async (_name, editSwim, lengthCount, lengthM) => {
      const { poolLengthM, laps, series } = (await saveAndRead(editSwim(), capabilities)).content;

      const expectedM = Array(lengthCount).fill(expect.closeTo(lengthM));
      expect(poolLengthM).toBeCloseTo(lengthM);
      expect(laps.filter(isPoolLength).map(({ distanceM }) => distanceM)).toEqual(expectedM);
      expect(series.distance?.samples.map(({ value }) => value)).toEqual(expectedM);
    },
  );
});
