import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Corpus } from '../../db/schema/corpora';
import { RowGroup } from '../../ui/Card';
import { CoverIllustration } from '../../ui/CoverIllustration';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount, formatRecentDate } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { PageTitle } from '../../ui/screen/PageTitle';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { SPACING } from '../../ui/theme/metrics';
import { useCompactLayout } from '../../ui/use-compact-layout';
import { getCorpusOverview } from '../../use-cases/corpora/get-corpus-overview';
import { ImportSheet } from '../import/ImportSheet';
import { useImportActions } from '../import/use-import-actions';
import { QueryFallback } from '../shared/QueryFallback';
import { useAppQuery } from '../shared/use-app-query';
import { ActionTiles } from './ActionTiles';
import { CorpusMenu } from './CorpusMenu';
import { EmbeddingProgressCard } from './EmbeddingProgressCard';
import { NextStepButton } from './NextStepButton';
import { SourceList } from './SourceList';
import { SourceSharesSection } from './SourceSharesSection';

interface CorpusDetailScreenProps {
  corpusId: string;
  importRequest?: string;
}

export function CorpusDetailScreen({ corpusId, importRequest }: CorpusDetailScreenProps): ReactElement {
  const query = useAppQuery(['corpus-overview', corpusId], (context) => getCorpusOverview(context, corpusId));
  const importActions = useImportActions(corpusId, importRequest);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isCompact = useCompactLayout();
  if (!query.isSuccess) return <QueryFallback query={query} />;
  const overview = query.data;
  const { corpus, sources } = overview;
  const unextractedSources = sources.filter((source) => source.status === 'extracted');

  const header = (
    <>
      <PageTitle title={corpus.title} subtitle={corpus.description} />
      <View style={styles.summary}>
        <EmbeddingProgressCard overview={overview} />
        <ActionTiles corpusId={corpusId} onImport={importActions.chooseFiles} />
        {unextractedSources.length > 0 && (
          <Notice
            icon={Scissors}
            title={`${formatCount(unextractedSources.length, 'source is', 'sources are')} not extracted yet`}
            message="Extract text to embed and export it."
          />
        )}
      </View>
    </>
  );
  return (
    <Screen
      title={corpus.title}
      hasLargeTitle
      headerRight={<IconButton label="Corpus menu" icon={Ellipsis} onPress={() => setIsMenuVisible(true)} />}
      footer={
        <NextStepButton
          overview={overview}
          unextractedSources={unextractedSources}
          importActions={importActions}
        />
      }
    >
      {sources.length === 0 ? (
        <ScrollBody>
          {header}
          <EmptyState
            illustration={isCompact ? undefined : <CoverIllustration title="Your first source" />}
            title="Import a PDF or EPUB to begin"
            message="Choose one file or a whole archive. The app keeps its own copy on this phone."
          />
        </ScrollBody>
      ) : (
        <SourceList
          sources={sources}
          header={header}
          onRetry={importActions.retrySource}
          footer={
            <>
              <SourceSharesSection corpusId={corpusId} />
              <LastBackupRow corpus={corpus} />
            </>
          }
        />
      )}
      <CorpusMenu corpus={corpus} isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
      <ImportSheet actions={importActions} overview={overview} />
    </Screen>
  );
}

function LastBackupRow({ corpus: { id, lastBackupAt, updatedAt } }: { corpus: Corpus }): ReactElement {
  return (
    <RowGroup style={styles.backup}>
      <Row
        title={lastBackupAt === null ? 'Not backed up yet' : `Last backup ${formatRecentDate(lastBackupAt)}`}
        subtitle={
          lastBackupAt !== null && lastBackupAt >= updatedAt
            ? 'No edits since then'
            : 'Your latest work is only on this phone'
        }
        leading={<Icon icon={Archive} />}
        hasChevron
        onPress={() => router.navigate(`/corpus/${id}/backup`)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.md }, backup: { marginTop: SPACING.xl } });
