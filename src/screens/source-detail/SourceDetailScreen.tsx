import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { ActionSheet, type SheetAction } from '../../ui/overlay/ActionSheet';
import { List } from '../../ui/screen/List';
import { Screen } from '../../ui/screen/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { useCompactLayout } from '../../ui/use-compact-layout';
import { getSourceOverview, type SourceOverview } from '../../use-cases/weights/get-source-overview';
import { useDeleteSource } from '../corpus-detail/use-delete-source';
import { TreeToolbar } from '../section-tree/TreeToolbar';
import { useSectionTree } from '../section-tree/use-section-tree';
import { QueryFallback } from '../shared/QueryFallback';
import { useAppQuery } from '../shared/use-app-query';
import { useUnsavedChangesGuard } from '../shared/use-unsaved-changes-guard';
import { CitationFields } from './CitationFields';
import { SectionListActions } from './SectionListActions';
import { SectionWeightRow } from './SectionWeightRow';
import { SourceBadges } from './SourceBadges';
import { CitationFooter, SelectionFooter } from './SourceFooters';
import { SourceHeader } from './SourceHeader';
import { UnextractedNotice } from './UnextractedNotice';
import { useCitationDraft } from './use-citation-draft';
import { useReExtract } from './use-re-extract';
import { useSectionSelection } from './use-section-selection';
import { WeightSheet } from './WeightSheet';

export function SourceDetailScreen({ sourceId }: { sourceId: string }): ReactElement {
  const query = useAppQuery(['source-overview', sourceId], (context) => getSourceOverview(context, sourceId));
  if (!query.isSuccess) return <QueryFallback query={query} />;
  return <SourceDetail overview={query.data} />;
}

function SourceDetail({ overview }: { overview: SourceOverview }): ReactElement {
  const { source, sections, counts } = overview;
  const isExtracted = sections.length > 0;
  const isCompact = useCompactLayout();
  const citation = useCitationDraft(overview);
  const tree = useSectionTree(sections);
  const selection = useSectionSelection(sections);
  const { allowLeaving } = useUnsavedChangesGuard(citation.hasChanges);
  const confirmReExtract = useReExtract(overview);
  const deleteSource = useDeleteSource(() => {
    allowLeaving();
    router.dismissTo(`/corpus/${source.corpusId}`);
  });
  const confirmDelete = (): void => void deleteSource(source);
  const [openSheet, setOpenSheet] = useState<'menu' | 'source-weight' | 'selection-weight' | null>(null);

  const extractedActions: SheetAction[] = [
    { label: 'Set weight for the whole source', icon: Scale, onPress: () => setOpenSheet('source-weight') },
    {
      label: 'Re-extract',
      subtitle: 'Choose sections and pages again',
      icon: RefreshCw,
      onPress: confirmReExtract,
    },
  ];
  const deleteAction: SheetAction = {
    label: 'Delete source',
    icon: Trash,
    isDestructive: true,
    onPress: confirmDelete,
  };

  function renderFooter(): ReactNode {
    if (citation.hasChanges) return <CitationFooter citation={citation} />;
    if (selection.isActive) {
      return <SelectionFooter selection={selection} onSetWeight={() => setOpenSheet('selection-weight')} />;
    }
    if (source.status !== 'extracted') return undefined;
    return (
      <Button label="Choose sections" onPress={() => router.navigate(`/source/${source.id}/extraction`)} />
    );
  }

  const header = (
    <>
      <SourceHeader
        source={source}
        coverWidth={62}
        detail={isExtracted ? formatCount(counts.chunkCount, 'chunk') : undefined}
        badges={isExtracted && <SourceBadges counts={counts} />}
      />
      {!isExtracted && <UnextractedNotice source={source} onDelete={confirmDelete} />}
      <SectionHeader title="Citation" />
      <CitationFields citation={citation} />
      {isExtracted && (
        <>
          <SectionHeader
            title={isCompact ? 'Sections' : 'Sections and weights'}
            trailing={<SectionListActions tree={tree} selection={selection} onReExtract={confirmReExtract} />}
          />
          <TreeToolbar tree={tree} />
        </>
      )}
    </>
  );

  return (
    <Screen
      title={source.title}
      hasLargeTitle
      headerRight={<IconButton label="Source menu" icon={Ellipsis} onPress={() => setOpenSheet('menu')} />}
      footer={renderFooter()}
    >
      <List
        data={tree.rows}
        keyExtractor={(row) => sections[row.index].id}
        ListHeaderComponent={header}
        renderItem={({ item: row }) => (
          <SectionWeightRow section={sections[row.index]} tree={tree} row={row} selection={selection} />
        )}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={source.title}
        actions={isExtracted ? [...extractedActions, deleteAction] : [deleteAction]}
        onClose={() => setOpenSheet(null)}
      />
      <WeightSheet
        isVisible={openSheet === 'source-weight' || openSheet === 'selection-weight'}
        sourceId={source.id}
        sectionIds={openSheet === 'selection-weight' ? selection.selectedIds : undefined}
        onApplied={selection.stop}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}
