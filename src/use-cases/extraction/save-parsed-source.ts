import { runTransaction, truncateWriteAheadLog } from '../../db/database';
import { markCorpusEdited } from '../../db/queries/change-tracking';
import { insertRows } from '../../db/queries/insert-rows';
import { purgeDeletedKeywords } from '../../db/queries/keyword-index';
import { getCorpus, getSource } from '../../db/queries/records';
import { countSourceChunks, type NewChunk } from '../../db/queries/section-chunks';
import { deleteSourceSections, upsertExtractionSettings } from '../../db/queries/section-rows';
import { updateSourceRow } from '../../db/queries/source-rows';
import { chunks } from '../../db/schema/chunks';
import type { Corpus } from '../../db/schema/corpora';
import { paragraphs, sections, type Paragraph, type Section } from '../../db/schema/sections';
import { getChunkContent, getSpanRows } from '../../domain/chunking/chunk-content';
import { chunkParagraphs } from '../../domain/chunking/chunk-paragraphs';
import { isSameChunkRange } from '../../domain/chunking/chunk-range';
import { AppError } from '../../domain/errors/app-error';
import { getSectionKeys } from '../../domain/sections/section-keys';
import { DEFAULT_WEIGHT } from '../../domain/weights/weights';
import type { AppContext } from '../app-context';
import { assertChunkCount, assertChunkLimit } from '../chunk-edits/chunk-limit';
import { createChunk, createParagraph } from '../chunk-edits/new-rows';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import type { ParsedSource } from './parse-source';
import { getPreviousExtraction } from './previous-extraction';

interface SaveParsedSourceInput {
  parsedSource: ParsedSource;
  /** Keys from `getSectionKeys`. These sections get no paragraphs or chunks. */
  uncheckedKeys: ReadonlySet<string>;
}

export interface ExtractionResult {
  chunkCount: number;
}

interface SourceRows {
  sections: (Omit<Section, 'weight'> & { key: string })[];
  paragraphs: Paragraph[];
  chunks: NewChunk[];
}

async function buildSourceRows(
  { crypto }: AppContext,
  corpus: Corpus,
  { parsedSource: { sourceId, document }, uncheckedKeys }: SaveParsedSourceInput,
  { signal, onProgress }: JobOptions,
): Promise<SourceRows> {
  const checkpoint = createCheckpoint(signal);
  const keys = getSectionKeys(document.sections);
  const result: SourceRows = { sections: [], paragraphs: [], chunks: [] };

  for (const [sectionOrdinal, section] of document.sections.entries()) {
    const sectionId = crypto.createUuid();
    const included = !uncheckedKeys.has(keys[sectionOrdinal]);
    result.sections.push({
      id: sectionId,
      key: keys[sectionOrdinal],
      sourceId,
      parentId: section.parentIndex === null ? null : result.sections[section.parentIndex].id,
      ordinal: sectionOrdinal,
      heading: section.heading,
      locator: section.locator,
      included,
    });
    if (!included) continue;

    const { rows, spans } = await chunkParagraphs(
      section.paragraphs,
      corpus,
      document.pageLabels,
      checkpoint,
    );
    // Stops an oversized document early. The transaction also counts the corpus's other chunks.
    assertChunkCount(result.chunks.length + spans.length);
    const chunkFields = {
      corpusId: corpus.id,
      sourceId,
      sectionId,
      excluded: false,
      status: 'pending',
    } as const;
    for (const [ordinal, span] of spans.entries()) {
      getSpanRows(rows, span).forEach((row, index) => {
        result.paragraphs.push(createParagraph(crypto, row, sectionId, span.firstParagraphOrdinal + index));
      });
      const content = getChunkContent(rows, span, section.locator);
      result.chunks.push(createChunk(crypto, content, { ...chunkFields, ordinal }));
      await checkpoint();
    }
    onProgress?.({ completedCount: sectionOrdinal + 1, totalCount: document.sections.length });
  }
  return result;
}

/** Replaces the source's sections, paragraphs and chunks in one transaction. Every new chunk is pending. */
export async function saveParsedSource(
  context: AppContext,
  input: SaveParsedSourceInput,
  options: JobOptions = {},
): Promise<ExtractionResult> {
  const { database } = context;
  const { sourceId, settings } = input.parsedSource;
  const corpus = getCorpus(database, getSource(database, sourceId).corpusId);
  const rows = await buildSourceRows(context, corpus, input, options);
  if (rows.chunks.length === 0) {
    throw new AppError('no-text-selected', `The checked sections of source "${sourceId}" have no paragraphs`);
  }

  const hasReplacedChunks = runTransaction(database, () => {
    if (!isSameChunkRange(corpus, getCorpus(database, getSource(database, sourceId).corpusId))) {
      throw new AppError(
        'corpus-changed',
        `The chunk range of corpus "${corpus.id}" changed during extraction`,
      );
    }
    const previousChunkCount = countSourceChunks(database, corpus.id, sourceId);
    assertChunkLimit(database, corpus.id, rows.chunks.length - previousChunkCount);
    const { weightsByKey } = getPreviousExtraction(database, sourceId);

    deleteSourceSections(database, sourceId);
    insertRows(
      database,
      sections,
      rows.sections.map(({ key, ...section }) => ({
        ...section,
        weight: weightsByKey.get(key) ?? DEFAULT_WEIGHT,
      })),
    );
    insertRows(database, paragraphs, rows.paragraphs);
    insertRows(database, chunks, rows.chunks);
    upsertExtractionSettings(database, sourceId, settings);
    updateSourceRow(database, sourceId, { status: 'chunked', errorMessage: null });
    markCorpusEdited(database, corpus.id);
    if (previousChunkCount > 0) purgeDeletedKeywords(database);
    return previousChunkCount > 0;
  });
  if (hasReplacedChunks) truncateWriteAheadLog(database);
  context.searchCache.clear();
  return { chunkCount: rows.chunks.length };
}
