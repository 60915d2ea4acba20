import { getCorpus, getSection, getSource } from '../../db/queries/records';
import { findAdjacentSection, listSectionChunks, type ChunkLayout } from '../../db/queries/section-chunks';
import { listContentRows } from '../../db/queries/section-rows';
import type { StoredSection } from '../../domain/chunking/draft-chunks';
import type { AppContext } from '../app-context';
import { getLayoutVersion } from './chunk-changes';

export interface SectionLink {
  id: string;
  heading: string;
}

export interface SectionChunks extends StoredSection {
  sectionId: string;
  sourceId: string;
  heading: string;
  included: boolean;
  chunks: ChunkLayout[];
  /** For `saveChunkEdits`. */
  layoutVersion: string;
  /** The nearest sections that have chunks. */
  previousSection: SectionLink | null;
  nextSection: SectionLink | null;
}

export function getSectionChunks({ database }: AppContext, sectionId: string): SectionChunks {
  const section = getSection(database, sectionId);
  const { chunkMinWords, chunkMaxWords } = getCorpus(
    database,
    getSource(database, section.sourceId).corpusId,
  );
  const chunks = listSectionChunks(database, sectionId);
  return {
    sectionId,
    sourceId: section.sourceId,
    heading: section.heading,
    included: section.included,
    sectionLocator: section.locator,
    range: { chunkMinWords, chunkMaxWords },
    rows: listContentRows(database, sectionId),
    chunks,
    layoutVersion: getLayoutVersion(chunks),
    previousSection: findAdjacentSection(database, section, 'previous') ?? null,
    nextSection: findAdjacentSection(database, section, 'next') ?? null,
  };
}
