import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { RowGroup } from '../../ui/Card';
import { Input, type InputProps } from '../../ui/Input';
import { Text } from '../../ui/Text';
import { isRightToLeft } from '../../ui/text-direction';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import type { CitationDraft } from './use-citation-draft';

const LABEL_COLUMN_WIDTH = 72;
const MIN_INPUT_WIDTH = 140;

export function CitationFields({ citation }: { citation: CitationDraft }): ReactElement {
  const { values, errors, generatedLabel, updateValues } = citation;

  function getFieldProps(field: 'title' | 'authors' | 'year' | 'publisher'): Omit<FieldRowProps, 'label'> {
    return {
      value: values[field],
      error: errors[field],
      onChangeText: (text) => updateValues({ [field]: text }),
    };
  }

  return (
    <RowGroup>
      <FieldRow label="Title" placeholder="Required" {...getFieldProps('title')} />
      <FieldRow
        label="Authors"
        placeholder="Separate with semicolons"
        autoCapitalize="words"
        {...getFieldProps('authors')}
      />
      <FieldRow
        label="Year"
        placeholder="Optional"
        inputMode="numeric"
        multiline={false}
        {...getFieldProps('year')}
      />
      <FieldRow
        label="Publisher"
        placeholder="Optional"
        autoCapitalize="words"
        {...getFieldProps('publisher')}
      />
      <FieldRow
        label="Label"
        value={values.customLabel ?? generatedLabel}
        placeholder={generatedLabel}
        error={errors.customLabel}
        onChangeText={(customLabel) => updateValues({ customLabel })}
        trailing={
          values.customLabel !== null && (
            <Touchable
              label="Reset the edited label"
              onPress={() => updateValues({ customLabel: null })}
              style={styles.reset}
            >
              <Badge label="Edited" icon={RotateCcw} />
            </Touchable>
          )
        }
      />
    </RowGroup>
  );
}

interface FieldRowProps extends InputProps {
  value: string;
  error: string | undefined;
  trailing?: ReactNode;
}

function FieldRow({ error, trailing, ...inputProps }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <Text
        aria-hidden
        preset="secondary"
        color={error === undefined ? 'textSecondary' : 'danger'}
        style={[styles.label, { width: LABEL_COLUMN_WIDTH * fontScale }]}
      >
        {inputProps.label}
      </Text>
      <View style={[styles.content, { flexBasis: MIN_INPUT_WIDTH * fontScale }]}>
        <View style={styles.inputLine}>
          <Input
            multiline
            scrollEnabled={false}
            autoCorrect={false}
            enterKeyHint="done"
            submitBehavior="blurAndSubmit"
            {...inputProps}
            style={[styles.input, isRightToLeft(inputProps.value) && styles.rightToLeft]}
          />
          {trailing}
        </View>
        {error !== undefined && (
          <Text role="alert" preset="caption" color="danger" style={styles.error}>
            {error}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // At a large font scale the input wraps below its label.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, paddingHorizontal: SPACING.lg },
  label: { paddingTop: SPACING.md },
  content: { flexGrow: 1, flexShrink: 1 },
  inputLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  input: { flex: 1, paddingTop: SPACING.md, paddingBottom: SPACING.md, textAlignVertical: 'top' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  reset: { justifyContent: 'center' },
  error: { marginTop: -SPACING.xs, paddingBottom: SPACING.md },
});
