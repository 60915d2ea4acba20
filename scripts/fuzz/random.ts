/** A seeded generator (mulberry32), so that a case number reproduces its mutations. */
export class Random {
  constructor(private state: number) {}

  /** Returns an integer from 0 up to, but not including, `limit`; 0 if `limit` is 0. */
  pickInteger(limit: number): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let value = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return Math.floor((((value ^ (value >>> 14)) >>> 0) / 2 ** 32) * limit);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickInteger(items.length)];
  }

  /** Applies `mutate` several times. A single mutation is most common, since it passes the most checks. */
  repeatMutation<Value>(value: Value, mutate: (value: Value) => Value): Value {
    let result = value;
    for (let count = this.pickItem([1, 1, 1, 2, 2, 3, 8]); count > 0; count--) result = mutate(result);
    return result;
  }
}
