import { findSource } from '../../db/queries/records';
import { updateSourceRow } from '../../db/queries/source-rows';
import type { Source } from '../../db/schema/sources';
import { AppError } from '../../domain/errors/app-error';
import { getErrorMessage, type ErrorCode } from '../../domain/errors/error-messages';
import type { AppContext } from '../app-context';
import type { JobOptions } from '../jobs/job';
import { deleteSource } from '../sources/delete-source';
import { copySourceFile, DuplicateSourceError, type ImportInput } from './copy-source-file';
import type { ImportProgress } from './import-progress';
import { readSource, type ImportedSource } from './read-source';

/** Failures of the phone rather than of the file, so that a later attempt can succeed. */
const RETRYABLE_ERROR_CODES: readonly ErrorCode[] = [
  'pdf-engine-crashed',
  'pdf-engine-timeout',
  'pdf-engine-unsupported',
];

export type ImportResult = ImportedSource | { outcome: 'duplicate'; existingSource: Source };

/**
 * Copies, hashes and reads a PDF or an EPUB. A rejected or cancelled import leaves no row and no file.
 * After a failure that is not the file's, the source remains with the status `error`, for `retryImport`.
 */
export async function importSource(
  context: AppContext,
  input: ImportInput,
  options: JobOptions<ImportProgress> = {},
): Promise<ImportResult> {
  let source: Source;
  try {
    source = await copySourceFile(context, input, options);
  } catch (error) {
    if (error instanceof DuplicateSourceError) {
      return { outcome: 'duplicate', existingSource: error.existingSource };
    }
    throw error;
  }

  try {
    return await readSource(context, source, options);
  } catch (error) {
    if (findSource(context.database, source.id) === undefined) {
      throw new AppError('not-found', `Source "${source.id}" was deleted during import`, { cause: error });
    }
    if (isRetryable(error)) {
      updateSourceRow(context.database, source.id, { status: 'error', errorMessage: getErrorMessage(error) });
    } else {
      await deleteSource(context, source.id);
    }
    throw error;
  }
}

function isRetryable(error: unknown): boolean {
  return !(error instanceof AppError) || RETRYABLE_ERROR_CODES.includes(error.code);
}
