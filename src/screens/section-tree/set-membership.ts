/** Returns a copy of `set` that has all of `values` if `isMember`, and otherwise none of them. */
export function setMembership<Value>(
  set: ReadonlySet<Value>,
  values: readonly Value[],
  isMember: boolean,
): Set<Value> {
  const result = new Set(set);
  for (const value of values) {
    if (isMember) result.add(value);
    else result.delete(value);
  }
  return result;
}
