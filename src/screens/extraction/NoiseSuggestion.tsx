import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { formatCount } from '../../ui/format';
import { Notice } from '../../ui/Notice';
import { formatExamples } from './format-lists';
import type { ExtractionDraft } from './use-extraction-draft';

/** Offers to uncheck the checked sections that look like boilerplate. */
export function NoiseSuggestion({ draft }: { draft: ExtractionDraft }): ReactElement | null {
  const { sections, uncheckedKeys } = draft;
  const indexes = sections.flatMap(({ key, noiseKind }, index) =>
    noiseKind !== null && !uncheckedKeys.has(key) ? index : [],
  );
  if (indexes.length === 0) return null;
  return (
    <Notice
      tone="accent"
      icon={Sparkles}
      title={`${formatCount(indexes.length, 'section looks', 'sections look')} like noise`}
      message={formatExamples(
        indexes.map((index) => sections[index].heading),
        3,
      )}
      action={{
        label: `Uncheck ${formatCount(indexes.length, 'section')}`,
        onPress: () => draft.setChecked(indexes, false),
      }}
    />
  );
}
