/** Throws unless `actual` and `expected` have the same JSON form. */
export function assertEqual(name: string, actual: unknown, expected: unknown): void {
  const [actualJson, expectedJson] = [JSON.stringify(actual), JSON.stringify(expected)];
  if (actualJson !== expectedJson) throw new Error(`${name} is ${actualJson}, expected ${expectedJson}`);
}

export function assertClose(name: string, actual: number, expected: number, tolerance: number): void {
  // Negated, so that NaN fails.
  if (!(Math.abs(actual - expected) <= tolerance)) {
    throw new Error(`${name} is ${actual}, expected ${expected} within ${tolerance}`);
  }
}
