import { sumCorpusChunks } from '../../db/queries/backup-rows';
import { listExports } from '../../db/queries/export-rows';
import { getCorpus } from '../../db/queries/records';
import { listSources } from '../../db/queries/source-rows';
import type { Corpus } from '../../db/schema/corpora';
import type { AppContext } from '../app-context';

// A word is stored in its paragraph and in its chunk, with a share of the paragraph's other fields.
const ESTIMATED_WORD_BYTE_COUNT = 18;
// Mostly the embedding.
const ESTIMATED_CHUNK_BYTE_COUNT = 2400;

export interface BackupSummary {
  corpus: Corpus;
  sourceCount: number;
  chunkCount: number;
  exportCount: number;
  /** The exact size of the originals and the exports. */
  fileByteCount: number;
  estimatedByteCount: number;
}

export function getBackupSummary({ database }: AppContext, corpusId: string): BackupSummary {
  const corpus = getCorpus(database, corpusId);
  const sources = listSources(database, corpusId);
  const exports = listExports(database, corpusId);
  const { chunkCount, wordCount } = sumCorpusChunks(database, corpusId);
  const fileByteCount = [...sources, ...exports].reduce((sum, file) => sum + file.byteCount, 0);
  return {
    corpus,
    sourceCount: sources.length,
    chunkCount,
    exportCount: exports.length,
    fileByteCount,
    estimatedByteCount:
      fileByteCount + wordCount * ESTIMATED_WORD_BYTE_COUNT + chunkCount * ESTIMATED_CHUNK_BYTE_COUNT,
  };
}
