import { createLap } from '@/workout/model/laps';
import type { WorkoutContent } from '@/workout/model/workout';
import { analyzeContent, buildPacedWorkout, readSegmentTable } from '@test/builders/analysis';
import { US_FORMAT } from '@test/builders/formats';
import { buildSwim } from '@test/builders/swims';
import {
  buildContent,
  buildRange,
  buildRecordedRun,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';

function buildLap(fromSec: number, toSec: number, fields = {}) {
  return createLap({ ...buildRange(fromSec, toSec), ...fields });
}

function readLaps(content: WorkoutContent, options = {}) {
  return readSegmentTable(analyzeContent(content, options), 'Laps');
}

function listBars(content: WorkoutContent) {
  return analyzeContent(content).segmentTables[0].rows.map(({ bar }) => bar);
}

describe('the lap table', () => {
  it('measures a lap without a stored distance from the samples', () => {
    expect(readLaps(buildRecordedRun())).toEqual([
      ['#', 'km', 'Time', 'Pace', 'bpm'],
      ['1', '5.00', '25:00', '5:00', '140'],
      ['2', '5.00', '25:00', '5:00', '160'],
    ]);
  });

  it('prefers the stored distance of a lap', () => {
    const content = buildRecordedRun({ laps: [buildLap(0, 1500, { distanceM: 4800 })] });

    expect(readLaps(content)[1][1]).toBe('4.80');
  });

  it('has no distance where nothing divides the total', () => {
    expect(readLaps(buildRecordedRun({ route: [], series: {} }))[0]).toEqual(['#', 'Time']);
  });

  it.each([3600, 3598])('is absent for a single lap of %d s in a workout of 3600 s', (endSec) => {
    const content = buildRecordedRun({ laps: [buildLap(0, endSec, { distanceM: 10_000 })] });

    expect(readLaps(content)).toBeUndefined();
  });

  it.each([{ kind: 'rest' }, { distanceM: 0 }])('shows a lap with %j as a rest', (fields) => {
    const laps = [
      buildLap(0, 90, { distanceM: 400 }),
      buildLap(90, 150, fields),
      buildLap(150, 230, { distanceM: 400 }),
    ];

    expect(readLaps(buildContent({ laps })).slice(1)).toEqual([
      ['1', '0.40', '1:30', '3:45'],
      ['Rest', '', '1:00', ''],
      ['2', '0.40', '1:20', '3:20'],
    ]);
  });

  it('has meters and the average power for rowing in imperial units', () => {
    const content = buildContent({
      activityType: 'indoorRowing',
      laps: [buildLap(0, 120, { distanceM: 500 })],
      series: { power: buildSeries('power', [buildSample(0, 60, 180), buildSample(60, 120, 220)]) },
    });

    expect(readLaps(content, { format: US_FORMAT })).toEqual([
      ['#', 'm', 'Time', 'Pace', 'W'],
      ['1', '500', '2:00', '2:00', '200'],
    ]);
  });
});

describe('the split table of 500 m rowed in 2:00, a marked rest, and more rowing', () => {
  it.each([
    ['leaves out a standing rest', 0, '2:00'],

    ['counts a rest that covers 125 m', 125, '2:30'],
  ])('%s', (_title, restDistanceM, expectedPace) => {
    const content = {
      ...buildPacedWorkout([250, 250, restDistanceM, 250, 250], 'indoorRowing'),
      laps: [buildLap(120, 180, { kind: 'rest' })],
    };

    expect(readSegmentTable(analyzeContent(content), 'Splits')[2]).toEqual(['1,000', expectedPace]);
  });
});

describe('the tables of a swim in a 25 m pool, in imperial units', () => {
  const analysis = analyzeContent(buildSwim([30, 30, 30, 30], [25, 25, 25, 25]), {
    format: US_FORMAT,
  });

  it('give splits of 100 m without the rest between them', () => {
    expect(readSegmentTable(analysis, 'Splits')).toEqual([
      ['m', 'Pace'],
      ['100', '2:00'],
      ['200', '1:40'],
    ]);
  });

  it('give each length in meters', () => {
    expect(readSegmentTable(analysis, 'Lengths')[5]).toEqual(['5', '25', '0:25', '1:40']);
  });
});

describe('the bars', () => {
  /** Kilometers in 5:00 and 4:00, then 500 m in 1:00. */
  const progressionRun = buildPacedWorkout([200, 200, 200, 200, 200, 250, 250, 250, 250, 500]);

  it('span from the slowest split to the fastest whole one', () => {
    expect(listBars(progressionRun).map((bar) => bar.lengthFraction)).toEqual([0.2, 1, 1]);
  });

  it('take their colors from the scale of the route', () => {
    expect(listBars(progressionRun).map((bar) => bar.paceFraction)).toEqual([
      expect.closeTo(0),
      expect.closeTo(1 / 6),
      expect.closeTo(1),
    ]);
  });

  it('are almost equal for splits that differ by 1%', () => {
    const [bar] = listBars(buildPacedWorkout([...Array(5).fill(200), ...Array(5).fill(202)]));

    expect(bar.lengthFraction).toBeCloseTo(0.93);
  });

  it('show the time of laps without a distance or power', () => {
    const content = buildContent({
      activityType: 'hiit',
      laps: [buildLap(0, 60), buildLap(60, 180)],
    });

    expect(listBars(content)).toEqual([
      { lengthFraction: 0.2, paceFraction: null },
      { lengthFraction: 1, paceFraction: null },
    ]);
  });
});
