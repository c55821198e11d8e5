import type { Coordinate } from '@/types/coordinate';
import { getDistanceM } from '@/utils/geo';
import { completeTask } from '@/utils/task';
import { spreadRoute } from '@/workout/edits/spreadRoute';
import type { WorkoutContent } from '@/workout/model/workout';
import { buildRouteLines } from '@/workout/route/routeLines';
import { analyzeContent } from '@test/builders/analysis';
import { buildRoute, buildRunAlong } from '@test/builders/repair';
import { buildContent, buildPoint, buildRange } from '@test/builders/workouts';
import { buildPaceLines } from './paceLines';

function getNorthM(coordinate: Coordinate) {
  return Math.round(getDistanceM(buildPoint(0, 0), coordinate));
}

function listLines(content: WorkoutContent) {
  const lines = completeTask(buildRouteLines(content.route, content.pauses));
  const { distanceCurve } = analyzeContent(content);
  return completeTask(buildPaceLines(content, distanceCurve, lines)).map(
    ({ coordinates, fraction }) => ({
      fromM: getNorthM(coordinates[0]),
      toM: getNorthM(coordinates[coordinates.length - 1]),
      fraction,
    }),
  );
}

describe('buildPaceLines', () => {
  it('changes color where the pace changes on a straight road', () => {
    const lines = listLines(buildRunAlong(buildRoute([1500, 2], [750, 4])));

    expect([lines.at(0), lines.at(-1)]).toEqual([
      { fromM: 0, toM: 2950, fraction: 0 },
      { fromM: 3100, toM: 6000, fraction: 1 },
    ]);
  });

  it('draws an even pace as one line', () => {
    const lines = listLines(buildRunAlong(buildRoute([1000, 3])));

    expect(lines).toEqual([{ fromM: 0, toM: 3000, fraction: 0.5 }]);
  });

  it('draws no line across a pause', () => {
    const content = buildContent({
      ...buildRange(0, 1000),
      route: buildRoute([1000, 3]),
      pauses: [buildRange(400, 600)],
    });

    expect(listLines(content)).toEqual([
      { fromM: 0, toM: 1200, fraction: 0.5 },
      { fromM: 1800, toM: 3000, fraction: 0.5 },
    ]);
  });

  it('draws the points after the end of the workout too', () => {
    const content = buildContent({ ...buildRange(0, 900), route: buildRoute([1000, 3]) });

    expect(listLines(content).at(-1)?.toM).toBe(3000);
  });

  it('gives no lines for a course whose times were generated', () => {
    const content = buildContent({ totals: { distance: 7000 } });
    const course = [0, 1100, 1900, 4200, 7000].map((northM) => buildPoint(0, northM));
    const route = completeTask(spreadRoute({ route: course, pauses: [] }, content));

    expect(listLines({ ...content, route })).toEqual([]);
  });
});
