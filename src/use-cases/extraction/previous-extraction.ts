import type { Database } from '../../db/database';
import { findExtractionSettings, listSourceSections } from '../../db/queries/section-rows';
import {
  DEFAULT_EXTRACTION_SETTINGS,
  type ExtractionSettings,
} from '../../domain/sections/extraction-settings';
import { addParentIndexes, getSectionKeys } from '../../domain/sections/section-keys';

/** Sections are identified by the keys of `getSectionKeys`. */
export interface PreviousExtraction {
  settings: ExtractionSettings;
  uncheckedKeys: ReadonlySet<string>;
  weightsByKey: ReadonlyMap<string, number>;
}

/** Returns the choices of the source's last saved extraction, or the defaults if it has none. */
export function getPreviousExtraction(database: Database, sourceId: string): PreviousExtraction {
  const sections = addParentIndexes(listSourceSections(database, sourceId));
  const keys = getSectionKeys(sections);
  return {
    settings: findExtractionSettings(database, sourceId) ?? DEFAULT_EXTRACTION_SETTINGS,
    uncheckedKeys: new Set(keys.filter((_, index) => !sections[index].included)),
    weightsByKey: new Map(keys.map((key, index) => [key, sections[index].weight])),
  };
}
