import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CitationField } from '../../domain/bundle/source-manifest';
import type { CitationChange } from '../../domain/bundle/version-diff';
import { RowGroup } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

const FIELD_LABELS: Record<CitationField, string> = {
  citationLabel: 'Citation label',
  title: 'Title',
  authors: 'Authors',
  year: 'Year',
  publisher: 'Publisher',
};

export function CitationChanges({ changes }: { changes: readonly CitationChange[] }): ReactElement {
  return (
    <>
      <SectionHeader title="Citation" />
      <RowGroup>
        {changes.map(({ field, previousValue, value }) => (
          <View
            key={field}
            accessible
            aria-label={`${FIELD_LABELS[field]}: was ${previousValue ?? 'empty'}, now ${value ?? 'empty'}`}
            style={styles.row}
          >
            <Text preset="caption" isStrong color="textSecondary">
              {FIELD_LABELS[field]}
            </Text>
            {previousValue !== null && (
              <Text preset="documentText" color="textSecondary" style={styles.previous}>
                {String(previousValue)}
              </Text>
            )}
            {value !== null && <Text preset="documentText">{String(value)}</Text>}
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  previous: { textDecorationLine: 'line-through' },
});
