import type { NewChunk } from '../../db/queries/section-chunks';
import type { Paragraph } from '../../db/schema/sections';
import type { ChunkContent } from '../../domain/chunking/chunk-content';
import type { ParagraphRow } from '../../domain/chunking/paragraph-row';
import type { CryptoProvider } from '../../platform/crypto-provider';

type ChunkFields = Pick<NewChunk, 'corpusId' | 'sourceId' | 'sectionId' | 'ordinal' | 'excluded' | 'status'>;

export function createChunk(crypto: CryptoProvider, content: ChunkContent, fields: ChunkFields): NewChunk {
  return { ...content, ...fields, id: crypto.createUuid(), contentHash: crypto.computeSha256(content.text) };
}

export function createParagraph(
  crypto: CryptoProvider,
  row: ParagraphRow,
  sectionId: string,
  ordinal: number,
): Paragraph {
  return { ...row, id: crypto.createUuid(), sectionId, ordinal };
}
