import type { Source } from '../../db/schema/sources';
import type { ByteSource } from '../../domain/byte-source';
import type { Checkpoint } from '../../domain/checkpoint';
import { fromContentRecords, toContentRecords } from '../../domain/import/content-records';
import type { SourceContent } from '../../domain/import/source-content';
import { encodeJsonLines, LineDecoder } from '../../domain/json-lines';
import type { AppContext } from '../app-context';
import { getContentPath } from '../files/storage-paths';
import { writeFile } from '../files/write-file';

// Hermes decodes and parses a range of this size within one time slice.
const READ_BYTE_COUNT = 128 * 1024;

/** Stores `content` beside the source's file. Call inside `createPathsWithRows`. */
export function writeContentFile(
  context: AppContext,
  source: Source,
  content: SourceContent,
  checkpoint: Checkpoint,
): Promise<void> {
  return writeFile(context, getContentPath(source.corpusId, source.id), async (write) => {
    for (const bytes of encodeJsonLines(toContentRecords(content))) {
      await write(bytes);
      await checkpoint();
    }
  });
}

/** Parses every complete line of `file`. Throws a SyntaxError for a line that is not JSON. */
async function readJsonLines(file: ByteSource, checkpoint: Checkpoint): Promise<unknown[]> {
  const decoder = new LineDecoder();
  const records: unknown[] = [];
  for (let offset = 0; offset < file.byteCount; offset += READ_BYTE_COUNT) {
    const bytes = await file.readRange(offset, READ_BYTE_COUNT);
    for (const line of decoder.decodeLines(bytes)) records.push(JSON.parse(line));
    await checkpoint();
  }
  return records;
}

/** Resolves to null if the file is missing, damaged or of another format version. */
export async function readContentFile(
  { fileStore }: AppContext,
  source: Source,
  checkpoint: Checkpoint,
): Promise<SourceContent | null> {
  const file = await fileStore.openFile(getContentPath(source.corpusId, source.id));
  if (file === null) return null;
  try {
    return fromContentRecords(await readJsonLines(file, checkpoint));
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}
