import { sql } from 'drizzle-orm';
import type { Section } from '../../src/db/schema/sections';
import { getChunkContent } from '../../src/domain/chunking/chunk-content';
import { tokenizeText } from '../../src/domain/embedding/tokenizer';
import { selectKeywords } from '../../src/domain/search/keywords';
import type { AppContext } from '../../src/use-cases/app-context';
import { listCorpusSummaries } from '../../src/use-cases/corpora/list-corpus-summaries';
import { getContentPath, TEMPORARY_DIRECTORY } from '../../src/use-cases/files/storage-paths';
import { hasSavedExtraction } from '../../src/use-cases/sources/source-status';
import { checkExport } from '../../src/use-cases/verify/check-export';
import { readLibraryRows, type LibraryRows } from './library-rows';

/** Yields a description of each violation. */
type Invariant = (rows: LibraryRows, context: AppContext) => Iterable<string> | AsyncIterable<string>;

function* checkDatabase(_rows: LibraryRows, { database }: AppContext): Iterable<string> {
  // This includes the agreement of the FTS5 index with its content.
  const [[integrity]] = database.values<[string]>(sql`PRAGMA integrity_check`);
  if (integrity !== 'ok') yield `integrity_check: ${integrity}`;
  for (const [table] of database.values<[string]>(sql`PRAGMA foreign_key_check`)) {
    yield `A row of ${table} has no parent`;
  }
}

function* checkNothingUnfinished(rows: LibraryRows, context: AppContext): Iterable<string> {
  if (listCorpusSummaries(context).length !== rows.corpora.length) yield 'A corpus is hidden';
  for (const { path } of rows.pendingDeletions) yield `"${path}" is recorded for deletion`;
}

async function* checkFiles(rows: LibraryRows, { crypto, fileStore }: AppContext): AsyncIterable<string> {
  const hashedFiles = [...rows.sources, ...rows.exports];
  for (const { filePath, sha256 } of hashedFiles) {
    const file = await fileStore.openFile(filePath);
    const bytes = await file?.readRange(0, file.byteCount);
    if (!bytes || crypto.computeSha256(bytes) !== sha256) yield `"${filePath}" is missing or altered`;
  }
  const coverPaths = rows.sources.flatMap((source) => source.coverPath ?? []);
  for (const path of coverPaths) {
    if (!(await fileStore.openFile(path))) yield `"${path}" is missing`;
  }

  // A content file is optional, because it is rebuilt from the original.
  const contentPaths = rows.sources.map(({ corpusId, id }) => getContentPath(corpusId, id));
  const ownedPaths = new Set([...hashedFiles.map((row) => row.filePath), ...coverPaths, ...contentPaths]);
  for (const { path } of await fileStore.listFiles()) {
    const isFinishedBackup = path.startsWith(`${TEMPORARY_DIRECTORY}/backup/`);
    if (!ownedPaths.has(path) && !isFinishedBackup) yield `"${path}" has no row`;
  }
}

function* checkSources(rows: LibraryRows): Iterable<string> {
  const labels = new Set(rows.sources.map((source) => source.corpusId + source.citationLabel.toLowerCase()));
  if (labels.size < rows.sources.length) yield 'Two sources of a corpus have one citation label';

  for (const source of rows.sources) {
    const chunks = rows.chunks.filter((chunk) => chunk.sourceId === source.id);
    const isEmbedded = chunks.length > 0 && chunks.every((chunk) => chunk.status === 'embedded');
    const hasValidStatus =
      source.status !== 'imported' &&
      hasSavedExtraction(source) === chunks.length > 0 &&
      (source.status === 'embedded') === isEmbedded;
    if (!hasValidStatus) {
      yield `"${source.fileName}" has status ${source.status} and chunks [${chunks.map((chunk) => chunk.status)}]`;
    }
  }
}

function* checkSectionChunks(rows: LibraryRows, section: Section): Iterable<string> {
  const corpusId = rows.sources.find((source) => source.id === section.sourceId)?.corpusId;
  const paragraphs = rows.paragraphs.filter((paragraph) => paragraph.sectionId === section.id);
  if (paragraphs.some((paragraph, index) => paragraph.ordinal !== index)) {
    yield `The paragraphs of "${section.heading}" are not numbered from 0`;
  }

  let nextOrdinal = 0;
  for (const [index, chunk] of rows.chunks.filter(({ sectionId }) => sectionId === section.id).entries()) {
    const name = `Chunk ${index} of "${section.heading}"`;
    const { text, wordCount, locator } = getChunkContent(paragraphs, chunk, section.locator);
    if (chunk.ordinal !== index || chunk.firstParagraphOrdinal !== nextOrdinal)
      yield `${name} is out of order`;
    if (chunk.text !== text || chunk.wordCount !== wordCount || chunk.locator !== locator) {
      yield `${name} differs from its paragraphs`;
    }
    if (chunk.sourceId !== section.sourceId || chunk.corpusId !== corpusId) yield `${name} has another owner`;
    nextOrdinal = chunk.lastParagraphOrdinal + 1;
  }
  if (nextOrdinal !== paragraphs.length)
    yield `The chunks of "${section.heading}" do not cover its paragraphs`;
}

function checkChunks(rows: LibraryRows): Iterable<string> {
  return rows.sections.flatMap((section) => [...checkSectionChunks(rows, section)]);
}

async function* checkEmbeddings(rows: LibraryRows, { crypto, embedder }: AppContext): AsyncIterable<string> {
  for (const { id, text, status, contentHash, embedding, embeddingModel } of rows.chunks) {
    if (contentHash !== crypto.computeSha256(text)) yield `Chunk ${id} has the hash of another text`;
    if (status !== 'embedded') {
      if (embedding !== null) yield `Chunk ${id} is ${status} and has an embedding`;
      continue;
    }
    const [expected] = await embedder.embedChunks([tokenizeText(text)]);
    if (
      embeddingModel !== embedder.modelName ||
      expected.some((value, index) => value !== embedding?.[index])
    ) {
      yield `Chunk ${id} has the embedding of another text or model`;
    }
  }
}

function* checkKeywordIndex(rows: LibraryRows): Iterable<string> {
  const keywordsByRowId = new Map(rows.keywordRows.map((row) => [row.rowid, row.keywords]));
  const embeddedChunks = rows.chunks.filter((chunk) => chunk.status === 'embedded');
  if (keywordsByRowId.size !== embeddedChunks.length) {
    yield `The keyword index has ${keywordsByRowId.size} rows for ${embeddedChunks.length} embedded chunks`;
  }
  for (const { id, rowId, text } of embeddedChunks) {
    if (keywordsByRowId.get(rowId) !== selectKeywords(tokenizeText(text)).join(' ')) {
      yield `Chunk ${id} has the keywords of another text`;
    }
  }
}

async function* checkVersionChains(rows: LibraryRows, context: AppContext): AsyncIterable<string> {
  for (const corpus of rows.corpora) {
    const chain = rows.exports.filter((row) => row.corpusId === corpus.id);
    if (corpus.nextVersion !== chain.length + 1) {
      yield `"${corpus.title}" has nextVersion ${corpus.nextVersion} after ${chain.length} exports`;
    }
    for (const [index, { id, version, previousSha256, keyFingerprint }] of chain.entries()) {
      const name = `Version ${version} of "${corpus.title}"`;
      if (previousSha256 !== (chain[index - 1]?.sha256 ?? null)) yield `${name} is not linked`;
      if (!rows.signingKeys.some((key) => key.fingerprint === keyFingerprint))
        yield `${name} has no public key`;
      const result = await checkExport(context, id);
      if (result !== 'verified') yield `${name} is ${result}`;
    }
  }
}

const INVARIANTS: Invariant[] = [
  checkDatabase,
  checkNothingUnfinished,
  checkFiles,
  checkSources,
  checkChunks,
  checkEmbeddings,
  checkKeywordIndex,
  checkVersionChains,
];

/** Describes every invariant that the stored library violates. No job may be running. */
export async function findViolations(context: AppContext): Promise<string[]> {
  const rows = readLibraryRows(context.database);
  const violations: string[] = [];
  for (const checkInvariant of INVARIANTS) {
    for await (const violation of checkInvariant(rows, context)) violations.push(violation);
  }
  return violations;
}
