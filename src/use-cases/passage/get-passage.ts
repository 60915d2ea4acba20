import {
  findAdjacentChunk,
  getCitedChunk,
  listChunkRegions,
  type AdjacentChunk,
  type CitedChunk,
} from '../../db/queries/passages';
import { getSection } from '../../db/queries/records';
import { listSourceSections } from '../../db/queries/section-rows';
import type { PageRegion } from '../../domain/parsed-document';
import { getEffectiveWeights } from '../../domain/weights/weights';
import type { AppContext } from '../app-context';

export interface Passage {
  chunk: CitedChunk;
  previousChunk: AdjacentChunk | null;
  nextChunk: AdjacentChunk | null;
  /** The section's own weight. */
  sectionWeight: number;
  /** The section's weight multiplied by those of its ancestors. */
  effectiveSectionWeight: number;
  /** Empty for an EPUB. */
  regions: PageRegion[];
}

export function getPassage({ database }: AppContext, chunkId: string): Passage {
  const chunk = getCitedChunk(database, chunkId);
  const section = getSection(database, chunk.sectionId);
  const effectiveWeights = getEffectiveWeights(listSourceSections(database, chunk.source.id));
  return {
    chunk,
    previousChunk: findAdjacentChunk(database, chunk, section.ordinal, 'previous'),
    nextChunk: findAdjacentChunk(database, chunk, section.ordinal, 'next'),
    sectionWeight: section.weight,
    effectiveSectionWeight: effectiveWeights.get(section.id) ?? 0,
    regions: listChunkRegions(database, chunk),
  };
}
