export function getSum<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let sum = 0;
  for (let index = 0; index < items.length; index += 1) sum += getValue(items[index]);
  return sum;
}

export function getMean<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return getSum(items, getValue) / items.length;
}

/** Returns the first item with the highest score. `getScore` is called once per item. */
export function findBestItem<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Returns at most `count` items, in descending order of score. */
export function selectBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
  count: number,
): Item[] {
  return items
    .map((item) => ({ item, score: getScore(item) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, count)
    .map(({ item }) => item);
}

/** Returns at most `count` evenly spaced items. */
export function selectEvenly<Item>(items: readonly Item[], count: number): Item[] {
  const stride = Math.ceil(items.length / count);
  return items.filter((_, index) => index % stride === 0);
}
