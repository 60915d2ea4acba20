import { getUprightX, getUprightY, toQuarterTurns } from '../../src/domain/pdf/page-geometry';
import type { PdfPageGeometry } from '../../src/domain/pdf/pdf-content';
import type { Glyph, PageFont, TextRun } from './glyph';
import type { Pdfium } from './pdfium-module';
import { readFont } from './read-font';

/** An open PDFium text page. */
export interface TextPage {
  pdfium: Pdfium;
  handle: number;
  charCount: number;
  bounds: PdfPageGeometry['bounds'];
  fontsByHandle: Map<number, PageFont>;
}

/** Reads the position of the characters from `firstIndex` to `lastIndex`, inclusive, which are in one run. */
export function readGlyph(
  textPage: TextPage,
  firstIndex: number,
  lastIndex: number,
  text: string,
  run: TextRun,
): Glyph {
  const { pdfium, handle, bounds } = textPage;
  const { api, runtime, scratch } = pdfium;
  api.FPDFText_GetLooseCharBox(handle, firstIndex, scratch);
  if (lastIndex !== firstIndex) api.FPDFText_GetLooseCharBox(handle, lastIndex, scratch + 16);
  // Each box is left, top, right and bottom.
  const boxes = runtime.HEAPF32;
  const first = scratch >> 2;
  const last = lastIndex === firstIndex ? first : first + 4;
  const minX = Math.min(boxes[first], boxes[last]);
  const maxY = Math.max(boxes[first + 1], boxes[last + 1]);
  const maxX = Math.max(boxes[first + 2], boxes[last + 2]);
  const minY = Math.min(boxes[first + 3], boxes[last + 3]);
  const firstEdge = getUprightX(bounds, run.direction, minX, minY);
  const secondEdge = getUprightX(bounds, run.direction, maxX, maxY);
  return {
    text,
    left: Math.min(firstEdge, secondEdge),
    right: Math.max(firstEdge, secondEdge),
    middle: getUprightY(bounds, run.direction, (minX + maxX) / 2, (minY + maxY) / 2),
    spaceX: null,
    wordIndex: 0,
    isRightToLeft: false,
    run,
  };
}

/** Reads the properties of `textObject` from its character at `charIndex`. */
export function readRun(
  { pdfium, handle, bounds, fontsByHandle }: TextPage,
  charIndex: number,
  textObject: number,
): TextRun {
  const { api, runtime, scratch } = pdfium;
  const fontHandle = api.FPDFTextObj_GetFont(textObject);
  let font = fontsByHandle.get(fontHandle);
  if (!font) {
    font = readFont(pdfium, fontHandle);
    fontsByHandle.set(fontHandle, font);
  }

  api.FPDFText_GetMatrix(handle, charIndex, scratch);
  const matrixIndex = scratch >> 2;
  const a = runtime.HEAPF32[matrixIndex];
  const b = runtime.HEAPF32[matrixIndex + 1];
  const c = runtime.HEAPF32[matrixIndex + 2];
  const d = runtime.HEAPF32[matrixIndex + 3];
  const nominalSize = api.FPDFText_GetFontSize(handle, charIndex);
  const direction = toQuarterTurns(Math.round(Math.atan2(b, a) / (Math.PI / 2)) + (nominalSize < 0 ? 2 : 0));
  // The scale perpendicular to the baseline, which a slant does not change.
  const scale = Math.abs(a * d - b * c) / (Math.sqrt(a * a + b * b) || 1);

  api.FPDFText_GetCharOrigin(handle, charIndex, scratch, scratch + 8);
  const originIndex = scratch >> 3;
  const baseline = getUprightY(
    bounds,
    direction,
    runtime.HEAPF64[originIndex],
    runtime.HEAPF64[originIndex + 1],
  );
  return { direction, baseline, fontSize: Math.abs(nominalSize) * scale, font };
}

/** The characters that one glyph maps to all have its origin. */
export function sharesOriginWithPrevious({ pdfium, handle }: TextPage, charIndex: number): boolean {
  const { api, runtime, scratch } = pdfium;
  api.FPDFText_GetCharOrigin(handle, charIndex - 1, scratch, scratch + 8);
  api.FPDFText_GetCharOrigin(handle, charIndex, scratch + 16, scratch + 24);
  const doubles = runtime.HEAPF64;
  const index = scratch >> 3;
  return doubles[index] === doubles[index + 2] && doubles[index + 1] === doubles[index + 3];
}
