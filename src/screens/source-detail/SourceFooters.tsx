import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import type { CitationDraft } from './use-citation-draft';
import type { SectionSelection } from './use-section-selection';

export function CitationFooter({ citation }: { citation: CitationDraft }): ReactElement {
  return (
    <View style={styles.buttons}>
      <Button label="Revert" variant="muted" onPress={citation.discardChanges} />
      <Button
        label="Save citation"
        isDisabled={Object.keys(citation.errors).length > 0}
        onPress={citation.saveChanges}
        style={styles.mainButton}
      />
    </View>
  );
}

interface SelectionFooterProps {
  selection: SectionSelection;
  onSetWeight: () => void;
}

export function SelectionFooter({ selection, onSetWeight }: SelectionFooterProps): ReactElement {
  const selectedCount = selection.selectedIds.length;
  return (
    <>
      <Text aria-live="polite" preset="caption" isTabular isCentered color="textSecondary">
        {selectedCount === 0
          ? 'Select sections to give them one weight'
          : `${formatCount(selectedCount, 'section')} selected`}
      </Text>
      <View style={styles.buttons}>
        <Button label="Cancel" variant="muted" onPress={selection.stop} />
        <Button
          label="Set weight"
          isDisabled={selectedCount === 0}
          onPress={onSetWeight}
          style={styles.mainButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
