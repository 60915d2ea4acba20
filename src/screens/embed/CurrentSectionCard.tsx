import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { getSectionOrigin } from '../../use-cases/embedding/get-section-origin';
import { SourceCover } from '../shared/SourceCover';
import { useAppQuery } from '../shared/use-app-query';

/** Names the section that is being embedded. Its lines never wrap, so its height holds as the job advances. */
export function CurrentSectionCard({ sectionId }: { sectionId: string }): ReactElement | null {
  const { data } = useAppQuery(['section-origin', sectionId], (context) =>
    getSectionOrigin(context, sectionId),
  );
  if (!data) return null;
  const { source, heading, locator } = data;
  return (
    <Card style={styles.card}>
      <SourceCover source={source} width={32} />
      <View style={styles.texts}>
        <Text preset="rowTitle" numberOfLines={1}>
          {source.title}
        </Text>
        <Text preset="caption" color="textSecondary" numberOfLines={1}>
          {locator === heading ? heading : `${locator} · ${heading}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
