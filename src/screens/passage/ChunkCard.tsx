import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tokenizeText } from '../../domain/embedding/tokenizer';
import { highlightTerms, selectHighlightTerms } from '../../domain/search/highlights';
import { Badge } from '../../ui/Badge';
import { RowGroup } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { setChunkExcluded } from '../../use-cases/chunk-edits/set-chunk-excluded';
import type { Passage } from '../../use-cases/passage/get-passage';
import { HighlightedText } from '../search/HighlightedText';
import { useAppMutation } from '../shared/use-app-mutation';

const STATUS_LABELS = { pending: 'Pending', stale: 'Stale' };

/** The chunk's full text with the terms of `query` highlighted, and the actions on the chunk. */
export function ChunkCard({ chunk, query }: { chunk: Passage['chunk']; query: string }): ReactElement {
  const exclusion = useAppMutation((context, excluded: boolean) =>
    setChunkExcluded(context, chunk.id, excluded),
  );
  const paragraphs = useMemo(() => {
    const terms = selectHighlightTerms(tokenizeText(query));
    return chunk.text.split('\n\n').map((paragraph) => highlightTerms(paragraph, terms));
  }, [chunk.text, query]);

  return (
    <RowGroup>
      <View style={styles.content}>
        <View style={styles.header}>
          <Text preset="caption" isStrong color="textSecondary" style={styles.locator}>
            {chunk.locator}
          </Text>
          {chunk.excluded && <Badge label="Excluded" tone="danger" icon={EyeOff} />}
          {chunk.status !== 'embedded' && <Badge label={STATUS_LABELS[chunk.status]} tone="warning" />}
          <Badge label={formatCount(chunk.wordCount, 'word')} />
        </View>
        {paragraphs.map((segments, index) => (
          <HighlightedText
            key={index}
            segments={segments}
            color={chunk.excluded ? 'textSecondary' : 'text'}
          />
        ))}
      </View>
      <Row
        variant="action"
        title={chunk.excluded ? 'Restore chunk' : 'Exclude chunk'}
        subtitle={chunk.excluded ? 'It is left out of search and export' : undefined}
        leading={<Icon icon={chunk.excluded ? Eye : EyeOff} size={18} />}
        onPress={() => exclusion.run(!chunk.excluded)}
      />
      <Row
        variant="action"
        title="Open in Chunk Editor"
        leading={<Icon icon={Scissors} size={18} />}
        hasChevron
        onPress={() => router.navigate(`/section/${chunk.sectionId}?chunkId=${chunk.id}`)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  locator: { flexGrow: 1, flexShrink: 1 },
});
