import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { SearchField } from '../../ui/SearchField';
import { SPACING } from '../../ui/theme/metrics';
import type { SectionTree } from './use-section-tree';

// A shorter list fits on about one screen.
const MIN_SECTION_COUNT_FOR_TOOLBAR = 7;

/** The filter field and "Collapse all", with the message for a filter without matches. */
export function TreeToolbar({ tree }: { tree: SectionTree }): ReactElement | null {
  if (tree.sectionCount < MIN_SECTION_COUNT_FOR_TOOLBAR && tree.filter === '') return null;
  return (
    <>
      <View style={styles.toolbar}>
        <SearchField
          label="Filter sections"
          value={tree.filter}
          onChangeText={tree.setFilter}
          style={styles.field}
        />
        {tree.isAllCollapsed !== null && tree.filter === '' && (
          <IconButton
            label={tree.isAllCollapsed ? 'Expand all' : 'Collapse all'}
            icon={tree.isAllCollapsed ? ChevronsUpDown : ChevronsDownUp}
            onPress={tree.toggleAllCollapsed}
          />
        )}
      </View>
      {tree.rows.length === 0 && (
        <Notice
          title="No matching sections"
          message="The filter looks at headings. Try fewer letters."
          action={{ label: 'Show all sections', onPress: () => tree.setFilter('') }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.md },
  field: { flex: 1 },
});
