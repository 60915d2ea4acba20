import type { ReactElement } from 'react';
import type { SectionChunkCounts } from '../../db/queries/section-chunks';
import { Badge } from '../../ui/Badge';
import { formatNumber } from '../../ui/format';

export function SourceBadges({ counts }: { counts: SectionChunkCounts }): ReactElement {
  const { pendingCount, staleCount, excludedCount } = counts;
  return (
    <>
      {pendingCount + staleCount === 0 && <Badge label="Embedded" tone="accent" />}
      {staleCount > 0 && <Badge label={`${formatNumber(staleCount)} stale`} tone="warning" />}
      {pendingCount > 0 && <Badge label={`${formatNumber(pendingCount)} pending`} />}
      {excludedCount > 0 && <Badge label={`${formatNumber(excludedCount)} excluded`} />}
    </>
  );
}
