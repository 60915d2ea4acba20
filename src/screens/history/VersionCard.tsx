import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Card, Divider } from '../../ui/Card';
import { formatByteCount, formatCount, formatDate } from '../../ui/format';
import type { IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { TONE_COLORS, type Tone } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import type { HistoryEntry } from '../../use-cases/export/get-history';
import { useCopyText } from '../shared/use-copy-text';
import { formatShortHash } from '../signing-key/format-hash';
import type { CheckStatus } from './use-export-checks';

interface StatusAppearance {
  label: string;
  tone: Tone;
  icon?: IconComponent;
  explanation?: string;
}

const STATUS_APPEARANCES: Record<CheckStatus, StatusAppearance> = {
  checking: { label: 'Checking…', tone: 'neutral' },
  verified: { label: 'Verified', tone: 'accent', icon: CircleCheck },
  missing: {
    label: 'File missing',
    tone: 'warning',
    icon: CircleAlert,
    explanation: 'The file is no longer on this phone. Copies you have shared are still valid.',
  },
  altered: {
    label: 'File altered',
    tone: 'danger',
    icon: CircleAlert,
    explanation: 'The file no longer matches its hash and signature, so it cannot be shared.',
  },
  'chain-broken': {
    label: 'Link broken',
    tone: 'danger',
    icon: CircleAlert,
    explanation: 'The signature is valid, but this version does not follow the one before it.',
  },
  unreadable: {
    label: 'Not checked',
    tone: 'warning',
    icon: CircleAlert,
    explanation: 'The file could not be read. Open History again to retry.',
  },
};

interface VersionCardProps {
  entry: HistoryEntry;
  status: CheckStatus;
  onShare: () => void;
}

export function VersionCard({ entry, status, onShare }: VersionCardProps): ReactElement {
  const copyText = useCopyText();
  const { id, corpusId, version, createdAt, chunkCount, byteCount, changelog, sha256 } = entry;
  const { label, tone, icon, explanation } = STATUS_APPEARANCES[status];
  return (
    <Card style={styles.card}>
      <View accessible aria-label={`Version ${version}: ${label}`} style={styles.spread}>
        <Text isStrong>{formatDate(createdAt)}</Text>
        <Badge label={label} tone={tone} icon={icon} />
      </View>
      <Text preset="caption" isTabular color="textSecondary">
        {`${formatCount(chunkCount, 'chunk')} · ${formatByteCount(byteCount)}`}
      </Text>
      {explanation && (
        <Text preset="caption" color={TONE_COLORS[tone].foreground} style={styles.paragraph}>
          {explanation}
        </Text>
      )}
      {changelog !== null && (
        <Text preset="documentText" style={styles.paragraph}>
          {changelog}
        </Text>
      )}
      <TextButton
        preset="caption"
        icon={GitCompareArrows}
        label="What changed"
        accessibilityLabel={`What changed in version ${version}`}
        onPress={() => router.navigate(`/corpus/${corpusId}/changes?exportId=${id}`)}
        style={styles.changesLink}
      />
      <Divider />
      <View style={styles.spread}>
        <Touchable
          label={`Copy the hash of version ${version}`}
          onPress={() => copyText(sha256, 'Hash copied')}
          style={styles.hash}
        >
          <Text preset="hash" color="textSecondary">
            {formatShortHash(sha256)}
          </Text>
        </Touchable>
        <TextButton
          icon={Share}
          label="Share"
          accessibilityLabel={`Share version ${version}`}
          isDisabled={status === 'missing' || status === 'altered'}
          onPress={onShare}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  paragraph: { marginTop: SPACING.sm },
  changesLink: { alignSelf: 'flex-start' },
  hash: { justifyContent: 'center' },
});
