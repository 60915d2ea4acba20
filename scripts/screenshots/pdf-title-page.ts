import { PDFDocument, PDFName, rgb, StandardFonts } from 'pdf-lib';

const MARGIN = 96;
const BACKGROUND_COLOR = rgb(0.62, 0.3, 0.18);
const TEXT_COLOR = rgb(0.98, 0.96, 0.9);
const WAVE_PATH = 'M0 0 Q76 -50 153 0 T306 0 T459 0 T612 0 V300 H0 Z';
const WAVE_HEIGHTS = [250, 180, 110];

/** Returns `pdfBytes` with an illustrated first page, labelled i, that shows the PDF's title and author. */
export async function addTitlePage(pdfBytes: Uint8Array): Promise<Uint8Array> {
  const document = await PDFDocument.load(pdfBytes, { updateMetadata: false });
  const { width, height } = document.getPage(0).getSize();
  const page = document.insertPage(0, [width, height]);
  page.drawRectangle({ x: 0, y: 0, width, height, color: BACKGROUND_COLOR });
  for (const y of WAVE_HEIGHTS) page.drawSvgPath(WAVE_PATH, { x: 0, y, color: TEXT_COLOR, opacity: 0.22 });

  const font = await document.embedFont(StandardFonts.TimesRomanBold);
  const textStyle = { x: MARGIN, font, color: TEXT_COLOR, maxWidth: width - 2 * MARGIN };
  page.drawText(document.getTitle() ?? '', { ...textStyle, y: height - 190, size: 80, lineHeight: 92 });
  page.drawText(document.getAuthor() ?? '', { ...textStyle, y: 330, size: 30 });

  const pageLabels = document.context.obj({ Nums: [0, { S: 'r' }, 1, { S: 'D' }] });
  document.catalog.set(PDFName.of('PageLabels'), pageLabels);
  return document.save();
}
