import { completeTask } from '@/utils/task';
import { buildContent, buildPoint } from '@test/builders/workouts';
import { copyAltitudes, findAltitudeSource } from './copyAltitudes';

const CONTENT = buildContent({
  route: [buildPoint(0, 0), buildPoint(1000, 2000), buildPoint(3000, 4000)],
});

function copyFromRoute(route) {
  return completeTask(copyAltitudes(CONTENT, route));
}

function findSource(route) {
  return completeTask(findAltitudeSource(CONTENT, [route]));
}

describe('copyAltitudes', () => {
  it('changes only the altitudes of the points, from a file of another day', () => {
    const content = copyFromRoute([buildPoint(90_000, 0, 400), buildPoint(90_500, 4000, 480)]);

    expect(content.route).toEqual([
      buildPoint(0, 0, 400),
      buildPoint(1000, 2000, 440),
      buildPoint(3000, 4000, 480),
    ]);
  });

  it('matches a longer recording of the same workout by time', () => {
    const content = copyFromRoute([
      buildPoint(-900, -3000, 100),
      buildPoint(0, 0, 400),
      buildPoint(1000, 2000, 410),
      buildPoint(3000, 4000, 420),
    ]);

    expect(content.totals.elevation).toBe(20);
  });

  it('refuses a file of another course', () => {
    expect(findSource([buildPoint(0, 9000, 400), buildPoint(3000, 13_000, 480)])).toBe(
      'otherCourse',
    );
  });

  it('refuses a file without altitudes', () => {
    expect(findSource(CONTENT.route)).toBe('noAltitudes');
  });
});
