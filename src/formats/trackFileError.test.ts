import { assertTrackFileSize, TrackFileError } from './trackFileError';

describe('assertTrackFileSize', () => {
  it('accepts 50 MB', () => {
    expect(() => assertTrackFileSize(52_428_800)).not.toThrow();
  });

  it('refuses one byte more', () => {
    expect(() => assertTrackFileSize(52_428_801)).toThrow(TrackFileError);
  });
});
