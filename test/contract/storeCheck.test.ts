import { createRun } from '@dev/storeCheck/checkWorkouts';
import { runScenario, runStoreCheck, SCENARIOS_BY_PLATFORM } from '@dev/storeCheck/runStoreCheck';
import type { CheckTarget } from '@dev/storeCheck/storeScenario';
import { CONTRACT_SCENARIOS } from '@dev/storeCheck/contractScenarios';
import { createHealthConnectHarness } from '../nativeFakes/healthConnect/harness';
import { createHealthKitHarness } from '../nativeFakes/healthKit/harness';
import { createInMemoryHarness } from '../nativeFakes/inMemoryHarness';
import { saveContent } from '../nativeFakes/saveContent';

describe.each([
  ['InMemoryHealthStore', createInMemoryHarness, CONTRACT_SCENARIOS],
  ['HealthKitStore', createHealthKitHarness, SCENARIOS_BY_PLATFORM.healthKit],
  ['HealthConnectStore', createHealthConnectHarness, SCENARIOS_BY_PLATFORM.healthConnect],
  [
    'HealthConnectStore on Android 13',
    () => createHealthConnectHarness(33),
    SCENARIOS_BY_PLATFORM.healthConnect,
  ],
])('%s', (_name, createHarness, scenarios) => {
  it.each(scenarios.filter(({ run }) => run))('$assumption', async (scenario) => {
    expect(await runScenario(createHarness(), scenario)).toEqual({ outcome: 'held' });
  });
});

describe('runStoreCheck', () => {
  async function listFailures(target: CheckTarget) {
    const results = [];
    await runStoreCheck(target, (result) => results.push(result));
    return results.filter(({ outcome }) => outcome === 'notHeld' || outcome === 'notRun');
  }

  it.each([
    ['HealthKit', createHealthKitHarness],
    ['Health Connect', createHealthConnectHarness],
  ])('leaves only the athlete’s workout in %s', async (_name, createHarness) => {
    const harness = createHarness();
    const { id } = await saveContent(harness.createStore(), createRun());

    await listFailures(harness);

    expect(harness.countNativeObjects()).toBe(1);
    expect(await harness.createStore().getWorkout(id)).not.toBeNull();
  });

  it('deletes what an interrupted run left, and holds within a quota of 1,000 calls', async () => {
    const harness = createHealthConnectHarness(33);
    harness.setQuota(10);
    await expect(listFailures(harness)).rejects.toMatchObject({ code: 'quotaExceeded' });

    harness.setQuota(1000);

    expect([await listFailures(harness), harness.countNativeObjects()]).toEqual([[], 0]);
  });
});

describe('runScenario', () => {
  it('names the first value that a store changed', async () => {
    const harness = createHealthKitHarness();
    harness.setCallInterceptor(
      async (callName, runCall) => callName === 'saveWorkoutRoute' || runCall(),
    );

    expect(await runScenario(harness, CONTRACT_SCENARIOS[0])).toEqual({
      outcome: 'notHeld',
      detail: 'result.route.length is 0, expected 10',
    });
  });

  it('does not count denied access against the assumption', async () => {
    const harness = createHealthKitHarness();
    harness.setAccess('route', false);

    expect(await runScenario(harness, CONTRACT_SCENARIOS[0])).toMatchObject({ outcome: 'notRun' });
  });
});
