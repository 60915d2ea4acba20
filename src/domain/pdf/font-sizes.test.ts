import { createLayoutLines, skipCheckpoint } from '../../../test/fixtures/pdf-layout-fixture';
import { findBodyFont, normalizeFonts } from './font-sizes';

const PROSE = 'a line of running text in the body';
const SCANNED_PAGE = createLayoutLines(
  Array.from({ length: 15 }, (_, index) => ({ text: PROSE, fontSize: 8 + index / 10 })),
);

describe('findBodyFont', () => {
  it('prefers prose to a larger amount of code', async () => {
    const code = { text: PROSE, fontSize: 8, style: 'monospace' } as const;

    const bodyFont = await findBodyFont([createLayoutLines([PROSE, code, code, code])], skipCheckpoint);

    expect(bodyFont).toEqual({ size: 10, isMonospace: false, isEstimated: false });
  });

  it('recognizes the scattered sizes of an OCR layer', async () => {
    expect((await findBodyFont([SCANNED_PAGE], skipCheckpoint)).isEstimated).toBe(true);
  });
});

describe('normalizeFonts', () => {
  it('gives estimated sizes the body size', () => {
    const { lines } = normalizeFonts(SCANNED_PAGE, { size: 9, isMonospace: false, isEstimated: true });

    expect(new Set(lines.map((line) => line.fontSize))).toEqual(new Set([9]));
  });

  it('takes no line of a typescript for code', () => {
    const page = createLayoutLines([{ text: PROSE, style: 'monospace' }]);

    expect(normalizeFonts(page, { size: 10, isMonospace: true, isEstimated: false }).lines[0].style).toBe(0);
  });
});
