import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { getPageRangeError, type ExtractionSettings } from '../../domain/sections/extraction-settings';
import type { ExtractionStart } from '../../use-cases/extraction/get-extraction-start';
import {
  previewExtraction,
  type ExtractionPreview,
  type SectionPreview,
} from '../../use-cases/extraction/preview-extraction';
import { setMembership } from '../section-tree/set-membership';
import { useAppContext } from '../shared/AppContextProvider';

/** The settings as they are typed. */
interface SettingsForm extends Omit<ExtractionSettings, 'pageStart' | 'pageEnd'> {
  pageStart: string;
  pageEnd: string;
}

export interface ExtractionDraft {
  form: SettingsForm;
  updateForm: (changes: Partial<SettingsForm>) => void;
  pageCount: number;
  pageRangeError: string | null;
  /** Holds the previous settings' result, as placeholder data, until the current ones are parsed. */
  preview: UseQueryResult<ExtractionPreview>;
  sections: readonly SectionPreview[];
  uncheckedKeys: ReadonlySet<string>;
  setChecked: (indexes: readonly number[], isChecked: boolean) => void;
  hasChanges: boolean;
}

const NO_SECTIONS: readonly SectionPreview[] = [];

/** An empty field and the document's own first or last page both mean no limit. */
function parsePage(text: string, defaultPage: number): number | null {
  return text.trim() === '' || Number(text) === defaultPage ? null : Number(text);
}

function usePreview(
  sourceId: string,
  settings: ExtractionSettings,
  isEnabled: boolean,
): ExtractionDraft['preview'] {
  const context = useAppContext();
  return useQuery({
    queryKey: ['extraction-preview', sourceId, settings],
    queryFn: ({ signal }) => previewExtraction(context, { sourceId, settings }, { signal }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    // The result depends only on the stored file, and is too large to compare with the previous one.
    staleTime: 'static',
    structuralSharing: false,
  });
}

export function useExtractionDraft(start: ExtractionStart): ExtractionDraft {
  const pageCount = start.source.pageCount ?? 1;
  const initialForm: SettingsForm = {
    ...start.settings,
    pageStart: String(start.settings.pageStart ?? 1),
    pageEnd: String(start.settings.pageEnd ?? pageCount),
  };
  const [form, setForm] = useState(initialForm);
  const [uncheckedKeys, setUncheckedKeys] = useState(start.uncheckedKeys);

  const settings = {
    ...form,
    pageStart: parsePage(form.pageStart, 1),
    pageEnd: parsePage(form.pageEnd, pageCount),
  };
  const pageRangeError = getPageRangeError(settings, pageCount);
  const preview = usePreview(start.source.id, settings, pageRangeError === null);
  const sections = preview.data?.sections ?? NO_SECTIONS;

  return {
    form,
    updateForm: (changes) => setForm((current) => ({ ...current, ...changes })),
    pageCount,
    pageRangeError,
    preview,
    sections,
    uncheckedKeys,
    setChecked: (indexes, isChecked) => {
      const keys = indexes.map((index) => sections[index].key);
      setUncheckedKeys((current) => setMembership(current, keys, !isChecked));
    },
    hasChanges:
      JSON.stringify(form) !== JSON.stringify(initialForm) ||
      sections.some(({ key }) => uncheckedKeys.has(key) !== start.uncheckedKeys.has(key)),
  };
}
