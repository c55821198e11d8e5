import { buildFit, buildFitSession } from '@test/builders/fitFiles';
import { buildFilePoints, buildStretch, buildTcx, importTrack } from '@test/builders/trackFiles';

function formatHeartRate(avg: number, max: number): string {
  return `<AverageHeartRateBpm><Value>${avg}</Value></AverageHeartRateBpm>
    <MaximumHeartRateBpm><Value>${max}</Value></MaximumHeartRateBpm>`;
}

describe('buildSummaryStats', () => {
  it('weights the averages of laps by their times', async () => {
    const laps = [
      { tracks: [], timerSec: 900, xml: formatHeartRate(140, 171) },
      { tracks: [], startSec: 900, timerSec: 300, xml: formatHeartRate(160, 168) },
    ];

    expect((await importTrack(buildTcx(laps))).summaryStats).toEqual({
      heartRate: { avg: 145, max: 171 },
    });
  });

  it.each([
    ['<HeartRateBpm>147</HeartRateBpm>', { heartRate: { avg: 147, max: null } }],
    ['<Cadence>88</Cadence>', { cadence: { avg: 88, max: null } }],
    [
      '<Extensions><LX><MaxWatts>420</MaxWatts></LX></Extensions>',
      { power: { avg: null, max: 420 } },
    ],
    [formatHeartRate(150, 140), { heartRate: { avg: 150, max: null } }],
    [formatHeartRate(0, 255), {}],
  ])('reads %s as %j', async (xml, expectedStats) => {
    const track = await importTrack(buildTcx([{ tracks: [], timerSec: 60, xml }], 'Biking'));

    expect(track.summaryStats).toEqual(expectedStats);
  });

  it('doubles the cadence of one leg in the session of a run', async () => {
    const track = await importTrack(
      buildFit(buildStretch(0, 0), [buildFitSession({ avgCadence: 84 })]),
    );

    expect(track.summaryStats).toEqual({ cadence: { avg: 168, max: null } });
  });

  it('omits a kind that has recorded samples', async () => {
    const points = buildFilePoints(3, () => ({ heartRate: 120 }));

    const track = await importTrack(
      buildFit(points, [buildFitSession({ avgHeartRate: 150, avgPower: 240 })]),
    );

    expect(track.summaryStats).toEqual({ power: { avg: 240, max: null } });
  });
});
