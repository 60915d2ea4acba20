import { sanitizeFileName } from '../../domain/bundle/sanitize-file-name';
import type { SourceKind } from '../../domain/parsed-document';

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

export function getOriginalPath(corpusId: string, sourceId: string, kind: SourceKind): string {
  return `${getSourceDirectory(corpusId, sourceId)}/original.${kind}`;
}

/** The parsed text, which can be rebuilt from the original. */
export function getContentPath(corpusId: string, sourceId: string): string {
  return `${getSourceDirectory(corpusId, sourceId)}/content.jsonl`;
}

export function getCoverPath(corpusId: string, sourceId: string, extension: string): string {
  return `${getSourceDirectory(corpusId, sourceId)}/cover.${extension}`;
}

export function getBundlePath(corpusId: string, title: string, version: number): string {
  return `${getCorpusDirectory(corpusId)}/exports/${sanitizeFileName(title)}-v${version}.corpus`;
}
