// Usage: npm run evaluate:extraction -- DIRECTORY [--scorer FILE]
// docs/extraction.md describes the layout of DIRECTORY and each column.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { AppError } from '../src/domain/errors/app-error';
import { parsePdf, type PdfExtractionOptions } from '../src/domain/pdf/parse-pdf';
import { createCheckpoint } from '../src/use-cases/jobs/job';
import { resolveArgumentPath } from './cli/argument-path';
import { buildBundle } from './evaluate-extraction/build-bundle';
import { findDocuments, type EvaluatedDocument } from './evaluate-extraction/find-documents';
import { measureLetterConservation } from './evaluate-extraction/letter-conservation';
import { checkLocators } from './evaluate-extraction/locator-check';
import { printReport, type DocumentResult } from './evaluate-extraction/report';
import { scoreBundle } from './evaluate-extraction/score-bundle';

const DEFAULT_SCORER_PATH = '../tools/score-paragraphs.mjs';
// Replacement characters, controls other than the line feed, and ligatures.
const FORBIDDEN_CHARACTER = /[\ufffd\ufb00-\ufb06]|(?![\n\t])\p{Cc}/u;
const KEEP_ALL_TEXT: PdfExtractionOptions = {
  pageStart: null,
  pageEnd: null,
  stripHeaders: false,
  stripPageNumbers: false,
  useDetectedHeadings: false,
};

async function evaluateDocument(
  document: EvaluatedDocument,
  scorerPath: string,
  bundlePath: string,
): Promise<DocumentResult> {
  const { chunks, content } = await buildBundle(document.path, bundlePath);
  const wholePdf =
    content.kind === 'pdf' ? await parsePdf(content.content, KEEP_ALL_TEXT, createCheckpoint()) : null;
  return {
    name: document.name,
    chunkCount: chunks.length,
    uncleanChunkCount: chunks.filter(({ text }) => FORBIDDEN_CHARACTER.test(text)).length,
    score:
      document.groundTruthPath === null
        ? null
        : scoreBundle(scorerPath, bundlePath, document.groundTruthPath),
    letters: wholePdf && (await measureLetterConservation(document.path, wholePdf)),
    locators: wholePdf && checkLocators(document.path, chunks, wholePdf.pageLabels),
  };
}

async function evaluateExtraction(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { scorer: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1)
    throw new Error('Usage: npm run evaluate:extraction -- DIRECTORY [--scorer FILE]');
  const directory = resolveArgumentPath(positionals[0]);
  const scorerPath = values.scorer
    ? resolveArgumentPath(values.scorer)
    : path.join(directory, DEFAULT_SCORER_PATH);

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'evaluate-extraction-'));
  const results: DocumentResult[] = [];
  try {
    for (const document of findDocuments(directory)) {
      try {
        results.push(
          await evaluateDocument(document, scorerPath, path.join(outputDirectory, 'bundle.corpus')),
        );
      } catch (error) {
        if (!(error instanceof AppError) || document.groundTruthPath !== null) throw error;
        console.log(`${document.name}: rejected with ${error.code}`);
      }
    }
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
  printReport(results);
}

evaluateExtraction().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
