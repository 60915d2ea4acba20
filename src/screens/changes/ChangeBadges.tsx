import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DiffCounts } from '../../domain/bundle/version-diff';
import { Badge } from '../../ui/Badge';
import { formatCount, formatNumber } from '../../ui/format';
import type { Tone } from '../../ui/theme/colors';

type BadgeCounts = Pick<DiffCounts, 'added' | 'removed' | 'reweighted' | 'changedCitations'>;

function getBadges(counts: BadgeCounts): { label: string; tone: Tone }[] {
  const { added, removed, reweighted, changedCitations } = counts;
  const badges: { count: number; label: string; tone: Tone }[] = [
    { count: added, label: `+${formatNumber(added)} added`, tone: 'accent' },
    { count: removed, label: `−${formatNumber(removed)} removed`, tone: 'danger' },
    { count: reweighted, label: `${formatNumber(reweighted)} reweighted`, tone: 'neutral' },
    {
      count: changedCitations,
      label: `${formatCount(changedCitations, 'citation')} edited`,
      tone: 'neutral',
    },
  ];
  const nonZeroBadges = badges.filter((badge) => badge.count > 0);
  return nonZeroBadges.length > 0 ? nonZeroBadges : [{ label: 'No changes', tone: 'neutral' }];
}

/** The badges' text for a screen reader, which does not read the content of a labelled control. */
export function describeChanges(counts: BadgeCounts): string {
  return getBadges(counts)
    .map((badge) => badge.label)
    .join(', ');
}

export function ChangeBadges({
  counts,
  isCentered = false,
}: {
  counts: BadgeCounts;
  isCentered?: boolean;
}): ReactElement {
  return (
    <View style={[styles.badges, isCentered && styles.centered]}>
      {getBadges(counts).map(({ label, tone }) => (
        <Badge key={label} label={label} tone={tone} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  centered: { justifyContent: 'center' },
});
