import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../ui/Card';
import { formatDate } from '../../ui/format';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { SPACING } from '../../ui/theme/metrics';
import { sharePublicKey } from '../../use-cases/keys/share-public-key';
import { useAppMutation } from '../shared/use-app-mutation';
import { formatFingerprint } from './format-hash';
import { KeyProblemNotice } from './KeyProblemNotice';
import { KeyRow } from './KeyRow';
import { useGenerateKey, useSigningKeyState } from './use-signing-key';

export function SigningKeySection(): ReactElement {
  const query = useSigningKeyState();
  const generateKey = useGenerateKey();
  const sharing = useAppMutation(sharePublicKey);
  const currentKey = query.isSuccess ? query.data.currentKey : null;
  const earlierKeys = query.data?.earlierKeys ?? [];

  return (
    <View>
      <SectionHeader title="Signing key" />
      <View style={styles.current}>
        <KeyProblemNotice query={query} />
        <RowGroup>
          {currentKey && (
            <KeyRow
              isLarge
              fingerprint={currentKey.fingerprint}
              caption={`Created ${formatDate(currentKey.createdAt)}`}
            />
          )}
          {currentKey && (
            <Row variant="action" title="Share public key" onPress={() => sharing.run(currentKey)} />
          )}
          <Row variant="action" title="Generate new key" onPress={generateKey} />
        </RowGroup>
      </View>
      {earlierKeys.length > 0 && (
        <>
          <SectionHeader title="Earlier keys" />
          <RowGroup>
            {earlierKeys.map(({ fingerprint, origin, createdAt }) => (
              <KeyRow
                key={fingerprint}
                tone="neutral"
                fingerprint={fingerprint}
                caption={`${origin === 'device' ? 'This phone' : 'Another phone'} · ${formatDate(createdAt)}`}
                copyLabel={`Copy fingerprint ${formatFingerprint(fingerprint, 1)}`}
              />
            ))}
          </RowGroup>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ current: { gap: SPACING.md } });
