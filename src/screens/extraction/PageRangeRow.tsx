import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_PAGE_COUNT } from '../../domain/limits';
import { Input } from '../../ui/Input';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { FONT_FAMILIES } from '../../ui/theme/typography';
import type { ExtractionDraft } from './use-extraction-draft';

const MAX_PAGE_DIGIT_COUNT = String(MAX_PAGE_COUNT).length;
const INPUT_WIDTH = 60;

export function PageRangeRow({ draft }: { draft: ExtractionDraft }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { form, updateForm, pageCount, pageRangeError } = draft;

  function renderInput(label: string, field: 'pageStart' | 'pageEnd', defaultPage: number): ReactElement {
    return (
      <Input
        label={label}
        value={form[field]}
        onChangeText={(text) => updateForm({ [field]: text })}
        placeholder={String(defaultPage)}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={MAX_PAGE_DIGIT_COUNT}
        selectTextOnFocus
        style={[styles.input, { width: INPUT_WIDTH * fontScale }, pageRangeError !== null && styles.invalid]}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text style={styles.title}>Pages</Text>
        <View style={styles.inputs}>
          {renderInput('First page', 'pageStart', 1)}
          <Text preset="caption" color="textSecondary">
            to
          </Text>
          {renderInput('Last page', 'pageEnd', pageCount)}
        </View>
      </View>
      {pageRangeError !== null && (
        <Text role="alert" preset="caption" color="danger">
          {pageRangeError}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  inputs: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1 },
  input: {
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
    fontFamily: FONT_FAMILIES.sansSemibold,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  invalid: { backgroundColor: colors.dangerMuted, color: colors.danger },
}));
