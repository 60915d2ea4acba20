import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchMode } from '../../domain/search/search-mode';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import type { Passage } from '../../use-cases/passage/get-passage';
import { SourceCover } from '../shared/SourceCover';
import { AdjacentChunkLink } from './AdjacentChunkLink';
import { ChunkCard } from './ChunkCard';
import { SaveCheckRow } from './SaveCheckRow';

interface PassageTextProps {
  passage: Passage;
  query: string;
  mode: SearchMode;
}

export function PassageText({
  passage: { chunk, previousChunk, nextChunk },
  query,
  mode,
}: PassageTextProps): ReactElement {
  return (
    <ScrollBody gap={SPACING.md}>
      <View style={styles.header}>
        <SourceCover source={chunk.source} width={40} />
        <View style={styles.titles}>
          <Text role="heading" preset="title" numberOfLines={3}>
            {chunk.heading}
          </Text>
          <Text preset="caption" color="textSecondary" numberOfLines={3}>
            {chunk.source.citationLabel}
          </Text>
        </View>
      </View>
      {query !== '' && <SaveCheckRow input={{ chunkId: chunk.id, query, mode }} />}
      {previousChunk && <AdjacentChunkLink chunk={previousChunk} direction="previous" />}
      <ChunkCard chunk={chunk} query={query} />
      {nextChunk && <AdjacentChunkLink chunk={nextChunk} direction="next" />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  titles: { flex: 1, gap: 2 },
});
