import dayjs from 'dayjs';
import { assertCorpusUnchanged } from '../../db/queries/change-tracking';
import { listExports, listSourceManifests } from '../../db/queries/export-rows';
import { listSources } from '../../db/queries/source-rows';
import type { Corpus } from '../../db/schema/corpora';
import { BACKUP_FORMAT } from '../../domain/backup/backup-format';
import { getExportEntryNames, getSourceEntryNames } from '../../domain/backup/entry-names';
import { sanitizeFileName } from '../../domain/bundle/sanitize-file-name';
import type { AppContext } from '../app-context';
import { assertFreeSpace } from '../files/free-space';
import { writeFile } from '../files/write-file';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import { BACKUP_DIRECTORY, deleteBackupFile, type BackupFile } from './backup-file';
import {
  createCorpusRecords,
  createExportRecord,
  createSourceRecord,
  iterateContentRecords,
  omitFields,
  type ReadSource,
} from './backup-records';
import { BackupWriter } from './backup-writer';
import { getBackupSummary } from './get-backup-summary';

/** Returns the number of originals and exports whose stored file was missing. */
async function writeEntries(
  { database }: AppContext,
  writer: BackupWriter,
  corpus: Corpus,
  createdAt: Date,
): Promise<number> {
  // A source that is still being read has no work to keep.
  const sources = listSources(database, corpus.id)
    .filter((source): source is ReadSource => source.status !== 'imported')
    .map((row) => ({ row, record: createSourceRecord(database, row) }));
  const exports = listExports(database, corpus.id)
    .reverse()
    .map((row) => ({ row, record: createExportRecord(row) }));
  let missingFileCount = 0;

  for (const { row, record } of sources) {
    const names = getSourceEntryNames(record);
    if (!(await writer.addStoredFile(names.original, row.filePath))) missingFileCount++;
    if (row.coverPath !== null) await writer.addStoredFile(names.cover, row.coverPath);
    await writer.addJsonLines(names.content, iterateContentRecords(database, row.id));
  }
  for (const { row, record } of exports) {
    const names = getExportEntryNames(record);
    if (!(await writer.addStoredFile(names.bundle, row.filePath))) missingFileCount++;
    const exportedSources = listSourceManifests(database, row.id);
    await writer.addJsonLines(
      names.sources,
      exportedSources.map((source) => omitFields(source, 'exportId')),
    );
  }
  await writer.finish({
    format: BACKUP_FORMAT,
    createdAt: createdAt.toISOString(),
    ...createCorpusRecords(database, corpus),
    sources: sources.map(({ record }) => record),
    exports: exports.map(({ record }) => record),
  });
  return missingFileCount;
}

/**
 * Streams the corpus into one ZIP file in the temporary directory, in place of any earlier backup there.
 * Rejects with `corpus-changed` if the corpus is edited meanwhile, so a backup is always of one revision.
 */
export function createBackup(
  context: AppContext,
  corpusId: string,
  { signal, onProgress }: JobOptions = {},
): Promise<BackupFile> {
  return context.publishingMutex.runExclusive(async () => {
    const checkpoint = createCheckpoint(signal);
    await deleteBackupFile(context);
    const { corpus, fileByteCount, estimatedByteCount } = getBackupSummary(context, corpusId);
    await assertFreeSpace(context, fileByteCount);

    const createdAt = new Date();
    const fileName = `${sanitizeFileName(corpus.title)} backup ${dayjs(createdAt).format('YYYY-MM-DD HHmm')}.zip`;
    const backup = {
      corpusId,
      createdAt,
      fileName,
      path: `${BACKUP_DIRECTORY}/${fileName}`,
      byteCount: 0,
      missingFileCount: 0,
    };
    await writeFile(context, backup.path, async (write) => {
      const writePart = async (bytes: Uint8Array): Promise<void> => {
        await write(bytes);
        backup.byteCount += bytes.length;
        onProgress?.({
          completedCount: Math.min(backup.byteCount, estimatedByteCount),
          totalCount: estimatedByteCount,
        });
        await checkpoint();
        assertCorpusUnchanged(context.database, corpus);
      };
      backup.missingFileCount = await writeEntries(
        context,
        new BackupWriter(context, writePart, createdAt),
        corpus,
        createdAt,
      );
    });
    try {
      assertCorpusUnchanged(context.database, corpus);
    } catch (error) {
      // A deletion that ran while the file was being moved has not removed this copy of its text.
      await deleteBackupFile(context);
      throw error;
    }
    return backup;
  });
}
