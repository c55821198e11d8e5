import { createHealthConnectCapabilities } from '@/healthStore/healthConnect/capabilities';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { buildContent } from '@test/builders/workouts';
import { PartChecker } from './PartChecker';

/** Stores `workoutCount` workouts without heart rate. */
function setUpChecker(workoutCount: number) {
  const store = new InMemoryHealthStore({ capabilities: createHealthConnectCapabilities(34) });
  const ids = Array.from({ length: workoutCount }, () => store.seedWorkout(buildContent()));
  const checker = new PartChecker(store);
  const checkAll = async () => {
    const states = [];
    for (const id of ids) states.push(await checker.checkPart(id, 'heartRate'));
    return states;
  };
  return { store, checker, checkAll };
}

describe('PartChecker on Health Connect', () => {
  it('leaves the workouts after the first 150 unchecked', async () => {
    expect((await setUpChecker(151).checkAll()).slice(149)).toEqual(['missing', 'unchecked']);
  });

  it('checks the next 150 after its limit is reset', async () => {
    const { checker, checkAll } = setUpChecker(301);
    await checkAll();
    checker.resetLimit();

    expect((await checkAll()).slice(299)).toEqual(['missing', 'unchecked']);
  });

  it.each([
    ['quotaExceeded', ['unchecked', 'unchecked']],
    ['failed', ['unchecked', 'missing']],
    ['accessDenied', ['present', 'missing']],
  ])('after a first read that rejects with %s gives %j', async (errorCode, expected) => {
    const { store, checkAll } = setUpChecker(2);
    store.injectFailure('getSeries', errorCode);

    expect(await checkAll()).toEqual(expected);
  });

  it('tries again after a spent quota once its limit is reset', async () => {
    const { store, checker, checkAll } = setUpChecker(1);
    store.injectFailure('getSeries', 'quotaExceeded');
    await checkAll();
    checker.resetLimit();

    expect(await checkAll()).toEqual(['missing']);
  });
});
