import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupedItem, RowGroup } from '../../ui/Card';
import { formatByteCount, formatCount, formatDate, formatNumber } from '../../ui/format';
import { Hero } from '../../ui/Hero';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { List } from '../../ui/screen/List';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import type { OpenedBundle, Signer } from '../../use-cases/verify/open-bundle';
import { HashRow } from '../export/HashRow';
import { KeyRow } from '../signing-key/KeyRow';

const SIGNER_CAPTIONS: Record<Signer, string> = {
  current: 'This phone’s key',
  earlier: 'An earlier key of this phone',
  imported: 'A key from a restored corpus',
  unknown: 'Not one of this phone’s keys',
};

// The format does not limit the length of another app's text.
const MAX_TEXT_LINE_COUNT = 20;

export function BundleDetails({ bundle }: { bundle: OpenedBundle }): ReactElement {
  const { sources } = bundle;
  return (
    <List
      data={sources}
      keyExtractor={(source) => source.id}
      renderItem={({ item, index }) => (
        <GroupedItem isFirst={index === 0} isLast={index === sources.length - 1}>
          <Row
            variant="material"
            title={item.citationLabel}
            subtitle={`${item.kind.toUpperCase()} · ${formatCount(item.chunkCount, 'chunk')}`}
          />
        </GroupedItem>
      )}
      ListHeaderComponent={<BundleSummary bundle={bundle} />}
    />
  );
}

function BundleSummary({ bundle }: { bundle: OpenedBundle }): ReactElement {
  const { corpus, signer, fingerprint, chunkCount, byteCount, sha256, sources } = bundle;
  const isSignerKnown = signer !== 'unknown';
  const tone = isSignerKnown ? 'accent' : 'warning';
  return (
    <>
      <Hero
        icon={isSignerKnown ? ShieldCheck : ShieldQuestionMark}
        tone={tone}
        title="Valid bundle"
        subtitle="Unchanged since it was signed."
      />
      {!isSignerKnown && (
        <Notice
          tone="warning"
          title="Unknown signer"
          message="Anyone can sign a bundle. Before you trust this one, compare the fingerprint with the one its curator gave you."
        />
      )}
      <SectionHeader title="Signed with" />
      <RowGroup>
        <KeyRow isLarge fingerprint={fingerprint} caption={SIGNER_CAPTIONS[signer]} tone={tone} />
      </RowGroup>
      <SectionHeader title="Corpus" />
      <RowGroup>
        <View style={styles.texts}>
          <Text preset="title" numberOfLines={MAX_TEXT_LINE_COUNT}>
            {corpus.title}
          </Text>
          {corpus.description !== null && (
            <Text preset="secondary" color="textSecondary" numberOfLines={MAX_TEXT_LINE_COUNT}>
              {corpus.description}
            </Text>
          )}
        </View>
        <Row title={`Version ${corpus.version}`} trailing={formatDate(new Date(corpus.createdAt))} />
        {corpus.changelog !== null && (
          <View style={styles.texts}>
            <Text preset="caption" isStrong color="textSecondary">
              Changelog
            </Text>
            <Text preset="documentText" numberOfLines={MAX_TEXT_LINE_COUNT}>
              {corpus.changelog}
            </Text>
          </View>
        )}
        <Row title={formatCount(chunkCount, 'chunk')} trailing={formatByteCount(byteCount)} />
        <HashRow title="File hash" sha256={sha256} />
        {corpus.previousSha256 !== null && <HashRow title="Previous hash" sha256={corpus.previousSha256} />}
      </RowGroup>
      <SectionHeader title="Sources" trailing={formatNumber(sources.length)} />
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
