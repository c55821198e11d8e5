import FitParser from 'fit-file-parser';
import { ACTIVITY_TYPES } from '@/workout/model/activities';
import { createLap } from '@/workout/model/laps';
import type { WorkoutContent } from '@/workout/model/workout';
import { exportBytes } from '@test/builders/exports';
import {
  buildContent,
  buildRange,
  buildRecordedRun,
  buildSample,
  buildSeries,
  START_MS,
} from '@test/builders/workouts';
import { findExportError } from '../exportWorkout';
import { getFitSport } from './fitSports';

/** Reads the export with fit-file-parser, which also verifies its checksums. */
async function exportMessages(content: WorkoutContent) {
  const { buffer } = await exportBytes(content, 'fit');
  return (await new FitParser({ force: false, strict: true }).parseAsync(buffer)).messages!;
}

describe('FIT_WRITER', () => {
  it('writes the messages that an upload requires', async () => {
    const times = { start_time: expect.any(Date), timestamp: expect.any(Date) };

    expect(await exportMessages(buildRecordedRun())).toMatchObject({
      file_id: [{ type: 'activity' }],
      lap: [
        { ...times, total_elapsed_time: 2100, total_timer_time: 1500 },
        { ...times, total_elapsed_time: 1500, total_timer_time: 1500 },
      ],
      session: [{ ...times, total_elapsed_time: 3600, total_timer_time: 3000, num_laps: 2 }],
      activity: [{ num_sessions: 1, local_timestamp: new Date('2026-05-09T08:30:00Z') }],
    });
  });

  it('writes the totals and averages into the session', async () => {
    expect((await exportMessages(buildRecordedRun({ effortScore: 6 }))).session).toMatchObject([
      {
        sport: 'running',
        total_distance: 10_000,
        total_calories: 700,
        total_ascent: 100,
        total_cycles: 4200,
        avg_heart_rate: 150,
        max_heart_rate: 160,
        workout_rpe: 60,
      },
    ]);
  });

  it('counts resting energy among the calories', async () => {
    const run = buildRecordedRun();

    const { session } = await exportMessages({
      ...run,
      totals: { ...run.totals, restingEnergy: 70 },
    });

    expect(session).toMatchObject([{ total_calories: 770 }]);
  });

  it('gives laps their stated distances beside longer samples', async () => {
    const samples = [buildSample(0, 20, 60), buildSample(20, 40, 60)];
    const laps = [
      createLap({ ...buildRange(0, 10), distanceM: 50 }),
      createLap({ ...buildRange(10, 40), distanceM: 70 }),
    ];
    const series = { distance: buildSeries('distance', samples) };

    const { lap } = await exportMessages(
      buildContent({ ...buildRange(0, 40), totals: { distance: 120 }, series, laps }),
    );

    expect(lap).toMatchObject([{ total_distance: 50 }, { total_distance: 70 }]);
  });

  it('gives the records a corrected distance', async () => {
    const { record } = await exportMessages(
      buildRecordedRun({ totals: { distance: 10_500 }, series: {} }),
    );

    expect([0, 50, 101].map((index) => record![index].distance)).toEqual([0, 5250, 10_500]);
  });

  it('stops the timer for a pause', async () => {
    const { event } = await exportMessages(buildRecordedRun());

    expect(
      event!.map((message) => [message.event_type, (Number(message.timestamp) - START_MS) / 1000]),
    ).toEqual([
      ['start', 0],
      ['stop_all', 1500],
      ['start', 2100],
      ['stop_all', 3600],
    ]);
  });

  it.each([
    ['cadence', 169, { cadence: 84, fractional_cadence: 0.5 }],
    ['power', 250, { power: 250 }],
    ['speed', 3.25, { speed: 3.25 }],
    ['strideLength', 1.085, { step_length: 1085 }],
    ['verticalOscillation', 0.077, { vertical_oscillation: 77 }],
    ['groundContactTime', 0.253, { stance_time: 253 }],
  ] as const)('writes %s %d as %j', async (kind, value, expectedFields) => {
    const series = { [kind]: buildSeries(kind, [buildSample(0, 0, value)]) };

    expect((await exportMessages(buildContent({ series }))).record![0]).toMatchObject(
      expectedFields,
    );
  });

  it('spreads a total without samples over a record every 5 seconds', async () => {
    const { record } = await exportMessages(
      buildContent({ ...buildRange(0, 20), totals: { distance: 60 } }),
    );

    expect(record!.map(({ distance }) => distance)).toEqual([0, 15, 30, 45, 60]);
  });

  it('writes the lengths of a pool swim, and an idle one for a rest', async () => {
    const buildLength = (fromSec: number, toSec: number) =>
      createLap({
        ...buildRange(fromSec, toSec),
        kind: 'length',
        distanceM: 22.86,
        stroke: 'backstroke',
      });
    const swim = buildContent({
      ...buildRange(0, 80),
      activityType: 'poolSwimming',
      poolLengthM: 22.86,
      totals: { distance: 45.72, swimStrokes: 24 },
      laps: [buildLength(0, 30), buildLength(50, 80)],
    });
    const active = { length_type: 'active', swim_stroke: 'backstroke', total_strokes: 12 };

    expect(await exportMessages(swim)).toMatchObject({
      length: [active, { length_type: 'idle', total_timer_time: 20 }, active],
      lap: [{ first_length_index: 0, num_lengths: 3, num_active_lengths: 2 }],
      session: [{ sub_sport: 'lap_swimming', pool_length: 22.86, pool_length_unit: 'statute' }],
    });
  });

  it('has a sport for every activity but two', () => {
    expect(ACTIVITY_TYPES.filter((type) => getFitSport(type).sport === 0)).toEqual([
      'fencing',
      'other',
    ]);
  });

  it('cannot hold a date that FIT would read as the time since switching on', () => {
    const startMs = Date.parse('1997-04-13T08:00:00Z');

    expect(findExportError(buildContent({ startMs, endMs: startMs + 1000 }), 'fit')).toBe(
      'dateTooEarly',
    );
  });
});
