import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PageTitle } from '../../ui/screen/PageTitle';
import { Screen } from '../../ui/screen/Screen';
import { ScrollBody } from '../../ui/screen/ScrollBody';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { getDefaultChunkRange, setDefaultChunkRange } from '../../use-cases/settings/default-chunk-range';
import { ChunkRangeSteppers } from '../chunk-range/ChunkRangeSteppers';
import { QueryFallback } from '../shared/QueryFallback';
import { useAppMutation } from '../shared/use-app-mutation';
import { useAppQuery } from '../shared/use-app-query';
import { SigningKeySection } from '../signing-key/SigningKeySection';
import { AboutSection } from './AboutSection';

export function SettingsScreen(): ReactElement {
  const rangeQuery = useAppQuery(['default-chunk-range'], getDefaultChunkRange);
  const rangeUpdate = useAppMutation(setDefaultChunkRange);
  if (!rangeQuery.isSuccess) return <QueryFallback query={rangeQuery} />;
  return (
    <Screen title="Settings" hasLargeTitle>
      <ScrollBody>
        <PageTitle title="Settings" style={styles.title} />
        <SigningKeySection />
        <SectionHeader title="Chunk target range" />
        <ChunkRangeSteppers range={rangeQuery.data} onChange={rangeUpdate.run} />
        <Text preset="caption" color="textSecondary" style={styles.note}>
          New corpora start with this range.
        </Text>
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: 0 },
  note: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
