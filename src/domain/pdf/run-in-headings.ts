import type { ParsedParagraph } from '../parsed-document';
import type { SectionAnchor } from './layout';

const HEADING_TERMINATOR = /^(?:[.:] | ?[—–] ?)(?=\S)/;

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
  const length =
    paragraph && anchor.headingRows.length === 0 ? getRunInHeadingLength(paragraph.text, anchor.heading) : 0;
  if (length === 0) return paragraphs;
  const positions = paragraph.positions
    .filter((_, index) => (paragraph.positions[index + 1]?.textOffset ?? Infinity) > length)
    .map((position) => ({ ...position, textOffset: Math.max(0, position.textOffset - length) }));
  return [{ ...paragraph, text: paragraph.text.slice(length), positions }, ...paragraphs.slice(1)];
}
