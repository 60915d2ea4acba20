import fc from 'fast-check';
import { findSentenceRanges } from './sentences';

function splitSentences(text: string): string[] {
  return findSentenceRanges(text).map(({ start, end }) => text.slice(start, end));
}

describe('findSentenceRanges', () => {
  it.each([
    ['a period, question mark or exclamation mark', ['It rained.', 'Did it?', 'Yes!', 'All day']],
    ['closing quotes and brackets', ['He said “Go.”', '(She went.)', '“Where?”', 'Home.']],
    ['French quotation marks', ['Il dit : « Pars. »', '« Où ? »', 'Élise rit.']],
    ['superscript note markers', ['It is known.¹²', 'Others differ.³˒⁴', 'None agree.']],
    ['bracketed and plain note markers', ['It is known.[3, 4]', 'Others differ.12', 'None agree.']],
    ['a year', ['It appeared in 1859.', 'Many read it.']],
    ['Spanish opening marks', ['Llegó tarde.', '¿Por qué?', '¡Nadie sabe!']],
    ['Cyrillic capitals', ['Шёл дождь.', 'Мы ждали.']],
    ['Arabic marks', ['ما هو السرطان؟', 'هو مرض.', 'له علاج.']],
    ['the Devanagari danda', ['यह घर है।', 'वह पेड़ है।']],
  ])('ends sentences at %s', (_description, sentences) => {
    expect(splitSentences(sentences.join(' '))).toEqual(sentences);
  });

  it('ends CJK sentences without a following space', () => {
    expect(splitSentences('山路を登る。「なぜ？」彼は黙った！3時だ。')).toEqual([
      '山路を登る。',
      '「なぜ？」',
      '彼は黙った！',
      '3時だ。',
    ]);
  });

  it.each([
    ['a title', 'Mr. Darwin met Dr. Hooker at St. Andrews.'],
    ['a rank', 'Maj. Ross wrote to Adm. Fitzroy and Cmdr. Stokes.'],
    ['an abbreviated first name', 'It was signed by Wm. Smith and Thos. Gray.'],
    ['a scholarly abbreviation', 'See Fig. A in Smith et al. Nature, cf. Jones.'],
    ['an abbreviation with inner periods', 'Some birds, e.g. Finches, reach the U.S. Navy base.'],
    ['initials', 'J. R. R. Tolkien wrote it.'],
    ['a decimal', 'It weighs 3.14 Newtons or 12.345 Pascals.'],
    ['a lowercase continuation', '“Why?” she asked.'],
    ['a list number', '12. Preheat the oven.'],
    ['a caption number', 'Figure 1.2. The estuary at low tide.'],
    ['a German ordinal', 'Er kam am 3. Mai an.'],
    ['a missing space', 'Open README.Debian first.'],
    ['a Japanese quotation within a sentence', '彼は「行こう。」と言った。'],
  ])('does not end a sentence at %s', (_description, text) => {
    expect(splitSentences(text)).toEqual([text]);
  });

  it('finds no sentence in whitespace', () => {
    expect(findSentenceRanges(' \n ')).toEqual([]);
  });

  it('keeps every character except whitespace, in order', () => {
    const unit = fc.constantFrom(...'Aab1 .?。」山”[]¹»\n');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), (text) => {
        expect(splitSentences(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
