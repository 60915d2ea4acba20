import { createLayoutLines, createPage } from '../../../test/fixtures/pdf-layout-fixture';
import { createPageLines, isRightToLeftDocument } from './page-lines';

describe('createPageLines', () => {
  it('sets lines aside that run across the rest of the page', () => {
    const { sideLines } = createLayoutLines(['The body of the page', { text: 'arXiv', direction: 1 }]);

    expect(sideLines.map((line) => line.text)).toEqual(['arXiv']);
  });

  it('takes the direction of most of the text', () => {
    expect(createLayoutLines(['7', { text: 'A sideways table', direction: 3 }]).page.direction).toBe(3);
  });

  it('keeps a soft hyphen at a line end as a hyphen', () => {
    expect(createLayoutLines(['sus\u00adtain\u00ad']).lines[0].text).toBe('sustain-');
  });

  it('drops a line of control characters', () => {
    expect(createLayoutLines(['\0\x01']).lines).toEqual([]);
  });

  it('drops a hyphen without width', () => {
    const page = createPage(['A word']);
    page.lines.push(['-', 60, 60, 100, 10, 0, 0, 0]);

    expect(createPageLines(page, 1, false).lines.map((line) => line.text)).toEqual(['A word']);
  });

  it('mirrors a right-to-left page', () => {
    const { lines } = createPageLines(createPage(['אחת שתיים', '     שלוש']), 1, true);

    expect(lines.map((line) => line.left)).toEqual([50, 50]);
  });
});

describe('isRightToLeftDocument', () => {
  it.each([
    [['שלום', 'עולם', 'apt install'], true],
    [['The word', 'שלום', 'means', 'peace'], false],
  ])('judges %j as %s', (rows, expected) => {
    expect(isRightToLeftDocument([createPage(rows)])).toBe(expected);
  });
});
