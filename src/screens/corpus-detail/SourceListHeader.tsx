import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { ActionSheet } from '../../ui/overlay/ActionSheet';
import { SearchField } from '../../ui/SearchField';
import { SectionHeader } from '../../ui/SectionHeader';
import { SPACING } from '../../ui/theme/metrics';
import { SOURCE_ORDERS, type SourceOrder } from './source-list';

interface SourceListHeaderProps {
  sourceCount: number;
  shownCount: number;
  /** Null while the filter field is hidden. */
  filterText: string | null;
  onChangeFilterText: (filterText: string | null) => void;
  order: SourceOrder;
  onChangeOrder: (order: SourceOrder) => void;
}

export function SourceListHeader({
  sourceCount,
  shownCount,
  filterText,
  onChangeFilterText,
  order,
  onChangeOrder,
}: SourceListHeaderProps): ReactElement {
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  const isFiltering = filterText !== null;
  const countText = `${shownCount < sourceCount ? `${formatNumber(shownCount)} of ` : ''}${formatNumber(sourceCount)}`;
  return (
    <>
      <SectionHeader
        title={`Sources · ${countText}`}
        trailing={
          (sourceCount > 1 || isFiltering) && (
            <View style={styles.buttons}>
              <IconButton
                label={isFiltering ? 'Close filter' : 'Filter sources'}
                icon={isFiltering ? X : ListFilter}
                size={18}
                onPress={() => onChangeFilterText(isFiltering ? null : '')}
              />
              <IconButton
                label="Sort sources"
                icon={ArrowUpDown}
                size={18}
                onPress={() => setIsChoosingOrder(true)}
              />
            </View>
          )
        }
      />
      {isFiltering && (
        <SearchField
          label="Title, author or status"
          autoFocus
          value={filterText}
          onChangeText={onChangeFilterText}
          style={styles.filter}
        />
      )}
      <ActionSheet
        isVisible={isChoosingOrder}
        title="Sort sources"
        onClose={() => setIsChoosingOrder(false)}
        actions={SOURCE_ORDERS.map((option) => ({
          label: option.label,
          subtitle: option === order ? 'Current order' : undefined,
          icon: option === order ? CircleCheck : Circle,
          onPress: () => onChangeOrder(option),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -SPACING.xs },
  filter: { marginBottom: SPACING.md },
});
