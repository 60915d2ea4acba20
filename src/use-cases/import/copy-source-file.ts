import { markCorpusEdited } from '../../db/queries/change-tracking';
import { getCorpus, getSource } from '../../db/queries/records';
import { appendSourceRow, findSourceByHash, listOtherLabels } from '../../db/queries/source-rows';
import type { Source } from '../../db/schema/sources';
import { AppError } from '../../domain/errors/app-error';
import { createInitialCitation } from '../../domain/import/initial-citation';
import { detectSourceKind } from '../../domain/import/source-kind';
import { cleanLine } from '../../domain/text/clean-text';
import type { ExternalFile } from '../../platform/external-files';
import type { AppContext } from '../app-context';
import { createPathsWithRows } from '../files/file-transactions';
import { assertFreeSpace } from '../files/free-space';
import { getOriginalPath, getSourceDirectory } from '../files/storage-paths';
import { writeFile } from '../files/write-file';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import type { ImportProgress } from './import-progress';

const COPY_RANGE_BYTE_COUNT = 1024 * 1024;

export interface ImportInput {
  corpusId: string;
  /** The caller releases it. */
  file: ExternalFile;
  allowDuplicate?: boolean;
}

/** Aborts the transaction that would add a second source with the hash of `existingSource`. */
export class DuplicateSourceError extends Error {
  constructor(readonly existingSource: Source) {
    super(`Source "${existingSource.id}" already has sha256 ${existingSource.sha256}`);
  }
}

/** Copies the file into app storage and adds its source with the status `imported`, or does neither. */
export async function copySourceFile(
  context: AppContext,
  { corpusId, file, allowDuplicate = false }: ImportInput,
  options: JobOptions<ImportProgress>,
): Promise<Source> {
  const { crypto, database } = context;
  const kind = await detectSourceKind(file);
  await assertFreeSpace(context, file.byteCount);

  const id = crypto.createUuid();
  const directory = getSourceDirectory(corpusId, id);
  const filePath = getOriginalPath(corpusId, id, kind);
  const fileName = cleanLine(file.name);

  function insertSource(sha256: string): Source {
    getCorpus(database, corpusId);
    const existingSource = allowDuplicate ? undefined : findSourceByHash(database, corpusId, sha256);
    if (existingSource) throw new DuplicateSourceError(existingSource);
    appendSourceRow(database, {
      ...createInitialCitation(fileName, null, listOtherLabels(database, corpusId, id)),
      id,
      corpusId,
      kind,
      fileName,
      filePath,
      byteCount: file.byteCount,
      sha256,
      status: 'imported',
      importedAt: new Date(),
    });
    markCorpusEdited(database, corpusId);
    return getSource(database, id);
  }

  return createPathsWithRows(
    context,
    [directory],
    () => copyAndHash(context, file, filePath, options),
    insertSource,
  );
}

/** Returns the SHA-256 of `file`. Only one range is in memory at a time. */
async function copyAndHash(
  context: AppContext,
  file: ExternalFile,
  targetPath: string,
  { signal, onProgress }: JobOptions<ImportProgress>,
): Promise<string> {
  const checkpoint = createCheckpoint(signal);
  const hasher = context.crypto.createSha256Hasher();
  await writeFile(context, targetPath, async (write) => {
    for (let offset = 0; offset < file.byteCount; offset += COPY_RANGE_BYTE_COUNT) {
      const length = Math.min(COPY_RANGE_BYTE_COUNT, file.byteCount - offset);
      const bytes = await file.readRange(offset, length);
      if (bytes.length < length) {
        throw new AppError('file-unreadable', `Read ${bytes.length} of ${length} bytes at offset ${offset}`);
      }
      hasher.update(bytes);
      await write(bytes);
      onProgress?.({ stage: 'copying', completedCount: offset + length, totalCount: file.byteCount });
      await checkpoint();
    }
  });
  return hasher.digestHex();
}
