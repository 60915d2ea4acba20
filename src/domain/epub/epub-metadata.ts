import type { DocumentMetadata } from '../parsed-document';
import { findElements, getElementText, type XmlElement } from './xml-tree';

// What Calibre, Sigil, Sphinx and Pandoc write for a field that was left empty.
const PLACEHOLDER = /^(?:unknown(?: author)?|untitled|none|\[(?:no data|(?:main )?title here)\])$/i;
// Calibre writes the year 101 for a missing date.
const YEAR = /\b(?:1\d|20)\d\d\b/;
// A time of day shows that a tool stamped the date when it built the file.
const BUILD_TIMESTAMP = /T\d\d:(?!00:00)/;
const EMAIL_ADDRESS = / ?<[^<>@]{1,64}@[^<>]{1,255}>/g;

interface MetadataField {
  text: string;
  /** The field's role, title type or event, from an EPUB 2 attribute or an EPUB 3 refinement. */
  qualifiers: string[];
}

function listFields(root: XmlElement, name: string, qualifierName: string): MetadataField[] {
  const refinementsByTarget = new Map<string | undefined, string[]>();
  for (const meta of findElements(root, 'meta')) {
    const { property, refines } = meta.attributes;
    if (property !== qualifierName) continue;
    if (!refinementsByTarget.has(refines)) refinementsByTarget.set(refines, []);
    refinementsByTarget.get(refines)?.push(getElementText(meta));
  }
  return findElements(root, name)
    .map((element) => {
      const attributeValue = element.attributes[`opf:${qualifierName}`] ?? element.attributes[qualifierName];
      const refinements = refinementsByTarget.get(`#${element.attributes.id}`) ?? [];
      return { text: getElementText(element), qualifiers: attributeValue ? [attributeValue] : refinements };
    })
    .filter((field) => field.text !== '' && !PLACEHOLDER.test(field.text));
}

function getTitle(root: XmlElement): string | null {
  const titles = listFields(root, 'title', 'title-type');
  return (titles.find((title) => title.qualifiers.includes('main')) ?? titles.at(0))?.text ?? null;
}

function getAuthors(root: XmlElement): string | null {
  const creators = listFields(root, 'creator', 'role');
  const authors = creators.filter(({ qualifiers }) => qualifiers.length === 0 || qualifiers.includes('aut'));
  // An anthology is cited by its editors.
  const names = (authors.length > 0 ? authors : creators).map((creator) =>
    creator.text.replace(EMAIL_ADDRESS, ''),
  );
  return [...new Set(names)].join('; ') || null;
}

function getPublicationYear(root: XmlElement): number | null {
  const dates = listFields(root, 'date', 'event');
  const date =
    dates.find(({ qualifiers }) => qualifiers.some((event) => event.endsWith('publication'))) ??
    dates.find(({ qualifiers, text }) => qualifiers.length === 0 && !BUILD_TIMESTAMP.test(text));
  const year = date && YEAR.exec(date.text);
  return year ? Number(year[0]) : null;
}

export function getEpubMetadata(packageRoot: XmlElement): DocumentMetadata {
  return {
    title: getTitle(packageRoot),
    authors: getAuthors(packageRoot),
    year: getPublicationYear(packageRoot),
    publisher: listFields(packageRoot, 'publisher', 'role').at(0)?.text ?? null,
  };
}
