import type { Source } from '../../src/db/schema/sources';
import type { AppContext } from '../../src/use-cases/app-context';
import { getSigningKeyState } from '../../src/use-cases/keys/signing-keys';
import { readLibraryRows, type LibraryRows } from './library-rows';

/** What the curator can observe, by corpus title and source file name. It has no generated id or time. */
export type LibraryState = Record<string, string>;

export const UNREAD_SOURCE = 'not read';

function describeSource(rows: LibraryRows, source: Source): string {
  if (source.status === 'error') return UNREAD_SOURCE;
  const sections = rows.sections
    .filter((section) => section.sourceId === source.id)
    .map(({ id, heading, included, weight }) => {
      const chunks = rows.chunks
        .filter((chunk) => chunk.sectionId === id)
        .map(({ contentHash, status, excluded }) => [contentHash.slice(0, 8), status, excluded]);
      return [heading, included, weight, chunks];
    });
  const checkCount = rows.savedChecks.filter((check) => check.sourceId === source.id).length;
  return JSON.stringify([source.status, source.citationLabel, source.pageCount, checkCount, sections]);
}

export async function readLibraryState(context: AppContext): Promise<LibraryState> {
  const { currentKey, earlierKeys } = await getSigningKeyState(context);
  const rows = readLibraryRows(context.database);
  const state: LibraryState = { keys: JSON.stringify([currentKey !== null, earlierKeys.length]) };
  for (const { id, title, nextVersion, chunkMinWords, chunkMaxWords, lastBackupAt } of rows.corpora) {
    const versions = rows.exports.filter((row) => row.corpusId === id).map((row) => row.version);
    state[title] = JSON.stringify([
      nextVersion,
      versions,
      chunkMinWords,
      chunkMaxWords,
      lastBackupAt !== null,
    ]);
    for (const source of rows.sources.filter(({ corpusId }) => corpusId === id)) {
      state[`${title}/${source.fileName}`] = describeSource(rows, source);
    }
  }
  return state;
}
