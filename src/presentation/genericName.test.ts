import { isGenericName } from './genericName';

describe('isGenericName', () => {
  it.each([
    '',
    'Running',
    'Track 1',
    'activity_1234567',
    'Untitled',
    'ACTIVE LOG #2',
    'Route 2026-05-09 7:30am',
    'Running 5/9/26 7:30 am',
    'May 9, 2026 07:30:05',
    '09-MAY-26 #2',
    '2026-05-09T05:30:00Z',
  ])('is true for a hike named %j', (name) => {
    expect(isGenericName(name, 'hiking')).toBe(true);
  });

  it.each([
    'Lake tempo',
    'Morning Run',
    'Track',
    'Track 8 x 400',
    'Workout 3',
    'Berlin 2026',
    'Parkrun 9.5.2026',
    '10k',
    '朝ラン',
  ])('is false for a run named %j', (name) => {
    expect(isGenericName(name, 'running')).toBe(false);
  });

  it('is false for the name of a sport when the activity is Other', () => {
    expect(isGenericName('Running', 'other')).toBe(false);
  });
});
