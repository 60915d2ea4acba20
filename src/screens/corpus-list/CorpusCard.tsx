import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Cover } from '../../ui/Cover';
import { CoverStack } from '../../ui/CoverStack';
import { formatCount, formatNumber, formatRecentDate } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import type { CorpusSummary } from '../../use-cases/corpora/list-corpus-summaries';
import { SourceCover } from '../shared/SourceCover';

const COVER_WIDTH = 46;

interface CorpusCardProps {
  corpus: CorpusSummary;
  onOpen: () => void;
  onShowMenu: () => void;
}

export function CorpusCard({ corpus, onOpen, onShowMenu }: CorpusCardProps): ReactElement {
  const { title, description, covers, lastExportedVersion, unembeddedChunkCount } = corpus;
  const countsText = `${formatCount(corpus.sourceCount, 'source')} · ${formatCount(corpus.chunkCount, 'chunk')}`;
  const editedText = `Edited ${formatRecentDate(corpus.updatedAt)}`;
  const versionText = lastExportedVersion === null ? 'Not exported' : `Version ${lastExportedVersion}`;
  return (
    <View style={styles.container}>
      <Touchable
        label={title}
        accessibilityHint={`${countsText}. ${versionText}. ${editedText}`}
        onPress={onOpen}
        onLongPress={onShowMenu}
      >
        <Card style={styles.card}>
          <View style={styles.summary}>
            <CoverStack coverWidth={COVER_WIDTH}>
              {covers.length === 0 && <Cover title={title} hash={corpus.id} width={COVER_WIDTH} />}
              {covers.map((source, index) => (
                // Only the edge of a cover behind the first is visible, which would show fragments of its title.
                <SourceCover
                  key={source.id}
                  source={index === 0 ? source : { ...source, title: '' }}
                  width={COVER_WIDTH}
                />
              ))}
            </CoverStack>
            <View style={styles.texts}>
              <Text preset="title" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              {description !== null && (
                <Text preset="secondary" color="textSecondary" numberOfLines={2}>
                  {description}
                </Text>
              )}
              <Text preset="caption" color="textSecondary" isTabular style={styles.counts}>
                {countsText}
              </Text>
            </View>
          </View>
          <View style={styles.footer}>
            {lastExportedVersion === null ? (
              <Badge label="Not exported" />
            ) : (
              <Badge label={`v${lastExportedVersion}`} tone="accent" icon={BadgeCheck} />
            )}
            {unembeddedChunkCount > 0 && (
              <Badge label={`${formatNumber(unembeddedChunkCount)} to embed`} tone="warning" />
            )}
            <Text preset="caption" color="textSecondary" style={styles.edited}>
              {editedText}
            </Text>
          </View>
        </Card>
      </Touchable>
      <IconButton
        label={`More actions for ${title}`}
        icon={Ellipsis}
        color="textSecondary"
        size={18}
        onPress={onShowMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.md },
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  title: { marginRight: SPACING.xxl },
  counts: { marginTop: SPACING.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  edited: { marginLeft: 'auto' },
  menuButton: { position: 'absolute', top: 6, right: SPACING.xs },
});
