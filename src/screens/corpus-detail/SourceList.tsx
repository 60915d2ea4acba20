import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { GroupedItem } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { ActionSheet } from '../../ui/overlay/ActionSheet';
import { List } from '../../ui/screen/List';
import type { SourceWithCounts } from '../../use-cases/corpora/get-corpus-overview';
import { openSource } from './open-source';
import { filterSources, SOURCE_ORDERS } from './source-list';
import { SourceListHeader } from './SourceListHeader';
import { SourceRow } from './SourceRow';
import { useDeleteSource } from './use-delete-source';

interface SourceListProps {
  sources: readonly SourceWithCounts[];
  /** Scrolls with the list, as `footer` does. */
  header: ReactNode;
  footer: ReactElement;
  onRetry: (source: SourceWithCounts) => void;
}

export function SourceList({ sources, header, footer, onRetry }: SourceListProps): ReactElement {
  const requestDeletion = useDeleteSource();
  const [filterText, setFilterText] = useState<string | null>(null);
  const [order, setOrder] = useState(SOURCE_ORDERS[0]);
  const [menuSource, setMenuSource] = useState<SourceWithCounts>();
  const shownSources = useMemo(
    () => filterSources(sources, filterText ?? '').sort(order.compare),
    [sources, filterText, order],
  );

  return (
    <>
      <List
        data={shownSources}
        keyExtractor={(source) => source.id}
        ListHeaderComponent={
          <>
            {header}
            <SourceListHeader
              sourceCount={sources.length}
              shownCount={shownSources.length}
              filterText={filterText}
              onChangeFilterText={setFilterText}
              order={order}
              onChangeOrder={setOrder}
            />
          </>
        }
        ListEmptyComponent={
          <Notice icon={Search} title="No sources match" message="Check the spelling, or try fewer words." />
        }
        ListFooterComponent={footer}
        renderItem={({ item: source, index }) => (
          <GroupedItem isFirst={index === 0} isLast={index === shownSources.length - 1}>
            <SourceRow
              source={source}
              onShowMenu={() => setMenuSource(source)}
              onRetry={() => onRetry(source)}
              onDelete={() => requestDeletion(source)}
            />
          </GroupedItem>
        )}
      />
      {menuSource && (
        <ActionSheet
          isVisible
          title={menuSource.title}
          onClose={() => setMenuSource(undefined)}
          actions={[
            {
              label: 'Open',
              subtitle: menuSource.fileName,
              icon: BookOpen,
              onPress: () => openSource(menuSource),
            },
            { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => requestDeletion(menuSource) },
          ]}
        />
      )}
    </>
  );
}
