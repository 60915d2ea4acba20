import { getPreferences, updatePreferences } from '../../db/queries/preferences';
import type { SearchMode } from '../../domain/search/search-mode';
import type { AppContext } from '../app-context';

export function getSearchMode({ database }: AppContext): SearchMode {
  return getPreferences(database).searchMode;
}

export function setSearchMode({ database }: AppContext, searchMode: SearchMode): void {
  updatePreferences(database, { searchMode });
}
