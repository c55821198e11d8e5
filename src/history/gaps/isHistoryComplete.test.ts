import { createHealthConnectCapabilities } from '@/healthStore/healthConnect/capabilities';
import { InMemoryHealthStore, OWN_SOURCE } from '@dev/fakes/InMemoryHealthStore';
import { buildSummary, GARMIN_SOURCE } from '@test/builders/workouts';
import { isHistoryComplete } from './isHistoryComplete';

const LOADED_HISTORY = {
  summaries: [buildSummary(GARMIN_SOURCE)],
  isLoading: false,
  errorCode: null,
};
const OWN_HISTORY = { ...LOADED_HISTORY, summaries: [buildSummary(OWN_SOURCE)] };
const FULL_ACCESS = {
  state: 'granted',
  deniedReads: [],
  deniedWrites: [],
  isHistoryLimited: false,
};

describe('isHistoryComplete', () => {
  it.each([
    ['is loaded', LOADED_HISTORY, FULL_ACCESS, true],
    ['is still loading', { ...LOADED_HISTORY, isLoading: true }, FULL_ACCESS, false],
    ['lacks a page', { ...LOADED_HISTORY, errorCode: 'quotaExceeded' }, FULL_ACCESS, false],
    ['is limited', LOADED_HISTORY, { ...FULL_ACCESS, isHistoryLimited: true }, false],
    ['has an unknown access status', LOADED_HISTORY, null, false],
    ['could be a denied read of HealthKit', OWN_HISTORY, FULL_ACCESS, false],
  ])('judges a history that %s', (_name, history, accessStatus, expected) => {
    expect(isHistoryComplete(history, accessStatus, new InMemoryHealthStore())).toBe(expected);
  });

  it('accepts a history of own workouts on Health Connect, which reports a denied read', () => {
    const store = new InMemoryHealthStore({ capabilities: createHealthConnectCapabilities(34) });

    expect(isHistoryComplete(OWN_HISTORY, FULL_ACCESS, store)).toBe(true);
  });
});
