import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { SourceCover } from '../shared/SourceCover';

interface CitationLineProps {
  source: ComponentProps<typeof SourceCover>['source'] & { citationLabel: string };
  locator?: string;
}

export function CitationLine({ source, locator }: CitationLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <SourceCover source={source} width={14} />
      <Text preset="caption" numberOfLines={2} style={styles.label}>
        {source.citationLabel}
      </Text>
      <Text preset="caption" color="textSecondary" numberOfLines={2} style={styles.locator}>
        {locator}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  locator: { maxWidth: '40%', textAlign: 'right' },
});
