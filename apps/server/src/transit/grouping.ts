export function appendToGroup<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void {
  getOrCreate(groups, key, () => []).push(item);
}

/** Node 20 lacks `Map.groupBy`. */
export function groupBy<Key, Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    appendToGroup(groups, getKey(item), item);
  }
  return groups;
}

export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}
