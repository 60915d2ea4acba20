import { useIsFocused } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../ui/overlay/ConfirmProvider';
import { Sheet } from '../../ui/overlay/Sheet';
import { SheetList } from '../../ui/overlay/SheetList';
import { ProgressBar } from '../../ui/ProgressBar';
import { SPACING } from '../../ui/theme/metrics';
import type { CorpusOverview } from '../../use-cases/corpora/get-corpus-overview';
import { canOpenSource, openSource } from '../corpus-detail/open-source';
import { getItemSource, summarizeImport } from './import-summary';
import { ImportItemRow } from './ImportItemRow';
import { ImportSheetFooter } from './ImportSheetFooter';
import type { ImportActions } from './use-import-actions';
import { useImportSnapshot } from './use-import-snapshot';

interface ImportSheetProps {
  actions: ImportActions;
  overview: CorpusOverview;
}

/** Shows the import queue. It hides while a source is open, and the queue keeps running meanwhile. */
export function ImportSheet({ actions, overview }: ImportSheetProps): ReactElement | null {
  const { queue } = actions;
  const confirm = useConfirm();
  const isFocused = useIsFocused();
  const snapshot = useImportSnapshot(queue);
  const sourcesById = useMemo(
    () => new Map(overview.sources.map((source) => [source.id, source])),
    [overview],
  );
  const { items, activity } = snapshot;
  if (items.length === 0 || !isFocused) return null;
  const { title, subtitle, totalFraction, nextStep } = summarizeImport(snapshot, sourcesById);

  async function dismissSheet(): Promise<void> {
    const canClose =
      activity === null ||
      (await confirm({
        title: `Stop ${activity}?`,
        message: 'Files that are already finished will be kept.',
        confirmLabel: 'Stop',
        cancelLabel: 'Keep going',
        isDestructive: true,
      }));
    if (canClose) queue.clear();
  }

  function openExistingSource(sourceId: string): void {
    const source = sourcesById.get(sourceId);
    if (items.length === 1) queue.clear();
    if (source && canOpenSource(source)) openSource(source);
    // A source whose read failed has no screen. Its row, with Retry, is behind the sheet.
    else void dismissSheet();
  }

  return (
    <Sheet isVisible title={title} subtitle={subtitle} onClose={dismissSheet}>
      <View style={styles.body}>
        {totalFraction !== undefined && <ProgressBar label="All files" fraction={totalFraction} />}
        <SheetList
          items={items}
          getKey={(item) => item.id}
          renderRow={(item) => (
            <ImportItemRow
              item={item}
              source={getItemSource(item, sourcesById)}
              onOpenExisting={openExistingSource}
              onAddAnyway={() => actions.addDuplicate(item.id)}
            />
          )}
        />
        <ImportSheetFooter nextStep={nextStep} actions={actions} overview={overview} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { flexShrink: 1, gap: SPACING.md } });
