import { buildContent, buildRange, buildSample, buildSeries } from '@test/builders/workouts';
import { describePartLoss } from './describeSplit';

const TRIATHLON = buildContent({
  activityType: 'other',
  totals: { swimDistance: 50, steps: 4000 },
  series: { swimDistance: buildSeries('swimDistance', [buildSample(0, 60, 50)]) },
});

describe('describePartLoss', () => {
  it('does not warn of a total of which the part has nothing', () => {
    expect(
      describePartLoss(TRIATHLON, buildRange(0, 60), { elevation: 0 }, ['elevation']),
    ).toBeNull();
  });

  it('names a metric that was recorded in the part', () => {
    expect(describePartLoss(TRIATHLON, buildRange(30, 600), {}, ['swimDistance'])).toBe(
      'Your swimming distance can’t carry over and will be removed.',
    );
  });

  it('is null for a metric that stays in the other part', () => {
    expect(describePartLoss(TRIATHLON, buildRange(60, 600), {}, ['swimDistance'])).toBeNull();
  });

  it('names a total without samples, which both parts share', () => {
    expect(describePartLoss(TRIATHLON, buildRange(60, 600), {}, ['steps'])).toBe(
      'Your steps can’t carry over and will be removed.',
    );
  });
});
