import { runTransaction } from '../../db/database';
import { markCorpusEdited, refreshSourceStatuses } from '../../db/queries/change-tracking';
import { insertRows } from '../../db/queries/insert-rows';
import {
  listSectionChunks,
  listSourceChunks,
  writeChunkChanges,
  type ChunkChanges,
  type ChunkLayout,
  type NewChunk,
} from '../../db/queries/section-chunks';
import { deleteParagraphs, listParagraphs, listSourceSections } from '../../db/queries/section-rows';
import { listSources } from '../../db/queries/source-rows';
import { paragraphs, type Paragraph, type Section } from '../../db/schema/sections';
import type { Source } from '../../db/schema/sources';
import type { Checkpoint } from '../../domain/checkpoint';
import { getChunkContent } from '../../domain/chunking/chunk-content';
import type { ChunkRange } from '../../domain/chunking/chunk-range';
import { rechunkSection } from '../../domain/chunking/rechunk-section';
import { AppError } from '../../domain/errors/app-error';
import type { AppContext } from '../app-context';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import { diffChunks, getLayoutVersion } from './chunk-changes';
import { assertChunkLimit } from './chunk-limit';
import { createChunk, createParagraph } from './new-rows';
import { setChunkRange } from './set-chunk-range';

interface SectionPlan extends ChunkChanges {
  sectionId: string;
  storedChunks: ChunkLayout[];
  /** Null if the stored paragraph rows remain valid. */
  newParagraphs: Paragraph[] | null;
}

async function planSection(
  { database, crypto }: AppContext,
  { corpusId }: Source,
  { id: sectionId, sourceId, locator }: Section,
  range: ChunkRange,
  checkpoint: Checkpoint,
): Promise<SectionPlan> {
  const storedRows = listParagraphs(database, sectionId);
  const storedChunks = listSectionChunks(database, sectionId);
  const { rows, spans } = await rechunkSection({ rows: storedRows, spans: storedChunks }, range, checkpoint);

  // A chunk is stale only if it replaces text that had been embedded.
  const status = storedChunks.every((chunk) => chunk.status === 'pending') ? 'pending' : 'stale';
  const newChunks: NewChunk[] = [];
  for (const [ordinal, span] of spans.entries()) {
    const fields = { corpusId, sourceId, sectionId, ordinal, excluded: span.excluded, status } as const;
    newChunks.push(createChunk(crypto, getChunkContent(rows, span, locator), fields));
    await checkpoint();
  }

  const hasSameRows =
    rows.length === storedRows.length && rows.every((row, index) => row.text === storedRows[index].text);
  return {
    ...diffChunks(storedChunks, newChunks),
    sectionId,
    storedChunks,
    newParagraphs: hasSameRows
      ? null
      : rows.map((row, ordinal) => createParagraph(crypto, row, sectionId, ordinal)),
  };
}

async function rechunkSource(
  context: AppContext,
  source: Source,
  range: ChunkRange,
  checkpoint: Checkpoint,
): Promise<void> {
  const { database } = context;
  const plans: SectionPlan[] = [];
  for (const section of listSourceSections(database, source.id)) {
    plans.push(await planSection(context, source, section, range, checkpoint));
    await checkpoint();
  }

  runTransaction(database, () => {
    const plannedVersion = getLayoutVersion(plans.flatMap((plan) => plan.storedChunks));
    if (getLayoutVersion(listSourceChunks(database, source.id)) !== plannedVersion) {
      throw new AppError('corpus-changed', `The chunks of source "${source.id}" changed during rechunking`);
    }
    const addedCount = plans.reduce(
      (sum, plan) => sum + plan.insertedChunks.length - plan.deletedIds.length,
      0,
    );
    assertChunkLimit(database, source.corpusId, addedCount);

    for (const { sectionId, newParagraphs } of plans) {
      if (newParagraphs !== null) deleteParagraphs(database, sectionId);
    }
    insertRows(
      database,
      paragraphs,
      plans.flatMap((plan) => plan.newParagraphs ?? []),
    );
    writeChunkChanges(database, plans);
    refreshSourceStatuses(database, source.corpusId, [source.id]);
    markCorpusEdited(database, source.corpusId);
  });
}

/**
 * Sets the corpus's range and chunks its sources again, which discards boundary edits. Excluded text stays
 * excluded, and a chunk with unchanged text keeps its id and embedding. Each source is one transaction, so a
 * cancelled or failed job keeps the sources that it finished.
 */
export async function applyChunkRange(
  context: AppContext,
  { corpusId, range }: { corpusId: string; range: ChunkRange },
  { signal, onProgress }: JobOptions = {},
): Promise<void> {
  setChunkRange(context, corpusId, range);
  const checkpoint = createCheckpoint(signal);
  const sources = listSources(context.database, corpusId);
  for (const [index, source] of sources.entries()) {
    await rechunkSource(context, source, range, checkpoint);
    onProgress?.({ completedCount: index + 1, totalCount: sources.length });
  }
}
