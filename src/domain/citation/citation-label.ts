import { AppError } from '../errors/app-error';

interface LabelFields {
  title: string;
  authors: string | null;
  year: number | null;
}

const MIN_AUTHOR_COUNT_FOR_ET_AL = 3;
const SUFFIX_LETTERS = 'abcdefghijklmnopqrstuvwxyz';

function abbreviateAuthors(authors: string): string {
  const names = authors.split(';').filter((name) => name.trim() !== '');
  return names.length >= MIN_AUTHOR_COUNT_FOR_ET_AL ? `${names[0].trim()} et al.` : authors;
}

function formatLabel({ title, authors, year }: LabelFields, suffix: string): string {
  const label = authors
    ? `${abbreviateAuthors(authors)} (${year === null ? 'n.d.' : `${year}${suffix}`}), ${title}`
    : `${title}${year === null ? '' : ` (${year}${suffix})`}`;
  return year === null && suffix !== '' ? `${label} ${suffix}` : label;
}

/** Returns "" for 0, then "a" to "z", "aa", "ab" and so on. */
function getSuffix(clashCount: number): string {
  if (clashCount === 0) return '';
  const letterCount = SUFFIX_LETTERS.length;
  return (
    getSuffix(Math.floor((clashCount - 1) / letterCount)) + SUFFIX_LETTERS[(clashCount - 1) % letterCount]
  );
}

// Uppercasing first folds "ß" with "ss" and "ς" with "σ".
function foldCase(label: string): string {
  return label.normalize('NFC').toUpperCase().toLowerCase();
}

/** Returns the error for a typed `label` that another source has, or null. */
export function findLabelClash(label: string | null, otherLabels: readonly string[]): AppError | null {
  if (label === null || !otherLabels.map(foldCase).includes(foldCase(label))) return null;
  return new AppError('citation-label-taken', `label "${label}" belongs to another source`);
}

/** Returns "Author (Year), Title", with the first letter suffix that avoids every one of `existingLabels`. */
export function createUniqueLabel(fields: LabelFields, existingLabels: readonly string[]): string {
  const usedLabels = new Set(existingLabels.map(foldCase));
  for (let clashCount = 0; ; clashCount++) {
    const label = formatLabel(fields, getSuffix(clashCount));
    if (!usedLabels.has(foldCase(label))) return label;
  }
}

/**
 * Returns the generated label of a source whose fields change to `fields`. While they give the same text, the
 * source keeps its suffix, even if the source that it clashed with is gone.
 */
export function getGeneratedLabel(
  source: LabelFields & { citationLabel: string; isLabelEdited: boolean },
  fields: LabelFields,
  otherLabels: readonly string[],
): string {
  const isUnchanged = !source.isLabelEdited && formatLabel(source, '') === formatLabel(fields, '');
  return isUnchanged ? source.citationLabel : createUniqueLabel(fields, otherLabels);
}
