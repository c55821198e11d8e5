import { TrackFileError } from '@/formats/trackFileError';
import { US_FORMAT } from '@test/builders/formats';
import { buildGpx, buildStretch, importTracks } from '@test/builders/trackFiles';
import { describeRecoverableTracks, describeTrackFileError } from './trackFileTexts';

describe('describeTrackFileError', () => {
  it.each([
    ['fileSize', 'This file is too large.', 'Lapwright opens files of up to 50 MB.'],
    ['recordCount', 'This file is too large.', 'It has far more points than a 48-hour recording.'],
    ['truncated', 'This file has no usable track.', 'It ends early. Export or download it again.'],
  ] as const)('describes %s', (reason, title, message) => {
    expect(describeTrackFileError(new TrackFileError(reason))).toEqual({ title, message });
  });
});

describe('describeRecoverableTracks', () => {
  it('adds up several workouts', async () => {
    const tracks = await importTracks(
      buildGpx([...buildStretch(0, 0), ...buildStretch(86_400, 0)]),
    );

    expect(describeRecoverableTracks(tracks, US_FORMAT)).toMatchObject({
      heading: '2 workouts can be recovered',
      stats: [{ measurement: { value: '0.37', unit: 'mi' } }, { measurement: { value: '3:20' } }],
    });
  });

  it('states no time for an untimed route', async () => {
    const tracks = await importTracks(buildGpx([{ northM: 0 }, { northM: 500 }]));

    expect(describeRecoverableTracks(tracks, US_FORMAT).stats).toMatchObject([
      { label: 'Distance' },
    ]);
  });
});
