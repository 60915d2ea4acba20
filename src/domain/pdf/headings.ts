import { isLargerSize } from './font-sizes';
import type { Block, BlockChain, Row } from './layout';
import { isBold } from './row-measures';
import { endsWithLeader, startsMidSentence, startsWithBullet, startsWithCapital } from './text-patterns';
import { MIN_INDENT, missesMargin, type Typography } from './typography';

const MAX_HEADING_ROW_COUNT = 3;
const MAX_HEADING_LENGTH = 160;
const MAX_HEADING_COMMA_COUNT = 3;
const SECTION_NUMBER = /^(?:\d{1,2}|[A-Z])(?:\.\d{1,2})+\.? \p{L}|^\d{1,2}\.? \p{Lu}/u;
const CLAUSE_END = /[.,;。、，]$/;

/** Whether a paragraph is set as a heading: short, and larger, bolder or in capitals. */
export function isHeading(chain: BlockChain, typography: Typography): boolean {
  const [{ kind, rows }] = chain;
  if (chain.length > 1 || rows.length > MAX_HEADING_ROW_COUNT || (kind !== 'text' && kind !== 'table'))
    return false;
  const text = rows.map((row) => row.text).join(' ');
  if (
    text.length > MAX_HEADING_LENGTH ||
    !/\p{L}{2}/u.test(text) ||
    startsWithBullet(text) ||
    endsWithLeader(text)
  )
    return false;
  // A list of authors can be set like a heading.
  if (text.split(',').length > MAX_HEADING_COMMA_COUNT + 1 || (startsMidSentence(text) && !isBold(rows[0])))
    return false;
  const isNumbered = SECTION_NUMBER.test(text);
  if (kind === 'table' && (!isNumbered || rows[0].cellCount > 2 || /\d$/.test(text))) return false;
  if (isLargerSize(rows[0].fontSize, 1.05 * typography.bodyFontSize))
    return rows.length === 1 || !CLAUSE_END.test(text);
  if (isLargerSize(0.88 * typography.bodyFontSize, rows[0].fontSize) || startsMidSentence(text)) return false;
  if (rows.every(isBold)) return isNumbered || rows.length === 1 || !CLAUSE_END.test(text);
  const isUppercase = /\p{Lu}{4}/u.test(text) && !/\p{Ll}/u.test(text) && /^[\p{L}\d]/u.test(text);
  return rows.length === 1 && isUppercase && !/[,;"'’”]$/.test(text);
}

/** Whether `block` is a bold heading above `row`. It may leave no room for a word, but it is not justified. */
export function isLongHeading({ rows, column }: Block, row: Row, typography: Typography): boolean {
  return (
    rows.length === 1 &&
    isBold(rows[0]) &&
    !isBold(row) &&
    typography.isJustified &&
    missesMargin(rows[0], column.right) &&
    Math.abs(row.left - rows[0].left) < MIN_INDENT * row.fontSize &&
    startsWithCapital(row.text)
  );
}

/** Returns how many numbers a heading starts with: 2 for "3.1 Methods", 0 for "Methods". */
export function getNumberingDepth(text: string): number {
  return SECTION_NUMBER.test(text) ? text.split(' ', 1)[0].split('.').filter(Boolean).length : 0;
}
