import { type } from 'arktype';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { Corpus } from '../../db/schema/corpora';
import { corpusDetailsSchema } from '../../domain/corpus/corpus-details';
import { Button } from '../../ui/Button';
import { SheetBody } from '../../ui/overlay/Sheet';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme/metrics';
import { createCorpus } from '../../use-cases/corpora/create-corpus';
import { updateCorpusDetails } from '../../use-cases/corpora/update-corpus-details';
import { useAppMutation } from '../shared/use-app-mutation';

type FormValues = typeof corpusDetailsSchema.inferIn;

interface CorpusFormProps {
  corpus?: Corpus;
  onEdit: (hasChanges: boolean) => void;
  onCancel: () => void;
  onSaved: (corpus: Corpus) => void;
}

export function CorpusForm({ corpus, onEdit, onCancel, onSaved }: CorpusFormProps): ReactElement {
  const savedValues: FormValues = { title: corpus?.title ?? '', description: corpus?.description ?? '' };
  const [values, setValues] = useState(savedValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const descriptionRef = useRef<TextInput>(null);
  const save = useAppMutation(
    (context, input: FormValues) =>
      corpus ? updateCorpusDetails(context, { corpusId: corpus.id, ...input }) : createCorpus(context, input),
    { onSuccess: onSaved },
  );
  const validation = corpusDetailsSchema(values);
  const errors = validation instanceof type.errors ? validation.byPath : undefined;

  function changeValues(changes: Partial<FormValues>): void {
    const nextValues = { ...values, ...changes };
    setValues(nextValues);
    onEdit(nextValues.title !== savedValues.title || nextValues.description !== savedValues.description);
  }

  function submitForm(): void {
    setIsSubmitted(true);
    // The sheet stays on screen for a moment after saving, when a second tap would create another corpus.
    if (errors === undefined && save.result === undefined) save.run(values);
  }

  return (
    <SheetBody
      footer={
        <View style={styles.buttons}>
          <Button label="Cancel" variant="muted" onPress={onCancel} style={styles.button} />
          <Button label={corpus ? 'Save' : 'Create'} onPress={submitForm} style={styles.button} />
        </View>
      }
    >
      <TextField
        label="Title"
        value={values.title}
        error={isSubmitted || values.title.trim() !== '' ? errors?.title?.message : undefined}
        placeholder="Name your corpus"
        autoFocus
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(title) => changeValues({ title })}
        onSubmitEditing={() => descriptionRef.current?.focus()}
      />
      <TextField
        ref={descriptionRef}
        label="Description"
        hint="Optional"
        value={values.description}
        error={errors?.description?.message}
        placeholder="What it is for"
        enterKeyHint="done"
        onChangeText={(description) => changeValues({ description })}
        onSubmitEditing={submitForm}
      />
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
