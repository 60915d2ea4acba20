import { hasUnknownMigration } from '../../db/queries/schema-version';
import { markUnreadSourcesFailed } from '../../db/queries/source-rows';
import { AppError } from '../../domain/errors/app-error';
import { DOCUMENT_ERROR_MESSAGES } from '../../domain/errors/document-error-messages';
import type { Services } from '../../platform/services';
import { createAppContext, type AppContext } from '../app-context';
import { discardUnfinishedRestores } from '../backup/discard-unfinished-restores';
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
  await discardUnfinishedRestores(context);
  await deletePendingPaths(context);
  markUnreadSourcesFailed(context.database, DOCUMENT_ERROR_MESSAGES['import-interrupted']);
  markOutdatedEmbeddingsStale(context);
  return context;
}
