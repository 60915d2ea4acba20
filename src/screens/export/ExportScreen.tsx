import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { CorpusExport } from '../../db/schema/exports';
import { countChangelogCharacters, MAX_CHANGELOG_LENGTH } from '../../domain/bundle/changelog';
import { RowGroup } from '../../ui/Card';
import { formatByteCount, formatCount, formatDate } from '../../ui/format';
import { Hero } from '../../ui/Hero';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme/metrics';
import { exportCorpus, type ExportProgress } from '../../use-cases/export/export-corpus';
import { getExportSummary, type ExportSummary } from '../../use-cases/export/get-export-summary';
import { shareExport } from '../../use-cases/export/share-export';
import { SavedChecksSummary } from '../saved-checks/SavedChecksSummary';
import { useAppContext } from '../shared/AppContextProvider';
import { QueryFallback } from '../shared/QueryFallback';
import { useAppMutation } from '../shared/use-app-mutation';
import { useAppQuery } from '../shared/use-app-query';
import { useJob } from '../shared/use-job';
import { useUnsavedChangesGuard } from '../shared/use-unsaved-changes-guard';
import { KeyProblemNotice } from '../signing-key/KeyProblemNotice';
import { KeyRow } from '../signing-key/KeyRow';
import { useGenerateKey, useSigningKeyState } from '../signing-key/use-signing-key';
import { BlockerNotice } from './BlockerNotice';
import { ExportFinished } from './ExportFinished';
import { ExportFooter } from './ExportFooter';
import { SummaryCard } from './SummaryCard';

export function ExportScreen({ corpusId }: { corpusId: string }): ReactElement {
  const { haptics } = useAppContext();
  const [finishedExport, setFinishedExport] = useState<CorpusExport>();
  const query = useAppQuery(['export-summary', corpusId], (context) => getExportSummary(context, corpusId));
  const sharing = useAppMutation(shareExport);

  function finishExport(corpusExport: CorpusExport): void {
    setFinishedExport(corpusExport);
    haptics.playHaptic('success');
    sharing.run(corpusExport.id);
  }

  if (finishedExport) {
    return <ExportFinished corpusExport={finishedExport} onShare={() => sharing.run(finishedExport.id)} />;
  }
  if (!query.isSuccess) return <QueryFallback query={query} title="Export" />;
  return <ExportForm corpusId={corpusId} summary={query.data} onExported={finishExport} />;
}

interface ExportFormProps {
  corpusId: string;
  summary: ExportSummary;
  onExported: (corpusExport: CorpusExport) => void;
}

function ExportForm({ corpusId, summary, onExported }: ExportFormProps): ReactElement {
  const [changelog, setChangelog] = useState('');
  const keyQuery = useSigningKeyState();
  const generateKey = useGenerateKey();
  const job = useJob<void, CorpusExport, ExportProgress>(
    (context, _input, options) => exportCorpus(context, { corpusId, changelog }, options),
    { onSuccess: onExported },
  );
  const characterCount = countChangelogCharacters(changelog);
  const excessCount = characterCount - MAX_CHANGELOG_LENGTH;
  const currentKey = keyQuery.isSuccess ? keyQuery.data.currentKey : null;
  const { corpusTitle, nextVersion, chunkCount, estimatedByteCount, blocker } = summary;
  useUnsavedChangesGuard(characterCount > 0);

  function startExport(): void {
    Keyboard.dismiss();
    job.run();
  }

  // The key loads just after the first frame, in which the button would flash as disabled.
  const isKeyMissing = currentKey === null && !keyQuery.isPending;
  const isDisabled = blocker !== null || isKeyMissing || excessCount > 0;
  return (
    <Screen
      title="Export"
      footer={<ExportFooter job={job} summary={summary} isDisabled={isDisabled} onExport={startExport} />}
    >
      <ScrollBody>
        <Hero
          icon={PackageCheck}
          title={`Version ${nextVersion}`}
          subtitle={
            chunkCount > 0 ? `${corpusTitle} · about ${formatByteCount(estimatedByteCount)}` : corpusTitle
          }
        />
        <View style={styles.cards}>
          {blocker && <BlockerNotice corpusId={corpusId} blocker={blocker} />}
          <KeyProblemNotice query={keyQuery} onGenerateKey={generateKey} />
          <SummaryCard corpusId={corpusId} summary={summary} />
          {!blocker && <SavedChecksSummary corpusId={corpusId} />}
        </View>
        <TextField
          multiline
          label="Changelog"
          placeholder="Optional. Tell readers what is new."
          hint={`${characterCount} / ${MAX_CHANGELOG_LENGTH}`}
          error={excessCount > 0 ? `Remove ${formatCount(excessCount, 'character')}.` : undefined}
          value={changelog}
          onChangeText={setChangelog}
          editable={!job.isRunning}
        />
        {currentKey && (
          <>
            <SectionHeader title="Signed with" />
            <RowGroup>
              <KeyRow
                fingerprint={currentKey.fingerprint}
                caption={`This phone’s key · since ${formatDate(currentKey.createdAt)}`}
              />
            </RowGroup>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md, marginBottom: SPACING.xl } });
