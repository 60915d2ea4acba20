import type { Source } from '../../db/schema/sources';
import type { Checkpoint } from '../../domain/checkpoint';
import { AppError } from '../../domain/errors/app-error';
import type { ParsedDocument } from '../../domain/parsed-document';
import { parsePdf, type ParsedPdf } from '../../domain/pdf/parse-pdf';
import { getPageRangeError, type ExtractionSettings } from '../../domain/sections/extraction-settings';
import type { AppContext } from '../app-context';
import { loadSourceContent } from '../sources/load-source-content';

export type ParsedSource = { sourceId: string; settings: ExtractionSettings } & (
  { kind: 'pdf'; document: ParsedPdf } | { kind: 'epub'; document: ParsedDocument }
);

/** Applies `settings` to the content that import stored. */
export async function parseSource(
  context: AppContext,
  source: Source,
  settings: ExtractionSettings,
  checkpoint: Checkpoint,
): Promise<ParsedSource> {
  const stored = await loadSourceContent(context, source, checkpoint);
  if (stored.kind === 'epub')
    return { sourceId: source.id, settings, kind: 'epub', document: stored.document };

  const { pageCount } = stored.content.info;
  if (getPageRangeError(settings, pageCount) !== null) {
    throw new AppError(
      'invalid-input',
      `pageStart (${settings.pageStart}) and pageEnd (${settings.pageEnd}) must ascend within 1..${pageCount}`,
    );
  }
  const document = await parsePdf(stored.content, settings, checkpoint);
  return { sourceId: source.id, settings, kind: 'pdf', document };
}
