import { AppError } from '../../src/domain/errors/app-error';
import type { Pdfium } from './pdfium-module';

export interface PageBitmap {
  rgba: Uint8Array;
  width: number;
  height: number;
}

// Bounds the bitmap of a page with an extreme aspect ratio.
const MAX_PIXEL_LENGTH = 4096;
const OPAQUE_WHITE = 0xffffffff;
const RENDER_ANNOTATIONS = 0x01;
const RENDER_RGBA_BYTE_ORDER = 0x10;
const BYTES_PER_PIXEL = 4;

/** Renders a loaded page on white. The bitmap is narrower than `pixelWidth` if it would be too large. */
export function renderPage({ api, runtime }: Pdfium, page: number, pixelWidth: number): PageBitmap {
  const pageWidth = api.FPDF_GetPageWidthF(page);
  const pageHeight = api.FPDF_GetPageHeightF(page);
  const scale = Math.min(pixelWidth / pageWidth, MAX_PIXEL_LENGTH / Math.max(pageWidth, pageHeight));
  const width = Math.max(1, Math.round(pageWidth * scale));
  const height = Math.max(1, Math.round(pageHeight * scale));
  const bitmap = api.FPDFBitmap_Create(width, height, 1);
  if (bitmap === 0)
    throw new AppError('pdf-engine-crashed', `FPDFBitmap_Create failed for ${width}x${height}`);
  try {
    api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    api.FPDF_RenderPageBitmap(
      bitmap,
      page,
      0,
      0,
      width,
      height,
      0,
      RENDER_ANNOTATIONS | RENDER_RGBA_BYTE_ORDER,
    );
    const pixels = api.FPDFBitmap_GetBuffer(bitmap);
    return { rgba: runtime.HEAPU8.slice(pixels, pixels + width * height * BYTES_PER_PIXEL), width, height };
  } finally {
    api.FPDFBitmap_Destroy(bitmap);
  }
}
