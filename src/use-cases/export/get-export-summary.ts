import { findPreviousExport } from '../../db/queries/export-rows';
import { EMBEDDING_BASE64_LENGTH } from '../../domain/bundle/bundle-schema';
import { sumWordCounts } from '../../domain/text/word-count';
import type { AppContext } from '../app-context';
import { hasSavedExtraction } from '../sources/source-status';
import { createExportPlan, findExportBlocker, type ExportBlocker } from './export-plan';

// The estimate reads no text. English prose averages about six bytes a word with its space.
const BYTES_PER_WORD = 6;
// Field names, two UUIDs, a locator and a heading.
const CHUNK_METADATA_BYTE_COUNT = 200;

export interface ExportSummary {
  corpusTitle: string;
  nextVersion: number;
  previousVersion: number | null;
  sourceCount: number;
  chunkCount: number;
  /** Chunks that are excluded or have an effective weight of 0. */
  leftOutChunkCount: number;
  /** Sources whose Extraction has not been saved, which therefore have no chunks. */
  unextractedSourceCount: number;
  estimatedByteCount: number;
  blocker: ExportBlocker | null;
}

export function getExportSummary({ database }: AppContext, corpusId: string): ExportSummary {
  const plan = createExportPlan(database, corpusId);
  const { corpus, chunkCount } = plan;
  const wordCount = sumWordCounts(plan.sections);
  return {
    corpusTitle: corpus.title,
    nextVersion: corpus.nextVersion,
    previousVersion: findPreviousExport(database, corpusId, corpus.nextVersion)?.version ?? null,
    sourceCount: plan.sources.length,
    chunkCount,
    leftOutChunkCount: plan.allChunkCounts.total - chunkCount,
    unextractedSourceCount: plan.allSources.filter((source) => !hasSavedExtraction(source)).length,
    estimatedByteCount:
      wordCount * BYTES_PER_WORD + chunkCount * (EMBEDDING_BASE64_LENGTH + CHUNK_METADATA_BYTE_COUNT),
    blocker: findExportBlocker(plan),
  };
}
