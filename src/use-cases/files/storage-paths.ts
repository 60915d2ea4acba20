/** Emptied at every startup. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Holds every file of the corpus, so deleting it deletes them all. */
export function getCorpusDirectory(corpusId: string): string {
  return `corpora/${corpusId}`;
}

/** Holds the source's original file, its cover and its stored content. */
export function getSourceDirectory(corpusId: string, sourceId: string): string {
  return `${getCorpusDirectory(corpusId)}/sources/${sourceId}`;
}

export function getExportDirectory(corpusId: string): string {
  return `${getCorpusDirectory(corpusId)}/exports`;
}
