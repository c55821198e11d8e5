import { buildRunPoints, buildZip, scanZip } from '@test/builders/archives';
import { buildFit, buildFitSession } from '@test/builders/fitFiles';
import { buildRange, START_MS } from '@test/builders/workouts';

const RUN_FIT = buildFit(buildRunPoints(), [buildFitSession({ elapsedSec: 600, distanceM: 1800 })]);
const RUN_ROW = {
  name: 'Creek',
  activityType: 'running',
  startTimeGmt: START_MS,
  duration: 600_000,
};

function formatSummary(rows: object[]) {
  return JSON.stringify([{ summarizedActivitiesExport: rows }]);
}

function scanAccount(summary: string, files = { 'jo@example.com_1.fit': RUN_FIT }) {
  return scanZip({
    'DI_CONNECT/DI-Connect-Uploaded-Files/UploadedFiles_0-_Part1.zip': buildZip(files),
    'DI_CONNECT/DI-Connect-Fitness/jo@example.com_0_summarizedActivities.json': summary,
  });
}

describe('a Garmin export', () => {
  it('applies the name and the corrections of the summary to the file of the same time', async () => {
    const row = {
      ...RUN_ROW,
      startTimeGmt: START_MS + 4000,
      activityType: 'hiking',
      distance: 200_000,
    };

    const { tracks } = await scanAccount(formatSummary([row]));

    expect(tracks).toMatchObject([
      { title: 'Creek', activityType: 'hiking', startMs: START_MS, totals: { distance: 2000 } },
    ]);
  });

  it('crops a file to the short part of it that its row describes', async () => {
    const row = {
      ...RUN_ROW,
      startTimeGmt: START_MS + 400_000,
      duration: 200_000,
      distance: 60_000,
    };

    const { tracks } = await scanAccount(formatSummary([row]));

    expect(tracks).toMatchObject([
      { title: 'Creek', ...buildRange(400, 600), route: { length: 21 } },
    ]);
  });

  it('converts the units of a row without a file', async () => {
    const totals = { distance: 180_000, elevationGain: 1200, calories: 419 };
    const row = { ...RUN_ROW, ...totals, startTimeLocal: START_MS + 7_200_000 };

    const { tracks } = await scanAccount(formatSummary([row]), {});

    expect(tracks).toMatchObject([
      { timeZone: '+02:00', totals: { distance: 1800, elevation: 12, energy: 100 } },
    ]);
  });

  it('counts the resting calories of a row apart', async () => {
    const row = { ...RUN_ROW, calories: 419, bmrCalories: 83.8 };

    const { tracks } = await scanAccount(formatSummary([row]), {});

    expect(tracks[0].totals).toMatchObject({ energy: 80, restingEnergy: 20 });
  });

  it('gives a row that was left paused for days its active time', async () => {
    const row = { ...RUN_ROW, duration: 600_000, elapsedDuration: 254_000_000 };

    expect((await scanAccount(formatSummary([row]), {})).tracks).toMatchObject([
      buildRange(0, 600),
    ]);
  });

  it('leaves out the row of a whole triathlon', async () => {
    const parent = { ...RUN_ROW, name: 'Race', activityType: 'multi_sport', duration: 9_000_000 };

    const { tracks } = await scanAccount(formatSummary([parent, RUN_ROW]));

    expect(tracks.map(({ title }) => title)).toEqual(['Creek']);
  });

  it('reads a long summary with nested objects, and braces and quotes in its texts', async () => {
    const names = Array.from({ length: 400 }, (_, index) => `Süd} "${index}{" \\`);
    const rows = names.map((name) => ({ ...RUN_ROW, name, splits: [{ values: {} }], avgHr: null }));

    const { tracks } = await scanAccount(formatSummary(rows), {});

    expect(tracks.map(({ title }) => title)).toEqual(names);
  });

  it('gives its files although its summary is cut short', async () => {
    const { results } = await scanAccount(formatSummary([RUN_ROW]).slice(0, -9));

    expect(results).toMatchObject([{ problem: 'truncated', isIndex: true }, { problem: null }]);
  });

  it('keeps the email address in its names out of every result', async () => {
    const { results } = await scanAccount('{', {
      'jo@example.com_1.fit': RUN_FIT,
      'jo@example.com_2.fit': '',
    });

    expect(JSON.stringify(results)).not.toMatch(/jo@|example/);
  });
});
