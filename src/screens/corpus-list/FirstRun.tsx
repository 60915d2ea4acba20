import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { CoverIllustration } from '../../ui/CoverIllustration';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme/metrics';
import { createCorpus } from '../../use-cases/corpora/create-corpus';
import { useAppMutation } from '../shared/use-app-mutation';

const SAMPLE_CORPUS = { title: 'Sample', description: 'A short guide to curating, to practise on' };

export function FirstRun({ onCreate }: { onCreate: () => void }): ReactElement {
  const sampleCreation = useAppMutation((context) => createCorpus(context, SAMPLE_CORPUS), {
    onSuccess: (corpus) => router.push(`/corpus/${corpus.id}?import=sample`),
  });
  return (
    <>
      <EmptyState
        illustration={<CoverIllustration title={'Your\nfirst\ncorpus'} />}
        title="No corpora yet"
        message="Turn your own PDFs and EPUBs into a searchable, citable knowledge base."
      >
        <Button label="Create" icon={Plus} onPress={onCreate} />
        <TextButton label="Try a sample" onPress={sampleCreation.run} />
      </EmptyState>
      <View style={styles.privacyNote}>
        <Icon icon={Lock} color="textSecondary" size={14} />
        <Text preset="caption" color="textSecondary" style={styles.privacyText}>
          Everything stays on this phone
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  privacyText: { flexShrink: 1 },
});
