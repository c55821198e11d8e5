import { createBatch } from '@/batchJob/batch';
import { createSelectionItem, type SelectionAction } from '@/batchJob/batchItem';
import type { ItemOutcome } from '@/batchJob/itemOutcome';
import { completeTask } from '@/utils/task';
import { METRIC_FORMAT } from '@test/builders/formats';
import { buildSummary } from '@test/builders/workouts';
import { describeRemarks, groupProblems } from './describeResult';

function buildBatch(action: SelectionAction, outcomes: ItemOutcome[]) {
  const items = outcomes.map(() => createSelectionItem(buildSummary(), action));
  return { ...completeTask(createBatch('batch', items)), outcomes };
}

describe('groupProblems', () => {
  it('lists the items of one cause together', () => {
    const failure: ItemOutcome = {
      state: 'failed',
      problem: { type: 'export', errorCode: 'noRoute' },
    };
    const batch = buildBatch({ kind: 'export', format: 'gpx' }, [
      failure,
      { state: 'done', missingParts: ['heartRate'] },
      { state: 'done', missingParts: [] },
      failure,
    ]);

    const groups = groupProblems(batch, 'healthConnect', METRIC_FORMAT);

    expect(groups.map(({ label, items }) => [label, items.map(({ index }) => index)])).toEqual([
      ['not exported', [0, 3]],
      ['without heart rate', [1]],
    ]);
  });

  it('marks a workout that the format cannot hold as a permanent failure', () => {
    const batch = buildBatch({ kind: 'export', format: 'gpx' }, [
      { state: 'failed', problem: { type: 'export', errorCode: 'noRoute' } },
    ]);

    expect(groupProblems(batch, 'healthKit', METRIC_FORMAT)).toMatchObject([{ isPermanent: true }]);
  });

  it('lists nothing for a stopped backup, which makes no file', () => {
    const batch = buildBatch({ kind: 'backup' }, [{ state: 'done', missingParts: ['route'] }]);

    expect(groupProblems({ ...batch, status: 'stopped' }, 'healthConnect', METRIC_FORMAT)).toEqual(
      [],
    );
  });
});

describe('describeRemarks', () => {
  it('counts what the store could not hold', () => {
    const batch = buildBatch({ kind: 'edit', edit: {} }, [
      { state: 'done', missingParts: ['strideLength'], remarks: ['routePoints'] },
      { state: 'done', missingParts: ['strideLength'] },
    ]);

    expect(describeRemarks(batch, 'healthConnect', METRIC_FORMAT)).toEqual([
      '2 workouts: saved without stride length, where Health Connect can’t store that.',
      '1 workout: route simplified to fit Health Connect.',
    ]);
  });
});
