import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatCount } from '../../ui/format';
import { Notice } from '../../ui/Notice';
import type { ExportBlocker } from '../../use-cases/export/export-plan';

const EMPTY_CORPUS_TEXTS = {
  'no-sources': {
    title: 'Nothing to export yet',
    message: 'This corpus has no sources.',
    actionLabel: 'Import a PDF or EPUB',
  },
  'no-chunks': {
    title: 'No chunks yet',
    message: 'Open a source and choose which sections to extract.',
    actionLabel: 'Go to sources',
  },
  'all-left-out': {
    title: 'No chunks are included',
    message: 'Every chunk is excluded or has a weight of 0. Raise a weight or restore a chunk.',
    actionLabel: 'Review weights',
  },
};

/** Says why the corpus cannot be exported, and links to the remedy. */
export function BlockerNotice({
  corpusId,
  blocker,
}: {
  corpusId: string;
  blocker: ExportBlocker;
}): ReactElement {
  if (blocker.reason !== 'unembedded-chunks') {
    const { title, message, actionLabel } = EMPTY_CORPUS_TEXTS[blocker.reason];
    const action = { label: actionLabel, onPress: () => router.dismissTo(`/corpus/${corpusId}`) };
    return <Notice tone="warning" title={title} message={message} action={action} />;
  }
  const counts = [
    blocker.pendingCount > 0 && formatCount(blocker.pendingCount, 'pending chunk'),
    blocker.staleCount > 0 && formatCount(blocker.staleCount, 'stale chunk'),
  ];
  return (
    <Notice
      tone="warning"
      title="Embed before you export"
      message={`${counts.filter(Boolean).join(' and ')} must be embedded first.`}
      action={{ label: 'Embed now', onPress: () => router.navigate(`/corpus/${corpusId}/embed?start=1`) }}
    />
  );
}
