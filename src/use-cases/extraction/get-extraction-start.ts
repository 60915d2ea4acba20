import { getSource } from '../../db/queries/records';
import type { Source } from '../../db/schema/sources';
import type { AppContext } from '../app-context';
import { getPreviousExtraction, type PreviousExtraction } from './previous-extraction';

export interface ExtractionStart extends Pick<PreviousExtraction, 'settings' | 'uncheckedKeys'> {
  source: Source;
}

/** Returns the values that Extraction opens with. */
export function getExtractionStart({ database }: AppContext, sourceId: string): ExtractionStart {
  const { settings, uncheckedKeys } = getPreviousExtraction(database, sourceId);
  return { source: getSource(database, sourceId), settings, uncheckedKeys };
}
