import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLeadingExcerpt, getTrailingExcerpt } from '../../domain/search/snippet';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';

const EXCERPT_LENGTH = 60;

const DIRECTIONS = {
  previous: { label: 'Previous chunk', icon: ChevronUp, getExcerpt: getTrailingExcerpt },
  next: { label: 'Next chunk', icon: ChevronDown, getExcerpt: getLeadingExcerpt },
};

interface AdjacentChunkLinkProps {
  chunk: { id: string; locator: string; text: string };
  direction: keyof typeof DIRECTIONS;
}

/** Shows the text that adjoins the passage. Pressing it makes that chunk the passage. */
export function AdjacentChunkLink({ chunk, direction }: AdjacentChunkLinkProps): ReactElement {
  const { label, icon, getExcerpt } = DIRECTIONS[direction];
  const excerpt = getExcerpt(chunk.text, EXCERPT_LENGTH);
  return (
    <Touchable
      label={label}
      accessibilityHint={excerpt}
      onPress={() => router.setParams({ chunkId: chunk.id })}
      style={styles.link}
    >
      <View style={styles.header}>
        <Text preset="caption" isStrong color="accent">
          {label}
        </Text>
        <Icon icon={icon} size={16} />
        <Text preset="caption" color="textSecondary" numberOfLines={1} style={styles.locator}>
          {chunk.locator}
        </Text>
      </View>
      <Text preset="documentText" color="textSecondary" style={styles.excerpt}>
        {excerpt}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  locator: { flex: 1, marginLeft: SPACING.md, textAlign: 'right' },
  excerpt: { fontSize: 15, lineHeight: 23 },
});
