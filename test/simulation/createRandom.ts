import { createHash } from 'node:crypto';

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed: string) {
  let drawCount = 0;

  /** Returns an integer from 0 to `limit - 1`. */
  function drawInteger(limit: number): number {
    return createHash('sha256').update(`${seed}/${drawCount++}`).digest().readUInt32BE() % limit;
  }

  /** Returns undefined if `items` is empty. */
  function drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[drawInteger(items.length)];
  }

  /** Returns a key of `weights`, with a probability proportional to its integer value. */
  function drawWeightedKey<Key extends string>(weights: Record<Key, number>): Key {
    const keys = Object.keys(weights) as Key[];
    const key = drawItem(
      keys.flatMap((candidate) => Array<Key>(weights[candidate]).fill(candidate)),
    );
    if (key === undefined) throw new RangeError('weights has no positive value');
    return key;
  }

  return { drawInteger, drawItem, drawWeightedKey };
}

export type Random = ReturnType<typeof createRandom>;
