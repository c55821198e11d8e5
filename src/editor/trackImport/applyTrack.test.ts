import { completeTask } from '@/utils/task';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import { IOS_CAPABILITIES } from '@test/builders/capabilities';
import { saveAndRead } from '@test/builders/sourceWorkouts';
import {
  buildFilePoints,
  buildGpx,
  buildSegmentedGpx,
  buildStretch,
  importTrack,
} from '@test/builders/trackFiles';
import {
  buildContent,
  buildRange,
  buildRecord,
  buildRecordedRun,
  buildSample,
  buildSeries,
  START_MS,
} from '@test/builders/workouts';
import { createDraft } from '../draft/createDraft';
import { applyTrack, listCutParts } from './applyTrack';

const DAY_SEC = 86_400;

/** Returns a GPX run at 3 m/s with a heart rate of 120 and one point every 10 seconds. */
function buildRunGpx(fromSec: number, toSec: number) {
  const pointCount = (toSec - fromSec) / 10 + 1;
  return buildGpx(
    buildFilePoints(pointCount, (index) => ({
      offsetSec: fromSec + index * 10,
      northM: index * 30,
      heartRate: 120,
    })),
  );
}

async function buildSelection(gpx: string, acceptedKeys, isRecordingKept = false) {
  const track = await importTrack(gpx);
  return { track, acceptedKeys, startMs: track.startMs, isRecordingKept };
}

async function applyGpx(content, gpx: string, acceptedKeys, isRecordingKept = false) {
  const selection = await buildSelection(gpx, acceptedKeys, isRecordingKept);
  const draft = completeTask(createDraft(buildRecord(content), IOS_CAPABILITIES));
  return completeTask(applyTrack(draft, selection, IOS_CAPABILITIES)).content;
}

describe('applyTrack with the times accepted', () => {
  it('takes the range and pauses of the file', async () => {
    const gpx = buildSegmentedGpx([buildStretch(-DAY_SEC, 0), buildStretch(400 - DAY_SEC, 300)]);

    expect(await applyGpx(buildContent(), gpx, ['times'])).toMatchObject({
      ...buildRange(-DAY_SEC, 500 - DAY_SEC),
      pauses: [buildRange(100 - DAY_SEC, 400 - DAY_SEC)],
    });
  });

  it('keeps a typed total whole', async () => {
    const content = await applyGpx(buildContent({ totals: { energy: 500 } }), buildRunGpx(0, 600), [
      'times',
    ]);

    expect(content.totals).toEqual({ energy: 500 });
  });

  it('leaves the samples of an overlapping recording at their own times', async () => {
    const run = buildRecordedRun();

    const content = await applyGpx(run, buildRunGpx(-60, 3700), ['route', 'times']);

    expect(content.series).toEqual(run.series);
  });

  it('moves a recording that does not overlap to the start of the file', async () => {
    const content = await applyGpx(buildRecordedRun(), buildRunGpx(7200, 10_800), [
      'route',
      'times',
    ]);

    expect(content.series.heartRate.samples[0]).toEqual(buildSample(7200, 7200, 140));
  });

  it.each([
    [false, 900],
    [true, 3600],
  ])('with isRecordingKept %s ends after %d seconds', async (isRecordingKept, expectedSec) => {
    const content = await applyGpx(
      buildRecordedRun(),
      buildRunGpx(0, 900),
      ['route', 'times'],
      isRecordingKept,
    );

    expect(content).toMatchObject(buildRange(0, expectedSec));
  });

  it('cuts a total without samples along with the recording', async () => {
    const run = buildRecordedRun();

    const { totals } = await applyGpx(run, buildRunGpx(0, 900), ['times']);

    expect(totals).toEqual(completeTask(trimWorkout(run, buildRange(0, 900))).totals);
  });

  it('keeps only the recorded pauses when the recorded distance stays', async () => {
    const gpx = buildSegmentedGpx([buildStretch(0, 0), buildStretch(3500, 9700)]);

    const content = await applyGpx(buildRecordedRun(), gpx, ['route', 'times']);

    expect(content.pauses).toEqual([buildRange(1500, 2100)]);
  });

  it('drops a recorded pause that the track moves through', async () => {
    const content = await applyGpx(buildRecordedRun(), buildRunGpx(0, 3600), ['times', 'distance']);

    expect(content.pauses).toEqual([]);
  });

  it('keeps a recorded pause during which the track is stationary', async () => {
    const gpx = buildGpx(buildFilePoints(3601, (index) => ({ northM: Math.min(index, 1500) * 3 })));

    const content = await applyGpx(buildRecordedRun(), gpx, ['times', 'distance']);

    expect(content.pauses).toEqual([buildRange(1500, 2100)]);
  });

  it.each([
    ['+02:00', 'Europe/Berlin'],
    ['+09:00', '+09:00'],
  ])('gives a file with offset %s the zone %s', async (offset, expectedZone) => {
    const gpx = buildRunGpx(0, 60).replaceAll('Z</time>', `${offset}</time>`);

    expect((await applyGpx(buildContent(), gpx, ['times'])).timeZone).toBe(expectedZone);
  });
});

describe('applyTrack with the times declined', () => {
  it('fits the route to the start and end of the workout', async () => {
    const { route } = await applyGpx(buildRecordedRun(), buildRunGpx(DAY_SEC, DAY_SEC + 600), [
      'route',
    ]);

    expect([route[0].timeMs, route.at(-1).timeMs]).toEqual([START_MS, START_MS + 3_600_000]);
  });

  it('changes nothing but the route', async () => {
    const run = buildRecordedRun();

    const content = await applyGpx(run, buildRunGpx(0, 600), ['route']);

    expect({ ...content, route: run.route }).toEqual(run);
  });

  it('keeps the route when only a series is accepted', async () => {
    const run = buildRecordedRun();

    const content = await applyGpx(run, buildRunGpx(0, 600), ['heartRate']);

    expect(content.series.heartRate.samples[0].value).toBe(120);
    expect(content.route).toBe(run.route);
  });

  it('scales the recorded distance to that of a file without times', async () => {
    const gpx = buildGpx([{ northM: 0 }, { northM: 11_000 }]);

    const { series } = await applyGpx(buildRecordedRun(), gpx, ['distance']);

    expect(series.distance.samples[0]).toEqual(buildSample(0, 30, expect.closeTo(110)));
  });

  it('replaces the recorded steps with those of an accepted cadence', async () => {
    const gpx = buildGpx(buildFilePoints(3601, () => ({ cadence: 90 })));

    const { content } = await saveAndRead(buildRecordedRun({ pauses: [] }));

    const { totals } = await applyGpx(content, gpx, ['cadence']);

    expect(totals.steps).toBeCloseTo(10_800);
  });

  it('spreads a file without times evenly over the duration', async () => {
    const gpx = buildGpx(buildFilePoints(3, () => ({ offsetSec: undefined })));

    const { route } = await applyGpx(buildContent(), gpx, ['route']);

    expect(route.map(({ timeMs }) => (timeMs - START_MS) / 1000)).toEqual([0, 1500, 3000]);
  });

  it('removes a recorded cadence that the accepted activity counts differently', async () => {
    const ride = buildContent({
      activityType: 'cycling',
      series: { cadence: buildSeries('cadence', [buildSample(0, 0, 85)]) },
    });

    expect((await applyGpx(ride, buildRunGpx(0, 60), ['activityType'])).series).toEqual({});
  });
});

describe('listCutParts', () => {
  it.each([
    ['those that a file of nearly all of the time does not replace', 3590, ['energy', 'steps']],
    [
      'all that pass the end of a much shorter file',
      900,
      ['heartRate', 'distance', 'energy', 'steps', 'route'],
    ],
  ])('names %s', async (_name, endSec, expectedParts) => {
    const selection = await buildSelection(buildRunGpx(0, endSec), ['route', 'times', 'distance']);

    expect(listCutParts(buildRecordedRun(), selection)).toEqual(expectedParts);
  });
});
