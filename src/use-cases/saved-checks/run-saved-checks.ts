import type { Database } from '../../db/database';
import { findChunkContaining } from '../../db/queries/passages';
import { listSavedChecks } from '../../db/queries/saved-checks';
import { listSourceSections } from '../../db/queries/section-rows';
import { listSources } from '../../db/queries/source-rows';
import type { SavedCheck } from '../../db/schema/saved-checks';
import type { Source } from '../../db/schema/sources';
import { containsAnchor } from '../../domain/search/check-anchor';
import { getEffectiveWeights } from '../../domain/weights/weights';
import type { AppContext } from '../app-context';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import { embedQuery } from '../search/embed-query';
import { findTopChunks, type ScoredChunk } from '../search/find-top-chunks';

export type DropReason = 'outranked' | 'excluded' | 'zero-weight' | 'unembedded' | 'missing';

interface CheckOutcome {
  /** The passage's 1-based position in the top 10, or why it is not there. */
  outcome: number | DropReason;
  /** The chunk that now holds the passage; null if it is `missing`. */
  chunk: { id: string; locator: string } | null;
}

export interface CheckResult extends CheckOutcome {
  check: SavedCheck;
  source: Source;
}

export function isDropped({ outcome }: CheckResult): boolean {
  return typeof outcome !== 'number';
}

function diagnoseDrop(database: Database, check: SavedCheck): CheckOutcome {
  const chunk = findChunkContaining(database, check.sourceId, check.anchorText);
  if (chunk === undefined) return { outcome: 'missing', chunk: null };
  if (chunk.excluded) return { outcome: 'excluded', chunk };
  const weight = getEffectiveWeights(listSourceSections(database, check.sourceId)).get(chunk.sectionId);
  if (weight === 0) return { outcome: 'zero-weight', chunk };
  return { outcome: chunk.status === 'embedded' ? 'outranked' : 'unembedded', chunk };
}

function getOutcome(database: Database, check: SavedCheck, topChunks: readonly ScoredChunk[]): CheckOutcome {
  const index = topChunks.findIndex(({ chunk }) => containsAnchor(chunk, check));
  return index === -1 ? diagnoseDrop(database, check) : { outcome: index + 1, chunk: topChunks[index].chunk };
}

/** Runs each saved query in the mode that it was saved in. A corpus without checks loads no model. */
export async function runSavedChecks(
  context: AppContext,
  corpusId: string,
  { signal }: JobOptions = {},
): Promise<CheckResult[]> {
  const { database, embedder } = context;
  const checkpoint = createCheckpoint(signal);
  const checks = listSavedChecks(database, corpusId);
  const results: CheckResult[] = [];
  for (const source of listSources(database, corpusId)) {
    for (const check of checks.filter(({ sourceId }) => sourceId === source.id)) {
      const query = await embedQuery(embedder, check.query);
      const { topChunks } = await findTopChunks(context, { corpusId, query, mode: check.mode }, checkpoint);
      results.push({ check, source, ...getOutcome(database, check, topChunks) });
    }
  }
  return results;
}
