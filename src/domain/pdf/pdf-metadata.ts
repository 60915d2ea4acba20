import type { DocumentMetadata } from '../parsed-document';
import { cleanLine } from '../text/clean-text';
import { getEdgeDepth } from './edge-rows';
import { isSameSize } from './font-sizes';
import type { Row } from './layout';
import { createPageLines, isRightToLeftDocument, UNKNOWN_GLYPH } from './page-lines';
import type { PdfContent, PdfPage } from './pdf-content';
import { createRows } from './rows';
import { isUnspacedScript } from './scripts';
import { getMedian } from './statistics';

const JUNK_TITLES = [
  /^(?:untitled|unknown|title|no title|document|presentation|slide|layout|print|sans titre|unbenannt)[\s\d-]*(?:document)?$/i,
  /^microsoft (?:word|powerpoint|excel)\b/i,
  /\.(?:docx?|odt|rtf|txt|tex|dvi|e?ps|pdf|indd|qx[dp]|fm|p65|pmd|pptx?|xlsx?|html?|xml|tiff?|jpe?g|png)$/i,
  // A typesetter's job name and page range: "pone.0115884 1..14".
  /\d\.\.\d+$/,
  /^(?:doi:|pii:|https?:|file:|[a-z]:\\|\/)/i,
  // One token with digits or underscores, such as a manuscript number.
  /^(?=.*[a-z])[\w.-]*(?:_|\d{3})[\w.-]*$/i,
  /^[^\p{L}\p{N}]*$|^\d{5,}$/u,
];
const JUNK_AUTHORS = [
  /^(?:unknown|author|admin(?:istrator)?|owner|(?:windows |microsoft office )?user|usu[aá]rio|utilisateur)$/i,
  // A login name.
  /^[a-z\d._-]*$|^\w*\d\w*$/,
];
const AUTHOR_SEPARATOR = /\s*(?:,\s*(?:and |& )?| and | & )\s*/;
const ORGANIZATION_SUFFIX = /^(?:inc|ltd|llc|jr|sr)\b/i;
const YEAR = /\b(?:1[5-9]|20)\d\d\b/g;
const YEAR_STATEMENTS = [
  /\bpublished(?: online)?:? (?!between|from|since|before|after|until).{0,24}\d{4}/i,
  /(?:©|\(c\)|copyright)\D{0,40}\d{4}(?:\s*[,–-]+\s*\d{4})*/i,
];
// The year and volume in a journal's running header: "2005, 3:22", "(2017) 96:27", "2018, Vol. 365".
const JOURNAL_ISSUE = /\b((?:19|20)\d\d)(?:[,;] ?|\) )(?:vol\.? ?\d|\d{1,4}(?:[:,(]|$))/i;
const ARTICLE_TYPE = /^(?:original |research |review )+(?:article|paper)$/i;
const TRAILING_NOTE_MARKER = /[\s*∗†‡⁰¹²³⁴-⁹]+$/;
// The copyright page follows the half title and the title page.
const IMPRINT_PAGE_COUNT = 6;
// The first page of an article often has a masthead instead of the running header.
const HEADER_PAGE_COUNT = 3;
// As a fraction of the page height.
const MAX_HEADER_DEPTH = 0.1;
const MAX_TITLE_LENGTH = 300;
// A title is larger than the text around it, and not a drop cap or a logo's initials.
const MIN_TITLE_SIZE_RATIO = 1.1;
const MIN_TITLE_LETTER_COUNT = 4;
// In ems between baselines.
const MAX_TITLE_PITCH = 2.2;

/** Returns the citation fields that the PDF states. Its creation date is not a publication year, so only print counts. */
export function getPdfMetadata({ info, pages }: PdfContent): DocumentMetadata {
  const title = cleanLine(decodeCharacterReferences(info.metadata.title));
  const journalHeaders = findJournalHeaders(pages);
  return {
    title: JUNK_TITLES.some((pattern) => pattern.test(title))
      ? findLargestText(pages[0], journalHeaders)
      : title,
    authors: formatAuthors(cleanLine(info.metadata.author)),
    year: findPrintedYear(pages.slice(0, IMPRINT_PAGE_COUNT)) ?? getIssueYear(journalHeaders),
    publisher: null,
  };
}

export function hasSelectableText(content: PdfContent): boolean {
  return content.pages.some((page) => page.lines.some(([text]) => /[\p{L}\p{N}]/u.test(text)));
}

/** Publishers copy titles from XML with their references, such as "&#x2010;". */
function decodeCharacterReferences(text: string): string {
  return text.replace(/&#(x[\da-f]{1,5}|\d{1,6});/gi, (_, code: string) =>
    String.fromCodePoint(Number(`0${code}`)),
  );
}

/** Separates "Ann Lee, Bo Wu and Cy Dean" by semicolons, and leaves "Lee, Ann" as it is. */
function formatAuthors(author: string): string | null {
  if (JUNK_AUTHORS.some((pattern) => pattern.test(author))) return null;
  if (author.includes(';')) return author.replace(/[; ]+$/, '').replace(/ ?; ?/g, '; ');
  const names = author.split(AUTHOR_SEPARATOR).filter((name) => name !== '');
  return names.every((name) => name.includes(' ') && !ORGANIZATION_SUFFIX.test(name))
    ? names.join('; ')
    : author;
}

function findPrintedYear(pages: readonly PdfPage[]): number | null {
  const texts = pages.flatMap((page) => page.lines.map(([text]) => text));
  // A work in several editions has a notice for each, and the PDF is the latest.
  const years = YEAR_STATEMENTS.map((pattern) =>
    texts.flatMap((text) => pattern.exec(text)?.[0].match(YEAR) ?? []),
  ).find((matches) => matches.length > 0);
  return years ? Math.max(...years.map(Number)) : null;
}

/** Returns the headers and footers that cite a journal's issue, such as "Plant Methods 2007, 3:4". */
function findJournalHeaders(pages: readonly PdfPage[]): string[] {
  return pages
    .slice(0, HEADER_PAGE_COUNT)
    .flatMap((page, index) => createPageLines(page, index + 1, false).lines)
    .filter((line) => getEdgeDepth(line) < MAX_HEADER_DEPTH && JOURNAL_ISSUE.test(line.text))
    .map((line) => line.text);
}

function getIssueYear([header = '']: readonly string[]): number | null {
  const year = JOURNAL_ISSUE.exec(header)?.[1];
  return year === undefined ? null : Number(year);
}

/** Whether `text` is the journal's name or the article's type, which can be as large as the title or larger. */
function isMasthead(text: string, journalHeaders: readonly string[]): boolean {
  const name = text.toLowerCase();
  return (
    ARTICLE_TYPE.test(text) ||
    journalHeaders.some((header) =>
      header
        .slice(0, header.search(JOURNAL_ISSUE))
        .toLowerCase()
        .replace(/[ ,.(]+$/, '')
        .endsWith(name),
    )
  );
}

function findLargestText(page: PdfPage, journalHeaders: readonly string[]): string | null {
  const lines = createPageLines(page, 1, isRightToLeftDocument([page])).lines.filter(
    (line) => !isMasthead(line.text, journalHeaders),
  );
  const wordLines = lines.filter(
    (line) => (line.text.match(/\p{L}/gu)?.length ?? 0) >= MIN_TITLE_LETTER_COUNT,
  );
  const titleSize = wordLines.reduce((size, line) => Math.max(size, line.fontSize), 0);
  const rows = createRows(lines.filter((line) => isSameSize(line.fontSize, titleSize)));
  const endIndex = rows.findIndex(
    (row, index) => index > 0 && row.baseline - rows[index - 1].baseline > MAX_TITLE_PITCH * titleSize,
  );
  const titleRows = endIndex === -1 ? rows : rows.slice(0, endIndex);
  const usualSize = getMedian(wordLines.map((line) => line.fontSize)) ?? 0;
  const isCoverPage = wordLines.length <= 3 && !/\.$/.test(titleRows.at(-1)?.text ?? '.');
  if (titleSize < MIN_TITLE_SIZE_RATIO * usualSize && !isCoverPage) return null;
  const title = cleanLine(
    titleRows.reduce(appendRow, '').replaceAll(UNKNOWN_GLYPH, '').replace(TRAILING_NOTE_MARKER, ''),
  );
  return title === '' || title.length > MAX_TITLE_LENGTH ? null : title;
}

function appendRow(title: string, row: Row): string {
  return title.endsWith('-') || isUnspacedScript(row.text) ? title + row.text : `${title} ${row.text}`;
}
