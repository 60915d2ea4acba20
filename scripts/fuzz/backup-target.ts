import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { strFromU8, strToU8 } from 'fflate';
import { listHiddenCorpusIds } from '../../src/db/queries/hidden-corpora';
import { createMemoryByteSource } from '../../src/domain/byte-source';
import { restoreBackup } from '../../src/use-cases/backup/restore-backup';
import { applyChunkRange } from '../../src/use-cases/chunk-edits/apply-chunk-range';
import { deleteCorpus } from '../../src/use-cases/corpora/delete-corpus';
import { embedCorpus } from '../../src/use-cases/embedding/embed-corpus';
import { exportCorpus } from '../../src/use-cases/export/export-corpus';
import { loadVersionDiff } from '../../src/use-cases/export/load-version-diff';
import { readChangedChunks } from '../../src/use-cases/export/read-changed-chunks';
import { runSavedChecks } from '../../src/use-cases/saved-checks/run-saved-checks';
import { checkExport } from '../../src/use-cases/verify/check-export';
import { createBackupBytes, editBackupEntries, editBackupManifest } from '../../test/fixtures/backup-fixture';
import { createTestContext, type TestContext } from '../../test/fixtures/seed-corpus';
import { NARROW_RANGE } from '../../test/robustness/documents';
import { seedLibrary } from '../../test/robustness/seed-library';
import type { FuzzTarget } from './fuzz-target';
import { mutateBytes } from './mutate-bytes';
import { mutateJson } from './mutate-json';
import type { Random } from './random';

function mutateManifest(backup: Uint8Array, random: Random): Uint8Array {
  return editBackupEntries(backup, (entries) => {
    const manifest = mutateJson(JSON.parse(strFromU8(entries['manifest.json'])), random);
    entries['manifest.json'] = strToU8(JSON.stringify(manifest));
  });
}

/** Updates the entry's hash, so that the mutation reaches the checks of the records. */
function mutateRecords(backup: Uint8Array, random: Random): Uint8Array {
  return editBackupManifest(backup, (manifest, entries) => {
    const file = random.pickItem(manifest.files.filter(({ name }) => name.endsWith('.jsonl')));
    const records = strFromU8(entries[file.name])
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line));
    const lines = Object.values(mutateJson(records, random)).map((record) => `${JSON.stringify(record)}\n`);
    entries[file.name] = strToU8(lines.join(''));
    file.sha256 = createHash('sha256').update(entries[file.name]).digest('hex');
  });
}

async function readChanges(context: TestContext, corpusId: string): Promise<void> {
  const diff = await loadVersionDiff(context, { corpusId });
  for (const { sourceId, chunkChanges } of diff.sources) {
    await readChangedChunks(context, { diff, sourceId, changes: chunkChanges });
  }
}

async function exportAndVerify(context: TestContext, corpusId: string): Promise<void> {
  await embedCorpus(context, corpusId);
  const { id } = await exportCorpus(context, { corpusId });
  assert.equal(await checkExport(context, id), 'verified');
}

/** Whatever a restore accepts must be safe for the use cases that read it later. */
const LATER_USES: ((context: TestContext, corpusId: string) => Promise<unknown>)[] = [
  readChanges,
  exportAndVerify,
  runSavedChecks,
  (context, corpusId) => applyChunkRange(context, { corpusId, range: NARROW_RANGE }),
];

/** Changes the archive's bytes, its manifest or its records. Every case must leave no row and no file. */
export async function createBackupTarget(): Promise<FuzzTarget> {
  const context = await createTestContext();
  const library = await seedLibrary(context);
  const backup = await createBackupBytes(context, library.corpusId);
  await deleteCorpus(context, library.corpusId);

  return async (random) => {
    const bytes = random.pickItem([mutateBytes, mutateManifest, mutateRecords])(backup, random);
    try {
      const { corpusId } = await restoreBackup(context, createMemoryByteSource(bytes));
      await random
        .pickItem(LATER_USES)(context, corpusId)
        .finally(() => deleteCorpus(context, corpusId));
    } finally {
      assert.deepEqual(
        [...listHiddenCorpusIds(context.database), ...(await context.fileStore.listFiles())],
        [],
      );
    }
  };
}
