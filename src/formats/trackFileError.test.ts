import { describeTrackFileError } from '@/presentation/files/trackFileTexts';
import { assertTrackFileSize, TrackFileError } from './trackFileError';

describe('assertTrackFileSize', () => {
  it('accepts 50 MB', () => {
    expect(() => assertTrackFileSize(52_428_800)).not.toThrow();
  });

  it('refuses one byte more', () => {
    expect(() => assertTrackFileSize(52_428_801)).toThrow(TrackFileError);
  });
});

describe('describeTrackFileError', () => {
  it.each([
    ['fileSize', 'This file is too large.', 'Lapwright opens files of up to 50 MB.'],
    ['recordCount', 'This file is too large.', 'It has far more points than a 48-hour recording.'],
    ['truncated', 'This file has no usable track.', 'It ends early. Export or download it again.'],
  ] as const)('describes %s', (reason, title, message) => {
    expect(describeTrackFileError(new TrackFileError(reason))).toEqual({ title, message });
  });
});
