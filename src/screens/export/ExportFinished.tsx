import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import type { CorpusExport } from '../../db/schema/exports';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { formatByteCount, formatNumber } from '../../ui/format';
import { Hero } from '../../ui/Hero';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { SectionHeader } from '../../ui/SectionHeader';
import { KeyRow } from '../signing-key/KeyRow';
import { HashRow } from './HashRow';

interface ExportFinishedProps {
  corpusExport: CorpusExport;
  onShare: () => void;
}

export function ExportFinished({ corpusExport, onShare }: ExportFinishedProps): ReactElement {
  const { corpusId, version, filePath, chunkCount, byteCount, sha256, keyFingerprint } = corpusExport;
  return (
    <Screen
      title="Export"
      footer={
        <>
          <Button
            label="View History"
            variant="muted"
            onPress={() => router.dismissTo(`/corpus/${corpusId}/history`)}
          />
          <Button label="Share again" icon={Share} onPress={onShare} />
        </>
      }
    >
      <ScrollBody>
        <Hero
          icon={BadgeCheck}
          title={`Version ${version} exported`}
          subtitle={filePath.slice(filePath.lastIndexOf('/') + 1)}
        />
        <RowGroup>
          <Row title="Chunks" trailing={formatNumber(chunkCount)} />
          <Row title="Size" trailing={formatByteCount(byteCount)} />
          <HashRow title="File hash" sha256={sha256} />
        </RowGroup>
        <SectionHeader title="Signed with" />
        <RowGroup>
          <KeyRow fingerprint={keyFingerprint} caption="Readers can check this fingerprint" />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
