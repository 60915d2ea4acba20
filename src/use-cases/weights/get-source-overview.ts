import { getSource } from '../../db/queries/records';
import { countChunksBySection, type SectionChunkCounts } from '../../db/queries/section-chunks';
import { listSourceSections } from '../../db/queries/section-rows';
import { listOtherLabels } from '../../db/queries/source-rows';
import type { Section } from '../../db/schema/sections';
import type { Source } from '../../db/schema/sources';
import { addParentIndexes } from '../../domain/sections/section-keys';
import { getEffectiveWeights } from '../../domain/weights/weights';
import type { AppContext } from '../app-context';

export interface SectionOverview extends Section {
  parentIndex: number | null;
  effectiveWeight: number;
  ownCounts: SectionChunkCounts;
  /** Includes the chunks of all descendants. */
  subtreeCounts: SectionChunkCounts;
}

export interface SourceOverview {
  source: Source;
  otherLabels: string[];
  /** In document order; empty until Extraction is saved. */
  sections: SectionOverview[];
  counts: SectionChunkCounts;
}

const ZERO_COUNTS: SectionChunkCounts = { chunkCount: 0, pendingCount: 0, staleCount: 0, excludedCount: 0 };

function addCounts(first: SectionChunkCounts, second: SectionChunkCounts): SectionChunkCounts {
  return {
    chunkCount: first.chunkCount + second.chunkCount,
    pendingCount: first.pendingCount + second.pendingCount,
    staleCount: first.staleCount + second.staleCount,
    excludedCount: first.excludedCount + second.excludedCount,
  };
}

export function getSourceOverview({ database }: AppContext, sourceId: string): SourceOverview {
  const source = getSource(database, sourceId);
  const storedSections = addParentIndexes(listSourceSections(database, sourceId));
  const effectiveWeights = getEffectiveWeights(storedSections);
  const countsBySection = countChunksBySection(database, sourceId);
  const sections = storedSections.map((section) => {
    const ownCounts = countsBySection.get(section.id) ?? ZERO_COUNTS;
    return {
      ...section,
      effectiveWeight: effectiveWeights.get(section.id) ?? 0,
      ownCounts,
      subtreeCounts: ownCounts,
    };
  });

  // Children follow their parent, so a reverse pass completes each subtree before it is added.
  let counts = ZERO_COUNTS;
  for (const { parentIndex, subtreeCounts } of [...sections].reverse()) {
    if (parentIndex === null) counts = addCounts(counts, subtreeCounts);
    else sections[parentIndex].subtreeCounts = addCounts(sections[parentIndex].subtreeCounts, subtreeCounts);
  }
  return { source, otherLabels: listOtherLabels(database, source.corpusId, sourceId), sections, counts };
}
