import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { AppContext } from '../../src/use-cases/app-context';
import { createCorpus } from '../../src/use-cases/corpora/create-corpus';
import { embedCorpus } from '../../src/use-cases/embedding/embed-corpus';
import { exportCorpus } from '../../src/use-cases/export/export-corpus';
import { saveExtraction } from '../../src/use-cases/extraction/save-extraction';
import { importSource } from '../../src/use-cases/import/import-source';
import { openExternalFile } from '../node-adapters/node-file';
import { resolveArgumentPath } from './argument-path';
import { UsageError } from './usage-error';

const CORPUS_TITLE = 'Command-line corpus';

/** Imports each file, saves Extraction with its defaults, embeds, exports version 1 and prints the timings. */
export async function runBuildCommand(context: AppContext, args: string[]): Promise<void> {
  const { values, positionals: documentPaths } = parseArgs({
    args,
    options: { output: { type: 'string' } },
    allowPositionals: true,
  });
  if (values.output === undefined) throw new UsageError('build requires --output');
  if (documentPaths.length === 0) throw new UsageError('build requires at least one FILE');
  const corpusId = createCorpus(context, { title: CORPUS_TITLE }).id;

  const startTime = performance.now();
  for (const documentPath of documentPaths) await extractDocument(context, corpusId, documentPath);
  const extractedTime = performance.now();
  await embedCorpus(context, corpusId);
  const embeddedTime = performance.now();
  const { filePath, chunkCount } = await exportCorpus(context, { corpusId });
  const exportedTime = performance.now();

  await copyStoredFile(context, filePath, resolveArgumentPath(values.output));
  const report = {
    extractMs: Math.round(extractedTime - startTime),
    embedMs: Math.round(embeddedTime - extractedTime),
    exportMs: Math.round(exportedTime - embeddedTime),
    chunkCount,
  };
  console.log(JSON.stringify(report));
}

async function extractDocument(context: AppContext, corpusId: string, documentPath: string): Promise<void> {
  const file = openExternalFile(resolveArgumentPath(documentPath));
  // Naming a file twice is the command line's "Add anyway".
  const result = await importSource(context, { corpusId, file, allowDuplicate: true });
  if (result.outcome === 'imported') await saveExtraction(context, { sourceId: result.source.id });
}

async function copyStoredFile(context: AppContext, storedPath: string, outputPath: string): Promise<void> {
  const file = await context.fileStore.openFile(storedPath);
  if (file === null) throw new Error(`No stored file exists at "${storedPath}"`);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, await file.readRange(0, file.byteCount));
}
