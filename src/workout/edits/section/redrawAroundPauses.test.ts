import { completeTask } from '@/utils/task';
import { buildContent, buildPoint, buildRange } from '@test/builders/workouts';
import { fixSection } from '../fixSection';

/** Runs 1,000 m north in 300 s, takes a ferry for 5 km while paused, and runs 1,000 m more. */
const FERRY_RUN = buildContent({
  ...buildRange(0, 1600),
  pauses: [buildRange(300, 1300)],
  totals: { distance: 2000 },
  route: [0, 1].flatMap((partIndex) =>
    Array.from({ length: 11 }, (_, index) =>
      buildPoint(partIndex * 1300 + index * 30, partIndex * 6000 + index * 100),
    ),
  ),
});

function getFixedDistanceM(fromSec: number, toSec: number, isPauseRemoved: boolean) {
  const fix = { method: 'line', waypoints: [], isPauseRemoved } as const;
  return completeTask(fixSection(FERRY_RUN, buildRange(fromSec, toSec), fix)).content.totals
    .distance;
}

describe('a line over a pause in which the athlete moved', () => {
  it.each([
    ['contains the pause', 150, 1450],
    ['starts in the pause', 800, 1450],
    ['ends in the pause', 150, 800],
  ])('adds no distance for it if its section %s', (_name, fromSec, toSec) => {
    expect(getFixedDistanceM(fromSec, toSec, false)).toBeCloseTo(2000, 0);
  });

  it('counts that distance once the pause is removed', () => {
    expect(getFixedDistanceM(150, 1450, true)).toBeCloseTo(7000, 0);
  });
});
