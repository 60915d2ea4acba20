import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import type { SearchMode } from '../../domain/search/search-mode';
import { cleanLine } from '../../domain/text/clean-text';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { SearchField } from '../../ui/SearchField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/theme/metrics';
import { getChunkCounts } from '../../use-cases/embedding/get-chunk-counts';
import { getSearchMode, setSearchMode } from '../../use-cases/search/search-settings';
import { SavedChecksSummary } from '../saved-checks/SavedChecksSummary';
import { QueryFallback } from '../shared/QueryFallback';
import { useAppMutation } from '../shared/use-app-mutation';
import { useAppQuery } from '../shared/use-app-query';
import { SEARCH_MODE_LABELS } from './search-mode-labels';
import { SearchResults } from './SearchResults';
import { useDebouncedValue } from './use-debounced-value';
import { useSearch } from './use-search';

const TITLE = 'Search Test';
const TYPING_DEBOUNCE_MS = 200;
const MODE_OPTIONS = (['semantic', 'hybrid'] as const).map((value) => ({
  value,
  label: SEARCH_MODE_LABELS[value],
}));

interface CorpusStateProps {
  corpusId: string;
  unembeddedCount: number;
}

export function SearchScreen({ corpusId }: { corpusId: string }): ReactElement {
  const overview = useAppQuery(['search-overview', corpusId], (context) => ({
    counts: getChunkCounts(context, corpusId),
    mode: getSearchMode(context),
  }));
  if (!overview.isSuccess) return <QueryFallback query={overview} title={TITLE} />;

  const { counts, mode } = overview.data;
  const unembeddedCount = counts.pending + counts.stale;
  if (counts.embedded === 0)
    return <EmbedFirstScreen corpusId={corpusId} unembeddedCount={unembeddedCount} />;
  return <SearchFormScreen corpusId={corpusId} unembeddedCount={unembeddedCount} mode={mode} />;
}

function createEmbedAction(
  corpusId: string,
  unembeddedCount: number,
): { label: string; onPress: () => void } {
  return {
    label: `Embed ${formatCount(unembeddedCount, 'chunk')}`,
    onPress: () => router.navigate(`/corpus/${corpusId}/embed?start=1`),
  };
}

function EmbedFirstScreen({ corpusId, unembeddedCount }: CorpusStateProps): ReactElement {
  const hasChunks = unembeddedCount > 0;
  const message = hasChunks
    ? 'Search looks only at embedded chunks, and this corpus has none yet.'
    : 'This corpus has no chunks yet. Import a PDF or EPUB, then embed it.';
  return (
    <Screen title={TITLE}>
      <ScrollBody>
        <EmptyState icon={Layers} title="Embed chunks first" message={message}>
          {hasChunks ? (
            <Button {...createEmbedAction(corpusId, unembeddedCount)} />
          ) : (
            <Button label="Go to sources" onPress={() => router.dismissTo(`/corpus/${corpusId}`)} />
          )}
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}

function SearchFormScreen({
  corpusId,
  unembeddedCount,
  mode,
}: CorpusStateProps & { mode: SearchMode }): ReactElement {
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDebouncedValue(cleanLine(typedQuery), TYPING_DEBOUNCE_MS);
  const search = useSearch({ corpusId, query, mode });
  const modeMutation = useAppMutation(setSearchMode);
  return (
    <Screen
      title={TITLE}
      headerRight={
        <IconButton
          label="Saved checks"
          icon={ListChecks}
          onPress={() => router.navigate(`/corpus/${corpusId}/checks`)}
        />
      }
      footer={
        <SearchField
          label="Search"
          placeholder="Search this corpus"
          value={typedQuery}
          onChangeText={setTypedQuery}
          autoFocus
        />
      }
    >
      <ScrollBody contentKey={search.data?.query} gap={SPACING.md}>
        <SegmentedControl
          label="Search mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={modeMutation.run}
        />
        {unembeddedCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(unembeddedCount, 'chunk')} not searched`}
            message="Pending and stale chunks are left out until they are embedded."
            action={createEmbedAction(corpusId, unembeddedCount)}
          />
        )}
        <SavedChecksSummary corpusId={corpusId} />
        <SearchResults corpusId={corpusId} query={query} mode={mode} search={search} />
      </ScrollBody>
    </Screen>
  );
}
