import { DOMParser, type Element } from '@xmldom/xmldom';
import { completeTask } from '@/utils/task';
import { buildSteadyWorkout } from '@test/builders/analysis';
import { buildRouteThrough } from '@test/builders/exports';
import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import { buildSwim } from '@test/builders/swims';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecord,
  buildRecordedRun,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';
import { buildSummaryHtml } from './buildSummaryHtml';

/** Resolves the `body` element of the summary. */
function renderSummary(record = buildRecord(), options = {}) {
  const text = completeTask(
    buildSummaryHtml(record, { format: METRIC_FORMAT, areEndsHidden: true, ...options }),
  );
  return new DOMParser().parseFromString(text, 'text/html').getElementsByTagName('body')[0];
}

function readText(element: Element) {
  return element.textContent!.replace(/\s+/g, ' ').trim();
}

function listTexts(parent: Element, tagName: string) {
  return [...parent.getElementsByTagName(tagName)].map(readText);
}

function getMap(body: Element) {
  return body.getElementsByClassName('overview')[0].getElementsByTagName('svg')[0];
}

/** Returns the record of a run due north at 5:00 /km. */
function buildLongRun(distanceKm: number) {
  const route = Array.from({ length: distanceKm + 1 }, (_, index) =>
    buildPoint(index * 300, index * 1000),
  );
  const totals = { distance: distanceKm * 1000 };
  return buildRecord(buildContent({ ...buildRange(0, distanceKm * 300), route, totals }));
}

describe('buildSummaryHtml', () => {
  it('has the elevation profile, charts, metrics, splits and laps of a recorded run', () => {
    expect(listTexts(renderSummary(), 'h2')).toEqual([
      'Elevation',
      'Pace',
      'Heart rate',
      'Metrics',
      'Splits',
      'Laps',
    ]);
  });

  it('has no sections for a workout without a recording', () => {
    const record = buildRecord(buildContent({ activityType: 'strengthTraining' }));

    expect(listTexts(renderSummary(record), 'h2')).toEqual([]);
  });

  it('has the sets and splits of a swim', () => {
    const record = buildRecord(buildSwim([30, 30, 30, 30], [30, 30, 30, 30]));

    expect(listTexts(renderSummary(record), 'h2').slice(-2)).toEqual(['Sets', 'Splits']);
  });

  it.each([METRIC_FORMAT, US_FORMAT])(
    'has every chart of a 20 km run in $units units',
    (format) => {
      const run = buildSteadyWorkout(20_000);
      const power = buildSeries(
        'power',
        [0, 1500, 3000].map((offsetSec) => buildSample(offsetSec, offsetSec, 250)),
      );
      const record = buildRecord({ ...run, series: { ...run.series, power } });

      expect(listTexts(renderSummary(record, { format }), 'h2')).toEqual([
        'Pace',
        'Power',
        'Metrics',
        'Splits',
      ]);
    },
  );

  it('has the heart rate zones once there is a maximum', () => {
    const body = renderSummary(buildRecord(), { maxHeartRateBpm: 189 });

    expect(listTexts(body.getElementsByClassName('zones')[0], 'b')).toEqual([
      '0:00',
      '0:00',
      '25:00',
      '25:00',
      '0:00',
    ]);
  });

  it('has the name as its heading, with markup kept as text', () => {
    const body = renderSummary(buildRecord(buildContent({ title: '<b>Lake</b> & back' })));

    expect(listTexts(body, 'h1')).toEqual(['<b>Lake</b> & back']);
  });

  it('omits the notes', () => {
    const body = renderSummary(buildRecord(buildRecordedRun({ notes: 'Sore knee' })));

    expect(String(body.ownerDocument)).not.toContain('knee');
  });

  it('names the parts that could not be read', () => {
    const body = renderSummary({
      ...buildRecord(buildContent()),
      unreadableParts: { route: 'consentRequired', heartRate: 'failed' },
    });

    expect(readText(body.getElementsByClassName('notice')[0])).toBe(
      'This summary leaves out the workout’s heart rate and route, which couldn’t be read.',
    );
  });

  it.each([
    {
      format: METRIC_FORMAT,
      expected: ['10.00 km', '50:00', '5:00 /km', '100 m', '150 bpm', '700 kcal', '8,400'],
    },
    {
      format: US_FORMAT,
      expected: ['6.21 mi', '50:00', '8:03 /mi', '328 ft', '150 bpm', '700 kcal', '8,400'],
    },
  ])('gives the main stats in $format.units units', ({ format, expected }) => {
    const body = renderSummary(buildRecord(), { format });

    expect(listTexts(body.getElementsByClassName('stats')[0], 'b')).toEqual(expected);
  });

  it('gives a split for each mile in imperial units', () => {
    const body = renderSummary(buildRecord(), { format: US_FORMAT });

    const [headings, firstRow] = body
      .getElementsByClassName('segments')[0]
      .getElementsByTagName('tr');
    expect(listTexts(headings, 'th')).toEqual(['mi', 'Pace', '', 'Elev', 'bpm']);
    expect(listTexts(firstRow, 'td')).toEqual(['1', '8:03', '', '+53', '140']);
  });

  it('continues splits that overflow a page under a new heading', () => {
    const body = renderSummary(buildLongRun(100));

    expect(listTexts(body, 'h2').slice(-2)).toEqual(['Splits', 'Splits, continued']);
  });

  it('refers to no other resource', () => {
    const { ownerDocument } = renderSummary();

    expect(String(ownerDocument)).not.toMatch(/\b(src|href)=|url\(|@import|<script/);
  });

  it('keeps markup in the device model as text', () => {
    const device = { name: null, model: '<img src=x onerror="run()">', manufacturer: null };

    const body = renderSummary(buildRecord(buildRecordedRun({ device })));

    expect(listTexts(body, 'p')).toContain('Device: <img src=x onerror="run()">');
  });

  it('omits the device name and the source name', () => {
    const device = { name: 'Anna’s Apple Watch', model: null, manufacturer: null };
    const source = { sourceName: 'Anna’s iPhone', sourceBundleId: 'com.apple.health' };

    const body = renderSummary(buildRecord(buildRecordedRun({ device }), source));

    expect(String(body.ownerDocument)).not.toContain('Anna');
  });

  describe('for a route that passes its start again after 2 km', () => {
    const route = buildRouteThrough([
      [0, 0],
      [0, 500],
      [500, 500],
      [500, 0],
      [-1500, 0],
    ]);
    const record = buildRecord(buildContent({ ...buildRange(0, 240), route }));

    it.each([
      { areEndsHidden: true, lineCount: 2 },
      { areEndsHidden: false, lineCount: 1 },
    ])(
      'draws $lineCount lines when areEndsHidden is $areEndsHidden',
      ({ areEndsHidden, lineCount }) => {
        const map = getMap(renderSummary(record, { areEndsHidden }));

        const [routePath] = map.getElementsByTagName('g')[0].getElementsByTagName('path');
        expect(routePath.getAttribute('d')!.match(/M/g)).toHaveLength(lineCount);
      },
    );

    it('marks only the kilometers away from the hidden ends', () => {
      const map = getMap(renderSummary(record));

      const markers = [...map.getElementsByTagName('circle')];
      expect(markers.map(({ parentNode }) => readText(parentNode as Element))).toEqual(['1', '3']);
    });
  });
});
