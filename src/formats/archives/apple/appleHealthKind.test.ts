import { getActiveMs } from '@/workout/model/timeline';
import { formatActivity, formatLapEvent, formatMetadata } from '@test/builders/appleElements';
import {
  buildAppleXml,
  buildRunGpx,
  formatAppleSum,
  formatAppleWorkout,
  formatHeartRateRecord,
  scanZip,
  type Files,
} from '@test/builders/archives';
import { listSampleValues } from '@test/builders/trackFiles';

const ROUTE_ELEMENT =
  '<WorkoutRoute><FileReference path="/workout-routes/route_1.gpx"/></WorkoutRoute>';

function scanExport(elements: string[], files: Files = {}) {
  return scanZip({
    'health/导出.xml': buildAppleXml(elements),
    'health/export_cda.xml': '<a/>',
    ...files,
  });
}

async function readWorkout(options: Parameters<typeof formatAppleWorkout>[0]) {
  return (await scanExport([formatAppleWorkout(options)])).tracks[0];
}

describe('a workout of an Apple Health export', () => {
  it.each([
    ['Running', formatMetadata('HKIndoorWorkout', '1'), 'treadmillRunning'],
    ['Swimming', formatMetadata('HKSwimmingLocationType', '2'), 'openWaterSwimming'],
    ['Swimming', '', 'poolSwimming'],
    ['FunctionalStrengthTraining', '', 'functionalTraining'],
    ['TableTennis', '', 'tableTennis'],
    ['Archery', '', 'other'],
  ])('of type %s with "%s" is %s', async (type, children, expected) => {
    expect((await readWorkout({ type, children })).activityType).toBe(expected);
  });

  it.each([
    [
      'statistics',
      {
        children:
          formatAppleSum('DistanceCycling', 2, 'mi') +
          formatAppleSum('ActiveEnergyBurned', 90, 'Cal'),
      },
    ],
    [
      'the attributes of iOS 15',
      {
        attributes:
          'totalDistance="2" totalDistanceUnit="mi" totalEnergyBurned="90" totalEnergyBurnedUnit="kcal"',
      },
    ],
  ])('takes its totals from %s', async (_source, options) => {
    expect((await readWorkout(options)).totals).toEqual({ distance: 3218.688, energy: 90 });
  });

  it('does not add the totals of its intervals to its own', async () => {
    const interval = `<WorkoutActivity uuid="1">${formatAppleSum('DistanceWalkingRunning', 1, 'km')}</WorkoutActivity>`;

    const track = await readWorkout({
      children: interval + formatAppleSum('DistanceWalkingRunning', 2, 'km'),
    });

    expect(track.totals.distance).toBe(2000);
  });

  it('lasts its stated duration although no event marks the pause', async () => {
    expect(getActiveMs(await readWorkout({ attributes: 'duration="8" durationUnit="min"' }))).toBe(
      480_000,
    );
  });

  it.each([
    [formatMetadata('HKTimeZone', 'Asia/Tokyo'), 'Asia/Tokyo'],
    ['', null],
  ])('with "%s" has the zone %s, not the offset of the export', async (children, expected) => {
    expect((await readWorkout({ children })).timeZone).toBe(expected);
  });

  it('takes its climb from its own metadata, not from that of a segment', async () => {
    const segment = formatLapEvent(
      'Segment',
      0,
      60,
      formatMetadata('HKElevationAscended', '900 cm'),
    );

    const track = await readWorkout({
      children: formatMetadata('HKElevationAscended', '8500 cm') + segment,
    });

    expect(track.totals.elevation).toBe(85);
  });

  it('has the climb of its intervals where only those state one', async () => {
    const children =
      formatActivity(0, 300, formatMetadata('HKElevationAscended', '2000 cm')) +
      formatActivity(300, 600, formatMetadata('HKElevationAscended', '1500 cm'));

    expect((await readWorkout({ children })).totals.elevation).toBe(35);
  });

  it('has the part of its route that lies within its times', async () => {
    const files = { 'health/workout-routes/route_1.gpx': buildRunGpx(100) };

    const { tracks } = await scanExport([formatAppleWorkout({ children: ROUTE_ELEMENT })], files);

    expect(tracks.map(({ route }) => route.length)).toEqual([51]);
  });

  it('has a route whose file name is not ASCII', async () => {
    const children = ROUTE_ELEMENT.replace('route_1', 'route_下午');
    const files = { 'health/workout-routes/route_下午.gpx': buildRunGpx() };

    const { tracks } = await scanExport([formatAppleWorkout({ children })], files);

    expect(tracks.map(({ route }) => route.length)).toEqual([61]);
  });

  it('has a problem when its route is missing', async () => {
    expect((await scanExport([formatAppleWorkout({ children: ROUTE_ELEMENT })])).problems).toEqual([
      'missingFile',
    ]);
  });
});

describe('the heart rate of an Apple Health export', () => {
  async function listHeartRates(elements: string[]) {
    return (await scanExport(elements)).tracks.map((track) => listSampleValues(track, 'heartRate'));
  }

  it('goes to each workout of its time, in whichever order the elements come', async () => {
    const heartRates = await listHeartRates([
      formatHeartRateRecord(5100, 160),
      formatAppleWorkout({ startSec: 5000 }),
      formatAppleWorkout(),
      formatHeartRateRecord(400, 140),
      formatHeartRateRecord(2000, 60),
      formatAppleWorkout({ startSec: 300 }),
      formatHeartRateRecord(10, 120),
    ]);

    expect(heartRates).toEqual([[160], [120, 140], [140]]);
  });

  it.each([
    ['Watch', [150]],
    ['Ring', [100, 101]],
  ])('comes from one source when a strap and a %s recorded it', async (sourceName, expected) => {
    const strapRecords = [
      formatHeartRateRecord(1, 100, 'Strap'),
      formatHeartRateRecord(3, 101, 'Strap'),
    ];

    const [heartRates] = await listHeartRates([
      ...strapRecords,
      formatHeartRateRecord(2, 150, sourceName),
      formatAppleWorkout(),
    ]);

    expect(heartRates).toEqual(expected);
  });

  it('does not include its variability', async () => {
    const record = formatHeartRateRecord(1, 45).replace('HeartRate', 'HeartRateVariabilitySDNN');

    expect(await listHeartRates([record, formatAppleWorkout()])).toEqual([[]]);
  });

  it('keeps every record of an XML of many chunks', async () => {
    const records = Array.from({ length: 3000 }, (_, index) =>
      formatHeartRateRecord(index - 1500, 140),
    );

    expect((await listHeartRates([...records, formatAppleWorkout()]))[0]).toHaveLength(601);
  });
});

describe('an Apple Health export that is cut short', () => {
  it('gives no workout, because heart rate may be missing from any', async () => {
    const { results } = await scanZip({
      'export.xml': buildAppleXml([formatAppleWorkout()]).slice(0, -12),
    });

    expect(results).toMatchObject([{ workout: null, problem: 'truncated' }]);
  });
});
