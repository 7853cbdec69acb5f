export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  items.forEach((item) => itemsById.set(item.id, item));
  return itemsById;
}

export function getOrCompute<Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  compute: (key: Key) => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = compute(key);
    cache.set(key, value);
  }
  return value;
}

/** Inserts `item` into `sortedItems` in place, after the items that compare equal to it. */
export function insertSorted<Item>(
  sortedItems: Item[],
  item: Item,
  compare: (first: Item, second: Item) => number,
): void {
  let startIndex = 0;
  let endIndex = sortedItems.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (compare(sortedItems[middleIndex], item) <= 0) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  sortedItems.splice(startIndex, 0, item);
}

/** Validating this many records takes under half a frame on Hermes. */
const ITEMS_PER_STEP = 200;

/** Like `map`, but yields before every `ITEMS_PER_STEP` items. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Generator<void, Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_STEP === 0) {
      yield;
    }
    results.push(mapItem(items[index], index));
  }
  return results;
}
