import { createTermEncoder } from './term-encoder';
import { getCodeRows, hashText } from './term-hash';

describe('createTermEncoder', () => {
  const encodeTerms = createTermEncoder('bee\nhive\nwax');

  it('gives each distinct term its vocabulary row, in order of first occurrence', () => {
    expect([...encodeTerms(['wax', 'bee', 'wax', 'hive']).termRows]).toEqual([2, 0, 1]);
  });

  it('counts the occurrences of each term', () => {
    expect([...encodeTerms(['wax', 'bee', 'wax']).termCounts]).toEqual([2, 1]);
  });

  it('gives unknown terms the row after the last', () => {
    expect([...encodeTerms(['ant', 'comb', 'zebra']).termRows]).toEqual([3, 3, 3]);
  });

  it('concatenates the code rows of the terms', () => {
    expect([...encodeTerms(['wax', 'comb']).codeRows]).toEqual([
      ...getCodeRows('wax'),
      ...getCodeRows('comb'),
    ]);
  });
});

describe('getCodeRows', () => {
  it('gives two terms the same row for each prefix that they share', () => {
    const otherRows = getCodeRows('bienenstock');

    const areRowsEqual = getCodeRows('bienenwachs').map((row, index) => row === otherRows[index]);

    expect(areRowsEqual).toEqual([true, true, true, false]);
  });

  it('gives a short term a different row for each block', () => {
    expect(new Set(getCodeRows('蜂')).size).toBe(4);
  });
});

describe('hashText', () => {
  it('is 32-bit FNV-1a', () => {
    expect(hashText('foobar')).toBe(0xbf9cf968);
  });
});
