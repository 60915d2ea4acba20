import { countWords } from './word-count';

describe('countWords', () => {
  it.each([
    ['empty text', '', 0],
    ['single spaces', 'one two three', 3],
    ['surrounding and repeated spaces', '  one   two ', 2],
    ['line breaks, tabs and no-break spaces', 'one\ntwo\tthree\u00a0four', 4],
    ['hyphens and apostrophes', 'a self-governed people’s will', 4],
    ['Arabic', 'ما هو السرطان؟', 3],
    ['two CJK characters as one word', '山路を登りながら', 4],
    ['an odd CJK character as a word', '山路を', 2],
    ['no word for CJK punctuation', '「山路」、山路。', 2],
    ['Latin words between CJK characters', 'これはDebian GNUです', 5],
    ['supplementary Han characters once', '𠮷𠮷𠮷𠮷', 2],
    ['a word of mathematical letters once', 'the 𝑙𝑜𝑠𝑠 term', 3],
    ['no additional word for an emoji inside one', 'bee🐝keeper', 1],
  ])('counts %s', (_description, text, expectedCount) => {
    expect(countWords(text)).toBe(expectedCount);
  });
});
