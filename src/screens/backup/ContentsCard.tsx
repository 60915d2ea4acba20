import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../ui/Card';
import { StatRow } from '../../ui/StatRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

interface ContentsCardProps {
  sourceCount: number;
  chunkCount: number;
  exportCount: number;
  caption: string;
}

export function ContentsCard({
  sourceCount,
  chunkCount,
  exportCount,
  caption,
}: ContentsCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <StatRow
        stats={[
          { label: sourceCount === 1 ? 'Source' : 'Sources', count: sourceCount },
          { label: chunkCount === 1 ? 'Chunk' : 'Chunks', count: chunkCount },
          { label: exportCount === 1 ? 'Version' : 'Versions', count: exportCount },
        ]}
      />
      <Divider />
      <Text preset="caption" color="textSecondary" isCentered>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
