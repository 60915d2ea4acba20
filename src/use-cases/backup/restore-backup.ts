import { runTransaction, type Database } from '../../db/database';
import { refreshSourceStatuses } from '../../db/queries/change-tracking';
import { countCorpusChunks } from '../../db/queries/chunk-counts';
import { insertCorpusRow } from '../../db/queries/corpus-rows';
import { hideCorpus, listHiddenCorpusIds, revealCorpus } from '../../db/queries/hidden-corpora';
import { findCorpus } from '../../db/queries/records';
import { insertSavedCheck } from '../../db/queries/saved-checks';
import { addImportedKeys } from '../../db/queries/signing-keys';
import type { Corpus } from '../../db/schema/corpora';
import type { BackupManifest } from '../../domain/backup/backup-schema';
import { ContentChecker } from '../../domain/backup/content-checker';
import type { ByteSource } from '../../domain/byte-source';
import { AppError, hasErrorCode } from '../../domain/errors/app-error';
import type { AppContext } from '../app-context';
import { purgeHiddenCorpora } from '../corpora/purge-hidden-corpora';
import { assertFreeSpace } from '../files/free-space';
import { createPathsWithRows } from '../files/file-transactions';
import { getCorpusDirectory } from '../files/storage-paths';
import type { JobOptions } from '../jobs/job';
import { openBackup, type BackupReader } from './backup-reader';
import { restoreExport, restoreSource } from './restore-records';

export interface RestoredCorpus {
  corpusId: string;
  backupTime: Date;
  /** Includes the chunks that another model revision had embedded. */
  staleChunkCount: number;
}

export class CorpusExistsError extends AppError {
  constructor(readonly corpus: Corpus) {
    super('backup-corpus-exists', `Corpus "${corpus.id}" is already in the database`);
  }
}

function startRestore(database: Database, { corpus, createdAt }: BackupManifest): void {
  runTransaction(database, () => {
    insertCorpusRow(database, {
      ...corpus,
      createdAt: new Date(corpus.createdAt),
      updatedAt: new Date(corpus.updatedAt),
      lastBackupAt: new Date(createdAt),
    });
    hideCorpus(database, corpus.id);
  });
}

async function restoreEntries(context: AppContext, reader: BackupReader): Promise<void> {
  const checker = new ContentChecker();
  for (const source of reader.manifest.sources) await restoreSource(context, reader, checker, source);
  for (const record of reader.manifest.exports) await restoreExport(context, reader, record);
}

/** The transaction that runs this makes the corpus visible. */
function finishRestore(database: Database, manifest: BackupManifest): RestoredCorpus {
  const corpusId = manifest.corpus.id;
  for (const check of manifest.savedChecks) {
    insertSavedCheck(database, { ...check, corpusId, createdAt: new Date(check.createdAt) });
  }
  addImportedKeys(
    database,
    manifest.publicKeys.map((key) => ({ ...key, createdAt: new Date(key.createdAt) })),
  );
  refreshSourceStatuses(database, corpusId);
  revealCorpus(database, corpusId);
  return {
    corpusId,
    backupTime: new Date(manifest.createdAt),
    staleChunkCount: countCorpusChunks(database, corpusId).stale,
  };
}

function assertCorpusAbsent(database: Database, corpusId: string): void {
  const existingCorpus = findCorpus(database, corpusId);
  if (existingCorpus) throw new CorpusExistsError(existingCorpus);
  if (listHiddenCorpusIds(database).includes(corpusId)) {
    throw new AppError('not-enough-space', `The hidden corpus "${corpusId}" could not be purged`);
  }
}

async function restoreCorpus(context: AppContext, reader: BackupReader): Promise<RestoredCorpus> {
  const { database } = context;
  const { manifest } = reader;
  await purgeHiddenCorpora(context);
  // The last step of a purge deletes the directory that this restore is about to fill.
  await context.purgeMutex.runExclusive(() => assertCorpusAbsent(database, manifest.corpus.id));
  await assertFreeSpace(context, reader.byteCount);

  startRestore(database, manifest);
  context.searchCache.clear();
  return createPathsWithRows(
    context,
    [getCorpusDirectory(manifest.corpus.id)],
    () => restoreEntries(context, reader),
    () => finishRestore(database, manifest),
  );
}

/** The unique indexes are what finds an id or a version that a backup repeats, or that another corpus has. */
function isDamagedContentError(error: unknown): error is Error {
  return hasErrorCode(error, 'zip-damaged') || /UNIQUE constraint failed/.test(String(error));
}

/**
 * Adds the corpus of a backup file, or changes nothing. The caller releases `file`. Bundles that were exported
 * after the backup can then be recorded with `adoptBundles`.
 */
export function restoreBackup(
  context: AppContext,
  file: ByteSource,
  options: JobOptions = {},
): Promise<RestoredCorpus> {
  return context.publishingMutex.runExclusive(async () => {
    try {
      return await restoreCorpus(context, await openBackup(context.crypto, file, options));
    } catch (error) {
      const purge = purgeHiddenCorpora(context).catch(() => {});
      // The corpus is hidden, so Cancel need not wait the seconds that deleting its rows can take.
      if (!hasErrorCode(error, 'cancelled')) await purge;
      throw isDamagedContentError(error)
        ? new AppError('backup-damaged', error.message, { cause: error })
        : error;
    }
  });
}
