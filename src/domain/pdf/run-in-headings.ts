import type { ParsedParagraph } from '../parsed-document';
import { isSameSize } from './font-sizes';
import type { Block, SectionAnchor } from './layout';
import { hasBoldLead, isBold } from './row-measures';

const HEADING_TERMINATOR = /^(?:[.:] | ?[—–] ?)(?=\S)/;
// A full stop after a single letter belongs to an initial.
const FIRST_PHRASE = /^(?:\d+(?:\.\d+)+\.? )?\p{Lu}[^.]{1,100}[^.\s]{2}\.(?= [\p{Lu}(“])/u;
// Journals set their methods in small type. A reference whose authors are bold has fewer rows than this.
const MIN_SMALL_TYPE_ROW_COUNT = 5;
const SUBSECTION_NUMBER = /^\d{1,2}(?:\.\d{1,2})+\.? /;
// Title case leaves only short words such as "and" or "with" in lowercase.
const LONG_LOWERCASE_WORD = / \p{Ll}{5}/u;

/** Returns the length of "Methods: " in "Methods: We surveyed…" for the heading "Methods"; 0 if `text` starts otherwise. */
export function getRunInHeadingLength(text: string, heading: string): number {
  const title = heading.replace(/[.:]$/, '');
  if (text.slice(0, title.length).toLowerCase() !== title.toLowerCase()) return 0;
  const terminator = HEADING_TERMINATOR.exec(text.slice(title.length))?.[0];
  return terminator === undefined ? 0 : title.length + terminator.length;
}

/** Removes a section's heading from the start of its first paragraph, unless it is printed on a line of its own. */
export function removeRunInHeading(paragraphs: ParsedParagraph[], anchor: SectionAnchor): ParsedParagraph[] {
  const [paragraph] = paragraphs;
  if (!paragraph || anchor.headingRows.length > 0) return paragraphs;
  if (paragraph.isSubheading && paragraph.text === `${anchor.heading.replace(/\.$/, '')}.`)
    return paragraphs.slice(1);
  const length = getRunInHeadingLength(paragraph.text, anchor.heading);
  return length === 0 ? paragraphs : [removeStart(paragraph, length), ...paragraphs.slice(1)];
}

/** Splits "Sample synthesis. The fibers…" into a subheading and its paragraph, if the type or a number marks it. */
export function splitRunInSubheading(
  paragraph: ParsedParagraph,
  firstBlock: Block,
  bodyFontSize: number,
): ParsedParagraph[] {
  const { text, positions } = paragraph;
  const leadRow = firstBlock.rows.find((row) => hasBoldLead(row) || !isBold(row));
  if (!leadRow || paragraph.isSubheading || firstBlock.kind !== 'text') return [paragraph];
  if (!isSameSize(leadRow.fontSize, bodyFontSize) && positions.length < MIN_SMALL_TYPE_ROW_COUNT)
    return [paragraph];
  const isBoldLead = hasBoldLead(leadRow);
  const heading = isBoldLead || SUBSECTION_NUMBER.test(text) ? FIRST_PHRASE.exec(text)?.[0] : undefined;
  if (heading === undefined || (!isBoldLead && LONG_LOWERCASE_WORD.test(heading))) return [paragraph];
  return [
    {
      text: heading,
      isSubheading: true,
      positions: positions.filter(({ textOffset }) => textOffset < heading.length),
    },
    removeStart(paragraph, heading.length + 1),
  ];
}

function removeStart(paragraph: ParsedParagraph, length: number): ParsedParagraph {
  const positions = paragraph.positions
    .filter((_, index) => (paragraph.positions[index + 1]?.textOffset ?? Infinity) > length)
    .map((position) => ({ ...position, textOffset: Math.max(0, position.textOffset - length) }));
  return { ...paragraph, text: paragraph.text.slice(length), positions };
}
