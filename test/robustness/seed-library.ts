import { listSourceSections } from '../../src/db/queries/section-rows';
import { updateSourceRow } from '../../src/db/queries/source-rows';
import { createInitialCitation } from '../../src/domain/import/initial-citation';
import type { AppContext } from '../../src/use-cases/app-context';
import { getSectionChunks } from '../../src/use-cases/chunk-edits/get-section-chunks';
import { exportCorpus } from '../../src/use-cases/export/export-corpus';
import { importSource } from '../../src/use-cases/import/import-source';
import { saveCheck } from '../../src/use-cases/saved-checks/save-check';
import { createExternalFile } from '../fakes/fake-external-files';
import { seedCorpus } from '../fixtures/seed-corpus';
import { createSmallEpub, createSmallPdf } from './documents';

// Each is its own stem, so the keyword index stores it unchanged.
export const EPUB_MARKER = 'zyxwq';
export const PDF_MARKER = 'qwvzj';

export interface SeededLibrary {
  corpusId: string;
  epubSourceId: string;
  pdfSourceId: string;
  /** The EPUB's first section and its only chunk. */
  sectionId: string;
  chunkId: string;
}

/** Adds an embedded corpus of an EPUB and a PDF, with a saved check and version 1. */
export async function seedLibrary(context: AppContext): Promise<SeededLibrary> {
  const documents = [
    createExternalFile('marsh.epub', createSmallEpub(EPUB_MARKER)),
    createExternalFile('harbor.pdf', await createSmallPdf(PDF_MARKER)),
  ];
  const { corpus, sources } = await seedCorpus(context, { documents, stage: 'embedded' });
  const [epubSourceId, pdfSourceId] = sources.map((source) => source.id);
  const sectionId = listSourceSections(context.database, epubSourceId)[0].id;
  const chunkId = getSectionChunks(context, sectionId).chunks[0].id;
  await saveCheck(context, { chunkId, query: 'lantern', mode: 'hybrid' });
  await exportCorpus(context, { corpusId: corpus.id, changelog: 'First edition.' });
  return { corpusId: corpus.id, epubSourceId, pdfSourceId, sectionId, chunkId };
}

/** Imports another EPUB, and returns its source's id. */
export async function addExtraSource(context: AppContext, corpusId: string): Promise<string> {
  const file = createExternalFile('extra.epub', createSmallEpub('extra'));
  const result = await importSource(context, { corpusId, file });
  return (result.outcome === 'imported' ? result.source : result.existingSource).id;
}

/** Adds a source whose import was interrupted after its cover was stored, and returns its id. */
export async function addUnreadSource(context: AppContext, corpusId: string): Promise<string> {
  const sourceId = await addExtraSource(context, corpusId);
  const citation = createInitialCitation('extra.epub', null, []);
  updateSourceRow(context.database, sourceId, { ...citation, status: 'error', errorMessage: 'Interrupted' });
  return sourceId;
}
