import { getSource } from '../../db/queries/records';
import type { ExtractionSettings } from '../../domain/sections/extraction-settings';
import { findNoiseSections } from '../../domain/sections/noise-sections';
import { getSectionKeys, type TreeNode } from '../../domain/sections/section-keys';
import type { NoiseKind } from '../../domain/text/noise-headings';
import { countWords } from '../../domain/text/word-count';
import type { AppContext } from '../app-context';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import { parseSource, type ParsedSource } from './parse-source';

export interface SectionPreview extends TreeNode {
  key: string;
  locator: string;
  /** The start of the first paragraph; empty if the section has no text of its own. */
  previewText: string;
  wordCount: number;
  noiseKind: NoiseKind | null;
}

export interface ExtractionPreview {
  /** For `saveParsedSource`, so that Save does not parse again. */
  parsedSource: ParsedSource;
  sections: SectionPreview[];
}

// Fills one line on a tablet.
const PREVIEW_CHARACTER_COUNT = 200;

/** Returns the sections that `settings` would give. Nothing is written to the database. */
export async function previewExtraction(
  context: AppContext,
  { sourceId, settings }: { sourceId: string; settings: ExtractionSettings },
  { signal }: JobOptions = {},
): Promise<ExtractionPreview> {
  const checkpoint = createCheckpoint(signal);
  const parsedSource = await parseSource(
    context,
    getSource(context.database, sourceId),
    settings,
    checkpoint,
  );
  const parsedSections = parsedSource.document.sections;
  const keys = getSectionKeys(parsedSections);
  const noiseKinds = await findNoiseSections(parsedSections, checkpoint);

  const sections: SectionPreview[] = [];
  for (const [index, { heading, parentIndex, locator, paragraphs }] of parsedSections.entries()) {
    let wordCount = 0;
    for (const paragraph of paragraphs) {
      wordCount += countWords(paragraph.text);
      await checkpoint();
    }
    const firstParagraph = paragraphs.find((paragraph) => !paragraph.isSubheading) ?? paragraphs.at(0);
    const previewText = firstParagraph?.text.slice(0, PREVIEW_CHARACTER_COUNT).replace(/\s+/g, ' ') ?? '';
    const noiseKind = noiseKinds.get(index) ?? null;
    sections.push({ key: keys[index], heading, parentIndex, locator, previewText, wordCount, noiseKind });
  }
  return { parsedSource, sections };
}
