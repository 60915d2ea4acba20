import { formatCount, formatNumber } from '../../ui/format';
import type { SourceOverview } from '../../use-cases/corpora/get-corpus-overview';
import type { ImportItem, ImportItemState, ImportQueueSnapshot } from '../../use-cases/import/import-item';
import { hasSavedExtraction } from '../../use-cases/sources/source-status';

export interface ImportSummary {
  title: string;
  subtitle: string;
  /** Of the running activity, from 0 to 1. */
  fraction: number;
  nextStep: 'cancel' | 'extract' | 'embed' | 'choose-again' | 'close';
}

type SourcesById = ReadonlyMap<string, SourceOverview>;

const UNCHANGED_ORIGINALS_TEXT = 'Your originals are not changed.';

export function getItemSource({ state }: ImportItem, sourcesById: SourcesById): SourceOverview | undefined {
  return 'sourceId' in state ? sourcesById.get(state.sourceId) : undefined;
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
    const title = `Importing ${formatCount(items.length, 'file')}`;
    const fraction = 1 - countItems('waiting', 'importing') / items.length;
    return { title, subtitle: UNCHANGED_ORIGINALS_TEXT, fraction, nextStep: 'cancel' };
  }
  if (activity === 'extracting') {
    const title = `Extracting ${formatCount(importedCount, 'source')}`;
    const subtitle = `${formatNumber(extractedCount)} of ${formatNumber(importedCount)} done`;
    return { title, subtitle, fraction: extractedCount / importedCount, nextStep: 'cancel' };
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
      fraction: 1,
      nextStep: 'extract',
    };
  }
  if (extractedCount > 0) {
    return {
      title: `${formatCount(extractedCount, 'source')} extracted`,
      subtitle,
      fraction: 1,
      nextStep: 'embed',
    };
  }
  if (importedCount > 0) return { title: 'Nothing was extracted', subtitle, fraction: 1, nextStep: 'close' };
  if (countItems('duplicate') === items.length) {
    return {
      title: 'Already imported',
      subtitle: 'Adding a file again repeats its text in search and export.',
      fraction: 1,
      nextStep: 'close',
    };
  }
  return { title: 'Nothing was imported', subtitle, fraction: 1, nextStep: 'choose-again' };
}
