import { buildCurvePaths } from './curvePaths';

const SIZE = { width: 100, height: 10 };

describe('buildCurvePaths', () => {
  it('closes the area along the bottom of the plot', () => {
    const points = [
      { x: 0, y: 0.5 },
      { x: 1, y: 1 },
    ];

    expect(buildCurvePaths(points, SIZE).areaPath).toBe('M0.0 10V5.0L100.0 0.0V10Z');
  });

  it('starts a new line after a gap', () => {
    const points = [1, 1, null, 0, 0].map((y, index) => ({ x: index / 4, y }));

    expect(buildCurvePaths(points, SIZE).linePath).toBe('M0.0 0.0L25.0 0.0M75.0 10.0L100.0 10.0');
  });
});
