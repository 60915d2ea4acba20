import type { Database } from '../../db/database';
import { listChunkPage, listParagraphPage, type RowPage } from '../../db/queries/backup-rows';
import { findExtractionSettings, listSourceSections } from '../../db/queries/section-rows';
import type { Corpus } from '../../db/schema/corpora';
import type { CorpusExport } from '../../db/schema/exports';
import type { Source } from '../../db/schema/sources';
import { listSavedChecks } from '../../db/queries/saved-checks';
import { listSigningKeys } from '../../db/queries/signing-keys';
import type {
  BackupExport,
  BackupManifest,
  BackupSource,
  ContentRecord,
} from '../../domain/backup/backup-schema';
import { encodeFloat32Base64 } from '../../domain/base64';

// Rows become records here. A record omits the columns that its position implies or that a restore derives.

const PAGE_ROW_COUNT = 64;

export type ReadSource = Source & { status: BackupSource['status'] };

export function omitFields<Row extends object, Key extends string>(row: Row, ...keys: Key[]): Omit<Row, Key> {
  // TypeScript cannot follow the removal of keys, hence both casts.
  const record = { ...row } as Record<string, unknown>;
  for (const key of keys) delete record[key];
  return record as Omit<Row, Key>;
}

export function createSourceRecord(database: Database, source: ReadSource): BackupSource {
  return {
    ...omitFields(source, 'corpusId', 'filePath', 'coverPath'),
    coverExtension: source.coverPath?.split('.').pop() ?? null,
    importedAt: source.importedAt.toISOString(),
    extractionSettings: findExtractionSettings(database, source.id) ?? null,
  };
}

export function createExportRecord(corpusExport: CorpusExport): BackupExport {
  const { filePath, createdAt } = corpusExport;
  return {
    ...omitFields(corpusExport, 'corpusId', 'filePath'),
    fileTitle: filePath.slice(filePath.lastIndexOf('/') + 1, filePath.lastIndexOf('-v')),
    createdAt: createdAt.toISOString(),
  };
}

export function createCorpusRecords(
  database: Database,
  corpus: Corpus,
): Pick<BackupManifest, 'corpus' | 'publicKeys' | 'savedChecks'> {
  return {
    corpus: {
      ...omitFields(corpus, 'revision', 'lastBackupAt'),
      createdAt: corpus.createdAt.toISOString(),
      updatedAt: corpus.updatedAt.toISOString(),
    },
    publicKeys: listSigningKeys(database).map(({ fingerprint, publicKey, createdAt }) => ({
      fingerprint,
      publicKey,
      createdAt: createdAt.toISOString(),
    })),
    savedChecks: listSavedChecks(database, corpus.id).map((check) => ({
      ...omitFields(check, 'corpusId'),
      createdAt: check.createdAt.toISOString(),
    })),
  };
}

function* iterateRows<Row extends { ordinal: number }>(
  database: Database,
  sectionId: string,
  listPage: (database: Database, page: RowPage) => Row[],
): Generator<Row> {
  let rows: Row[] = [];
  do {
    rows = listPage(database, {
      sectionId,
      afterOrdinal: rows.at(-1)?.ordinal ?? -1,
      rowCount: PAGE_ROW_COUNT,
    });
    yield* rows;
  } while (rows.length === PAGE_ROW_COUNT);
}

/** Reads a source's sections, paragraphs and chunks lazily, a few rows at a time. */
export function* iterateContentRecords(database: Database, sourceId: string): Generator<ContentRecord> {
  for (const section of listSourceSections(database, sourceId)) {
    yield { type: 'section', ...omitFields(section, 'sourceId') };
    for (const paragraph of iterateRows(database, section.id, listParagraphPage)) {
      yield { type: 'paragraph', ...omitFields(paragraph, 'sectionId') };
    }
    for (const chunk of iterateRows(database, section.id, listChunkPage)) {
      yield {
        type: 'chunk',
        ...omitFields(chunk, 'rowId', 'sectionId', 'sourceId', 'corpusId', 'contentHash'),
        embedding: chunk.embedding && encodeFloat32Base64(chunk.embedding),
      };
    }
  }
}
