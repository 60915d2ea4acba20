import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { cleanText } from '../../src/domain/text/clean-text';
import type { AppContext } from '../../src/use-cases/app-context';
import { embedCorpus } from '../../src/use-cases/embedding/embed-corpus';
import { searchCorpus } from '../../src/use-cases/search/search-corpus';
import { resolveArgumentPath } from './argument-path';
import { storeTextsAsChunks } from './store-texts-as-chunks';
import { UsageError } from './usage-error';

/** A line of a BEIR dataset's corpus.jsonl or queries.jsonl. */
interface BeirRecord {
  _id: string;
  title?: string;
  text: string;
}

async function readBeirRecords(filePath: string): Promise<BeirRecord[]> {
  const lines = (await readFile(filePath, 'utf8')).split('\n');
  return lines.filter((line) => line.trim() !== '').map((line) => JSON.parse(line));
}

/** Embeds each BEIR document as one chunk, and prints each query's top 10 as "queryId<TAB>documentId" lines. */
export async function runRankCommand(context: AppContext, args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    options: { mode: { type: 'string' } },
    allowPositionals: true,
  });
  const { mode } = values;
  if (mode !== 'semantic' && mode !== 'hybrid')
    throw new UsageError('rank requires --mode semantic or --mode hybrid');
  if (positionals.length !== 1) throw new UsageError('rank requires one DATASET_DIRECTORY');
  const datasetDirectory = resolveArgumentPath(positionals[0]);
  const documents = await readBeirRecords(path.join(datasetDirectory, 'corpus.jsonl'));
  const queries = await readBeirRecords(path.join(datasetDirectory, 'queries.jsonl'));

  const texts = documents.map(({ title = '', text }) => cleanText(`${title} ${text}`).trim());
  const corpusId = storeTextsAsChunks(context, texts);
  await embedCorpus(context, corpusId);
  for (const query of queries) {
    const { results } = await searchCorpus(context, { corpusId, query: query.text, mode });
    for (const { chunk } of results) console.log(`${query._id}\t${documents[chunk.ordinal]._id}`);
  }
}
