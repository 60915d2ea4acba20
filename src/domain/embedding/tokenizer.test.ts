import fc from 'fast-check';
import { findTerms, tokenizeText } from './tokenizer';

describe('tokenizeText', () => {
  it.each([
    ['stems English words and keeps stop words', 'The bees were dancing', ['the', 'bee', 'were', 'danc']],
    ['splits at punctuation', 'well-known “queen’s” hive', ['well', 'known', 'queen', 's', 'hive']],
    ['folds case and accents', 'CAFÉ cafe\u0301 Cafe', ['cafe', 'cafe', 'cafe']],
    ['folds ligatures and full-width forms', 'ﬁsh ＤＮＡ', ['fish', 'dna']],
    ['leaves a word with digits unstemmed', 'MP3s 1984', ['mp3s', '1984']],
    ['drops superscript note markers', 'nectar¹² wax.³', ['nectar', 'wax']],
    ['keeps subscript digits', 'H₂O', ['h2o']],
    ['drops symbols that have a letter form', 'Hive™', ['hive']],
    ['truncates Cyrillic and Greek words', 'Пчеловоды μέλισσες', ['пчело', 'μελισ']],
    ['removes the Arabic article and vowel marks', 'والعَسَل', ['عسل']],
    ['gives unigrams and bigrams for Chinese', '养蜂人', ['养', '养蜂', '蜂', '蜂人', '人']],
    ['splits where the script changes', 'DNA鑑定', ['dna', '鑑', '鑑定', '定']],
    ['finds no term in emoji and punctuation', '🐝 ❤️ "*" …', []],
    ['finds no term in empty text', '', []],
  ])('%s', (_behavior, text, expectedTerms) => {
    expect(tokenizeText(text).terms).toEqual(expectedTerms);
  });

  it('tokenizes a segment that is too long to cache', () => {
    expect(tokenizeText('蜂'.repeat(100_000)).terms).toHaveLength(199_999);
  });

  it('returns the terms of findTerms for any text', () => {
    const textArbitrary = fc.oneof(
      fc.string(),
      fc.string({ unit: 'grapheme' }),
      fc.string({ unit: 'binary' }),
    );

    fc.assert(
      fc.property(fc.array(textArbitrary), (parts) => {
        const text = parts.join('');
        expect(tokenizeText(text).terms).toEqual(findTerms(text).map(({ term }) => term));
      }),
      { seed: 1 },
    );
  });
});

describe('findTerms', () => {
  it('gives the offsets of each word in the original text', () => {
    expect(findTerms('🐝 Bees, déjà!')).toEqual([
      { term: 'bee', start: 3, end: 7 },
      { term: 'deja', start: 9, end: 13 },
    ]);
  });

  it('gives overlapping offsets for bigrams', () => {
    expect(findTerms('a 蜂蜜')).toEqual([
      { term: 'a', start: 0, end: 1 },
      { term: '蜂', start: 2, end: 3 },
      { term: '蜂蜜', start: 2, end: 4 },
      { term: '蜜', start: 3, end: 4 },
    ]);
  });

  it('covers the whole word when folding changes its length', () => {
    expect(findTerms('ﬁsh')).toEqual([{ term: 'fish', start: 0, end: 3 }]);
  });
});
