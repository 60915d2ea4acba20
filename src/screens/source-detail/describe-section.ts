import { formatCount, formatNumber, formatWeight } from '../../ui/format';
import type { SectionOverview } from '../../use-cases/weights/get-source-overview';

interface StatusPart {
  text: string;
  isWarning?: boolean;
}

export interface SectionDescription {
  statusParts: StatusPart[];
  /** Null unless the section's ancestors change its weight to something other than 0. */
  effectiveWeightText: string | null;
}

/** A collapsed or textless parent counts its descendants too. */
function getStatusParts(section: SectionOverview, isCollapsed: boolean): StatusPart[] {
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

export function describeSection(section: SectionOverview, isCollapsed: boolean): SectionDescription {
  const { weight, effectiveWeight } = section;
  const isInherited = effectiveWeight !== weight && effectiveWeight !== 0;
  return {
    statusParts: getStatusParts(section, isCollapsed),
    effectiveWeightText: isInherited ? `${formatWeight(effectiveWeight)} with parent` : null,
  };
}

/** For screen readers. */
export function formatDescription({ statusParts, effectiveWeightText }: SectionDescription): string {
  return [...statusParts.map((part) => part.text), effectiveWeightText].filter(Boolean).join(', ');
}
