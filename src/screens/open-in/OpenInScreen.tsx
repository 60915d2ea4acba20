import { router, useNavigation } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { Corpus } from '../../db/schema/corpora';
import type { ExternalFile } from '../../platform/external-files';
import { Button } from '../../ui/Button';
import { GroupedItem, RowGroup } from '../../ui/Card';
import { Cover } from '../../ui/Cover';
import { EmptyState } from '../../ui/EmptyState';
import { formatByteCount, formatCount } from '../../ui/format';
import { Hero } from '../../ui/Hero';
import { IconTile } from '../../ui/IconTile';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { List } from '../../ui/screen/List';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { SectionHeader } from '../../ui/SectionHeader';
import { listCorpusSummaries, type CorpusSummary } from '../../use-cases/corpora/list-corpus-summaries';
import { releaseFile } from '../../use-cases/import/release-file';
import { CorpusFormSheet } from '../corpus-form/CorpusFormSheet';
import { QueryFallback } from '../shared/QueryFallback';
import { SourceCover } from '../shared/SourceCover';
import { useAppQuery } from '../shared/use-app-query';
import { useIncomingFiles } from './IncomingFilesProvider';

const TITLE = 'Import';
const COVER_WIDTH = 38;

/** Asks which corpus receives the files that another app sent. */
export function OpenInScreen(): ReactElement {
  const navigation = useNavigation();
  const { files, takeFiles } = useIncomingFiles();
  const query = useAppQuery(['corpora'], listCorpusSummaries);
  const [isCreating, setIsCreating] = useState(false);
  const isCorpusChosenRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!isCorpusChosenRef.current) for (const file of takeFiles()) void releaseFile(file);
      }),
    [navigation, takeFiles],
  );

  function chooseCorpus(corpus: Corpus): void {
    if (isCorpusChosenRef.current) return;
    isCorpusChosenRef.current = true;
    router.replace(`/corpus/${corpus.id}?import=incoming`);
  }

  if (!query.isSuccess) return <QueryFallback query={query} title={TITLE} />;
  if (files.length === 0) return <NoIncomingFiles />;
  const corpora = query.data;
  return (
    <Screen
      title={TITLE}
      footer={<Button label="New corpus" icon={Plus} onPress={() => setIsCreating(true)} />}
    >
      <List
        data={corpora}
        keyExtractor={(corpus) => corpus.id}
        ListHeaderComponent={
          <>
            <Hero
              icon={FileInput}
              title="Add to a corpus"
              subtitle="The app keeps its own copy on this phone."
            />
            <FileSummary files={files} />
            <SectionHeader title="Choose a corpus" />
          </>
        }
        ListEmptyComponent={
          <Notice title="No corpora yet" message="Create one, and the import will start." />
        }
        renderItem={({ item, index }) => (
          <GroupedItem isFirst={index === 0} isLast={index === corpora.length - 1}>
            <CorpusRow corpus={item} onPress={() => chooseCorpus(item)} />
          </GroupedItem>
        )}
      />
      <CorpusFormSheet isVisible={isCreating} onClose={() => setIsCreating(false)} onSaved={chooseCorpus} />
    </Screen>
  );
}

function FileSummary({ files }: { files: readonly ExternalFile[] }): ReactElement {
  const [{ name }, ...otherFiles] = files;
  return (
    <RowGroup>
      <Row
        variant="strong"
        leading={<IconTile icon={FileText} />}
        title={otherFiles.length === 0 ? name : `${name} and ${formatCount(otherFiles.length, 'other file')}`}
        subtitle={formatByteCount(files.reduce((byteCount, file) => byteCount + file.byteCount, 0))}
      />
    </RowGroup>
  );
}

function CorpusRow({ corpus, onPress }: { corpus: CorpusSummary; onPress: () => void }): ReactElement {
  const cover = corpus.covers.at(0);
  return (
    <Row
      variant="material"
      title={corpus.title}
      subtitle={formatCount(corpus.sourceCount, 'source')}
      leading={
        cover ? (
          <SourceCover source={cover} width={COVER_WIDTH} />
        ) : (
          <Cover title={corpus.title} hash={corpus.id} width={COVER_WIDTH} />
        )
      }
      hasChevron
      onPress={onPress}
    />
  );
}

function NoIncomingFiles(): ReactElement {
  return (
    <Screen title={TITLE}>
      <ScrollBody>
        <EmptyState
          icon={FileInput}
          title="No file to import"
          message="In Files or Mail, open a PDF or EPUB with this app to add it to a corpus."
        >
          <Button label="Go to Corpora" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
