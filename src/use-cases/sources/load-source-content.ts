import { getSource } from '../../db/queries/records';
import type { Source } from '../../db/schema/sources';
import type { Checkpoint } from '../../domain/checkpoint';
import type { SourceContent } from '../../domain/import/source-content';
import type { AppContext } from '../app-context';
import { createPathsWithRows } from '../files/file-transactions';
import { getContentPath } from '../files/storage-paths';
import { readContentFile, writeContentFile } from './content-file';
import { readOriginalFile } from './read-original-file';

/** Returns what import read from the source's file. The result is shared, so callers must not mutate it. */
export async function loadSourceContent(
  context: AppContext,
  source: Source,
  checkpoint: Checkpoint,
): Promise<SourceContent> {
  const content =
    context.sourceContentCache.get(source.id) ??
    (await readContentFile(context, source, checkpoint)) ??
    (await rebuildContentFile(context, source, checkpoint));
  // Throws if the source was deleted meanwhile, so that its text does not return to the cache.
  getSource(context.database, source.id);
  context.sourceContentCache.set(source.id, content);
  return content;
}

/** A restored source has no content file, and an app update can change the file's format. */
async function rebuildContentFile(
  context: AppContext,
  source: Source,
  checkpoint: Checkpoint,
): Promise<SourceContent> {
  const { content } = await readOriginalFile(context, source, checkpoint);
  await createPathsWithRows(
    context,
    [getContentPath(source.corpusId, source.id)],
    () => writeContentFile(context, source, content, checkpoint),
    // Throws, and so leaves no file, if the source was deleted meanwhile.
    () => getSource(context.database, source.id),
  );
  return content;
}
