import { Parser, type ParserOptions } from 'htmlparser2';
import { AppError } from '../errors/app-error';
import { BYTES_PER_MEGABYTE, MAX_NESTING_DEPTH } from '../limits';
import { cleanLine } from '../text/clean-text';
import type { ZipEntry } from '../zip/zip-format';
import type { EpubArchive } from './epub-archive';

export type Attributes = Readonly<Record<string, string | undefined>>;

export interface XmlElement {
  /** In lowercase, without a namespace prefix. */
  name: string;
  attributes: Attributes;
  children: (XmlElement | string)[];
}

// HTML mode decodes named entities such as &nbsp; and tolerates unclosed tags. Neither mode expands the
// entities that a DOCTYPE declares.
export const XHTML_OPTIONS: ParserOptions = {
  recognizeSelfClosing: true,
  recognizeCDATA: true,
  detachStrings: false,
};
const XML_OPTIONS: ParserOptions = { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true };

// A tree takes many times the memory of its markup. This fits a table of contents of 100,000 entries.
const MAX_TREE_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;

export function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

export function checkNestingDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new AppError('nesting-too-deep', `Markup is nested deeper than ${MAX_NESTING_DEPTH} elements`);
  }
}

/** Parses a package or navigation file. Returns a nameless element that holds the document's root. */
export async function readXmlTree(
  archive: EpubArchive,
  entry: ZipEntry,
  syntax: 'xml' | 'xhtml',
): Promise<XmlElement> {
  archive.reserveMarkup([entry]);
  if (entry.byteCount > MAX_TREE_BYTE_COUNT) {
    throw new AppError('epub-damaged', `Entry "${entry.name}" exceeds ${MAX_TREE_BYTE_COUNT} bytes`);
  }
  const document: XmlElement = { name: '', attributes: {}, children: [] };
  const openElements = [document];
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        checkNestingDepth(openElements.length);
        const element = { name: getLocalName(name), attributes, children: [] };
        openElements[openElements.length - 1].children.push(element);
        openElements.push(element);
      },
      ontext: (text) => openElements[openElements.length - 1].children.push(text),
      onclosetag() {
        // A file that ends inside a start tag closes an element that was never reported as open.
        if (openElements.length > 1) openElements.pop();
      },
    },
    syntax === 'xml' ? XML_OPTIONS : XHTML_OPTIONS,
  );
  await archive.parseEntry(entry, parser);
  return document;
}

/** Returns the descendants with one of `names`, in document order, without searching inside a match. */
export function findElements(parent: XmlElement, ...names: string[]): XmlElement[] {
  const matches: XmlElement[] = [];
  const visitChildren = (element: XmlElement): void => {
    for (const child of element.children) {
      if (typeof child === 'string') continue;
      if (names.includes(child.name)) matches.push(child);
      else visitChildren(child);
    }
  };
  visitChildren(parent);
  return matches;
}

export function getChildElements(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter(
    (child): child is XmlElement => typeof child !== 'string' && child.name === name,
  );
}

function joinText(node: XmlElement | string): string {
  if (typeof node === 'string') return node;
  if (node.name === 'rt' || node.name === 'rp') return '';
  return node.name === 'br' ? ' ' : node.children.map(joinText).join('');
}

/** Returns the element's text as one clean line, without ruby readings. */
export function getElementText(element: XmlElement | undefined): string {
  return element ? cleanLine(joinText(element)) : '';
}

/** Tests a space-separated attribute value. */
export function hasToken(attributeValue: string | undefined, token: string): boolean {
  return attributeValue !== undefined && attributeValue.split(/\s+/).includes(token);
}
