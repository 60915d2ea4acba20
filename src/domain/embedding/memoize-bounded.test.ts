import { memoizeBounded } from './memoize-bounded';

describe('memoizeBounded', () => {
  it('returns the cached value for a repeated key', () => {
    const getValue = memoizeBounded((key) => [key], 2);

    expect(getValue('a')).toBe(getValue('a'));
  });

  it('computes a value again after maxEntryCount other keys', () => {
    const compute = jest.fn((key: string) => [key]);

    ['a', 'b', 'c', 'a'].forEach(memoizeBounded(compute, 2));

    expect(compute.mock.calls).toEqual([['a'], ['b'], ['c'], ['a']]);
  });
});
