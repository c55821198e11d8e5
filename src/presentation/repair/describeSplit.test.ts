import { completeTask } from '@/utils/task';
import type { MetricKind } from '@/workout/model/metric';
import { buildTriathlon } from '@test/builders/triathlon';
import { buildRange } from '@test/builders/workouts';
import { describePartLoss } from './describeSplit';
import { createRangePreview } from './rangePreview';

function describeLoss(fromSec: number, toSec: number, droppedKind: MetricKind) {
  const triathlon = buildTriathlon();
  const content = { ...triathlon, totals: { ...triathlon.totals, steps: 4000, elevation: 270 } };
  const range = buildRange(fromSec, toSec);
  const { totals } = completeTask(createRangePreview(content, 'prorate')).getStats(range);
  return describePartLoss(content, range, totals, [droppedKind]);
}

describe('describePartLoss', () => {
  it('names a metric that was recorded in the part', () => {
    expect(describeLoss(300, 3000, 'swimDistance')).toBe(
      'Your swimming distance can’t carry over and will be removed.',
    );
  });

  it('is null for a metric that stays in the other part', () => {
    expect(describeLoss(600, 3000, 'swimDistance')).toBeNull();
  });

  it('is null for the climb of a swim', () => {
    expect(describeLoss(0, 600, 'elevation')).toBeNull();
  });

  it('names a total without samples, which both parts share', () => {
    expect(describeLoss(600, 2200, 'steps')).toBe(
      'Your steps can’t carry over and will be removed.',
    );
  });
});
