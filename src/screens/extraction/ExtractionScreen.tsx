import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { Notice } from '../../ui/Notice';
import { List } from '../../ui/screen/List';
import { Screen } from '../../ui/screen/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Skeleton } from '../../ui/Skeleton';
import { TextButton } from '../../ui/TextButton';
import { DISABLED_OPACITY, SPACING } from '../../ui/theme/metrics';
import { getExtractionStart, type ExtractionStart } from '../../use-cases/extraction/get-extraction-start';
import type { ParsedSource } from '../../use-cases/extraction/parse-source';
import { saveParsedSource } from '../../use-cases/extraction/save-parsed-source';
import { TreeToolbar } from '../section-tree/TreeToolbar';
import { useSectionTree } from '../section-tree/use-section-tree';
import { QueryFallback } from '../shared/QueryFallback';
import { useAppQuery } from '../shared/use-app-query';
import { useJob } from '../shared/use-job';
import { useUnsavedChangesGuard } from '../shared/use-unsaved-changes-guard';
import { SourceHeader } from '../source-detail/SourceHeader';
import { ExtractionFooter } from './ExtractionFooter';
import { ExtractionRow } from './ExtractionRow';
import { NoiseSuggestion } from './NoiseSuggestion';
import { PdfSettings } from './PdfSettings';
import { useExtractionDraft } from './use-extraction-draft';

export function ExtractionScreen({ sourceId }: { sourceId: string }): ReactElement {
  const query = useAppQuery(['extraction-start', sourceId], (context) =>
    getExtractionStart(context, sourceId),
  );
  if (!query.isSuccess) return <QueryFallback query={query} title="Extraction" />;
  if (query.data.source.status === 'error') return <Redirect href={`/source/${sourceId}`} />;
  return <ExtractionForm start={query.data} />;
}

function ExtractionForm({ start }: { start: ExtractionStart }): ReactElement {
  const { source } = start;
  const draft = useExtractionDraft(start);
  const { preview, sections, uncheckedKeys } = draft;
  const tree = useSectionTree(sections);
  const { allowLeaving } = useUnsavedChangesGuard(draft.hasChanges);
  const saveJob = useJob(
    (context, parsedSource: ParsedSource, options) =>
      saveParsedSource(context, { parsedSource, uncheckedKeys }, options),
    {
      onSuccess: () => {
        allowLeaving();
        // Returns to Source Detail after a re-extraction, and otherwise replaces this screen with it.
        router.dismissTo(`/source/${source.id}`);
      },
    },
  );

  const isAllChecked = tree.getSelectableIndexes().every((index) => !uncheckedKeys.has(sections[index].key));
  const parsedSource = preview.data?.parsedSource;
  const header = (
    <>
      <View style={styles.settings}>
        <SourceHeader source={source} coverWidth={40} />
        {source.kind === 'pdf' && (
          <PdfSettings
            draft={draft}
            document={parsedSource?.kind === 'pdf' ? parsedSource.document : undefined}
          />
        )}
        <NoiseSuggestion draft={draft} />
        {preview.isError && (
          <Notice
            tone="danger"
            title={getErrorMessage(preview.error)}
            message="The sections could not be read."
            action={{ label: 'Try again', onPress: preview.refetch }}
          />
        )}
        {preview.isLoading && <Skeleton />}
      </View>
      {sections.length > 0 && (
        <>
          <SectionHeader
            title="Sections"
            trailing={
              tree.rows.length > 0 && (
                <TextButton
                  label={isAllChecked ? 'Select none' : 'Select all'}
                  preset="caption"
                  onPress={() => draft.setChecked(tree.getSelectableIndexes(), !isAllChecked)}
                />
              )
            }
          />
          <TreeToolbar tree={tree} />
        </>
      )}
    </>
  );

  return (
    <Screen title="Extraction" footer={<ExtractionFooter draft={draft} saveJob={saveJob} />}>
      <View style={[styles.body, saveJob.isRunning && styles.locked]}>
        <List
          data={tree.rows}
          keyExtractor={(row) => String(row.index)}
          ListHeaderComponent={header}
          renderItem={({ item: row }) => <ExtractionRow draft={draft} tree={tree} row={row} />}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  locked: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
  settings: { gap: SPACING.lg },
});
