import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { ContentRow } from '../../domain/chunking/chunk-content';
import type { ExtractionSettings } from '../../domain/sections/extraction-settings';
import type { Database } from '../database';
import { paragraphs, sections, type Paragraph, type Section } from '../schema/sections';
import { extractionSettings } from '../schema/sources';
import { selectPlainRows } from './plain-rows';

/** In document order. */
export function listSourceSections(database: Database, sourceId: string): Section[] {
  const query = database
    .select()
    .from(sections)
    .where(eq(sections.sourceId, sourceId))
    .orderBy(sections.ordinal);
  return selectPlainRows(database, query, ['included']);
}

/** Cascades to paragraphs and chunks. */
export function deleteSourceSections(database: Database, sourceId: string): void {
  database.delete(sections).where(eq(sections.sourceId, sourceId)).run();
}

export function updateSectionWeights(database: Database, weightsById: ReadonlyMap<string, number>): void {
  const statement = database
    .update(sections)
    .set({ weight: sql`${sql.placeholder('weight')}` })
    .where(eq(sections.id, sql.placeholder('id')))
    .prepare();
  for (const [id, weight] of weightsById) statement.run({ id, weight });
}

export function listParagraphs(database: Database, sectionId: string): Paragraph[] {
  return database
    .select()
    .from(paragraphs)
    .where(eq(paragraphs.sectionId, sectionId))
    .orderBy(paragraphs.ordinal)
    .all();
}

/** Like `listParagraphs`, without the JSON columns, which are slow to decode. */
export function listContentRows(database: Database, sectionId: string): ContentRow[] {
  const { text, wordCount, isSubheading, isContinuation, separator, page, endPage, pageLabel, endPageLabel } =
    paragraphs;
  const query = database
    .select({
      text,
      wordCount,
      isSubheading,
      isContinuation,
      separator,
      page,
      endPage,
      pageLabel,
      endPageLabel,
    })
    .from(paragraphs)
    .where(eq(paragraphs.sectionId, sectionId))
    .orderBy(paragraphs.ordinal);
  return selectPlainRows(database, query, ['isSubheading', 'isContinuation']);
}

export function deleteParagraphs(database: Database, sectionId: string): void {
  database.delete(paragraphs).where(eq(paragraphs.sectionId, sectionId)).run();
}

export function findExtractionSettings(database: Database, sourceId: string): ExtractionSettings | undefined {
  const { sourceId: sourceIdColumn, ...settingColumns } = getTableColumns(extractionSettings);
  return database.select(settingColumns).from(extractionSettings).where(eq(sourceIdColumn, sourceId)).get();
}

export function upsertExtractionSettings(
  database: Database,
  sourceId: string,
  settings: ExtractionSettings,
): void {
  database
    .insert(extractionSettings)
    .values({ ...settings, sourceId })
    .onConflictDoUpdate({ target: extractionSettings.sourceId, set: settings })
    .run();
}
