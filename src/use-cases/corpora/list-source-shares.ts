import { listSources } from '../../db/queries/source-rows';
import { listSectionWordCounts } from '../../db/queries/source-totals';
import type { Source } from '../../db/schema/sources';
import { getEffectiveWeights } from '../../domain/weights/weights';
import type { AppContext } from '../app-context';

export interface SourceShare {
  source: Source;
  /** Of the chunks that an export would include. */
  wordCount: number;
  /** The same words, each multiplied by its effective weight. */
  weightedWordCount: number;
}

/** Returns the share of each source that contributes to an export, by descending `wordCount`. */
export function listSourceShares({ database }: AppContext, corpusId: string): SourceShare[] {
  const sections = listSectionWordCounts(database, corpusId);
  const weights = getEffectiveWeights(sections);
  const shares = new Map(
    listSources(database, corpusId).map((source) => [
      source.id,
      { source, wordCount: 0, weightedWordCount: 0 },
    ]),
  );
  for (const { id, sourceId, wordCount } of sections) {
    const weight = weights.get(id);
    const share = shares.get(sourceId);
    if (!weight || !share) continue;
    share.wordCount += wordCount;
    share.weightedWordCount += wordCount * weight;
  }
  return [...shares.values()]
    .filter((share) => share.wordCount > 0)
    .sort((first, second) => second.wordCount - first.wordCount);
}
