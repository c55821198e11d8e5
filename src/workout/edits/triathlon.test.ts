import { completeTask } from '@/utils/task';
import { ANDROID_CAPABILITIES, IOS_CAPABILITIES } from '@test/builders/capabilities';
import { buildRoute } from '@test/builders/repair';
import { saveAndRead } from '@test/builders/sourceWorkouts';
import { buildTriathlon, buildTriathlonAlong, TRIATHLON_STAGES } from '@test/builders/triathlon';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';
import { createLap } from '../model/laps';
import { listLegs } from '../model/legs';
import { finishRoute } from './finishRoute';
import { joinWorkouts } from './joinWorkouts';
import { mergeParts } from './mergeParts';
import { extendWorkout } from './moveEnd';
import { splitWorkout } from './splitWorkout';
import { trimWorkout } from './trimWorkout';

const SWIM = { sport: 'swim', ...buildRange(0, 600) };
const RIDE = { sport: 'ride', ...buildRange(720, 2160) };
const RUN = { sport: 'run', ...buildRange(2220, 3000) };

describe('the legs of a triathlon', () => {
  it('keep their times when it is split in a transition and joined again', () => {
    const triathlon = buildTriathlon();
    const [swim, others] = completeTask(
      splitWorkout(
        triathlon,
        triathlon.startMs + 660_000,
        ['openWaterSwimming', 'other'],
        IOS_CAPABILITIES,
      ),
    );

    const joined = completeTask(joinWorkouts(swim, others, 'other', IOS_CAPABILITIES));

    expect(listLegs(joined)).toEqual([SWIM, RIDE, RUN]);
  });

  it('reach its new start and end', () => {
    const extended = completeTask(extendWorkout(buildTriathlon(), buildRange(-60, 3100)));

    expect(listLegs(extended)).toEqual([
      { ...SWIM, ...buildRange(-60, 600) },
      RIDE,
      { ...RUN, ...buildRange(2220, 3100) },
    ]);
  });

  it('include the part that finishes the route', () => {
    const triathlon = buildTriathlonAlong(buildRoute(...Object.values(TRIATHLON_STAGES)));

    const { content } = completeTask(
      finishRoute(triathlon, {
        edge: 'end',
        waypoints: [buildPoint(0, 17_400)],
        activeMs: 3_300_000,
      }),
    );

    expect(listLegs(content).at(-1)).toEqual({ sport: 'run', ...buildRange(2100, 3300) });
  });

  it('stay when it takes the laps and segments of another recording', () => {
    const laps = [
      createLap({ ...buildRange(0, 300), kind: 'segment' }),
      createLap(buildRange(0, 1500)),
      createLap(buildRange(1500, 3000)),
    ];

    const merged = completeTask(mergeParts(buildTriathlon(), buildContent({ laps }), ['laps']));

    expect(listLegs(merged)).toEqual([SWIM, RIDE, RUN]);
  });
});

describe.each([
  { name: 'HealthKit', capabilities: IOS_CAPABILITIES, powerKind: 'runPower' },
  { name: 'Health Connect', capabilities: ANDROID_CAPABILITIES, powerKind: 'power' },
])('$name: a run that is joined to a swim and a ride', ({ capabilities, powerKind }) => {
  const powerSamples = [buildSample(2300, 2300, 250), buildSample(2310, 2310, 260)];

  async function joinRun() {
    const trimmed = completeTask(trimWorkout(buildTriathlon(), buildRange(0, 2160)));
    const { content } = await saveAndRead(trimmed, capabilities);
    const run = buildContent({
      ...buildRange(2220, 3000),
      totals: { distance: 2600, steps: 2200 },
      series: { power: buildSeries('power', powerSamples) },
    });
    return completeTask(joinWorkouts(content, run, 'other', capabilities));
  }

  it('becomes a leg', async () => {
    expect(listLegs(await joinRun())).toEqual([SWIM, RIDE, RUN]);
  });

  it('keeps its steps', async () => {
    expect((await joinRun()).totals.steps).toBe(2200);
  });

  it('keeps its power', async () => {
    expect((await joinRun()).series[powerKind].samples).toEqual(powerSamples);
  });
});
