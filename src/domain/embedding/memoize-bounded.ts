/** Caches `compute` by key. The cache is emptied when it holds `maxEntryCount` entries. */
export function memoizeBounded<Value extends object>(
  compute: (key: string) => Value,
  maxEntryCount: number,
): (key: string) => Value {
  const cache = new Map<string, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= maxEntryCount) cache.clear();
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
