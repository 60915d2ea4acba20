import type { Database } from '../../db/database';
import { assertCorpusUnchanged } from '../../db/queries/change-tracking';
import { countCorpusChunks, type ChunkCounts } from '../../db/queries/chunk-counts';
import {
  CHUNK_PAGE_SIZE,
  listSectionsWithTotals,
  prepareChunkContentQuery,
  type ExportedChunkRow,
  type SectionWithTotals,
} from '../../db/queries/export-content';
import { getCorpus } from '../../db/queries/records';
import { listSources } from '../../db/queries/source-rows';
import type { Corpus } from '../../db/schema/corpora';
import type { Source } from '../../db/schema/sources';
import type { BundleSource } from '../../domain/bundle/bundle-schema';
import type { Checkpoint } from '../../domain/checkpoint';
import { getEffectiveWeights } from '../../domain/weights/weights';

export interface ExportedSection extends SectionWithTotals {
  effectiveWeight: number;
}

/** What an export of one corpus revision contains, without the chunks themselves. */
export interface ExportPlan {
  corpus: Corpus;
  allSources: Source[];
  allChunkCounts: ChunkCounts;
  /** Only the sources and sections with exported chunks, in document order. */
  sources: BundleSource[];
  sections: ExportedSection[];
  chunkCount: number;
}

export type ExportBlocker =
  | { reason: 'no-sources' | 'no-chunks' | 'all-left-out' }
  | { reason: 'unembedded-chunks'; pendingCount: number; staleCount: number };

export function createExportPlan(database: Database, corpusId: string): ExportPlan {
  const corpus = getCorpus(database, corpusId);
  const allSources = listSources(database, corpusId);
  const allSections = listSectionsWithTotals(database, corpusId);
  const weights = getEffectiveWeights(allSections);
  const sections = allSections
    .map((section) => ({ ...section, effectiveWeight: weights.get(section.id) ?? 0 }))
    .filter((section) => section.effectiveWeight > 0 && section.chunkCount > 0);
  const exportedSourceIds = new Set(sections.map((section) => section.sourceId));
  return {
    corpus,
    allSources,
    allChunkCounts: countCorpusChunks(database, corpusId),
    sources: allSources.filter((source) => exportedSourceIds.has(source.id)).map(toBundleSource),
    sections,
    chunkCount: sections.reduce((sum, section) => sum + section.chunkCount, 0),
  };
}

function toBundleSource({ id, citationLabel, title, authors, year, publisher, kind }: Source): BundleSource {
  return { id, citationLabel, title, authors, year, publisher, kind };
}

export function findExportBlocker(plan: ExportPlan): ExportBlocker | null {
  const { pending, stale, total } = plan.allChunkCounts;
  if (plan.allSources.length === 0) return { reason: 'no-sources' };
  if (total === 0) return { reason: 'no-chunks' };
  if (pending + stale > 0) return { reason: 'unembedded-chunks', pendingCount: pending, staleCount: stale };
  return plan.chunkCount === 0 ? { reason: 'all-left-out' } : null;
}

/**
 * Visits the plan's chunks in document order, a page at a time. It resolves only if the corpus was not
 * edited, so all visited chunks belong to the plan's revision.
 */
export async function visitExportedChunks(
  database: Database,
  plan: ExportPlan,
  checkpoint: Checkpoint,
  visitChunk: (row: ExportedChunkRow, section: ExportedSection) => void,
): Promise<void> {
  const readPage = prepareChunkContentQuery(database);
  try {
    for (const section of plan.sections) {
      let afterOrdinal = -1;
      for (let readCount = 0; readCount < section.chunkCount; readCount += CHUNK_PAGE_SIZE) {
        await checkpoint();
        for (const row of readPage(section.id, afterOrdinal)) {
          visitChunk(row, section);
          afterOrdinal = row.ordinal;
        }
      }
    }
  } finally {
    // An edit also explains any error that a changed chunk caused, so it takes precedence.
    assertCorpusUnchanged(database, plan.corpus);
  }
}
