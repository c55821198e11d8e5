import { gpx as convertToGeoJson } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import type { WorkoutContent } from '@/workout/model/workout';
import { exportText } from '@test/builders/exports';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecordedRun,
  buildSample,
  buildSeries,
} from '@test/builders/workouts';

const SENSOR_SERIES = {
  heartRate: buildSeries('heartRate', [buildSample(0, 0, 151.6)]),
  cadence: buildSeries('cadence', [buildSample(0, 0, 168)]),
  power: buildSeries('power', [buildSample(0, 0, 0)]),
};

async function exportDocument(content: WorkoutContent) {
  return new DOMParser().parseFromString(await exportText(content, 'gpx'), 'text/xml');
}

async function exportPoint(overrides: Partial<WorkoutContent>) {
  const text = await exportText(buildContent({ route: [buildPoint(0, 0)], ...overrides }), 'gpx');
  return text.match(/<trkpt.*<\/trkpt>/)![0];
}

describe('GPX_WRITER', () => {
  it('writes a point in schema order, with integer sensor values and cadence per leg', async () => {
    expect(await exportPoint({ route: [buildPoint(0, 0, -3.5)], series: SENSOR_SERIES })).toBe(
      '<trkpt lat="47" lon="8"><ele>-3.5</ele><time>2026-05-09T05:30:00.000Z</time><extensions>' +
        '<gpxtpx:TrackPointExtension><gpxtpx:hr>152</gpxtpx:hr><gpxtpx:cad>84</gpxtpx:cad>' +
        '</gpxtpx:TrackPointExtension><gpxpx:PowerInWatts>0</gpxpx:PowerInWatts>' +
        '</extensions></trkpt>',
    );
  });

  it('omits the elements that a point has no value for', async () => {
    expect(await exportPoint({})).toBe(
      '<trkpt lat="47" lon="8"><time>2026-05-09T05:30:00.000Z</time></trkpt>',
    );
  });

  it('writes the cadence of a ride unchanged', async () => {
    const pointXml = await exportPoint({ activityType: 'cycling', series: SENSOR_SERIES });

    expect(pointXml).toContain('<gpxtpx:cad>168</gpxtpx:cad>');
  });

  it('writes a longitude next to the prime meridian without an exponent', async () => {
    const route = [{ ...buildPoint(0, 0), lon: 2 ** -23 }];

    expect(await exportPoint({ route })).toContain('lon="0.0000001192092895507812500"');
  });

  it('keeps the points inside a pause, in a segment of their own', async () => {
    const route = [0, 10, 20, 30, 40, 50].map((offsetSec) => buildPoint(offsetSec, offsetSec));

    const document = await exportDocument(buildContent({ route, pauses: [buildRange(25, 35)] }));

    const segments = [...document.getElementsByTagName('trkseg')];
    expect(segments.map((segment) => segment.getElementsByTagName('trkpt').length)).toEqual([
      3, 1, 2,
    ]);
  });

  it('keeps markup in the device model as text', async () => {
    const device = { name: null, model: '<img src=x onerror="run()"> & co', manufacturer: null };

    const document = await exportDocument(buildRecordedRun({ device }));

    expect(document.getElementsByTagName('src')[0].textContent).toBe(
      '<img src=x onerror="run()"> & co',
    );
  });

  it('keeps markup in the title as text, and drops what XML cannot hold', async () => {
    const document = await exportDocument(buildRecordedRun({ title: '</name> & 🏃\u0007\ud800' }));

    expect(document.getElementsByTagName('name')[0].textContent).toBe('</name> & 🏃');
  });

  it('writes segments and heart rates that an independent parser reads', async () => {
    const [feature] = convertToGeoJson(await exportDocument(buildRecordedRun())).features;

    const heartRates: number[][] = feature.properties!.coordinateProperties.heart;
    expect(heartRates.map((segmentRates) => segmentRates[0])).toEqual([140, 160]);
  });

  it('gives the points and the track a corrected distance', async () => {
    const text = await exportText(
      buildRecordedRun({ totals: { distance: 10_500 }, series: {} }),
      'gpx',
    );

    expect(text).toContain('<gpxtrkx:Distance>10500</gpxtrkx:Distance><gpxtrkx:TimerTime>3000<');
    expect(text).toContain(
      '<gpxdata:distance>10500</gpxdata:distance></extensions></trkpt>\n</trkseg>',
    );
  });

  it('writes no times for a route that had none', async () => {
    expect(await exportText({ ...buildRecordedRun(), timing: 'absent' }, 'gpx')).not.toContain(
      '<time>',
    );
  });
});
