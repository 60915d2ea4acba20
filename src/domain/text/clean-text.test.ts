import { cleanLine, cleanText } from './clean-text';

describe('cleanText', () => {
  it.each([
    ['Latin ligatures', 'veri\ufb01es o\ufb03ce', 'verifies office'],
    ['an Arabic ligature', '\ufefb', 'لا'],
    ['soft hyphens', 'sus\u00adtain', 'sustain'],
    ['NUL and other controls', 'a\0b\x07c\x9f', 'abc'],
    ['replacement characters', 'a\ufffdb', 'ab'],
    ['unpaired surrogates', 'a\ud83db\ude00c', 'abc'],
    ['direction overrides', '\u202eabc\u202c', 'abc'],
    ['line separators', 'a\r\nb\rc\u2028d', 'a\nb\nc\nd'],
  ])('cleans %s', (_name, text, expected) => {
    expect(cleanText(text)).toBe(expected);
  });

  it.each(['😀 𠮷', 'می\u200cخواهم', 'x² ½', 'a\tb\n  c'])('keeps %j', (text) => {
    expect(cleanText(text)).toBe(text);
  });
});

describe('cleanLine', () => {
  it('collapses whitespace, also around a removed character', () => {
    expect(cleanLine(' a \0 b\n\tc\u00a0d ')).toBe('a b c d');
  });
});
