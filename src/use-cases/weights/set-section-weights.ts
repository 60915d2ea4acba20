import { runTransaction } from '../../db/database';
import { markCorpusEdited } from '../../db/queries/change-tracking';
import { getSection, getSource } from '../../db/queries/records';
import { listSourceSections, updateSectionWeights } from '../../db/queries/section-rows';
import { AppError } from '../../domain/errors/app-error';
import { distributeWeight, isValidWeight } from '../../domain/weights/weights';
import type { AppContext } from '../app-context';

interface SetSectionWeightsInput {
  sourceId: string;
  /** Omit to give the whole source `weight`. */
  sectionIds?: readonly string[];
  weight: number;
}

/** Applies `weight` once to each section, as `distributeWeight` describes. No chunk becomes stale. */
export function setSectionWeights(
  { database }: AppContext,
  { sourceId, sectionIds, weight }: SetSectionWeightsInput,
): void {
  if (!isValidWeight(weight)) {
    throw new AppError('invalid-input', `weight (${weight}) must be a multiple of 0.5 from 0 to 3`);
  }
  runTransaction(database, () => {
    const { corpusId } = getSource(database, sourceId);
    // A single section has no selected ancestor, so a stepper's change need not read the whole tree.
    const sections =
      sectionIds?.length === 1
        ? [getSection(database, sectionIds[0])].filter((section) => section.sourceId === sourceId)
        : listSourceSections(database, sourceId);
    const selectedIds = new Set(sectionIds ?? sections.map((section) => section.id));
    const weightsById = distributeWeight(sections, selectedIds, weight);
    if (weightsById.size < selectedIds.size) {
      throw new AppError(
        'not-found',
        `sectionIds contains a section that source "${sourceId}" does not have`,
      );
    }
    updateSectionWeights(database, weightsById);
    markCorpusEdited(database, corpusId);
  });
}
