import { createCrc32Hasher } from './crc32';

const encodeText = (text: string) => new TextEncoder().encode(text);

describe('createCrc32Hasher', () => {
  it.each([
    ['', 0],
    ['a', 0xe8b7be43],
    ['123456789', 0xcbf43926],
    ['The quick brown fox jumps over the lazy dog', 0x414fa339],
  ])('returns the published checksum of "%s"', (text, expected) => {
    const hasher = createCrc32Hasher();

    hasher.update(encodeText(text));

    expect(hasher.digest()).toBe(expected);
  });

  it('accepts parts that do not start on a word boundary', () => {
    const bytes = encodeText('123456789');
    const hasher = createCrc32Hasher();

    hasher.update(bytes.subarray(0, 3));
    hasher.update(bytes.subarray(3));

    expect(hasher.digest()).toBe(0xcbf43926);
  });
});
