import { hasUnknownMigration } from '../../db/queries/schema-version';
import { markUnreadSourcesFailed } from '../../db/queries/source-rows';
import { AppError, hasErrorCode } from '../../domain/errors/app-error';
import { DOCUMENT_ERROR_MESSAGES } from '../../domain/errors/document-error-messages';
import type { Services } from '../../platform/services';
import { createAppContext, type AppContext } from '../app-context';
import { purgeHiddenCorpora } from '../corpora/purge-hidden-corpora';
import { markOutdatedEmbeddingsStale } from '../embedding/mark-outdated-embeddings-stale';
import { deletePendingPaths } from '../files/file-transactions';
import { TEMPORARY_DIRECTORY } from '../files/storage-paths';

/**
 * Opens the database and recovers from an interrupted run. A database that fails to open is left as it is.
 * Loads neither the embedding model nor the PDF engine.
 */
export async function startApp(services: Services): Promise<AppContext> {
  const context = await createAppContext(services);
  if (hasUnknownMigration(context.database)) {
    throw new AppError('database-too-new', 'The database has a migration that this app version lacks');
  }
  await context.fileStore.deletePath(TEMPORARY_DIRECTORY);
  await purgeHiddenCorpora(context);
  await deletePendingPaths(context);
  try {
    markUnreadSourcesFailed(context.database, DOCUMENT_ERROR_MESSAGES['import-interrupted']);
    markOutdatedEmbeddingsStale(context);
  } catch (error) {
    // The app has to open on a full disk, so that the curator can free space. The next startup tries again.
    if (!hasErrorCode(error, 'not-enough-space')) throw error;
  }
  return context;
}
