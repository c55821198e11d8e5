import { completeTask } from '@/utils/task';
import { setTotal } from '@/workout/edits/setTotal';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import { stretchWorkout } from '@/workout/edits/stretchWorkout';
import { createLap } from '@/workout/model/laps';
import type { WorkoutContent } from '@/workout/model/workout';
import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { buildRange, buildRecordedRun } from '@test/builders/workouts';
import { diffDraft } from './diffDraft';

const RUN = buildRecordedRun();

function diffRun(changes: Partial<WorkoutContent>, format = METRIC_FORMAT) {
  return completeTask(diffDraft(RUN, { ...RUN, ...changes }, format));
}

describe('diffDraft', () => {
  it('lists a new distance with the pace over active time', () => {
    const { changes } = diffRun({ totals: { ...RUN.totals, distance: 12_000 } });

    expect(changes).toEqual([
      { label: 'Distance', before: '10.00', after: '12.00 km' },
      { label: 'Pace', before: '5:00', after: '4:10 /km' },
    ]);
  });

  it('uses the units of the format', () => {
    const { changes } = diffRun({ totals: { ...RUN.totals, elevation: 304.8 } }, US_FORMAT);

    expect(changes).toEqual([{ label: 'Elevation gain', before: '328', after: '1,000 ft' }]);
  });

  it.each([
    [{ effortScore: 7 }, { label: 'Effort', before: 'none', after: '7 Hard' }],
    [{ route: [] }, { label: 'Route', before: 'as recorded', after: 'none' }],
    [{ route: RUN.route.slice(1) }, { label: 'Route', before: 'as recorded', after: 'changed' }],
    [
      { activityType: 'hiking' as const },
      { label: 'Activity', before: 'Running', after: 'Hiking' },
    ],
  ])('lists %j as its only change', (overrides, expectedChange) => {
    expect(diffRun(overrides).changes).toEqual([expectedChange]);
  });

  it('lists altitudes that were added to the same route', () => {
    const flatRun = { ...RUN, route: RUN.route.map((point) => ({ ...point, altM: null })) };

    const { changes } = completeTask(diffDraft(flatRun, RUN, METRIC_FORMAT));

    expect(changes).toEqual([{ label: 'Route altitudes', before: 'none', after: 'added' }]);
  });

  it('names a recording that only moved in time as kept', () => {
    expect(diffRun(completeTask(shiftWorkout(RUN, 7_200_000)))).toEqual({
      changes: [{ label: 'Start', before: '7:30', after: '9:30' }],
      keptNames: ['heart rate', 'distance', 'energy', 'steps', 'route', '1 pause', '2 laps'],
    });
  });

  it.each([
    ['Lap times', { endMs: RUN.laps[0].endMs - 5000 }],
    ['Stroke styles', { stroke: 'butterfly' }],
  ])('lists changed “%s”, and does not name the laps as kept', (label, fields) => {
    const { changes, keptNames } = diffRun({ laps: [{ ...RUN.laps[0], ...fields }, RUN.laps[1]] });

    expect(changes).toEqual([{ label, before: 'as recorded', after: 'changed' }]);
    expect(keptNames).not.toContain('2 laps');
  });

  it.each(['segment', 'autoPause'])('lists no change of the laps for a shortened %s', (kind) => {
    const [before, after] = [90, 70].map((toSec) => ({
      ...RUN,
      laps: [createLap({ ...buildRange(60, toSec), kind })],
    }));

    expect(completeTask(diffDraft(before, after, METRIC_FORMAT)).changes).toEqual([]);
  });

  it('lists changed lap distances when an auto-pause is removed too', () => {
    const [first, second] = RUN.laps;
    const autoPause = createLap({ ...buildRange(60, 90), kind: 'autoPause' });
    const before = { ...RUN, laps: [first, autoPause, second] };
    const after = { ...RUN, laps: [{ ...first, distanceM: 4800 }, second] };

    expect(completeTask(diffDraft(before, after, METRIC_FORMAT)).changes).toEqual([
      { label: 'Lap distances', before: 'as recorded', after: 'changed' },
    ]);
  });

  it('does not name stretched laps and pauses as kept', () => {
    const { keptNames } = diffRun(completeTask(stretchWorkout(RUN, buildRange(0, 2700))));

    expect(keptNames).toEqual(['heart rate', 'distance', 'energy', 'steps', 'route']);
  });

  it('does not name samples as kept when their total changes', () => {
    const { keptNames } = diffRun({ totals: { ...RUN.totals, energy: 800 } });

    expect(keptNames).not.toContain('energy');
  });

  it('does not name scaled samples as kept', () => {
    const { keptNames } = diffRun(completeTask(setTotal(RUN, 'energy', 800)));

    expect(keptNames).not.toContain('energy');
  });
});
