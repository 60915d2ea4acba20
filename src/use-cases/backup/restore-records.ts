import { runTransaction } from '../../db/database';
import { insertExport } from '../../db/queries/export-rows';
import { insertRows } from '../../db/queries/insert-rows';
import { extractionSettings, sources } from '../../db/schema/sources';
import {
  exportedSourceSchema,
  validateRecord,
  type BackupExport,
  type BackupSource,
} from '../../domain/backup/backup-schema';
import type { ContentChecker } from '../../domain/backup/content-checker';
import { getExportEntryNames, getSourceEntryNames } from '../../domain/backup/entry-names';
import type { SourceManifest } from '../../domain/bundle/source-manifest';
import type { AppContext } from '../app-context';
import { getBundlePath, getCoverPath, getOriginalPath } from '../files/storage-paths';
import { writeFile } from '../files/write-file';
import type { BackupReader } from './backup-reader';
import { restoreContent } from './restore-content';

/** Resolves to false if the file was already missing when the backup was made. */
async function restoreFile(
  context: AppContext,
  reader: BackupReader,
  name: string,
  path: string,
): Promise<boolean> {
  if (!reader.hasFile(name)) return false;
  await writeFile(context, path, (write) => reader.streamFile(name, write));
  return true;
}

export async function restoreSource(
  context: AppContext,
  reader: BackupReader,
  checker: ContentChecker,
  source: BackupSource,
): Promise<void> {
  const { database } = context;
  const corpusId = reader.manifest.corpus.id;
  const names = getSourceEntryNames(source);
  const filePath = getOriginalPath(corpusId, source.id, source.kind);
  const coverPath = source.coverExtension && getCoverPath(corpusId, source.id, source.coverExtension);
  await restoreFile(context, reader, names.original, filePath);
  const hasCover = coverPath !== null && (await restoreFile(context, reader, names.cover, coverPath));

  const importedAt = new Date(source.importedAt);
  runTransaction(database, () => {
    insertRows(database, sources, [
      { ...source, corpusId, filePath, coverPath: hasCover ? coverPath : null, importedAt },
    ]);
    if (source.extractionSettings) {
      insertRows(database, extractionSettings, [{ ...source.extractionSettings, sourceId: source.id }]);
    }
  });
  await restoreContent(context, reader, checker, { sourceId: source.id, entryName: names.content });
}

export async function restoreExport(
  context: AppContext,
  reader: BackupReader,
  record: BackupExport,
): Promise<void> {
  const { fileTitle, createdAt, ...fields } = record;
  const corpusId = reader.manifest.corpus.id;
  const names = getExportEntryNames(record);
  const filePath = getBundlePath(corpusId, fileTitle, record.version);
  await restoreFile(context, reader, names.bundle, filePath);

  const exportedSources: SourceManifest[] = [];
  await reader.streamJsonLines(names.sources, (value) => {
    exportedSources.push(validateRecord(exportedSourceSchema, value, names.sources));
  });
  const row = { ...fields, corpusId, filePath, createdAt: new Date(createdAt) };
  runTransaction(context.database, () => insertExport(context.database, row, exportedSources));
}
