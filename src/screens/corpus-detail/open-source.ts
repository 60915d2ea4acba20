import { router } from 'expo-router';
import type { Source } from '../../db/schema/sources';
import { hasSavedExtraction } from '../../use-cases/sources/source-status';

/** False until the source's file has been read. */
export function canOpenSource(source: Source): boolean {
  return source.status === 'extracted' || hasSavedExtraction(source);
}

/** Opens Source Detail, or Extraction if that has not been saved yet. */
export function openSource(source: Source): void {
  router.navigate(hasSavedExtraction(source) ? `/source/${source.id}` : `/source/${source.id}/extraction`);
}
