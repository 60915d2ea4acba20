import { runTransaction } from '../../db/database';
import { insertRows } from '../../db/queries/insert-rows';
import { insertChunkKeywords } from '../../db/queries/keyword-index';
import { listChunkRowIds } from '../../db/queries/restore-rows';
import { chunks, type Chunk } from '../../db/schema/chunks';
import { paragraphs, sections, type Paragraph, type Section } from '../../db/schema/sections';
import { contentRecordSchema, validateRecord, type ChunkRecord } from '../../domain/backup/backup-schema';
import type { ContentChecker } from '../../domain/backup/content-checker';
import { decodeBase64 } from '../../domain/base64';
import { tokenizeText } from '../../domain/embedding/tokenizer';
import { selectKeywords } from '../../domain/search/keywords';
import type { AppContext } from '../app-context';
import type { BackupReader } from './backup-reader';

// Characters of JSON for each transaction: few enough to insert within a time slice on a phone.
const BATCH_LENGTH = 256 * 1024;

interface RowBatch {
  length: number;
  sections: Section[];
  paragraphs: Paragraph[];
  chunks: Omit<Chunk, 'rowId'>[];
  /** Only of embedded chunks, which are the ones that search finds. */
  keywordsByChunkId: Map<string, readonly string[]>;
}

function createBatch(): RowBatch {
  return { length: 0, sections: [], paragraphs: [], chunks: [], keywordsByChunkId: new Map() };
}

/** Keeps an embedding only if this app's model made it. Otherwise the chunk is stale. */
function getEmbeddingFields(
  { status, embedding, embeddingModel }: ChunkRecord,
  modelName: string,
): Pick<Chunk, 'status' | 'embedding' | 'embeddingModel'> {
  if (status === 'embedded' && embedding !== null && embeddingModel === modelName) {
    return { status, embedding: new Float32Array(decodeBase64(embedding).buffer), embeddingModel };
  }
  return { status: status === 'pending' ? 'pending' : 'stale', embedding: null, embeddingModel: null };
}

function insertBatch({ database }: AppContext, batch: RowBatch): void {
  const { keywordsByChunkId } = batch;
  runTransaction(database, () => {
    insertRows(database, sections, batch.sections);
    insertRows(database, paragraphs, batch.paragraphs);
    insertRows(database, chunks, batch.chunks);
    insertChunkKeywords(
      database,
      listChunkRowIds(database, [...keywordsByChunkId.keys()]).map(({ id, rowId }) => ({
        rowId,
        keywords: keywordsByChunkId.get(id) ?? [],
      })),
    );
  });
}

/** Inserts one source's sections, paragraphs and chunks in short transactions, and indexes their keywords. */
export async function restoreContent(
  context: AppContext,
  reader: BackupReader,
  checker: ContentChecker,
  { sourceId, entryName }: { sourceId: string; entryName: string },
): Promise<void> {
  const corpusId = reader.manifest.corpus.id;
  let batch = createBatch();
  checker.startSource();
  await reader.streamJsonLines(entryName, (value, lineLength) => {
    const record = validateRecord(contentRecordSchema, value, entryName);
    const sectionId = checker.checkRecord(record);
    if (record.type === 'section') {
      batch.sections.push({ ...record, sourceId });
    } else if (record.type === 'paragraph') {
      batch.paragraphs.push({ ...record, sectionId });
    } else {
      const embeddingFields = getEmbeddingFields(record, context.embedder.modelName);
      const contentHash = context.crypto.computeSha256(record.text);
      batch.chunks.push({ ...record, ...embeddingFields, contentHash, sectionId, sourceId, corpusId });
      if (embeddingFields.status === 'embedded') {
        batch.keywordsByChunkId.set(record.id, selectKeywords(tokenizeText(record.text)));
      }
    }
    batch.length += lineLength;
    if (batch.length < BATCH_LENGTH) return;
    insertBatch(context, batch);
    batch = createBatch();
  });
  insertBatch(context, batch);
}
