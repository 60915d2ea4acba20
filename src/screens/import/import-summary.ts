import { formatCount, formatNumber } from '../../ui/format';
import type { SourceWithCounts } from '../../use-cases/corpora/get-corpus-overview';
import type { ImportItem, ImportItemState, ImportQueueSnapshot } from '../../use-cases/import/import-item';
import { hasSavedExtraction } from '../../use-cases/sources/source-status';

export interface ImportSummary {
  title: string;
  subtitle: string;
  /** The progress of a long batch, from 0 to 1. */
  totalFraction?: number;
  nextStep: 'cancel' | 'extract' | 'embed' | 'choose-again' | 'close';
}

type SourcesById = ReadonlyMap<string, SourceWithCounts>;

// In a longer batch, the row that is in progress can be out of view.
const MAX_VISIBLE_ITEM_COUNT = 5;
const UNCHANGED_ORIGINALS_TEXT = 'Your originals are not changed.';

export function getItemSource({ state }: ImportItem, sourcesById: SourcesById): SourceWithCounts | undefined {
  return 'sourceId' in state ? sourcesById.get(state.sourceId) : undefined;
}

function summarizeActivity(title: string, finishedCount: number, totalCount: number): ImportSummary {
  if (totalCount <= MAX_VISIBLE_ITEM_COUNT)
    return { title, subtitle: UNCHANGED_ORIGINALS_TEXT, nextStep: 'cancel' };
  const subtitle = `${formatNumber(finishedCount)} of ${formatNumber(totalCount)} done`;
  return { title, subtitle, totalFraction: finishedCount / totalCount, nextStep: 'cancel' };
}

/** Returns the Import sheet's heading and main action for the queue's state. */
export function summarizeImport(
  { items, activity }: ImportQueueSnapshot,
  sourcesById: SourcesById,
): ImportSummary {
  const countItems = (...statuses: ImportItemState['status'][]): number =>
    items.filter((item) => statuses.includes(item.state.status)).length;
  const importedCount = countItems('imported', 'extracting', 'extraction-failed');
  const extractedCount = items.filter((item) => {
    const source = getItemSource(item, sourcesById);
    return source !== undefined && hasSavedExtraction(source);
  }).length;

  if (activity === 'importing') {
    const finishedCount = items.length - countItems('waiting', 'importing');
    return summarizeActivity(`Importing ${formatCount(items.length, 'file')}`, finishedCount, items.length);
  }
  if (activity === 'extracting') {
    return summarizeActivity(
      `Extracting ${formatCount(importedCount, 'source')}`,
      extractedCount,
      importedCount,
    );
  }

  const problemCounts = {
    failed: countItems('failed', 'extraction-failed'),
    'already in this corpus': countItems('duplicate'),
    cancelled: countItems('cancelled'),
  };
  const problemText = Object.entries(problemCounts)
    .filter(([, itemCount]) => itemCount > 0)
    .map(([description, itemCount]) => `${formatNumber(itemCount)} ${description}`)
    .join(' · ');
  const subtitle = items.length > 1 && problemText !== '' ? problemText : UNCHANGED_ORIGINALS_TEXT;

  if (countItems('imported') > extractedCount) {
    return {
      title: `${formatCount(importedCount, 'file')} imported`,
      subtitle,
      nextStep: 'extract',
    };
  }
  if (extractedCount > 0) {
    return {
      title: `${formatCount(extractedCount, 'source')} extracted`,
      subtitle,
      nextStep: 'embed',
    };
  }
  if (importedCount > 0) return { title: 'Nothing was extracted', subtitle, nextStep: 'close' };
  if (countItems('duplicate') === items.length) {
    return {
      title: 'Already imported',
      subtitle: 'Adding a file again repeats its text in search and export.',
      nextStep: 'close',
    };
  }
  return { title: 'Nothing was imported', subtitle, nextStep: 'choose-again' };
}
