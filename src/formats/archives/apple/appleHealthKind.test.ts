import { createLap } from '@/workout/model/laps';
import { getActiveMs } from '@/workout/model/timeline';
import {
  buildAppleXml,
  buildRunGpx,
  formatAppleSum,
  formatAppleTime,
  formatAppleWorkout,
  formatHeartRateRecord,
  scanZip,
  type Files,
} from '@test/builders/archives';
import { listSampleValues } from '@test/builders/trackFiles';
import { buildRange } from '@test/builders/workouts';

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

function formatLapEvent(type: string, offsetSec: number, durationSec: number, children: string) {
  const tag = formatEvent(type, offsetSec, `duration="${durationSec / 60}" durationUnit="min"`);
  return `${tag.replace('/>', '>')}${children}</WorkoutEvent>`;
}

function formatActivity(fromSec: number, toSec: number, children: string) {
  const times = `startDate="${formatAppleTime(fromSec)}" endDate="${formatAppleTime(toSec)}"`;
  return `<WorkoutActivity uuid="${fromSec}" ${times}>${children}</WorkoutActivity>`;
}

function formatEvent(type: string, offsetSec: number, attributes = '') {
  return `<WorkoutEvent type="HKWorkoutEventType${type}" date="${formatAppleTime(offsetSec)}" ${attributes}/>`;
}

function formatMetadata(key: string, value: string) {
  return `<MetadataEntry key="${key}" value="${value}"/>`;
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

  it('has a pause from each pause event to the next resume', async () => {
    const children =
      formatEvent('Pause', 100) + formatEvent('Pause', 110) + formatEvent('Resume', 160);

    expect((await readWorkout({ children })).pauses).toEqual([buildRange(100, 160)]);
  });

  it.each([
    [9, [buildRange(100, 160)]],
    [10, []],
  ])(
    'with an auto-pause and a duration of %i minutes has the pauses %j',
    async (minuteCount, expected) => {
      const children = formatEvent('MotionPaused', 100) + formatEvent('MotionResumed', 160);
      const attributes = `duration="${minuteCount}" durationUnit="min"`;

      expect((await readWorkout({ children, attributes })).pauses).toEqual(expected);
    },
  );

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

  it('has a pool length for each lap event of a pool swim', async () => {
    const laps = [0, 40].map((offsetSec) =>
      formatEvent('Lap', offsetSec, 'duration="0.5" durationUnit="min"'),
    );
    const children = [
      formatMetadata('HKLapLength', '25 m'),
      formatAppleSum('DistanceSwimming', 50, 'm'),
      ...laps,
    ];

    const track = await readWorkout({ type: 'Swimming', children: children.join('') });

    expect(track.laps).toMatchObject([
      { kind: 'length', distanceM: 25, ...buildRange(0, 30) },
      { kind: 'length', distanceM: 25, ...buildRange(40, 70) },
    ]);
  });

  it('has the sets, rests and stroke styles of a pool swim', async () => {
    const breaststroke = formatMetadata('HKSwimmingStrokeStyle', '4');
    const children = [
      formatMetadata('HKLapLength', '25 m'),
      formatAppleSum('DistanceSwimming', 50, 'm'),
      formatLapEvent('Segment', 0, 60, breaststroke),
      formatLapEvent('Lap', 0, 30, breaststroke),
      formatLapEvent('Lap', 30, 30, breaststroke),
    ];

    const track = await readWorkout({ type: 'Swimming', children: children.join('') });

    expect(track.laps).toMatchObject([
      { kind: 'length', distanceM: 25, stroke: 'breaststroke' },
      { kind: 'lap', distanceM: 50, stroke: 'breaststroke' },
      { kind: 'length', distanceM: 25, stroke: 'breaststroke' },
      { kind: 'rest', ...buildRange(60, 600) },
    ]);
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

  it('has a marker once although the export repeats its events', async () => {
    const track = await readWorkout({ children: formatEvent('Marker', 90).repeat(2) });

    expect(track.laps).toMatchObject([{ kind: 'marker', ...buildRange(90, 90) }]);
  });

  it('has the legs of a triathlon, each with the sport of its distance', async () => {
    const children = [
      formatActivity(0, 120, formatAppleSum('DistanceSwimming', 100, 'm')),
      formatActivity(120, 180, formatAppleSum('ActiveEnergyBurned', 9, 'kcal')),
      formatActivity(180, 600, formatAppleSum('DistanceCycling', 3, 'km')),
    ];

    const track = await readWorkout({ type: 'SwimBikeRun', children: children.join('') });

    expect(track.laps).toMatchObject([
      { sport: 'swim', ...buildRange(0, 120) },
      buildRange(120, 180),
      { sport: 'ride', ...buildRange(180, 600) },
    ]);
  });

  it('does not take a transition with a distance for a run', async () => {
    const children = [
      formatActivity(0, 300, formatAppleSum('DistanceCycling', 3, 'km')),
      formatActivity(300, 340, formatAppleSum('DistanceWalkingRunning', 80, 'm')),
      formatActivity(340, 600, formatAppleSum('DistanceWalkingRunning', 900, 'm')),
    ];

    const { laps } = await readWorkout({ type: 'SwimBikeRun', children: children.join('') });

    expect(laps.map(({ sport }) => sport)).toEqual(['ride', undefined, 'run']);
  });

  it('has a segment without a sport for each interval of a run', async () => {
    const distance = formatAppleSum('DistanceWalkingRunning', 1, 'km');

    const { laps } = await readWorkout({
      children: formatActivity(0, 280, distance) + formatActivity(280, 600, distance),
    });

    expect(laps).toEqual([
      createLap({ kind: 'segment', ...buildRange(0, 280) }),
      createLap({ kind: 'segment', ...buildRange(280, 600) }),
    ]);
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
