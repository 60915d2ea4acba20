import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../domain/errors/error-messages';
import type { PageRegion } from '../../domain/parsed-document';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/theme';
import { renderSourcePages } from '../../use-cases/passage/render-source-pages';
import { useAsyncAppQuery } from '../shared/use-app-query';
import { ZoomablePage } from './ZoomablePage';

// Covers almost every chunk in one request, and bounds the memory that a merged chunk of many pages takes.
const PAGES_PER_REQUEST = 4;

interface OriginalPagesProps {
  sourceId: string;
  /** At least one. */
  regions: readonly PageRegion[];
}

/** The PDF pages that `regions` lie on, one at a time. */
export function OriginalPages({ sourceId, regions }: OriginalPagesProps): ReactElement {
  const colors = useColors();
  const [pageIndex, setPageIndex] = useState(0);
  const passagePages = [...new Set(regions.map((region) => region.page))].sort((left, right) => left - right);
  const requestStartIndex = pageIndex - (pageIndex % PAGES_PER_REQUEST);
  const request = {
    sourceId,
    pages: passagePages.slice(requestStartIndex, requestStartIndex + PAGES_PER_REQUEST),
  };
  const pagesQuery = useAsyncAppQuery(['source-pages', request], (context, signal) =>
    renderSourcePages(context, request, { signal }),
  );

  if (pagesQuery.isError) {
    return (
      <ScrollBody>
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title="This page could not be shown"
          message={getErrorMessage(pagesQuery.error)}
        >
          <Button label="Try again" variant="muted" onPress={pagesQuery.refetch} />
        </EmptyState>
      </ScrollBody>
    );
  }
  if (!pagesQuery.isSuccess) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator aria-label="Opening the page" color={colors.accent} />
        <Text preset="secondary" color="textSecondary">
          Opening the page
        </Text>
      </View>
    );
  }

  const page = pagesQuery.data[pageIndex - requestStartIndex];
  const hasSeveralPages = passagePages.length > 1;
  return (
    <>
      <ZoomablePage
        key={page.page}
        page={page}
        highlightBoxes={regions.filter((region) => region.page === page.page).map((region) => region.box)}
      />
      <View style={styles.pager}>
        {hasSeveralPages && (
          <IconButton
            label="Previous page"
            icon={ChevronLeft}
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        )}
        <Text preset="secondary" isTabular isCentered aria-live="polite" style={styles.pageLabel}>
          {hasSeveralPages
            ? `Page ${page.label} · ${pageIndex + 1} of ${passagePages.length}`
            : `Page ${page.label}`}
        </Text>
        {hasSeveralPages && (
          <IconButton
            label="Next page"
            icon={ChevronRight}
            isDisabled={pageIndex === passagePages.length - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  pager: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  pageLabel: { flexShrink: 1 },
});
