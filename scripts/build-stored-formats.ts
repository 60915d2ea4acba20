// Usage: node scripts/run-script.mjs scripts/build-stored-formats.ts OUTPUT_DIRECTORY
// Writes a database with its files, a bundle and a backup in this version's formats, for test/stored-formats.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { applyChunkRange } from '../src/use-cases/chunk-edits/apply-chunk-range';
import { setChunkExcluded } from '../src/use-cases/chunk-edits/set-chunk-excluded';
import { getSectionChunks } from '../src/use-cases/chunk-edits/get-section-chunks';
import { embedCorpus } from '../src/use-cases/embedding/embed-corpus';
import { exportCorpus } from '../src/use-cases/export/export-corpus';
import { generateSigningKey } from '../src/use-cases/keys/signing-keys';
import { setSearchMode } from '../src/use-cases/search/search-settings';
import { setSectionWeights } from '../src/use-cases/weights/set-section-weights';
import { createBackupBytes } from '../test/fixtures/backup-fixture';
import { NARROW_RANGE } from '../test/robustness/documents';
import { addUnreadSource, seedLibrary } from '../test/robustness/seed-library';
import { TestDevice } from '../test/robustness/test-device';

async function buildStoredFormats(outputDirectory: string): Promise<void> {
  // Throws for an existing directory, because the files of a released version must never change.
  mkdirSync(outputDirectory);
  const device = new TestDevice();
  const { context } = await device.launchApp();
  const { corpusId, pdfSourceId, sectionId } = await seedLibrary(context);
  await addUnreadSource(context, corpusId);
  await applyChunkRange(context, { corpusId, range: NARROW_RANGE });
  setChunkExcluded(context, getSectionChunks(context, sectionId).chunks[0].id, true);
  setSectionWeights(context, { sourceId: pdfSourceId, weight: 2 });
  setSearchMode(context, 'hybrid');
  await embedCorpus(context, corpusId);
  await generateSigningKey(context);
  const { filePath } = await exportCorpus(context, { corpusId, changelog: 'Shorter chunks.' });

  function writeOutputFile(name: string, bytes: Uint8Array): void {
    const outputPath = path.join(outputDirectory, name);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, bytes);
  }
  writeOutputFile('bundle.corpus', device.fileStore.readFile(filePath));
  writeOutputFile('backup.zip', await createBackupBytes(context, corpusId));
  writeOutputFile('library.db', device.sqlite.serialize());
  for (const file of await device.fileStore.listFiles()) {
    if (file.path.startsWith('corpora/'))
      writeOutputFile(`files/${file.path}`, device.fileStore.readFile(file.path));
  }
}

void buildStoredFormats(process.argv[2]);
