import { markCorpusEdited } from '../../db/queries/change-tracking';
import { getSource } from '../../db/queries/records';
import { listOtherLabels, updateSourceRow } from '../../db/queries/source-rows';
import type { Source } from '../../db/schema/sources';
import { createInitialCitation } from '../../domain/import/initial-citation';
import type { AppContext } from '../app-context';
import { createPathsWithRows } from '../files/file-transactions';
import { getContentPath, getCoverPath } from '../files/storage-paths';
import { writeFile } from '../files/write-file';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import { writeContentFile } from '../sources/content-file';
import { readOriginalFile } from '../sources/read-original-file';
import type { ImportProgress } from './import-progress';
import { rejectOnAbort } from './reject-on-abort';

export interface ImportedSource {
  outcome: 'imported';
  source: Source;
  /** Null for a PDF, whose sections depend on the extraction settings. */
  sectionCount: number | null;
}

/** Takes a source from `imported` to `extracted`: stores its content and cover, and prefills its citation. */
export async function readSource(
  context: AppContext,
  source: Source,
  { signal, onProgress }: JobOptions<ImportProgress>,
): Promise<ImportedSource> {
  const { database } = context;
  const checkpoint = createCheckpoint(signal);
  const reading = readOriginalFile(context, source, checkpoint, (progress) =>
    onProgress?.({ ...progress, stage: `reading-${source.kind}` }),
  );
  // Reading writes nothing, so Cancel can abandon it rather than wait for a PDF engine that has hung.
  const { content, metadata, cover } = await rejectOnAbort(reading, signal);
  // A failure would delete the cover's path, so a cover that the row already names is left alone.
  const coverFile =
    cover && source.coverPath === null
      ? { ...cover, path: getCoverPath(source.corpusId, source.id, cover.extension) }
      : null;
  const contentPath = getContentPath(source.corpusId, source.id);

  async function writeFiles(): Promise<string | null> {
    await writeContentFile(context, source, content, checkpoint);
    const coverPath = coverFile && (await writeCoverFile(context, coverFile.path, coverFile.bytes));
    await checkpoint();
    return coverPath;
  }

  function updateSource(coverPath: string | null): Source {
    const otherLabels = listOtherLabels(database, source.corpusId, source.id);
    const citation = createInitialCitation(source.fileName, metadata, otherLabels);
    updateSourceRow(database, source.id, {
      ...(isCitationEdited(getSource(database, source.id)) ? {} : citation),
      coverPath: coverPath ?? source.coverPath,
      pageCount: content.kind === 'pdf' ? content.content.info.pageCount : null,
      status: 'extracted',
    });
    markCorpusEdited(database, source.corpusId);
    return getSource(database, source.id);
  }

  const paths = coverFile ? [contentPath, coverFile.path] : [contentPath];
  const extractedSource = await createPathsWithRows(context, paths, writeFiles, updateSource);
  context.sourceContentCache.set(source.id, content);
  const sectionCount = content.kind === 'epub' ? content.document.sections.length : null;
  return { outcome: 'imported', source: extractedSource, sectionCount };
}

/** The citation form is open while a source is being read, and after reading has failed. */
function isCitationEdited({ fileName, title, authors, year, publisher, isLabelEdited }: Source): boolean {
  const hasInitialTitle = title === createInitialCitation(fileName, null, []).title;
  return isLabelEdited || !hasInitialTitle || [authors, year, publisher].some((field) => field !== null);
}

/** Resolves to `path`, or to null after a failure, in which case the source shows a generated cover. */
async function writeCoverFile(context: AppContext, path: string, bytes: Uint8Array): Promise<string | null> {
  try {
    await writeFile(context, path, (write) => write(bytes));
    return path;
  } catch {
    return null;
  }
}
