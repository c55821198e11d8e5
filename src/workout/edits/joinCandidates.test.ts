import { buildRange, buildSummary } from '@test/builders/workouts';
import { getJoinError, listJoinCandidates } from './joinCandidates';

const BASE = buildRange(0, 3600);

describe('listJoinCandidates', () => {
  const summaries = [
    buildSummary({ id: 'next day', ...buildRange(86_400, 90_000) }),
    buildSummary({ id: 'an hour after', ...buildRange(7200, 9000) }),
    buildSummary({ id: 'duplicate', ...buildRange(10, 3590) }),
    buildSummary({ id: 'itself', ...BASE }),
    buildSummary({ id: 'a minute before', ...buildRange(-1800, -60) }),
  ];

  it('lists the other workouts within six hours, the nearest joinable one first', () => {
    expect(listJoinCandidates(summaries, BASE, ['itself']).map(({ id }) => id)).toEqual([
      'a minute before',
      'an hour after',
      'duplicate',
    ]);
  });
});

describe('getJoinError', () => {
  it('accepts a partial overlap', () => {
    expect(getJoinError(BASE, buildRange(3000, 5000))).toBeNull();
  });

  it.each([
    { name: 'lies inside the base', other: buildRange(10, 3590), expected: 'simultaneous' },
    { name: 'contains the base', other: buildRange(-10, 3610), expected: 'simultaneous' },
    { name: 'is offset by seconds', other: buildRange(12, 3607), expected: 'simultaneous' },
    { name: 'makes the result too long', other: buildRange(3600, 49 * 3600), expected: 'tooLong' },
  ])('refuses a workout that $name', ({ other, expected }) => {
    expect(getJoinError(BASE, other)).toBe(expected);
  });
});
