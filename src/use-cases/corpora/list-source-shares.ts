import type { Source } from '../../db/schema/sources';
import type { AppContext } from '../app-context';
import { createExportPlan } from '../export/export-plan';

export interface SourceShare {
  source: Source;
  /** Of the chunks that an export would include. */
  wordCount: number;
  /** The same words, each multiplied by its effective weight. */
  weightedWordCount: number;
}

/** Returns the share of each source that contributes to an export, by descending `wordCount`. */
export function listSourceShares({ database }: AppContext, corpusId: string): SourceShare[] {
  const { allSources, sections } = createExportPlan(database, corpusId);
  const shares = new Map(
    allSources.map((source) => [source.id, { source, wordCount: 0, weightedWordCount: 0 }]),
  );
  for (const { sourceId, wordCount, effectiveWeight } of sections) {
    const share = shares.get(sourceId);
    if (!share) continue;
    share.wordCount += wordCount;
    share.weightedWordCount += wordCount * effectiveWeight;
  }
  return [...shares.values()]
    .filter((share) => share.wordCount > 0)
    .sort((first, second) => second.wordCount - first.wordCount);
}
