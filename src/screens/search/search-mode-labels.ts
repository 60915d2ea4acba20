import type { SearchMode } from '../../domain/search/search-mode';

export const SEARCH_MODE_LABELS: Record<SearchMode, string> = {
  semantic: 'Meaning',
  hybrid: 'Meaning + words',
};
