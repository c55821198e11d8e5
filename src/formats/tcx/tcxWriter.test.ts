import { tcx as convertToGeoJson } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { createLap } from '@/workout/model/laps';
import type { WorkoutContent } from '@/workout/model/workout';
import { exportText } from '@test/builders/exports';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecordedRun,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';

async function listTexts(content: WorkoutContent, tagName: string) {
  const document = new DOMParser().parseFromString(await exportText(content, 'tcx'), 'text/xml');
  return [...document.getElementsByTagName(tagName)].map(({ textContent }) => textContent);
}

describe('TCX_WRITER', () => {
  it.each(['segment', 'autoPause'])(
    'adds no point at the start of the lap kind %s',
    async (kind) => {
      const content = buildContent({
        ...buildRange(0, 600),
        laps: [createLap({ ...buildRange(61, 92), kind })],
      });

      expect(await listTexts(content, 'Time')).not.toContain('2026-05-09T05:31:01.000Z');
    },
  );

  it('writes a point in schema order', async () => {
    const values = { heartRate: 152, cadence: 168, power: 250, speed: 3.25 };
    const series = Object.fromEntries(
      Object.entries(values).map(([kind, value]) => [
        kind,
        buildSeries(kind, [buildSample(0, 0, value)]),
      ]),
    );
    const content = buildContent({
      route: [buildPoint(0, 0, -3.5)],
      series,
      totals: { distance: 9000 },
    });

    expect(await exportText(content, 'tcx')).toContain(
      '<Trackpoint><Time>2026-05-09T05:30:00.000Z</Time><Position>' +
        '<LatitudeDegrees>47</LatitudeDegrees><LongitudeDegrees>8</LongitudeDegrees></Position>' +
        '<AltitudeMeters>-3.5</AltitudeMeters><DistanceMeters>0</DistanceMeters>' +
        '<HeartRateBpm><Value>152</Value></HeartRateBpm><Extensions><ns3:TPX>' +
        '<ns3:Speed>3.25</ns3:Speed><ns3:RunCadence>84</ns3:RunCadence>' +
        '<ns3:Watts>250</ns3:Watts></ns3:TPX></Extensions></Trackpoint>',
    );
  });

  it('writes one lap in schema order for a workout with only typed values', async () => {
    const content = buildContent({
      totals: { distance: 9000 },
      summaryStats: { heartRate: { avg: 147, max: null } },
    });

    expect(await exportText(content, 'tcx')).toContain(
      '<Lap StartTime="2026-05-09T05:30:00.000Z"><TotalTimeSeconds>3000</TotalTimeSeconds>' +
        '<DistanceMeters>9000</DistanceMeters><Calories>0</Calories>' +
        '<AverageHeartRateBpm><Value>147</Value></AverageHeartRateBpm>' +
        '<Intensity>Active</Intensity><TriggerMethod>Manual</TriggerMethod>\n<Track>',
    );
  });

  describe('with a lap in the middle of the workout', () => {
    const content = buildContent({
      totals: { energy: 100 },
      laps: [createLap({ ...buildRange(1000, 2000), kind: 'rest' })],
    });

    it('adds laps before and after it', async () => {
      expect(await listTexts(content, 'Intensity')).toEqual(['Active', 'Resting', 'Active']);
    });

    it('rounds their energy so that it adds up to the total', async () => {
      expect(await listTexts(content, 'Calories')).toEqual(['33', '34', '33']);
    });
  });

  it('interpolates a sparse heart rate at the points of the route', async () => {
    const route = [0, 1, 2, 3, 4].map((offsetSec) => buildPoint(offsetSec, offsetSec));
    const heartRate = buildSeries('heartRate', [buildSample(0, 0, 140), buildSample(4, 4, 148)]);

    const texts = await listTexts(
      buildContent({ ...buildRange(0, 4), route, series: { heartRate } }),
      'HeartRateBpm',
    );

    expect(texts).toEqual(['140', '142', '144', '146', '148']);
  });

  it('writes laps that an independent parser reads', async () => {
    const text = await exportText(buildRecordedRun(), 'tcx');

    const { features } = convertToGeoJson(new DOMParser().parseFromString(text, 'text/xml'));

    expect(features.map(({ properties }) => properties)).toMatchObject([
      { totalTimeSeconds: 1500, distanceMeters: 5000, avgHeartRate: 140 },
      { totalTimeSeconds: 1500, distanceMeters: 5000, avgHeartRate: 160 },
    ]);
  });
});
