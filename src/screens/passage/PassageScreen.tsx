import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SearchMode } from '../../domain/search/search-mode';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/screen/Screen';
import { useScreenMargin } from '../../ui/screen/use-screen-margin';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/theme/metrics';
import { getPassage } from '../../use-cases/passage/get-passage';
import { QueryFallback } from '../shared/QueryFallback';
import { useAppQuery } from '../shared/use-app-query';
import { useCopyText } from '../shared/use-copy-text';
import { OriginalPages } from './OriginalPages';
import { PassageText } from './PassageText';
import { PassageWeightRow } from './PassageWeightRow';

const TITLE = 'Passage';
const VIEW_OPTIONS = [
  { value: 'text', label: 'Text' },
  { value: 'page', label: 'Original page' },
] as const;

interface PassageScreenProps {
  chunkId: string;
  /** The search that led here; empty if there was none. */
  query: string;
  mode: SearchMode;
}

export function PassageScreen({ chunkId, query, mode }: PassageScreenProps): ReactElement {
  const margin = useScreenMargin();
  const copyText = useCopyText();
  const [view, setView] = useState<'text' | 'page'>('text');
  const passageQuery = useAppQuery(['passage', chunkId], (context) => getPassage(context, chunkId));
  if (!passageQuery.isSuccess) return <QueryFallback query={passageQuery} title={TITLE} />;

  const passage = passageQuery.data;
  const { chunk, regions } = passage;
  const hasPages = regions.length > 0;
  const isPageShown = hasPages && view === 'page';
  const citedText = `${chunk.text}\n\n— ${chunk.source.citationLabel}, ${chunk.locator}`;
  return (
    <Screen
      title={TITLE}
      hasHorizontalGestures={isPageShown}
      footer={
        <>
          {!isPageShown && <PassageWeightRow passage={passage} />}
          <Button
            label="Copy with citation"
            icon={Copy}
            onPress={() => copyText(citedText, 'Copied with citation')}
          />
        </>
      }
    >
      {hasPages && (
        <View style={{ paddingHorizontal: margin, paddingBottom: SPACING.sm }}>
          <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        </View>
      )}
      {isPageShown ? (
        <OriginalPages key={chunk.id} sourceId={chunk.source.id} regions={regions} />
      ) : (
        <PassageText key={chunk.id} passage={passage} query={query} mode={mode} />
      )}
    </Screen>
  );
}
