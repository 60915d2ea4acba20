import type { ReactElement } from 'react';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { sumWordCounts } from '../../domain/text/word-count';
import { Button } from '../../ui/Button';
import { formatCount, formatNumber } from '../../ui/format';
import { JobFooter } from '../../ui/JobFooter';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import type { ParsedSource } from '../../use-cases/extraction/parse-source';
import type { ExtractionResult } from '../../use-cases/extraction/save-parsed-source';
import { getProgressFraction, type Progress } from '../../use-cases/jobs/job';
import type { Job } from '../shared/use-job';
import type { ExtractionDraft } from './use-extraction-draft';

interface ExtractionFooterProps {
  draft: ExtractionDraft;
  saveJob: Job<ParsedSource, ExtractionResult, Progress>;
}

const WORD_COUNT_SIGNIFICANT_DIGITS = 3;

function getSaveState(draft: ExtractionDraft): { message: string; canSave: boolean } {
  const { preview, sections, uncheckedKeys } = draft;
  if (draft.pageRangeError !== null) return { message: 'Correct the page range to continue', canSave: false };
  if (preview.isError) return { message: 'The sections could not be read', canSave: false };
  if (preview.isFetching) return { message: 'Reading the sections…', canSave: false };
  if (sumWordCounts(sections) === 0) return { message: 'These pages have no text', canSave: false };

  const checkedSections = sections.filter((section) => !uncheckedKeys.has(section.key));
  const wordCount = Number(sumWordCounts(checkedSections).toPrecision(WORD_COUNT_SIGNIFICANT_DIGITS));
  if (wordCount === 0) return { message: 'Select at least one section with text', canSave: false };
  const sectionText = `${formatNumber(checkedSections.length)} of ${formatCount(sections.length, 'section')}`;
  return { message: `${sectionText} · about ${formatCount(wordCount, 'word')}`, canSave: true };
}

export function ExtractionFooter({ draft, saveJob }: ExtractionFooterProps): ReactElement {
  if (saveJob.isRunning) {
    return (
      <JobFooter
        label="Making chunks"
        fraction={getProgressFraction(saveJob.progress)}
        onCancel={saveJob.cancel}
      />
    );
  }

  const { message, canSave } = getSaveState(draft);
  const parsedSource = draft.preview.data?.parsedSource;
  return (
    <>
      {saveJob.error && (
        <Notice tone="danger" title={getErrorMessage(saveJob.error)} message="Nothing was changed." />
      )}
      <Text aria-live="polite" preset="caption" isTabular isCentered color="textSecondary">
        {message}
      </Text>
      <Button label="Save" isDisabled={!canSave} onPress={() => parsedSource && saveJob.run(parsedSource)} />
    </>
  );
}
