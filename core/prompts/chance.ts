/** Returns a number from 0 up to 1. */
export type Random = () => number;

export function pick<Item>(items: readonly Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)];
}

/** At least one weight must be above 0. An item of weight 0 is never drawn. */
export function draw<Item>(
  items: readonly Item[],
  weightOf: (item: Item) => number,
  random: Random,
): Item {
  const weights = items.map(weightOf);
  let left = random() * weights.reduce((sum, weight) => sum + weight);
  let drawn = items[0];
  for (let index = 0; index < items.length && left >= 0; index++) {
    if (weights[index] > 0) drawn = items[index];
    left -= weights[index];
  }
  return drawn;
}
