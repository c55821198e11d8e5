import type { UnitSystem } from '@/types/settings';
import type { WorkoutContent } from '@/workout/model/workout';
import { analyzeContent } from '@test/builders/analysis';
import { buildContent, buildPoint, buildRecordedRun } from '@test/builders/workouts';
import { listDistanceMarkers } from './distanceMarkers';

async function listMarkers(content: WorkoutContent, units: UnitSystem) {
  const { distanceCurve } = analyzeContent(content);
  return listDistanceMarkers(content.route, distanceCurve, units, 6);
}

describe('listDistanceMarkers', () => {
  it.each([
    ['metric', ['2', '4', '6', '8']],
    // Mile 6 would cover the end marker.
    ['imperial', ['1', '2', '3', '4', '5']],
  ] as const)('marks round distances in %s units', async (units, expectedLabels) => {
    const markers = await listMarkers(buildRecordedRun(), units);

    expect(markers.map(({ label }) => label)).toEqual(expectedLabels);
  });

  it('puts a marker between two route points', async () => {
    const [marker] = await listMarkers(buildRecordedRun(), 'imperial');

    expect(marker.lat).toBeCloseTo(buildPoint(0, 1609.344).lat, 6);
  });

  it('omits markers that would cover those of the way out', async () => {
    const route = [buildPoint(0, 0), buildPoint(1500, 3000), buildPoint(3000, 0)];

    const markers = await listMarkers(buildContent({ route }), 'metric');

    expect(markers.map(({ label }) => label)).toEqual(['1', '2', '3']);
  });
});
