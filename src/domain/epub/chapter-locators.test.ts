import { listChapterLocators } from './chapter-locators';

/** Each leading space of a heading nests it one level deeper. */
function getLocators(...indentedHeadings: string[]): string[] {
  const depths = indentedHeadings.map((heading) => heading.length - heading.trimStart().length);
  return listChapterLocators(
    indentedHeadings.map((heading, index) => ({
      heading: heading.trim(),
      parentIndex: depths[index] === 0 ? null : depths.lastIndexOf(depths[index] - 1, index),
      paragraphs: [],
    })),
  );
}

describe('listChapterLocators', () => {
  it.each([
    ['Chapter 3: Tides', 'ch. 3'],
    ['CHAPTER XIV. Tides', 'ch. 14'],
    ['Chapter Twenty-One', 'ch. 21'],
    ['Chapter Twenty One', 'ch. 21'],
    ['CHAPTER THIRTY TWO: Tides', 'ch. 32'],
    ['Chapter Twenty–One', 'ch. 21'],
    ['Chapter Twenty Two Roads', 'ch. 20'],
    ['Chapter One Hundred', 'ch. 100'],
    ['Chapter One Hundred and Sixteen', 'ch. 116'],
    ['Chapter One Hundred and Twenty-Seven', 'ch. 127'],
    ['Chapter Sixteen', 'ch. 16'],
    ['Capítulo 7', 'ch. 7'],
    ['Глава 5', 'ch. 5'],
    ['第二十三章 潮', 'ch. 23'],
    ['第３章', 'ch. 3'],
    ['4. Tides', 'ch. 4'],
    ['10 Ways to Listen', '10 Ways to Listen'],
    ['1984', '1984'],
    ['I Am a Cat', 'I Am a Cat'],
    ['Chapter Illustrations', 'Chapter Illustrations'],
  ])('locates "%s" as "%s"', (heading, expected) => {
    expect(getLocators(heading)).toEqual([expected]);
  });

  it('uses the number in the heading, not the position in the table of contents', () => {
    expect(getLocators('Cover', 'Preface', 'I. Tides', 'II. Mud')).toEqual([
      'Cover',
      'Preface',
      'ch. 1',
      'ch. 2',
    ]);
  });

  it('gives a subsection the locator of its chapter', () => {
    expect(getLocators('Chapter 3', ' 1. Tides', ' 2. Mud', 'Afterword', ' Thanks')).toEqual([
      'ch. 3',
      'ch. 3',
      'ch. 3',
      'Afterword',
      'Afterword',
    ]);
  });

  it('looks for chapters inside an entry for the whole book', () => {
    expect(getLocators('The Marsh', ' Tides', '  Neaps', ' Mud')).toEqual([
      'The Marsh',
      'Tides',
      'Tides',
      'Mud',
    ]);
  });

  it('omits the part where chapter numbers continue across parts', () => {
    expect(getLocators('Part I', ' Chapter 1', 'Part II', ' Chapter 2')).toEqual([
      'Part I',
      'ch. 1',
      'Part II',
      'ch. 2',
    ]);
  });

  it('names the part where chapter numbers restart', () => {
    expect(getLocators('Book I: Spring', 'Chapter 1', 'Book II: Fall', 'Chapter 1')).toEqual([
      'Book I: Spring',
      'Book I, ch. 1',
      'Book II: Fall',
      'Book II, ch. 1',
    ]);
  });

  it('shortens a long title', () => {
    expect(getLocators('x'.repeat(200))).toEqual([`${'x'.repeat(79)}…`]);
  });
});
