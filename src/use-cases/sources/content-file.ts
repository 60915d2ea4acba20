import { getSource } from '../../db/queries/records';
import type { Source } from '../../db/schema/sources';
import type { Checkpoint } from '../../domain/checkpoint';
import { fromContentRecords, toContentRecords } from '../../domain/import/content-records';
import type { SourceContent } from '../../domain/import/source-content';
import type { AppContext } from '../app-context';
import { createPathWithRows } from '../files/file-transactions';
import { getSourceDirectory } from '../files/storage-paths';
import { writeFile } from './write-file';
import { readJsonLines, writeJsonLines } from './json-lines-file';

function getContentPath(source: Source): string {
  return `${getSourceDirectory(source.corpusId, source.id)}/content.jsonl`;
}

/** Stores `content` beside the source's file. Throws `not-found`, leaving no file, if the source is deleted. */
export async function writeContentFile(
  context: AppContext,
  source: Source,
  content: SourceContent,
  checkpoint: Checkpoint,
): Promise<void> {
  const path = getContentPath(source);
  await createPathWithRows(
    context,
    path,
    () => writeFile(context, path, (write) => writeJsonLines(toContentRecords(content), write, checkpoint)),
    () => getSource(context.database, source.id),
  );
}

/** Resolves to null if the file is missing, damaged or of another format version. */
export async function readContentFile(
  { fileStore }: AppContext,
  source: Source,
  checkpoint: Checkpoint,
): Promise<SourceContent | null> {
  const file = await fileStore.openFile(getContentPath(source));
  if (file === null) return null;
  try {
    return fromContentRecords(await readJsonLines(file, checkpoint));
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}
