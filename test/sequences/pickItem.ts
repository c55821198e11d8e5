import type { RandomSource } from '@dev/sampleData/random';

export function pickItem<Item>(items: readonly Item[], getRandom: RandomSource): Item {
  return items[Math.floor(getRandom(0, items.length))];
}
