import { runTransaction } from '../../src/db/database';
import { insertRows } from '../../src/db/queries/insert-rows';
import { chunks } from '../../src/db/schema/chunks';
import { sections } from '../../src/db/schema/sections';
import { sources } from '../../src/db/schema/sources';
import { countWords } from '../../src/domain/text/word-count';
import type { AppContext } from '../../src/use-cases/app-context';
import { createCorpus } from '../../src/use-cases/corpora/create-corpus';

const TITLE = 'Retrieval dataset';

/**
 * Creates a corpus with one pending chunk for each text, whose `ordinal` is the text's index, and returns its id.
 * The rows are written directly, because import would split the texts by word count.
 */
export function storeTextsAsChunks(context: AppContext, texts: readonly string[]): string {
  const { crypto, database } = context;
  const corpusId = createCorpus(context, { title: TITLE }).id;
  const sourceId = crypto.createUuid();
  const sectionId = crypto.createUuid();
  runTransaction(database, () => {
    insertRows(database, sources, [
      {
        id: sourceId,
        corpusId,
        ordinal: 0,
        kind: 'epub',
        fileName: '',
        filePath: '',
        byteCount: 0,
        sha256: '',
        title: TITLE,
        citationLabel: TITLE,
        status: 'chunked',
        importedAt: new Date(),
      },
    ]);
    insertRows(database, sections, [
      { id: sectionId, sourceId, ordinal: 0, heading: TITLE, locator: '', included: true },
    ]);
    insertRows(
      database,
      chunks,
      texts.map((text, ordinal) => ({
        id: crypto.createUuid(),
        corpusId,
        sourceId,
        sectionId,
        ordinal,
        firstParagraphOrdinal: ordinal,
        lastParagraphOrdinal: ordinal,
        locator: '',
        wordCount: countWords(text),
        status: 'pending' as const,
        contentHash: crypto.computeSha256(text),
        text,
      })),
    );
  });
  return corpusId;
}
