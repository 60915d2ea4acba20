import type { ParsedParagraph, ParsedSection } from '../parsed-document';
import type { PdfDocumentInfo, PdfPage } from '../pdf/pdf-content';
import type { SourceContent } from './source-content';

/** Increment when `PdfContent` or `ParsedDocument` changes shape; older files are then rebuilt on demand. */
const CONTENT_FORMAT_VERSION = 1;

type ContentHeader = { version: number; recordCount: number } & (
  { kind: 'pdf'; info: PdfDocumentInfo } | { kind: 'epub'; pageLabels: string[] }
);

/** A section is followed by its paragraphs, so that one long chapter is never one long record. */
type EpubRecord = Omit<ParsedSection, 'paragraphs'> | ParsedParagraph;

/** Flattens `source` into a header followed by small JSON-serializable records. */
export function toContentRecords(source: SourceContent): unknown[] {
  const version = CONTENT_FORMAT_VERSION;
  if (source.kind === 'pdf') {
    const { info, pages } = source.content;
    const header: ContentHeader = { version, recordCount: pages.length, kind: 'pdf', info };
    return [header, ...pages];
  }
  const { sections, pageLabels } = source.document;
  const records = sections.flatMap<EpubRecord>(({ paragraphs, ...section }) => [section, ...paragraphs]);
  const header: ContentHeader = { version, recordCount: records.length, kind: 'epub', pageLabels };
  return [header, ...records];
}

/** The inverse of `toContentRecords`. Returns null for another format version or an incomplete list. */
export function fromContentRecords(allRecords: readonly unknown[]): SourceContent | null {
  // The casts rely on the version check: only toContentRecords writes this version.
  const header = allRecords[0] as ContentHeader | undefined;
  const records = allRecords.slice(1);
  if (header?.version !== CONTENT_FORMAT_VERSION || header.recordCount !== records.length) return null;
  if (header.kind === 'pdf') {
    return { kind: 'pdf', content: { info: header.info, pages: records as PdfPage[] } };
  }
  const sections = groupSectionRecords(records as EpubRecord[]);
  return { kind: 'epub', document: { sections, pageLabels: header.pageLabels } };
}

function groupSectionRecords(records: readonly EpubRecord[]): ParsedSection[] {
  const sections: ParsedSection[] = [];
  for (const record of records) {
    if ('heading' in record) sections.push({ ...record, paragraphs: [] });
    else sections[sections.length - 1].paragraphs.push(record);
  }
  return sections;
}
