import { reviewSave } from '@/presentation/saving/reviewSave';
import { skipYield } from '@/utils/task';
import { createLap } from '@/workout/model/laps';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { createSeedContent } from '@dev/sampleData/workoutSeed';
import { analyzeContent } from '@test/builders/analysis';
import { ANDROID_CAPABILITIES, IOS_CAPABILITIES } from '@test/builders/capabilities';
import {
  applyImport,
  enterTexts,
  getDraftContent,
  getFieldText,
  getOriginalContent,
  getView,
  openDraft,
  openNewDraft,
  openRecord,
  saveAndReopen,
  trimDraft,
} from '@test/builders/drafts';
import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { buildInstantSeries } from '@test/builders/repair';
import {
  buildSourceSeed,
  convertToTrack,
  readSeedRecord,
  saveAndRead,
} from '@test/builders/sourceWorkouts';
import { buildContent, buildRange, START_MS } from '@test/builders/workouts';

const STORES = [IOS_CAPABILITIES, ANDROID_CAPABILITIES];

describe.each(STORES)('on $platform', (capabilities) => {
  it.each(['watch', 'syncApp', 'routeOnly', 'movingTime', 'poolLengths', 'totalAndMinutes'])(
    'an unedited %s workout lists no change',
    async (sourceStyle) => {
      const original = await readSeedRecord(buildSourceSeed(sourceStyle, 2), capabilities);
      const changes = { outputs: [original.content], originals: [original] };

      const { diff } = await reviewSave(
        new InMemoryHealthStore({ capabilities }),
        changes,
        METRIC_FORMAT,
        skipYield,
      );

      expect(diff.changes).toEqual([]);
    },
  );

  it('a trim of idle time keeps a distance that has only a total', async () => {
    const controller = await openDraft(
      buildContent({ ...buildRange(0, 4640), totals: { distance: 5600 } }),
      { capabilities },
    );

    await trimDraft(controller, 0, 1820);

    expect(getFieldText(await saveAndReopen(controller), 'distance')).toBe('5.6');
  });

  it('a trim takes the distance that the athlete types for it', async () => {
    const controller = openRecord(await readSeedRecord(buildSourceSeed('syncApp'), capabilities), {
      capabilities,
    });

    await trimDraft(controller, 0, 1500, { distance: 5200 });

    expect(getFieldText(await saveAndReopen(controller), 'distance')).toBe('5.2');
  });

  it('a trim of two idle hours keeps the energy of the lap', async () => {
    const range = buildRange(0, 9000);
    const heartRate = buildInstantSeries(
      'heartRate',
      Array.from({ length: 900 }, (_, index) => (index < 180 ? 150 : 66) + (index % 4)),
      10,
    );
    const content = buildContent({
      ...range,
      totals: { energy: 400 },
      laps: [createLap({ ...range, energyKcal: 400 })],
      series: { heartRate },
    });
    const controller = await openDraft(content, { capabilities });

    await trimDraft(controller, 0, 1800);

    expect(getDraftContent(controller).totals.energy).toBeGreaterThan(390);
  });

  it('a trim keeps the curve of 3,000 heart rates that are flagged as manual', async () => {
    const values = Array.from({ length: 3000 }, (_, index) => 120 + (index % 50));
    const heartRate = { ...buildInstantSeries('heartRate', values), isManual: true };
    const controller = await openDraft(buildContent({ series: { heartRate } }), { capabilities });

    await trimDraft(controller, 0, 2940);

    const { samples } = getDraftContent(await saveAndReopen(controller)).series.heartRate;
    expect(samples).toEqual(heartRate.samples.slice(0, 2940));
  });

  it.each([9786, 8000])('an import keeps a device’s %d steps beside its cadence', async (steps) => {
    const cadence = buildInstantSeries(
      'cadence',
      Array.from({ length: 3000 }, (_, index) => 170 + 20 * (index % 2)),
    );
    const controller = openNewDraft({ capabilities });
    await applyImport(
      controller,
      convertToTrack(buildContent({ totals: { steps }, series: { cadence } })),
    );

    const reopened = await saveAndReopen(controller);

    expect(['steps', 'cadence.avg', 'cadence.max'].map((id) => getFieldText(reopened, id))).toEqual(
      [String(steps), '180', '190'],
    );
  });

  it.each([
    ['elevation', '12.5', US_FORMAT],
    ['elevation', '0.4', US_FORMAT],
    ['distance', '3.125', US_FORMAT],
    ['distance', '21.0975', METRIC_FORMAT],
  ])('a typed %s of %s reopens as typed', async (fieldId, text, format) => {
    const controller = openNewDraft({ capabilities, format });

    await enterTexts(controller, { [fieldId]: text });

    expect(getFieldText(await saveAndReopen(controller), fieldId)).toBe(text);
  });

  it.each(['150', '178', ''])(
    'a maximum of “%s” beside an average of 150 reopens as typed',
    async (maxText) => {
      const controller = await openDraft(buildContent({ pauses: [buildRange(700, 900)] }), {
        capabilities,
      });
      await enterTexts(controller, { 'heartRate.avg': '150', 'heartRate.max': maxText });

      const reopened = await saveAndReopen(controller);

      expect(['heartRate.avg', 'heartRate.max'].map((id) => getFieldText(reopened, id))).toEqual([
        '150',
        maxText,
      ]);
    },
  );

  it('a pace that raises the cadence past its range blocks Save', async () => {
    const controller = openRecord(await readSeedRecord(buildSourceSeed('watch', 2), capabilities), {
      capabilities,
    });

    await enterTexts(controller, { pace: '3:21' });

    expect(getView(controller).errors).toEqual({
      'cadence.max': 'This is now above 250 spm. Enter a lower maximum.',
    });
  });
});

describe('the stride length of a Watch run', () => {
  const openWatchRun = async () => openRecord(await readSeedRecord(buildSourceSeed('watch', 2)));

  it('blocks Save when a distance lowers it below its range', async () => {
    const controller = await openWatchRun();

    await enterTexts(controller, { distance: '0.2' });

    expect(getView(controller).errors).toEqual({
      'strideLength.avg': 'This is now below 0.2 m. Check the distance and steps.',
    });
  });

  it('keeps a typed maximum, with an error, when a reset raises the average above it', async () => {
    const controller = await openWatchRun();
    await enterTexts(controller, { distance: '1.5', 'strideLength.max': '1.1' });

    await controller.resetField('distance');

    expect(getView(controller).fields).toMatchObject({
      distance: { text: '2' },
      'strideLength.max': { text: '1.1', error: 'The average can’t be above the maximum.' },
    });
  });
});

describe('a moving time without pause events', () => {
  it('gets its pause at the stop', async () => {
    const { content } = await readSeedRecord(buildSourceSeed('movingTime'));

    expect(content.pauses).toEqual([buildRange(1500, 2100)]);
  });

  it('gets its pause at the end when nothing shows a stop', async () => {
    const { content } = await readSeedRecord({ ...buildSourceSeed('syncApp'), durationSec: 2699 });

    expect(content.pauses).toEqual([buildRange(2699, 3000)]);
  });
});

describe('a typed total of 0', () => {
  it.each([
    ['distance', ANDROID_CAPABILITIES],
    ['energy', ANDROID_CAPABILITIES],
    ['steps', IOS_CAPABILITIES],
  ])('reads back for %s, which the store holds only as samples', async (kind, capabilities) => {
    const { content } = await saveAndRead(buildContent({ totals: { [kind]: 0 } }), capabilities);

    expect([content.totals, content.summaryStats]).toEqual([{ [kind]: 0 }, {}]);
  });

  it('is named where the store cannot hold it', async () => {
    const store = new InMemoryHealthStore({ capabilities: ANDROID_CAPABILITIES });
    const outputs = [buildContent({ totals: { steps: 0 } })];

    const { warnings } = await reviewSave(
      store,
      { outputs, originals: [] },
      METRIC_FORMAT,
      skipYield,
    );

    expect(warnings).toEqual(['Health Connect can’t store 0 for steps, so that stays empty.']);
  });
});

describe('the start', () => {
  it('applies an end that was picked while it lay before the start', async () => {
    const controller = openNewDraft();
    await controller.pickEnd(START_MS + 3_000_000);

    await controller.pickStart(START_MS);

    expect(getDraftContent(controller)).toMatchObject(buildRange(0, 3000));
  });

  it('takes summer time with it on a store that holds only offsets', async () => {
    const startMs = Date.parse('2026-01-10T09:00:00Z');
    const content = buildContent({ startMs, endMs: startMs + 60_000, timeZone: '+01:00' });
    const controller = await openDraft(content, { capabilities: ANDROID_CAPABILITIES });

    await controller.pickStart(START_MS);

    expect(getOriginalContent(await saveAndReopen(controller)).timeZone).toBe('+02:00');
  });
});

describe('a route without distance samples', () => {
  it('passes its splits on to a route of another day', async () => {
    const controller = openRecord(await readSeedRecord(buildSourceSeed('routeOnly', 2.79)));
    const listSplitSeconds = () =>
      analyzeContent(getDraftContent(controller)).splits.segments.map(({ activeSec }) => activeSec);
    const expectedSeconds = listSplitSeconds().map((seconds) => expect.closeTo(seconds, 0));
    const otherRun = buildSourceSeed('routeOnly', 3, { seed: 2, startMs: START_MS - 86_400_000 });

    await applyImport(controller, convertToTrack(createSeedContent(otherRun)));

    expect(listSplitSeconds()).toEqual(expectedSeconds);
  });

  it('keeps its splits through a pace edit', async () => {
    const controller = openRecord(await readSeedRecord(buildSourceSeed('routeOnly', 9.3)));

    await enterTexts(controller, { pace: '5:07' });

    expect(analyzeContent(getDraftContent(controller)).splits.segments).toHaveLength(10);
  });
});
