import type { Checkpoint } from '../checkpoint';
import { cleanLine } from '../text/clean-text';
import { isLargerSize } from './font-sizes';
import type { Column, Row, SectionAnchor } from './layout';
import { getUprightX, getUprightY } from './page-geometry';
import type { PdfOutlineEntry } from './pdf-content';
import { getRunInHeadingLength } from './run-in-headings';
import { isBold } from './row-measures';
import { addToGroup } from './statistics';

interface PageRows {
  columns: Column[];
  rows: Row[];
  keys: string[];
}

const MAX_HEADING_ROW_COUNT = 4;
// The letters of a label such as "Appendix A" that the page prints before a title and the outline omits.
const MAX_LABEL_LETTER_COUNT = 12;
const LABEL =
  /^(?:\p{L}+\.? )?(?:[\d.]+|[IVXLC]+|[A-Z](?:\.\d+)*)[.:]?$|^第.{1,5}[章部節节]$|^(?:chapter|part|book) \p{L}+$/iu;
// Typesetting systems leave anchor names such as "Section_3" in place of titles.
const PLACEHOLDER_TITLE = /^(?:section|sec|figure|fig|table)_\d+$/i;
// Chromium moves the number of a right-to-left title to its end.
const MISORDERED_TITLE = /^\. /;
// In ems. A destination may be at the heading's baseline or slightly below it.
const DESTINATION_TOLERANCE = 0.4;
const MAX_HEADING_DISTANCE = 10;
const UNTITLED_HEADING = 'Untitled section';

/** Locates each outline entry on its page: at its printed heading, or else at its destination. */
export async function findOutlineAnchors(
  outline: readonly PdfOutlineEntry[],
  columns: readonly Column[],
  bodyFontSize: number,
  checkpoint: Checkpoint,
): Promise<SectionAnchor[]> {
  const columnsByPage = new Map<number, Column[]>();
  for (const column of columns) addToGroup(columnsByPage, column.page.number, column);
  const rowsByPage = new Map<number, PageRows>();
  const getPageRows = (page: number): PageRows => {
    const pageColumns = columnsByPage.get(page) ?? [];
    const pageRows = rowsByPage.get(page) ?? {
      columns: pageColumns,
      rows: pageColumns.flatMap(({ rows }) => rows),
      keys: [],
    };
    rowsByPage.set(page, pageRows);
    return pageRows;
  };

  const usedRows = new Set<Row>();
  const anchors: SectionAnchor[] = [];
  // Entries without a destination that wait for the anchor of a descendant.
  let ancestors: PdfOutlineEntry[] = [];
  for (const entry of outline) {
    await checkpoint();
    ancestors = ancestors.filter(({ depth }) => depth < entry.depth);
    if (entry.page === null) {
      ancestors.push(entry);
      continue;
    }
    const anchor = locateEntry(entry, entry.page, getPageRows(entry.page), usedRows, bodyFontSize);
    // An anchor name without a printed heading says nothing, so its text stays in the section before.
    if (PLACEHOLDER_TITLE.test(anchor.heading) && anchor.headingRows.length === 0) continue;
    for (const row of anchor.headingRows) usedRows.add(row);
    for (const { title, depth } of ancestors)
      anchors.push({ ...anchor, heading: cleanLine(title) || UNTITLED_HEADING, depth, headingRows: [] });
    ancestors = [];
    anchors.push(anchor);
  }
  return anchors.sort((a, b) => a.page - b.page || a.rowIndex - b.rowIndex);
}

function getLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\P{L}+/gu, '');
}

function locateEntry(
  entry: PdfOutlineEntry,
  page: number,
  pageRows: PageRows,
  usedRows: ReadonlySet<Row>,
  bodyFontSize: number,
): SectionAnchor {
  const { rows } = pageRows;
  const title = cleanLine(entry.title);
  const destinationIndex = findDestinationRow(entry, pageRows);
  const isProminent = (row: Row): boolean => isBold(row) || isLargerSize(row.fontSize, bodyFontSize);
  const anchor = {
    heading: title || UNTITLED_HEADING,
    depth: entry.depth,
    page,
    rowIndex: destinationIndex,
    headingRows: [],
  };

  if (title === '' || PLACEHOLDER_TITLE.test(title)) {
    const row = findHeadingNearDestination(
      entry,
      rows.filter((other) => isLargerSize(other.fontSize, bodyFontSize) && !usedRows.has(other)),
    );
    return row ? { ...anchor, heading: row.text, rowIndex: rows.indexOf(row), headingRows: [row] } : anchor;
  }

  // Tries the destination first, then headings before plain rows, each outward from the destination.
  const getRank = (index: number): number => {
    const distance = Math.abs(index - destinationIndex);
    return distance === 0 && entry.y !== null ? -1 : distance + (isProminent(rows[index]) ? 0 : rows.length);
  };
  const titleLetters = getLetters(title);
  const matchAt = (index: number): number =>
    usedRows.has(rows[index]) ? 0 : countHeadingRows(title, titleLetters, pageRows, index, isProminent);
  const indexes = rows.map((_, index) => index).sort((a, b) => getRank(a) - getRank(b));
  const index = indexes.find((rowIndex) => matchAt(rowIndex) > 0);
  if (index === undefined) {
    const runInIndex = indexes.find(
      (rowIndex) => !usedRows.has(rows[rowIndex]) && getRunInHeadingLength(rows[rowIndex].text, title) > 0,
    );
    return { ...anchor, rowIndex: runInIndex ?? destinationIndex };
  }
  const labelRow = rows[index - 1];
  const hasLabel = labelRow && !usedRows.has(labelRow) && isProminent(labelRow) && LABEL.test(labelRow.text);
  const rowIndex = hasLabel ? index - 1 : index;
  const headingRows = rows.slice(rowIndex, index + matchAt(index));
  const heading = MISORDERED_TITLE.test(title) ? headingRows.map((row) => row.text).join(' ') : title;
  return { ...anchor, heading, rowIndex, headingRows };
}

/** Returns how many rows from `startIndex` spell the title; 0 if they do not. */
function countHeadingRows(
  title: string,
  titleLetters: string,
  { rows, keys }: PageRows,
  startIndex: number,
  isProminent: (row: Row) => boolean,
): number {
  const firstRow = rows[startIndex];
  if (titleLetters === '') return firstRow.text === title ? 1 : 0;
  let letters = '';
  for (let index = startIndex; index < Math.min(rows.length, startIndex + MAX_HEADING_ROW_COUNT); index++) {
    keys[index] ??= getLetters(rows[index].text);
    letters += keys[index];
    if (keys[startIndex] === '') return 0;
    const isPlainSentence =
      !isProminent(firstRow) && /[.,;]$/.test(rows[index].text) && !/[.,;]$/.test(title);
    if (letters === titleLetters && !isPlainSentence) return index - startIndex + 1;
    if (isProminent(firstRow) && differsByLabel(letters, titleLetters, rows[startIndex].text, title))
      return index - startIndex + 1;
    if (letters.length > titleLetters.length + MAX_LABEL_LETTER_COUNT) return 0;
  }
  return 0;
}

/** Whether one of the two is the other after a label: "Chapter 2. Methods" and "Methods". */
function differsByLabel(letters: string, titleLetters: string, firstRowText: string, title: string): boolean {
  const [longer, shorter, longerText] =
    letters.length > titleLetters.length
      ? [letters, titleLetters, firstRowText]
      : [titleLetters, letters, title];
  if (!longer.endsWith(shorter)) return false;
  const words = longerText.split(' ', 3);
  return [1, 2, 3].some((wordCount) => {
    const label = words.slice(0, wordCount).join(' ');
    return LABEL.test(label) && getLetters(label).length === longer.length - shorter.length;
  });
}

/** Returns the index of the first row at or below the destination, in the destination's column. */
function findDestinationRow({ x, y }: PdfOutlineEntry, { columns, rows }: PageRows): number {
  if (columns.length === 0) return 0;
  const { page } = columns[0];
  const isSideways = page.direction % 2 === 1;
  if ((isSideways ? x : y) === null) return 0;
  const top = getUprightY(page.bounds, page.direction, x ?? 0, y ?? 0);
  const uprightX = getUprightX(page.bounds, page.direction, x ?? 0, y ?? 0);
  const left = (isSideways ? y : x) === null || page.isMirrored ? -Infinity : uprightX;
  const isBelow = (row: Row): boolean => row.baseline >= top - DESTINATION_TOLERANCE * row.fontSize;
  const column = columns.find(
    ({ right, rows: columnRows }) => right > left && isBelow(columnRows[columnRows.length - 1]),
  );
  const row = column?.rows.find(isBelow);
  return row ? rows.indexOf(row) : rows.length;
}

function findHeadingNearDestination({ x, y }: PdfOutlineEntry, headingRows: Row[]): Row | undefined {
  if (y === null) return undefined;
  const getDistance = (row: Row): number =>
    (row.baseline - getUprightY(row.page.bounds, row.page.direction, x ?? 0, y)) / row.fontSize;
  return headingRows
    .filter((row) => getDistance(row) >= -DESTINATION_TOLERANCE && getDistance(row) <= MAX_HEADING_DISTANCE)
    .sort((a, b) => a.baseline - b.baseline)[0];
}
