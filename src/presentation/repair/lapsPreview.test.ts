import { completeTask } from '@/utils/task';
import { createLap } from '@/workout/model/laps';
import { METRIC_FORMAT } from '@test/builders/formats';
import { buildContent, buildRange } from '@test/builders/workouts';
import { getIntervalTitle, listLapChanges, previewLaps } from './lapsPreview';

const FIRST_LAP = createLap({ ...buildRange(0, 1200), distanceM: 4000 });
const LAST_LAP = createLap({ ...buildRange(1320, 3000), distanceM: 6000 });
const REST = createLap({ ...buildRange(1200, 1320), kind: 'rest' });
const STANDING_LAP = createLap({ ...buildRange(1200, 1320), distanceM: 0 });

function buildPreview(laps) {
  const content = buildContent({ laps, totals: { distance: 10_000 } });
  return completeTask(previewLaps(content, null, METRIC_FORMAT));
}

describe('getIntervalTitle', () => {
  it.each([
    ['a rest', [FIRST_LAP, REST, LAST_LAP], 'Rest'],
    ['a lap of 0 m', [FIRST_LAP, STANDING_LAP, LAST_LAP], 'Rest'],
    ['time between two laps', [FIRST_LAP, LAST_LAP], 'Outside the laps'],
  ])('gives %s no number', (_name, laps, expectedTitle) => {
    const preview = buildPreview(laps);

    expect([0, 1, 2].map((index) => getIntervalTitle(preview, index))).toEqual([
      'Lap 1 of 2',
      expectedTitle,
      'Lap 2 of 2',
    ]);
  });

  it('does not call one lap over the whole workout a lap', () => {
    const preview = buildPreview([createLap(buildRange(0, 3000))]);

    expect(getIntervalTitle(preview, 0)).toBe('Whole workout');
  });
});

describe('listLapChanges', () => {
  it('leaves rests out of the count and the shortest lap', () => {
    const changes = listLapChanges(
      buildPreview([]),
      buildPreview([FIRST_LAP, REST, LAST_LAP]),
      METRIC_FORMAT,
    );

    expect(changes.map(({ label, after }) => `${label} ${after}`)).toEqual([
      'Laps 2',
      'Shortest lap 20:00',
      'Longest lap 28:00',
    ]);
  });
});
