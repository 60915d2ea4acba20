import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ParsedPdf } from '../../domain/pdf/parse-pdf';
import { RowGroup } from '../../ui/Card';
import { formatCount, formatNumber } from '../../ui/format';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme/metrics';
import { formatExamples, formatPageList } from './format-lists';
import { PageRangeRow } from './PageRangeRow';
import { RecurringLinesSheet } from './RecurringLinesSheet';
import type { ExtractionDraft } from './use-extraction-draft';

interface PdfSettingsProps {
  draft: ExtractionDraft;
  /** Undefined until the first preview has been parsed. */
  document: ParsedPdf | undefined;
}

function describeRecurringLines({ recurringLines }: ParsedPdf): string {
  return (
    formatExamples(
      recurringLines.map((line) => line.text),
      1,
    ) || 'None found'
  );
}

function describePageNumbers({ pageNumberCount }: ParsedPdf): string {
  return pageNumberCount > 0 ? `${formatNumber(pageNumberCount)} found` : 'None found';
}

export function PdfSettings({ draft, document }: PdfSettingsProps): ReactElement {
  const { form, updateForm } = draft;
  const [isLineListVisible, setIsLineListVisible] = useState(false);
  const recurringLines = document?.recurringLines ?? [];
  const pagesWithoutText = document?.pagesWithoutText ?? [];

  return (
    <>
      <RowGroup>
        <View>
          <SwitchRow
            title="Remove headers and footers"
            subtitle={document ? describeRecurringLines(document) : 'Looking…'}
            isOn={form.stripHeaders}
            onChange={(stripHeaders) => updateForm({ stripHeaders })}
          />
          {recurringLines.length > 0 && (
            <TextButton
              label="See the repeated lines"
              preset="caption"
              onPress={() => setIsLineListVisible(true)}
              style={styles.linesButton}
            />
          )}
        </View>
        <SwitchRow
          title="Remove page numbers"
          subtitle={document ? describePageNumbers(document) : 'Looking…'}
          isOn={form.stripPageNumbers}
          onChange={(stripPageNumbers) => updateForm({ stripPageNumbers })}
        />
        {document?.hasOutline === false && (document.hasDetectedHeadings || form.useDetectedHeadings) && (
          <SwitchRow
            title="Use detected headings"
            subtitle="This PDF has no outline. Without headings, each section is 10 pages."
            isOn={form.useDetectedHeadings}
            onChange={(useDetectedHeadings) => updateForm({ useDetectedHeadings })}
          />
        )}
        <PageRangeRow draft={draft} />
      </RowGroup>
      {document?.hasOutline === false && !document.hasDetectedHeadings && (
        <Notice title="This PDF has no outline" message="Each section is a range of 10 pages." />
      )}
      {pagesWithoutText.length > 0 && (
        <Notice
          icon={ImageOff}
          title={`${formatCount(pagesWithoutText.length, 'page has', 'pages have')} no text`}
          message={`${pagesWithoutText.length === 1 ? 'Page' : 'Pages'} ${formatPageList(pagesWithoutText)} may be blank or scanned.`}
        />
      )}
      <RecurringLinesSheet
        isVisible={isLineListVisible}
        lines={recurringLines}
        areLinesRemoved={form.stripHeaders}
        onClose={() => setIsLineListVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The target overlaps the bottom padding of the switch's row.
  linesButton: { alignSelf: 'flex-start', marginTop: -SPACING.lg, paddingHorizontal: SPACING.lg },
});
