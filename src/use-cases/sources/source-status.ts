import type { Source } from '../../db/schema/sources';

export function hasSavedExtraction({ status }: Source): boolean {
  return status === 'chunked' || status === 'embedded';
}
