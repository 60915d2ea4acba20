import type { Checkpoint } from '../../domain/checkpoint';
import type { AppContext } from '../app-context';
import { writeTemporaryFile } from '../files/temporary-file';
import { assertEqual } from './assert-check';

const PAGE_TEXT = 'Knowledge Base Builder';
const IMAGE_WIDTH = 200;
// The bytes FF D8 FF that start every JPEG, in base64.
const JPEG_SIGNATURE = '/9j/';

const PAGE_CONTENT = `BT /F1 12 Tf 20 50 Td (${PAGE_TEXT}) Tj ET`;
// It has no cross-reference table; PDFium rebuilds one.
const ONE_PAGE_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 200 100] /Contents 4 0 R /Resources <</Font <</F1 5 0 R>>>>>> endobj
4 0 obj <</Length ${PAGE_CONTENT.length}>> stream
${PAGE_CONTENT}
endstream endobj
5 0 obj <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>> endobj
trailer <</Root 1 0 R /Size 6>>
%%EOF`;

export async function checkPdfEngine(context: AppContext, checkpoint: Checkpoint): Promise<void> {
  const path = await writeTemporaryFile(context, (write) => write(new TextEncoder().encode(ONE_PAGE_PDF)));
  try {
    const file = await context.fileStore.openFile(path);
    if (!file) throw new Error(`No file exists at path "${path}" after writing it`);
    await context.pdfEngine.withDocument(file, checkpoint, async (pdf) => {
      const [page] = await pdf.readPages(1, 1);
      assertEqual(
        'The page text',
        page.lines.map(([text]) => text),
        [PAGE_TEXT],
      );
      const image = await pdf.renderPage(1, IMAGE_WIDTH);
      assertEqual('The image width', image.width, IMAGE_WIDTH);
      assertEqual('The image signature', image.jpegBase64.slice(0, JPEG_SIGNATURE.length), JPEG_SIGNATURE);
    });
  } finally {
    await context.fileStore.deletePath(path);
  }
}
