import { describeClocks } from './describeClocks';

describe('describeClocks', () => {
  const match = { offsetMs: -12_000, parts: ['heartRate'] } as const;

  it.each([
    [-12_000, match, 'Clocks lined up', 'Watch was 12 s ahead, going by the heart rate'],
    [185_000, match, 'Clocks set by you', 'Watch was 3 min 5 s behind'],
    [
      0,
      null,
      'Clocks not checked',
      'Nothing in both recordings lines up, so both keep their own times',
    ],
  ])('describes an offset of %i ms', (offsetMs, clockMatch, title, description) => {
    expect(describeClocks(offsetMs, clockMatch, 'Watch')).toEqual({ title, description });
  });
});
