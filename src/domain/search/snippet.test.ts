import fc from 'fast-check';
import { tokenizeText } from '../embedding/tokenizer';
import { highlightTerms, selectHighlightTerms } from './highlights';
import { scoreTermOverlap, splitSentences } from './sentence-scores';
import { createSnippet, getLeadingExcerpt, getTrailingExcerpt } from './snippet';

const getTerms = (query) => selectHighlightTerms(tokenizeText(query));
const formatSegments = (segments) =>
  segments.map(({ text, isHighlighted }) => (isHighlighted ? `[${text}]` : text)).join('');

describe('highlightTerms', () => {
  it.each([
    ['other forms of a word', 'surviving', 'Few Survive it.', 'Few [Survive] it.'],
    ['a word with accents', 'cafe', 'The café opens.', 'The [café] opens.'],
    ['no function word', 'why do the herons nest', 'Why do the herons?', 'Why do the [herons]?'],
    ['function words in a query of only those', 'to be', 'Not to be.', 'Not [to] [be].'],
    ['a Japanese word as one range', '名前はまだ', '猫は名前はまだ無い。', '猫は[名前はまだ]無い。'],
    ['an Arabic word', 'النهر', 'ماء النهر بارد', 'ماء [النهر] بارد'],
  ])('marks %s', (_description, query, text, expectedText) => {
    expect(formatSegments(highlightTerms(text, getTerms(query)))).toBe(expectedText);
  });

  it('preserves the text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(
          highlightTerms(text, getTerms(text))
            .map((segment) => segment.text)
            .join(''),
        ).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

describe('splitSentences', () => {
  it('ends a sentence at the end of a paragraph', () => {
    expect(splitSentences('Methods\n\nWe counted. It rained.')).toEqual([
      'Methods',
      'We counted.',
      'It rained.',
    ]);
  });
});

describe('scoreTermOverlap', () => {
  it('scores a term of one sentence above a term of several', () => {
    const sentences = ['Herons fish.', 'Herons nest.', 'Otters swim.', 'Oaks grow.'].map(tokenizeText);

    expect(scoreTermOverlap(sentences, getTerms('herons otters'))).toEqual([
      Math.log(3),
      Math.log(3),
      Math.log(5),
      0,
    ]);
  });
});

describe('createSnippet', () => {
  it('follows a short sentence with the next one', () => {
    const snippet = createSnippet(['Rain fell.', 'Herons nest.', 'They fish.'], 1, getTerms('herons'));

    expect(formatSegments(snippet)).toBe('[Herons] nest. They fish.');
  });

  it('puts no space between Japanese sentences', () => {
    expect(formatSegments(createSnippet(['寒い。', '雨だ。'], 0, getTerms('雨')))).toBe('寒い。[雨]だ。');
  });

  it('cuts a long sentence at word boundaries around the highlight', () => {
    const sentence = `${'marshland '.repeat(30)}herons${' riverbank'.repeat(30)}`;

    const snippet = createSnippet([sentence], 0, getTerms('herons'));

    expect(formatSegments(snippet)).toBe(`…${'marshland '.repeat(3)}[herons]${' riverbank'.repeat(11)}…`);
  });
});

describe('excerpts', () => {
  it.each([
    [getLeadingExcerpt, 'Grey herons\n\nnest here.', 14, 'Grey herons…'],
    [getTrailingExcerpt, 'Grey herons\n\nnest here.', 8, '…nest here.'],
    [getLeadingExcerpt, 'Grey herons.', 40, 'Grey herons.'],
    [getLeadingExcerpt, '🦦'.repeat(30), 31, `${'🦦'.repeat(15)}…`],
  ])('%p cuts %j near %d characters', (getExcerpt, text, length, expectedExcerpt) => {
    expect(getExcerpt(text, length)).toBe(expectedExcerpt);
  });
});
