import {
  listCorpusTotals,
  listFirstSources,
  type CorpusTotals,
  type SourceCoverFields,
} from '../../db/queries/corpus-summaries';
import type { AppContext } from '../app-context';

const COVERS_PER_CORPUS = 3;

export interface CorpusSummary extends CorpusTotals {
  covers: SourceCoverFields[];
}

/** Returns what each corpus's card shows, most recently edited first, in two queries. */
export function listCorpusSummaries({ database }: AppContext): CorpusSummary[] {
  const covers = listFirstSources(database, COVERS_PER_CORPUS);
  return listCorpusTotals(database).map((corpus) => ({
    ...corpus,
    covers: covers.filter((cover) => cover.corpusId === corpus.id),
  }));
}
