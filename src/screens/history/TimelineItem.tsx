import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import type { HistoryEntry } from '../../use-cases/export/get-history';
import { formatFingerprint } from '../signing-key/format-hash';

const MARKER_SIZE = 32;

function describeAbsentVersions({ version, previousVersion }: HistoryEntry): string | null {
  const [first, last] = [(previousVersion ?? 0) + 1, version - 1];
  if (first > last) return null;
  return first === last
    ? `Version ${first} is not on this phone`
    : `Versions ${first}–${last} are not on this phone`;
}

interface TimelineItemProps {
  entry: HistoryEntry;
  isLatest: boolean;
  children: ReactNode;
}

/** A version's marker and card, followed by what happened between it and the version before. */
export function TimelineItem({ entry, isLatest, children }: TimelineItemProps): ReactElement {
  const styles = useStyles();
  const absentVersions = describeAbsentVersions(entry);
  return (
    <View style={styles.item}>
      {(entry.previousVersion !== null || absentVersions !== null) && <View style={styles.line} />}
      <View style={styles.row}>
        <View aria-hidden style={[styles.marker, isLatest ? styles.latestMarker : styles.versionMarker]}>
          <Text
            preset="badge"
            numberOfLines={1}
            allowFontScaling={false}
            color={isLatest ? 'onAccent' : 'accent'}
          >{`v${entry.version}`}</Text>
        </View>
        <View style={styles.content}>{children}</View>
      </View>
      {entry.isKeyChanged && (
        <TimelineEvent icon={KeyRound} title="Signing key changed">
          <Text preset="hash" color="textSecondary">
            {formatFingerprint(entry.keyFingerprint, 1)}
          </Text>
        </TimelineEvent>
      )}
      {absentVersions !== null && <TimelineEvent icon={CircleDashed} title={absentVersions} />}
    </View>
  );
}

interface TimelineEventProps {
  icon: IconComponent;
  title: string;
  children?: ReactNode;
}

function TimelineEvent({ icon, title, children }: TimelineEventProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, styles.event]}>
      <View style={styles.marker}>
        <Icon icon={icon} color="textSecondary" size={16} />
      </View>
      <View style={styles.content}>
        <Text preset="caption" isStrong>
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  item: { gap: SPACING.md, paddingBottom: SPACING.md },
  line: {
    position: 'absolute',
    top: MARKER_SIZE,
    bottom: 0,
    start: MARKER_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.border,
  },
  row: { flexDirection: 'row', gap: SPACING.md },
  event: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  versionMarker: { backgroundColor: colors.accentMuted },
  latestMarker: { backgroundColor: colors.accent },
  content: { flex: 1 },
}));
