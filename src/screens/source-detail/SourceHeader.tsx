import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Source } from '../../db/schema/sources';
import { formatCount } from '../../ui/format';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { SourceCover } from '../shared/SourceCover';

interface SourceHeaderProps {
  source: Source;
  coverWidth: number;
  /** Follows the file type and page count. */
  detail?: string;
  badges?: ReactNode;
}

export function SourceHeader({ source, coverWidth, detail, badges }: SourceHeaderProps): ReactElement {
  const facts = [
    source.kind.toUpperCase(),
    source.pageCount !== null && formatCount(source.pageCount, 'page'),
    detail,
  ];
  return (
    <View style={styles.header}>
      <SourceCover source={source} width={coverWidth} />
      <View style={styles.texts}>
        <Text role="heading" preset="title" numberOfLines={3}>
          {source.title}
        </Text>
        <Text preset="caption" isTabular color="textSecondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {badges && <View style={styles.badges}>{badges}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
});
