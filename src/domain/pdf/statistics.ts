/** Returns the value below which `fraction` of `values` lie; undefined if there are none. */
export function getQuantile(values: readonly number[], fraction: number): number | undefined {
  return Float64Array.from(values).sort()[Math.min(values.length - 1, Math.floor(values.length * fraction))];
}

export function getMedian(values: readonly number[]): number | undefined {
  return getQuantile(values, 0.5);
}

export function addCount<Key>(counts: Map<Key, number>, key: Key, count = 1): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

export function getMostFrequent<Key>(counts: ReadonlyMap<Key, number>): Key | undefined {
  let bestKey: Key | undefined;
  let bestCount = 0;
  counts.forEach((count, key) => {
    if (count > bestCount) [bestKey, bestCount] = [key, count];
  });
  return bestKey;
}

export function addToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}
