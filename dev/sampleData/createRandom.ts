export interface Random {
  /** From 0 inclusive to 1 exclusive. */
  nextFraction(): number;
  /** From `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns `count` items, which are distinct until `items` is exhausted. */
  pickItems<Item>(items: readonly Item[], count: number): Item[];
}

/** A linear congruential generator with the constants of Numerical Recipes. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextFraction(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }

  const nextInteger = (min: number, max: number): number =>
    min + Math.floor(nextFraction() * (max - min + 1));

  function pickItems<Item>(items: readonly Item[], count: number): Item[] {
    if (items.length === 0) throw new RangeError('items is empty');
    const picked: Item[] = [];
    const remaining: Item[] = [];
    while (picked.length < count) {
      if (remaining.length === 0) remaining.push(...items);
      picked.push(...remaining.splice(nextInteger(0, remaining.length - 1), 1));
    }
    return picked;
  }

  return {
    nextFraction,
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => pickItems(items, 1)[0] as Item,
    pickItems,
  };
}
