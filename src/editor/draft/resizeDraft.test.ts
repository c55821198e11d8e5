import {
  answerOverrunPrompts,
  applyImport,
  enterTexts,
  getDraftContent,
  getFieldText,
  getOriginalContent,
  getView,
  openDraft,
  openNewDraft,
  prepareOutput,
} from '@test/builders/drafts';
import { convertToTrack } from '@test/builders/sourceWorkouts';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecordedRun,
  buildSample,
  NOW_MS,
  START_MS,
} from '@test/builders/workouts';

describe('editing the pace', () => {
  it.each([
    ['a pace', 'running', { pace: '4:00' }],
    ['an average speed', 'running', { 'speed.avg': '15' }],
    ['the speed of a ride', 'cycling', { pace: '15' }],
  ] as const)('stretches the recording to %s', async (_name, activityType, texts) => {
    const controller = await openDraft(buildRecordedRun({ activityType }));

    await enterTexts(controller, texts);

    expect(await prepareOutput(controller)).toMatchObject({
      ...buildRange(0, 2880),
      pauses: [buildRange(1200, 1680)],
      totals: { distance: 10_000 },
    });
  });
});

describe('editing the duration', () => {
  it('leaves the recording where it is when the workout gets longer', async () => {
    const controller = await openDraft();

    await enterTexts(controller, { duration: '55:00' });

    expect(await prepareOutput(controller)).toEqual({
      ...getOriginalContent(controller),
      ...buildRange(0, 3900),
    });
  });

  it.each([
    ['cut', 3000, 8000],
    ['fit', 2880, 10_000],
  ] as const)(
    'applies the answer “%s” when the recording is longer',
    async (mode, endSec, distance) => {
      const controller = await openDraft();
      answerOverrunPrompts(controller, mode);

      await enterTexts(controller, { duration: '40:00' });

      expect(await prepareOutput(controller)).toMatchObject({
        ...buildRange(0, endSec),
        totals: { distance },
      });
    },
  );

  it('shows the old duration again when the prompt is canceled', async () => {
    const controller = await openDraft();
    answerOverrunPrompts(controller, null);

    await enterTexts(controller, { duration: '40:00' });

    expect(getFieldText(controller, 'duration')).toBe('0:50:00');
  });

  it('keeps a typed total whole, without a prompt, when the workout gets shorter', async () => {
    const energy = {
      kind: 'energy',
      samples: [buildSample(0, 3000, 500)],
      isManual: true,
    } as const;
    const controller = await openDraft(
      buildContent({ totals: { energy: 500 }, series: { energy } }),
    );
    answerOverrunPrompts(controller, null);

    await enterTexts(controller, { duration: '40:00' });

    expect(await prepareOutput(controller)).toMatchObject({
      totals: { energy: 500 },
      series: { energy: { samples: [buildSample(0, 2400, 500)] } },
    });
  });

  it.each([
    ['20:00', [0, 600, 1200]],
    ['1:00:00', [0, 1800, 3600]],
  ])('spreads an untimed route over %s without a prompt', async (duration, expectedOffsetsSec) => {
    const controller = await openDraft(buildContent());
    const route = [buildPoint(0, 0), buildPoint(1500, 100), buildPoint(3000, 200)];
    await applyImport(controller, convertToTrack(buildContent({ route }), { timing: 'absent' }));
    answerOverrunPrompts(controller, null);

    await enterTexts(controller, { duration });

    const offsetsSec = getDraftContent(controller).route.map(
      ({ timeMs }) => (timeMs - START_MS) / 1000,
    );
    expect(offsetsSec).toEqual(expectedOffsetsSec);
  });

  it('moves the default start of a new workout back, so that it does not end in the future', async () => {
    const controller = openNewDraft();

    await enterTexts(controller, { duration: '2:00:00' });

    expect(await prepareOutput(controller)).toMatchObject({
      startMs: NOW_MS - 7_200_000,
      endMs: NOW_MS,
    });
  });

  it('never moves a start that was picked', async () => {
    const controller = openNewDraft();
    await controller.applyCommand({ type: 'start', startMs: NOW_MS - 3_600_000 });

    await enterTexts(controller, { duration: '2:00:00' });

    expect(getDraftContent(controller).startMs).toBe(NOW_MS - 3_600_000);
  });
});

describe('picking the end', () => {
  it('sets the duration, less pauses', async () => {
    const controller = await openDraft();

    await controller.pickEnd(START_MS + 4_200_000);

    expect(getFieldText(controller, 'duration')).toBe('1:00:00');
  });

  it('replaces an invalid end with the next valid one', async () => {
    const controller = await openDraft();
    await controller.pickEnd(START_MS - 60_000);

    await controller.pickEnd(START_MS + 4_200_000);

    expect(await prepareOutput(controller)).toMatchObject(buildRange(0, 4200));
  });
});

describe('correcting the last resize', () => {
  it('brings back what a mistyped duration cut off', async () => {
    const controller = await openDraft();
    answerOverrunPrompts(controller, 'cut');
    await enterTexts(controller, { duration: '4:00' });

    await enterTexts(controller, { duration: '40:00' });

    expect(getView(controller).summary).toBe('8.00 km · 40:00 · 5:00 /km');
  });

  it('does not leave the recording compressed into a mistyped duration', async () => {
    const controller = await openDraft();
    answerOverrunPrompts(controller, 'fit');
    await enterTexts(controller, { duration: '4:00' });

    await enterTexts(controller, { duration: '40:00' });

    expect(getDraftContent(controller).route.at(-1)?.timeMs).toBe(START_MS + 2_880_000);
  });

  it('brings back what an earlier end cut off', async () => {
    const controller = await openDraft();
    answerOverrunPrompts(controller, 'cut');
    await controller.pickEnd(START_MS + 600_000);

    await controller.pickEnd(START_MS + 1_200_000);

    expect(getView(controller).summary).toBe('4.00 km · 20:00 · 5:00 /km');
  });

  it('keeps a new workout ending now', async () => {
    const controller = openNewDraft();
    await enterTexts(controller, { duration: '45:00:00' });

    await enterTexts(controller, { duration: '45:00' });

    expect(getDraftContent(controller).endMs).toBe(NOW_MS);
  });

  it('keeps a corrected pace when the duration is extended after it', async () => {
    const controller = await openDraft();

    await enterTexts(controller, { pace: '4:00', duration: '42:00' });

    expect(getDraftContent(controller).route.at(-1)?.timeMs).toBe(START_MS + 2_880_000);
  });
});
