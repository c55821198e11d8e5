import { buildPath, getCorner } from '@test/builders/paths';
import {
  addWaypoint,
  EMPTY_DRAWING,
  getNextPosition,
  moveWaypoint,
  removeSelectedWaypoint,
} from './drawing';

const [FIRST, SECOND, THIRD] = buildPath([0, 100], [0, 200], [0, 300]);
const TWO_POINTS = addWaypoint(addWaypoint(EMPTY_DRAWING, FIRST), SECOND);

describe('a drawing', () => {
  it('inserts a waypoint after the selected one', () => {
    expect(addWaypoint({ ...TWO_POINTS, selectedIndex: 0 }, THIRD).waypoints).toEqual([
      FIRST,
      THIRD,
      SECOND,
    ]);
  });

  it('continues at its end after an earlier waypoint has moved', () => {
    const moved = moveWaypoint(TWO_POINTS, 0, THIRD);

    expect(addWaypoint(moved, FIRST).waypoints).toEqual([THIRD, SECOND, FIRST]);
  });

  it.each([0, 1])(
    'selects the remaining waypoint when that at index %i is removed',
    (selectedIndex) => {
      expect(removeSelectedWaypoint({ ...TWO_POINTS, selectedIndex }).selectedIndex).toBe(0);
    },
  );

  it('keeps the version before a change for Undo', () => {
    expect(removeSelectedWaypoint(TWO_POINTS).previous).toBe(TWO_POINTS);
  });
});

describe('getNextPosition', () => {
  it.each([
    ['halfway between two anchors', { start: FIRST, end: THIRD }, [0, 200]],
    ['one step north of an only anchor', { start: FIRST, end: null }, [0, 120]],
  ])('is %s', (_name, anchors, expectedCorner) => {
    expect(getCorner(getNextPosition(EMPTY_DRAWING, anchors, FIRST, 20))).toEqual(expectedCorner);
  });
});
