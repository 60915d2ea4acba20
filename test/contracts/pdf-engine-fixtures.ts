import { createPdf } from '../fixtures/pdf-fixture';
import { HOSTILE_TITLE, type PdfFixtureName } from './pdf-engine-contract';

export async function createPdfEngineFixtures(): Promise<Record<PdfFixtureName, Uint8Array>> {
  const pages = Array.from({ length: 20 }, (_, index) => [`Page ${index + 1}`]);
  const book = await createPdf({ pages, title: HOSTILE_TITLE });
  return {
    book,
    // Spans several transfer ranges.
    padded: new Uint8Array(Buffer.concat([book, Buffer.alloc(2_000_000, ' ')])),
    protected: await createPdf({ pages: [['Secret']], encryption: 'user-password' }),
    damaged: new TextEncoder().encode('%PDF-1.7 truncated'),
  };
}
