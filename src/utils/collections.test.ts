import { chunkItems, rankKeys } from './collections';

describe('chunkItems', () => {
  it('puts the remainder in a smaller last chunk', () => {
    expect(chunkItems([1, 2, 3, 4, 5], 2)).toEqual([[1, 2], [3, 4], [5]]);
  });

  it('returns no chunk for no items', () => {
    expect(chunkItems([], 2)).toEqual([]);
  });
});

describe('rankKeys', () => {
  const words = ['swimming', 'run', 'row'];

  it('ranks by item count without getWeight', () => {
    expect(rankKeys(words, (word) => word[0])).toEqual([
      ['r', 2],
      ['s', 1],
    ]);
  });

  it('ranks by total weight with getWeight', () => {
    expect(
      rankKeys(
        words,
        (word) => word[0],
        (word) => word.length,
      ),
    ).toEqual([
      ['s', 8],
      ['r', 6],
    ]);
  });
});
