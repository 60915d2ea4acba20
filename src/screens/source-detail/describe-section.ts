import { formatCount, formatNumber, formatWeight } from '../../ui/format';
import type { SectionOverview } from '../../use-cases/weights/get-source-overview';

export interface StatusPart {
  text: string;
  isWarning?: boolean;
}

/** Returns the parts of a section's status line. A collapsed or textless parent counts its descendants too. */
export function describeSection(section: SectionOverview, isCollapsed: boolean): StatusPart[] {
  const { included, weight, effectiveWeight, ownCounts, subtreeCounts } = section;
  if (subtreeCounts.chunkCount === 0) return [{ text: included ? 'No text' : 'Not extracted' }];

  const hasOwnChunks = ownCounts.chunkCount > 0;
  const { chunkCount, pendingCount, staleCount, excludedCount } =
    isCollapsed || !hasOwnChunks ? subtreeCounts : ownCounts;
  const parts: StatusPart[] = [];
  const isLeftOut = included ? effectiveWeight === 0 : weight === 0;
  if (isLeftOut) parts.push({ text: 'Left out of search and export' });
  else parts.push({ text: formatCount(chunkCount, 'chunk') });

  if (staleCount > 0) parts.push({ text: `${formatNumber(staleCount)} stale`, isWarning: true });
  if (isLeftOut) return parts;

  if (pendingCount > 0)
    parts.push({ text: pendingCount === chunkCount ? 'Pending' : `${formatNumber(pendingCount)} pending` });
  if (pendingCount + staleCount === 0) parts.push({ text: 'Embedded' });
  if (excludedCount > 0) parts.push({ text: `${formatNumber(excludedCount)} excluded` });
  return parts;
}

/** Returns null unless the section's ancestors change its weight to something other than 0. */
export function describeEffectiveWeight({ weight, effectiveWeight }: SectionOverview): string | null {
  return effectiveWeight === weight || effectiveWeight === 0
    ? null
    : `${formatWeight(effectiveWeight)} with parent`;
}
