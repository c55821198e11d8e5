import { getDeviceModel } from '@/workout/model/deviceModel';
import { buildContent, buildRecord } from '@test/builders/workouts';
import { buildExportFileName, describeMissingParts, describeTrackExport } from './exportTexts';

describe('buildExportFileName', () => {
  it('names the activity and its start', () => {
    const workout = buildContent({ activityType: 'poolSwimming' });

    expect(buildExportFileName(workout, 'pdf')).toBe('pool-swim-2026-05-09-0730.pdf');
  });

  it('gives the start in the time zone of the workout', () => {
    const workout = buildContent({ timeZone: 'America/Los_Angeles' });

    expect(buildExportFileName(workout, 'gpx')).toBe('running-2026-05-08-2230.gpx');
  });
});

describe('getDeviceModel', () => {
  it.each([
    ['Forerunner 965', 'Forerunner 965'],
    ['fēnix 8 ⌚🏃', 'fēnix 8 ⌚🏃'],
    ['Edge\u0000 840\n', 'Edge 840'],
    [' ', undefined],
    [null, undefined],
  ])('turns the model %j into %j', (model, expected) => {
    const device = { name: 'Anna’s watch', model, manufacturer: null };

    expect(getDeviceModel(buildContent({ device }))).toBe(expected);
  });
});

describe('describeMissingParts', () => {
  it('names the parts that could not be read', () => {
    expect(
      describeMissingParts({ heartRate: 'accessDenied', power: 'failed' }, 'Health Connect'),
    ).toBe(
      'The file won’t have this workout’s heart rate and power, which Lapwright couldn’t read from Health Connect.',
    );
  });
});

describe('describeTrackExport', () => {
  it('says why a workout without a route has no GPX', () => {
    expect(describeTrackExport(buildRecord(buildContent()), 'gpx')).toEqual({
      label: 'Export GPX',
      description: 'Only for workouts with a route',
      isUnavailable: true,
    });
  });
});
