import { getSection, getSource } from '../../db/queries/records';
import type { Source } from '../../db/schema/sources';
import type { AppContext } from '../app-context';

export interface SectionOrigin {
  source: Source;
  heading: string;
  locator: string;
}

export function getSectionOrigin({ database }: AppContext, sectionId: string): SectionOrigin {
  const { sourceId, heading, locator } = getSection(database, sectionId);
  return { source: getSource(database, sourceId), heading, locator };
}
