import { completeTask } from '@/utils/task';
import { ANDROID_CAPABILITIES } from '@test/builders/capabilities';
import { enterTexts, getDraftContent, getFieldText, openDraft } from '@test/builders/drafts';
import { buildInstantSeries } from '@test/builders/repair';
import { saveAndRead } from '@test/builders/sourceWorkouts';
import { buildSwim } from '@test/builders/swims';
import {
  buildContent,
  buildRange,
  buildSample,
  buildSeries,
  START_MS,
} from '@test/builders/workouts';
import { correctTotal } from './correctTotal';
import { moveEnd } from './moveEnd';
import { trimWorkout } from './trimWorkout';

/** 6 km in 30 minutes, at 170 steps a minute. */
const RUN = buildContent({
  ...buildRange(0, 1800),
  totals: { distance: 6000, steps: 5100 },
  series: {
    distance: buildSeries('distance', [buildSample(0, 900, 3000), buildSample(900, 1800, 3000)]),
    steps: buildSeries('steps', [buildSample(0, 1800, 5100)]),
    cadence: buildInstantSeries('cadence', Array(181).fill(170), 10),
  },
});

async function editRun(texts: Record<string, string>, content = RUN) {
  const controller = await openDraft(content, { capabilities: ANDROID_CAPABILITIES });
  await enterTexts(controller, texts);
  return controller;
}

function listDistances(controller) {
  return getDraftContent(controller).series.distance.samples.map(({ value }) => Math.round(value));
}

describe('a larger total, for a recording that stopped early', () => {
  it.each([
    ['after', { duration: '40:00', distance: '7.5' }],
    ['before', { distance: '7.5', duration: '40:00' }],
  ])('goes to the added time when it is typed %s the duration', async (_order, texts) => {
    expect(listDistances(await editRun(texts))).toEqual([3000, 3000, 1500]);
  });

  it('scales the whole by what passes the recorded pace', async () => {
    const controller = await editRun({ duration: '40:00', distance: '8.8' });

    expect(listDistances(controller)).toEqual([3300, 3300, 2200]);
  });

  it('leaves one sample of the recorded time as it is', () => {
    const finished = { ...RUN, ...buildRange(0, 2400) };

    expect(completeTask(correctTotal(finished, 'steps', 6800)).series.steps.samples).toEqual([
      buildSample(0, 1800, 5100),
      buildSample(1800, 2400, 1700),
    ]);
  });

  it('leaves the recorded cadence', async () => {
    const controller = await editRun({ duration: '40:00', steps: '6800' });

    expect(getFieldText(controller, 'cadence.avg')).toBe('170');
  });
});

describe('a larger total, for a recording that ran on at a standstill', () => {
  it('scales the recorded amounts', async () => {
    const heartRate = buildInstantSeries('heartRate', Array(241).fill(120), 10);
    const content = { ...RUN, ...buildRange(0, 2400), series: { ...RUN.series, heartRate } };

    expect(listDistances(await editRun({ distance: '6.6' }, content))).toEqual([3300, 3300]);
  });
});

describe('a larger distance, for a pool swim that stopped early', () => {
  it.each([
    ['adds whole lengths to the added time', 150, 25],
    ['changes the pool if the added time is too short for it', 400, 100],
  ])('%s', (_name, distanceM, expectedPoolM) => {
    const extended = completeTask(moveEnd(buildSwim([40, 40, 40, 40]), START_MS + 240_000));

    expect(completeTask(correctTotal(extended, 'distance', distanceM)).poolLengthM).toBe(
      expectedPoolM,
    );
  });
});

describe('steps for an added time, in a store that holds cadence as steps', () => {
  it('stay outside the recorded time', async () => {
    const controller = await openDraft((await saveAndRead(RUN)).content);
    await enterTexts(controller, { duration: '40:00', steps: '6800' });

    const { content } = await saveAndRead(getDraftContent(controller));

    expect(completeTask(trimWorkout(content, RUN)).totals.steps).toBeCloseTo(5100, -2);
  });
});
