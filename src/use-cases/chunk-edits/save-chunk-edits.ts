import { runTransaction } from '../../db/database';
import { markCorpusEdited, refreshSourceStatuses } from '../../db/queries/change-tracking';
import { getSection, getSource } from '../../db/queries/records';
import { listSectionChunks, writeChunkChanges } from '../../db/queries/section-chunks';
import { listContentRows } from '../../db/queries/section-rows';
import { getChunkContent, type CuratedSpan } from '../../domain/chunking/chunk-content';
import { AppError } from '../../domain/errors/app-error';
import type { AppContext } from '../app-context';
import { diffChunks, getLayoutVersion } from './chunk-changes';
import { assertChunkLimit } from './chunk-limit';
import { createChunk } from './new-rows';

interface SaveChunkEditsInput {
  sectionId: string;
  /** `SectionChunks.layoutVersion` of the data that was edited. */
  layoutVersion: string;
  spans: readonly CuratedSpan[];
}

function coversEveryRow(spans: readonly CuratedSpan[], rowCount: number): boolean {
  let nextOrdinal = 0;
  for (const span of spans) {
    if (span.firstParagraphOrdinal !== nextOrdinal || span.lastParagraphOrdinal < nextOrdinal) return false;
    nextOrdinal = span.lastParagraphOrdinal + 1;
  }
  return nextOrdinal === rowCount;
}

/**
 * Replaces the section's chunks with `spans`. A chunk with unchanged text keeps its id, status and embedding;
 * every other is stale. Throws `chunks-changed` if the stored chunks are not the ones that were edited.
 */
export function saveChunkEdits(
  { database, crypto }: AppContext,
  { sectionId, layoutVersion, spans }: SaveChunkEditsInput,
): void {
  runTransaction(database, () => {
    const { sourceId, locator } = getSection(database, sectionId);
    const { corpusId } = getSource(database, sourceId);
    const storedChunks = listSectionChunks(database, sectionId);
    if (getLayoutVersion(storedChunks) !== layoutVersion) {
      throw new AppError('chunks-changed', `The chunks of section "${sectionId}" do not match layoutVersion`);
    }
    const rows = listContentRows(database, sectionId);
    if (!coversEveryRow(spans, rows.length)) {
      throw new AppError(
        'invalid-input',
        `spans must cover ordinals 0..${rows.length - 1} once and in order`,
      );
    }
    assertChunkLimit(database, corpusId, spans.length - storedChunks.length);

    const newChunks = spans.map((span, ordinal) =>
      createChunk(crypto, getChunkContent(rows, span, locator), {
        corpusId,
        sourceId,
        sectionId,
        ordinal,
        excluded: span.excluded,
        status: 'stale',
      }),
    );
    writeChunkChanges(database, [diffChunks(storedChunks, newChunks)]);
    refreshSourceStatuses(database, corpusId, [sourceId]);
    markCorpusEdited(database, corpusId);
  });
}
