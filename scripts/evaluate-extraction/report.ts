import type { LetterConservation } from './letter-conservation';
import type { LocatorCheck } from './locator-check';
import type { ParagraphScore } from './score-bundle';

export interface DocumentResult {
  name: string;
  chunkCount: number;
  uncleanChunkCount: number;
  /** Null without ground truth. */
  score: ParagraphScore | null;
  /** Null for an EPUB. */
  letters: LetterConservation | null;
  locators: LocatorCheck | null;
}

const COLUMN_TITLES = ['File', 'Chunks', 'paragraphRecall', 'wordRecall', 'Letters kept', 'Letters added'];

/** Prints a Markdown table with a row for each document, then the totals. */
export function printReport(results: readonly DocumentResult[]): void {
  printRow(COLUMN_TITLES);
  printRow(COLUMN_TITLES.map(() => '---'));
  for (const { name, chunkCount, score, letters } of results) {
    printRow([
      name,
      String(chunkCount),
      score?.paragraphRecall.toFixed(3),
      score?.wordRecall.toFixed(4),
      letters?.keptShare.toFixed(4),
      letters?.addedShare.toFixed(4),
    ]);
  }

  const scores = results.flatMap(({ score }) => score ?? []);
  const getMean = (key: keyof ParagraphScore): string =>
    (sum(scores.map((score) => score[key])) / scores.length).toFixed(4);
  if (scores.length > 0)
    console.log(
      `\nMean of ${scores.length}: paragraphRecall ${getMean('paragraphRecall')}, wordRecall ${getMean('wordRecall')}`,
    );
  console.log(
    `Chunks with a replacement, control or ligature character: ${sum(results.map((result) => result.uncleanChunkCount))}`,
  );

  const sampleCount = sum(results.map(({ locators }) => locators?.sampleCount ?? 0));
  const misses = results.flatMap(
    ({ name, locators }) => locators?.misses.map((miss) => `  ${name}: ${miss}`) ?? [],
  );
  console.log(
    [`Locators confirmed by pdftotext: ${sampleCount - misses.length} of ${sampleCount}`, ...misses].join(
      '\n',
    ),
  );
}

function printRow(cells: readonly (string | undefined)[]): void {
  console.log(`| ${cells.map((cell) => cell ?? '').join(' | ')} |`);
}

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
