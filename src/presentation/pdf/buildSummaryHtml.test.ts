import { DOMParser, type Element } from '@xmldom/xmldom';
import { completeTask } from '@/utils/task';
import { buildRouteThrough } from '@test/builders/exports';
import { METRIC_FORMAT, US_FORMAT } from '@test/builders/formats';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecord,
  buildRecordedRun,
} from '@test/builders/workouts';
import { buildSummaryHtml } from './buildSummaryHtml';

/** Resolves the `body` element of the summary. */
function renderSummary(
  record = buildRecord(),
  { format = METRIC_FORMAT, areEndsHidden = true } = {},
) {
  const text = completeTask(buildSummaryHtml(record, { format, areEndsHidden }));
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
  it('has the elevation profile, charts, metrics and splits of a recorded run', () => {
    expect(listTexts(renderSummary(), 'h2')).toEqual([
      'Elevation',
      'Pace',
      'Heart rate',
      'Metrics',
      'Splits',
    ]);
  });

  it('has only the metrics of a workout without a recording', () => {
    const record = buildRecord(buildContent({ activityType: 'strengthTraining' }));

    expect(listTexts(renderSummary(record), 'h2')).toEqual(['Metrics']);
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
  ])('gives the main figures in $format.units units', ({ format, expected }) => {
    const body = renderSummary(buildRecord(), { format });

    expect(listTexts(body.getElementsByClassName('figures')[0], 'b')).toEqual(expected);
  });

  it('gives a split for each mile in imperial units', () => {
    const body = renderSummary(buildRecord(), { format: US_FORMAT });

    const [headings, firstRow] = body
      .getElementsByClassName('splits')[0]
      .getElementsByTagName('tr');
    expect(listTexts(headings, 'th')).toEqual(['mi', 'Pace', '', 'Elev', 'HR']);
    expect(listTexts(firstRow, 'td')).toEqual(['1', '8:03', '', '+53', '140']);
  });

  it.each([
    [14, 0],
    [42, 1],
  ])('gives %i splits %i forced page breaks', (distanceKm, expectedCount) => {
    const body = renderSummary(buildLongRun(distanceKm));

    expect(body.getElementsByClassName('next-page')).toHaveLength(expectedCount);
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
