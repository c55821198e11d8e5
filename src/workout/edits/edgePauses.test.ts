import { buildRange } from '@test/builders/workouts';
import { excludeEdgePauses } from './edgePauses';

describe('excludeEdgePauses', () => {
  it.each([
    ['ends in a pause', [0, 150], [0, 100.25]],
    ['starts in a pause', [150, 300], [199.75, 300]],
    ['ends at the second to which the end of a pause rounds', [0, 200], [0, 100.25]],
    ['starts at the second to which the start of a pause rounds', [100, 300], [199.75, 300]],
    ['contains a pause', [50, 250], [50, 250]],
    ['lies inside a pause', [120, 180], [120, 180]],
  ])('handles a range that %s', (_name, range, expected) => {
    expect(excludeEdgePauses(buildRange(...range), [buildRange(100.25, 199.75)])).toEqual(
      buildRange(...expected),
    );
  });
});
