import { formatNumber } from '../../ui/format';

const MAX_EXAMPLE_LENGTH = 36;
const MAX_PAGE_RUN_COUNT = 12;

function joinFirstItems(items: readonly string[], shownCount: number): string {
  const shownText = items.slice(0, shownCount).join(', ');
  return items.length > shownCount
    ? `${shownText} and ${formatNumber(items.length - shownCount)} more`
    : shownText;
}

/** For example "“Contents”, “Index” and 3 more". */
export function formatExamples(texts: readonly string[], shownCount: number): string {
  const quotedTexts = texts.map((text) =>
    text.length > MAX_EXAMPLE_LENGTH ? `“${text.slice(0, MAX_EXAMPLE_LENGTH).trimEnd()}…”` : `“${text}”`,
  );
  return joinFirstItems(quotedTexts, shownCount);
}

/** For example "2, 5–7, 12". `pages` must ascend. */
export function formatPageList(pages: readonly number[]): string {
  const runs: { first: number; last: number }[] = [];
  for (const page of pages) {
    const run = runs.at(-1);
    if (run?.last === page - 1) run.last = page;
    else runs.push({ first: page, last: page });
  }
  const texts = runs.map(({ first, last }) => (first === last ? `${first}` : `${first}–${last}`));
  return joinFirstItems(texts, MAX_PAGE_RUN_COUNT);
}
