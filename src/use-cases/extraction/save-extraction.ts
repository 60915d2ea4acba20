import { getSource } from '../../db/queries/records';
import type { ExtractionSettings } from '../../domain/sections/extraction-settings';
import { findNoiseSections } from '../../domain/sections/noise-sections';
import { getSectionKeys } from '../../domain/sections/section-keys';
import type { AppContext } from '../app-context';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import { parseSource } from './parse-source';
import { getPreviousExtraction } from './previous-extraction';
import { saveParsedSource, type ExtractionResult } from './save-parsed-source';

interface SaveExtractionInput {
  sourceId: string;
  /** An omitted setting keeps its previous value, or the default on a first extraction. */
  settings?: Partial<ExtractionSettings>;
  /** Also unchecks the sections that `findNoiseSections` suggests. */
  excludeNoise?: boolean;
}

/** Parses the source and saves it with the include choices that Extraction would open with. */
export async function saveExtraction(
  context: AppContext,
  { sourceId, settings, excludeNoise = false }: SaveExtractionInput,
  options: JobOptions = {},
): Promise<ExtractionResult> {
  const checkpoint = createCheckpoint(options.signal);
  const source = getSource(context.database, sourceId);
  const previous = getPreviousExtraction(context.database, sourceId);
  const parsedSource = await parseSource(context, source, { ...previous.settings, ...settings }, checkpoint);

  const uncheckedKeys = new Set(previous.uncheckedKeys);
  if (excludeNoise) {
    const { sections } = parsedSource.document;
    const keys = getSectionKeys(sections);
    for (const index of (await findNoiseSections(sections, checkpoint)).keys())
      uncheckedKeys.add(keys[index]);
  }
  return saveParsedSource(context, { parsedSource, uncheckedKeys }, options);
}
