import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ComponentProps, ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../domain/errors/error-messages';
import type { SearchMode } from '../../domain/search/search-mode';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount, formatNumber } from '../../ui/format';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import type { SearchInput } from '../../use-cases/search/search-corpus';
import { openPassage } from '../passage/open-passage';
import { ResultCard } from './ResultCard';
import type { Search } from './use-search';

const MODE_EXPLANATIONS: Record<SearchMode, string> = {
  semantic: 'Finds passages about the same idea, even when they use other words.',
  hybrid:
    'Also rewards the exact words, which helps with names, rare terms and languages other than English.',
};

/** Stays at the top, where the keyboard does not cover it. */
function SearchMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <View>
      <EmptyState {...props} />
    </View>
  );
}

export function SearchResults({
  corpusId,
  query,
  mode,
  search,
}: SearchInput & { search: Search }): ReactElement {
  if (search.isError) {
    return (
      <SearchMessage
        icon={CircleAlert}
        tone="danger"
        title="Search could not run"
        message={getErrorMessage(search.error)}
      >
        <Button label="Try again" onPress={search.refetch} />
      </SearchMessage>
    );
  }
  if (query === '') {
    return <SearchMessage icon={TextSearch} title="Search like a reader" message={MODE_EXPLANATIONS[mode]} />;
  }
  if (!search.data?.query) return <Skeleton />;

  const { query: searchedQuery, results, searchedCount, zeroWeightCount } = search.data;
  if (searchedCount === 0) {
    const message =
      'Every embedded chunk is excluded or has a weight of 0. Raise a weight in one of the sources.';
    return (
      <SearchMessage icon={EyeOff} tone="neutral" title="Nothing to search" message={message}>
        <Button label="Go to sources" onPress={() => router.dismissTo(`/corpus/${corpusId}`)} />
      </SearchMessage>
    );
  }
  if (results.length === 0) {
    return (
      <SearchMessage
        icon={SearchX}
        tone="neutral"
        title="No results"
        message="Try a word, a name or a question."
      />
    );
  }

  function openResult(chunkId: string): void {
    Keyboard.dismiss();
    openPassage({ chunkId, query: searchedQuery, mode });
  }
  return (
    <>
      <View style={styles.counts}>
        <Text role="heading" aria-live="polite" preset="caption" color="textSecondary" isTabular>
          {`Top ${results.length} of ${formatCount(searchedCount, 'chunk')}`}
        </Text>
        {zeroWeightCount > 0 && (
          <Text preset="caption" color="textSecondary" isTabular>
            {`${formatNumber(zeroWeightCount)} excluded or at weight 0`}
          </Text>
        )}
      </View>
      {results.map((result, index) => (
        <ResultCard
          key={result.chunk.id}
          result={result}
          rank={index + 1}
          onPress={() => openResult(result.chunk.id)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
});
