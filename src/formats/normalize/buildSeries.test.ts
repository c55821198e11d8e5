import {
  buildFilePoints,
  buildGpx,
  importTrack,
  listSampleValues,
  type FilePoint,
} from '@test/builders/trackFiles';

function importValues(field: keyof FilePoint, values: number[]) {
  return importTrack(
    buildGpx(buildFilePoints(values.length, (index) => ({ [field]: values[index] }))),
  );
}

describe('buildRoute', () => {
  const text = buildGpx([
    { offsetSec: 0, northM: 0 },
    { offsetSec: 1, heartRate: 140 },
    { offsetSec: 2, northM: 6 },
  ]);

  it.each([
    '',
    'lat="47"',
    'lat="" lon="8"',
    'lat="0" lon="0.0"',
    'lat="100" lon="8"',
    'lat="47" lon="181"',
    'lat="x" lon="y"',
  ])('counts a point with the attributes [%s] and adds no route point', async (attributes) => {
    expect(await importTrack(text.replace('<trkpt>', `<trkpt ${attributes}>`))).toMatchObject({
      route: { length: 2 },
      unpositionedPointCount: 1,
    });
  });

  it('keeps a point on the equator', async () => {
    expect(
      (await importTrack(text.replace('<trkpt>', '<trkpt lat="0" lon="8">'))).route,
    ).toHaveLength(3);
  });

  it('keeps the sensor values of a point without a position', async () => {
    expect(listSampleValues(await importTrack(text), 'heartRate')).toEqual([140]);
  });
});

describe('buildSensorSeries', () => {
  it('drops and counts samples outside the range', async () => {
    const track = await importValues('heartRate', [24, 25, 250, 255]);

    expect(listSampleValues(track, 'heartRate')).toEqual([25, 250]);
    expect(track.droppedSampleCount).toBe(2);
  });

  it('treats a heart rate of 0 as missing, not as dropped', async () => {
    const track = await importValues('heartRate', [140, 0, 142]);

    expect(listSampleValues(track, 'heartRate')).toEqual([140, 142]);
    expect(track.droppedSampleCount).toBe(0);
  });

  it('keeps a power of 0 between readings', async () => {
    expect(listSampleValues(await importValues('power', [200, 0, 210]), 'power')).toEqual([
      200, 0, 210,
    ]);
  });

  it('omits a series that is 0 throughout', async () => {
    expect((await importValues('power', [0, 0, 0])).series.power).toBeUndefined();
  });
});
