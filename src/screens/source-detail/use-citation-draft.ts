import { type } from 'arktype';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Source } from '../../db/schema/sources';
import { findLabelClash, getGeneratedLabel } from '../../domain/citation/citation-label';
import { citationSchema, type CitationForm } from '../../domain/citation/citation-schema';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { useToast } from '../../ui/overlay/ToastProvider';
import { updateCitation } from '../../use-cases/citation/update-citation';
import type { SourceOverview } from '../../use-cases/weights/get-source-overview';
import { useAppMutation } from '../shared/use-app-mutation';

/** `customLabel` is null while the label follows the other fields, and empty while it is being retyped. */
type CitationValues = Omit<CitationForm, 'customLabel'> & { customLabel: string | null };
type CitationErrors = Partial<Record<keyof CitationForm, string>>;

export interface CitationDraft {
  values: CitationValues;
  /** The label that the fields give. */
  generatedLabel: string;
  errors: CitationErrors;
  hasChanges: boolean;
  updateValues: (changes: Partial<CitationValues>) => void;
  saveChanges: () => void;
  discardChanges: () => void;
}

function getStoredValues(source: Source): CitationValues {
  return {
    title: source.title,
    authors: source.authors ?? '',
    year: source.year === null ? '' : String(source.year),
    publisher: source.publisher ?? '',
    customLabel: source.isLabelEdited ? source.citationLabel : null,
  };
}

function validateForm(form: CitationForm, otherLabels: readonly string[]): CitationErrors {
  const citation = citationSchema(form);
  if (citation instanceof type.errors) {
    return Object.fromEntries(citation.map((error) => [error.path[0], error.message]));
  }
  const clash = findLabelClash(citation.customLabel, otherLabels);
  return clash ? { customLabel: getErrorMessage(clash) } : {};
}

/** Holds typed text apart from the stored source, so that reloading the source never replaces it. */
export function useCitationDraft({ source, otherLabels }: SourceOverview): CitationDraft {
  const showToast = useToast();
  const [typedValues, setTypedValues] = useState<CitationValues | null>(null);
  const storedValues = getStoredValues(source);
  const values = typedValues ?? storedValues;
  const form = { ...values, customLabel: values.customLabel ?? '' };
  const fields = citationSchema({ ...form, customLabel: '' });

  const saving = useAppMutation((context) => updateCitation(context, source.id, form), {
    onSuccess: (savedSource) => {
      setTypedValues(getStoredValues(savedSource));
      Keyboard.dismiss();
      showToast({ message: 'Citation saved' });
    },
  });

  return {
    values,
    generatedLabel: getGeneratedLabel(source, fields instanceof type.errors ? source : fields, otherLabels),
    errors: validateForm(form, otherLabels),
    hasChanges: JSON.stringify(values) !== JSON.stringify(storedValues),
    updateValues: (changes) => setTypedValues((current) => ({ ...(current ?? storedValues), ...changes })),
    saveChanges: saving.run,
    discardChanges: () => setTypedValues(null),
  };
}
