import { type } from 'arktype';
import { runTransaction } from '../../db/database';
import { markCorpusEdited } from '../../db/queries/change-tracking';
import { getSource } from '../../db/queries/records';
import { listOtherLabels, updateSourceRow } from '../../db/queries/source-rows';
import type { Source } from '../../db/schema/sources';
import { findLabelClash, getGeneratedLabel } from '../../domain/citation/citation-label';
import { citationSchema, type CitationForm } from '../../domain/citation/citation-schema';
import { AppError } from '../../domain/errors/app-error';
import type { AppContext } from '../app-context';

/** Saves the citation form and returns the updated source. The labels of other sources never change. */
export function updateCitation({ database }: AppContext, sourceId: string, form: CitationForm): Source {
  const citation = citationSchema(form);
  if (citation instanceof type.errors) throw new AppError('invalid-input', citation.summary);
  const { customLabel, ...fields } = citation;

  runTransaction(database, () => {
    const source = getSource(database, sourceId);
    const otherLabels = listOtherLabels(database, source.corpusId, sourceId);
    const clash = findLabelClash(customLabel, otherLabels);
    if (clash) throw clash;
    updateSourceRow(database, sourceId, {
      ...fields,
      citationLabel: customLabel ?? getGeneratedLabel(source, fields, otherLabels),
      isLabelEdited: customLabel !== null,
    });
    markCorpusEdited(database, source.corpusId);
  });
  return getSource(database, sourceId);
}
