import { useQueryClient } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { Source } from '../../db/schema/sources';
import type { ExternalFile } from '../../platform/external-files';
import { ImportQueue } from '../../use-cases/import/import-queue';
import { useIncomingFiles } from '../open-in/IncomingFilesProvider';
import { useAppContext } from '../shared/AppContextProvider';
import { useAppMutation } from '../shared/use-app-mutation';

export interface ImportActions {
  queue: ImportQueue;
  chooseFiles: () => void;
  /** True while the system chooser is open or is copying the chosen files. */
  isChoosing: boolean;
  addDuplicate: (itemId: string) => void;
  retrySource: (source: Source) => void;
}

/**
 * Owns the corpus's import queue while the screen is mounted. `importRequest` is the route's `import`
 * parameter: "sample" imports the bundled sample, and "incoming" the files from "Open in".
 */
export function useImportActions(corpusId: string, importRequest: string | undefined): ImportActions {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const navigation = useNavigation<{ setParams: (params: { import: undefined }) => void }>();
  const { takeFiles } = useIncomingFiles();
  const queue = useMemo(
    () => new ImportQueue(context, corpusId, () => void queryClient.invalidateQueries()),
    [context, corpusId, queryClient],
  );
  useEffect(() => () => queue.clear(), [queue]);

  /** A single file has no batch to review, so it continues to Extraction. */
  function continueIfSingleFile(): void {
    const { items } = queue.getSnapshot();
    if (items.length !== 1) return;
    const { state } = items[0];
    if (state.status === 'imported' || state.status === 'cancelled') queue.clear();
    if (state.status === 'imported') router.navigate(`/source/${state.sourceId}/extraction`);
  }

  const selection = useAppMutation((_context, openFiles: () => Promise<ExternalFile[]>) => openFiles(), {
    onSuccess: (files) => void queue.importFiles(files).then(continueIfSingleFile),
  });

  const startRequestedImport = useEffectEvent(() => {
    // The parameter is removed so that returning to this route does not import again.
    navigation.setParams({ import: undefined });
    if (importRequest === 'sample') selection.run(async () => [await context.openSampleDocument()]);
    if (importRequest === 'incoming') selection.run(async () => takeFiles());
  });
  useEffect(() => {
    if (importRequest !== undefined) startRequestedImport();
  }, [importRequest]);

  return {
    queue,
    chooseFiles: () =>
      selection.run(() => context.documentPicker.pickFiles({ filter: 'documents', allowsMultiple: true })),
    isChoosing: selection.isRunning,
    addDuplicate: (itemId) => void queue.addDuplicate(itemId).then(continueIfSingleFile),
    retrySource: (source) => void queue.retrySource(source).then(continueIfSingleFile),
  };
}
