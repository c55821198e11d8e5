import { METRIC_FORMAT } from '@test/builders/formats';
import { buildPath } from '@test/builders/paths';
import { describeSelectedWaypoint } from './describeDrawing';

const [ORIGIN, ...WAYPOINTS] = buildPath([0, 0], [0, -100], [-30, -60]);

describe('describeSelectedWaypoint', () => {
  it.each([
    [0, '100 m south of the recorded route'],
    [1, '50 m northwest of point 1'],
  ])('locates the waypoint at index %i', (selectedIndex, expectedText) => {
    const drawing = { waypoints: WAYPOINTS, selectedIndex, previous: null };

    expect(describeSelectedWaypoint(drawing, ORIGIN, METRIC_FORMAT).description).toBe(expectedText);
  });
});
