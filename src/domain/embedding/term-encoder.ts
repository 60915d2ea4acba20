import { memoizeBounded } from './memoize-bounded';
import { CODE_BLOCK_COUNT, getCodeRows } from './term-hash';

const MAX_CACHED_TERM_COUNT = 50_000;

/** The model's inputs, with one entry for each distinct term, in order of first occurrence. */
interface EncodedTerms {
  termRows: Int32Array;
  termCounts: Float32Array;
  /** CODE_BLOCK_COUNT values for each term. */
  codeRows: Int32Array;
}

/** Returns the index of `term`, or `sortedTerms.length`, which is the model's row for unknown terms. */
function findTermRow(sortedTerms: readonly string[], term: string): number {
  let low = 0;
  let high = sortedTerms.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedTerms[middle] < term) low = middle + 1;
    else high = middle;
  }
  return sortedTerms[low] === term ? low : sortedTerms.length;
}

export function countTerms(terms: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1);
  return counts;
}

/** `vocabulary` has one term a line, sorted by UTF-16 code unit, so loading it builds no index. */
export function createTermEncoder(vocabulary: string): (terms: readonly string[]) => EncodedTerms {
  const sortedTerms = vocabulary.split('\n');
  const getRows = memoizeBounded(
    (term) => ({ termRow: findTermRow(sortedTerms, term), codeRows: getCodeRows(term) }),
    MAX_CACHED_TERM_COUNT,
  );
  return (terms) => {
    const counts = countTerms(terms);
    const termRows = new Int32Array(counts.size);
    const termCounts = new Float32Array(counts.size);
    const codeRows = new Int32Array(counts.size * CODE_BLOCK_COUNT);
    let index = 0;
    counts.forEach((count, term) => {
      const rows = getRows(term);
      termRows[index] = rows.termRow;
      termCounts[index] = count;
      codeRows.set(rows.codeRows, index * CODE_BLOCK_COUNT);
      index++;
    });
    return { termRows, termCounts, codeRows };
  };
}
