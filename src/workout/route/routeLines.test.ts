import { completeTask } from '@/utils/task';
import { buildPoint, buildRecordedRun } from '@test/builders/workouts';
import { buildRouteLines } from './routeLines';

describe('buildRouteLines', () => {
  it('reduces each straight stretch between pauses to its ends', () => {
    const { route, pauses } = buildRecordedRun();

    expect(completeTask(buildRouteLines(route, pauses))).toEqual([
      [route[0], route[50]],
      [route[51], route[101]],
    ]);
  });

  it('keeps a single point that leaves the line', () => {
    const route = [buildPoint(0, 0), { ...buildPoint(1, 500), lon: 8.01 }, buildPoint(2, 1000)];

    expect(completeTask(buildRouteLines(route, []))).toEqual([route]);
  });
});
