import { countCorpusChunks, type ChunkCounts } from '../../db/queries/chunk-counts';
import { getCorpus, getSection, getSource } from '../../db/queries/records';
import type { Source } from '../../db/schema/sources';
import type { AppContext } from '../app-context';

/** Throws `not-found` for a deleted corpus. */
export function getChunkCounts({ database }: AppContext, corpusId: string): ChunkCounts {
  return countCorpusChunks(database, getCorpus(database, corpusId).id);
}

export interface SectionOrigin {
  source: Source;
  heading: string;
  locator: string;
}

export function getSectionOrigin({ database }: AppContext, sectionId: string): SectionOrigin {
  const { sourceId, heading, locator } = getSection(database, sectionId);
  return { source: getSource(database, sourceId), heading, locator };
}
