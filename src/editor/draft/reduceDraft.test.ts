import fc from 'fast-check';
import { createHealthConnectCapabilities } from '@/healthStore/healthConnect/capabilities';
import { createHealthKitCapabilities } from '@/healthStore/healthKit/capabilities';
import { completeTask } from '@/utils/task';
import { containsRange } from '@/utils/timeRanges';
import { TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import type { WorkoutContent } from '@/workout/model/workout';
import { sumSampleValues } from '@/workout/series/samples';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { buildEditContext, getFieldText, openDraft, prepareOutput } from '@test/builders/drafts';
import { buildRecordedRun, START_MS } from '@test/builders/workouts';
import { buildChanges } from './buildChanges';
import type { DraftEdit, ResetTarget } from './draft';

const resizeMode = fc.constantFrom('keep', 'cut', 'fit');
const lengthMs = fc.integer({ min: 1000, max: 7_200_000 });
const seriesKind = fc.constantFrom('heartRate', 'cadence', 'power');

const editorAction: fc.Arbitrary<DraftEdit | ResetTarget> = fc.oneof(
  fc.record({
    type: fc.constant('start'),
    startMs: lengthMs.map((offsetMs) => START_MS - offsetMs),
  }),
  fc.record({ type: fc.constant('duration'), activeMs: lengthMs, mode: resizeMode }),
  fc.record({ type: fc.constant('end'), elapsedMs: lengthMs, mode: resizeMode }),
  fc.record({
    type: fc.constant('total'),
    kind: fc.constantFrom('distance', 'energy', 'steps'),
    total: fc.option(fc.nat(20_000)),
  }),
  fc.record({
    type: fc.constant('stats'),
    kind: seriesKind,
    stats: fc.record({
      avg: fc.integer({ min: 120, max: 170 }),
      max: fc.integer({ min: 170, max: 200 }),
    }),
  }),
  fc.record({ type: fc.constant('removeRecording'), kind: seriesKind }),
  fc.record({
    type: fc.constant('activity'),
    activityType: fc.constantFrom('walking', 'cycling', 'soccer'),
  }),
  fc.constantFrom(
    'activity',
    'start',
    'duration',
    'pace',
    'distance',
    'steps',
    'cadence',
    'heartRate',
  ),
);

/** Runs `checkOutput` on what each of many random editing sessions would save. */
function checkEditSequences(
  capabilities: StoreCapabilities,
  checkOutput: (output: WorkoutContent) => void,
) {
  const property = fc.asyncProperty(fc.array(editorAction, { maxLength: 10 }), async (actions) => {
    const controller = await openDraft(buildRecordedRun(), { capabilities });
    for (const action of actions) {
      await (typeof action === 'string'
        ? controller.resetTarget(action)
        : controller.applyEdit(action));
    }
    const { draft } = controller.getState().history;
    checkOutput(
      completeTask(buildChanges(draft, buildEditContext({ capabilities }).capabilities)).outputs[0],
    );
  });
  return fc.assert(property, { seed: 4, numRuns: 200 });
}

describe.each([
  ['HealthKit', createHealthKitCapabilities(18)],
  ['Health Connect', createHealthConnectCapabilities(34)],
])('any sequence of edits on %s', (_name, capabilities) => {
  it('leaves all samples, points, pauses and laps inside the workout', () =>
    checkEditSequences(capabilities, (output) => {
      const ranges = [
        ...Object.values(output.series).flatMap((series) => series.samples),
        ...output.route.map(({ timeMs }) => ({ startMs: timeMs, endMs: timeMs })),
        ...output.pauses,
        ...output.laps,
      ];
      expect(ranges.filter((range) => !containsRange(output, range))).toEqual([]);
    }));

  it('leaves each total equal to the sum of its samples', () =>
    checkEditSequences(capabilities, ({ series, totals }) => {
      for (const kind of TOTAL_METRIC_KINDS) {
        if (series[kind])
          expect(totals[kind]).toBeCloseTo(sumSampleValues(series[kind].samples), 4);
      }
    }));
});

describe('moving the start', () => {
  it.each([
    ['spring', '2026-03-29T01:30:00+01:00', '2026-03-29T03:30:00+02:00'],
    ['autumn', '2025-10-26T02:30:00+02:00', '2025-10-26T02:30:00+01:00'],
  ])(
    'keeps the duration across the %s daylight-saving change',
    async (_name, start, expectedEnd) => {
      const controller = await openDraft();

      await controller.applyEdit({ type: 'start', startMs: Date.parse(start) });

      expect((await prepareOutput(controller)).endMs).toBe(Date.parse(expectedEnd));
      expect(getFieldText(controller, 'duration')).toBe('0:50:00');
    },
  );
});
