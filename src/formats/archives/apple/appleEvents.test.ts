import { createLap } from '@/workout/model/laps';
import {
  formatActivity,
  formatEvent,
  formatLapEvent,
  formatMetadata,
} from '@test/builders/appleElements';
import {
  buildAppleXml,
  formatAppleSum,
  formatAppleWorkout,
  scanZip,
} from '@test/builders/archives';
import { buildRange } from '@test/builders/workouts';

async function readWorkout(options: Parameters<typeof formatAppleWorkout>[0]) {
  return (await scanZip({ 'export.xml': buildAppleXml([formatAppleWorkout(options)]) })).tracks[0];
}

describe('a workout with events in an Apple Health export', () => {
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
});
