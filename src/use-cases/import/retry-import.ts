import { getSource } from '../../db/queries/records';
import { updateSourceRow } from '../../db/queries/source-rows';
import { AppError, hasErrorCode } from '../../domain/errors/app-error';
import { getErrorMessage } from '../../domain/errors/error-messages';
import type { AppContext } from '../app-context';
import type { JobOptions } from '../jobs/job';
import type { ImportProgress } from './import-progress';
import { readSource, type ImportedSource } from './read-source';

/** Reads the stored file of a source whose status is `error` again. Any failure restores that status. */
export async function retryImport(
  context: AppContext,
  sourceId: string,
  options: JobOptions<ImportProgress> = {},
): Promise<ImportedSource> {
  const source = getSource(context.database, sourceId);
  if (source.status !== 'error') {
    throw new AppError('corpus-changed', `Source "${sourceId}" has status "${source.status}", not "error"`);
  }
  updateSourceRow(context.database, sourceId, { status: 'imported', errorMessage: null });
  try {
    return await readSource(context, source, options);
  } catch (error) {
    const errorMessage = hasErrorCode(error, 'cancelled') ? source.errorMessage : getErrorMessage(error);
    updateSourceRow(context.database, sourceId, { status: 'error', errorMessage });
    throw error;
  }
}
