import { createMemoryByteSource } from '../../src/domain/byte-source';
import { saveBackupFile } from '../../src/use-cases/backup/backup-file';
import { createBackup } from '../../src/use-cases/backup/create-backup';
import { restoreBackup } from '../../src/use-cases/backup/restore-backup';
import { applyChunkRange } from '../../src/use-cases/chunk-edits/apply-chunk-range';
import { getSectionChunks } from '../../src/use-cases/chunk-edits/get-section-chunks';
import { saveChunkEdits } from '../../src/use-cases/chunk-edits/save-chunk-edits';
import { setChunkExcluded } from '../../src/use-cases/chunk-edits/set-chunk-excluded';
import { updateCitation } from '../../src/use-cases/citation/update-citation';
import { deleteCorpus } from '../../src/use-cases/corpora/delete-corpus';
import { embedCorpus } from '../../src/use-cases/embedding/embed-corpus';
import { adoptBundles } from '../../src/use-cases/export/adopt-bundles';
import { exportCorpus } from '../../src/use-cases/export/export-corpus';
import { saveExtraction } from '../../src/use-cases/extraction/save-extraction';
import { importSource } from '../../src/use-cases/import/import-source';
import { retryImport } from '../../src/use-cases/import/retry-import';
import { generateSigningKey } from '../../src/use-cases/keys/signing-keys';
import { saveCheck } from '../../src/use-cases/saved-checks/save-check';
import { deleteSource } from '../../src/use-cases/sources/delete-source';
import { setSectionWeights } from '../../src/use-cases/weights/set-section-weights';
import { createExternalFile } from '../fakes/fake-external-files';
import { createBackupBytes } from '../fixtures/backup-fixture';
import type { TestContext } from '../fixtures/seed-corpus';
import { createSmallEpub, createSmallPdf, NARROW_RANGE } from './documents';
import { UNREAD_SOURCE, type LibraryState } from './library-state';
import { addExtraSource, addUnreadSource, type SeededLibrary } from './seed-library';

export type Operation = (context: TestContext) => unknown;

export interface FaultScenario {
  name: string;
  /** Changes the seeded library as needed, and returns the operation whose writes are to fail. */
  prepare(context: TestContext, library: SeededLibrary): Operation | Promise<Operation>;
  /** The documented states that a failed operation can leave, besides the old and the new one. */
  listPartialStates?(oldState: LibraryState, newState: LibraryState): LibraryState[];
}

function createImportScenario(
  fileName: string,
  createBytes: () => Uint8Array | Promise<Uint8Array>,
): FaultScenario {
  return {
    name: `importing ${fileName}`,
    async prepare(_context, { corpusId }) {
      const bytes = await createBytes();
      return (context) => importSource(context, { corpusId, file: createExternalFile(fileName, bytes) });
    },
    listPartialStates: (oldState) => [{ ...oldState, [`Field Notes/${fileName}`]: UNREAD_SOURCE }],
  };
}

const IMPORT_SCENARIOS: FaultScenario[] = [
  createImportScenario('new.epub', () => createSmallEpub('new')),
  createImportScenario('new.pdf', () => createSmallPdf('new')),
  {
    name: 'retrying an import',
    async prepare(context, { corpusId }) {
      const sourceId = await addUnreadSource(context, corpusId);
      return (context) => retryImport(context, sourceId);
    },
  },
  {
    name: 'a first extraction',
    async prepare(context, { corpusId }) {
      const sourceId = await addExtraSource(context, corpusId);
      return (context) => saveExtraction(context, { sourceId });
    },
  },
  {
    name: 'a re-extraction',
    prepare:
      (_context, { pdfSourceId }) =>
      (context) =>
        saveExtraction(context, { sourceId: pdfSourceId, settings: { pageEnd: 1 } }),
  },
  {
    name: 'a re-extraction after a restore',
    async prepare(context, { corpusId, epubSourceId }) {
      const backup = await createBackupBytes(context, corpusId);
      await deleteCorpus(context, corpusId);
      await restoreBackup(context, createMemoryByteSource(backup));
      return (context) => saveExtraction(context, { sourceId: epubSourceId });
    },
  },
];

/** For an operation that runs on the seeded library as it is. */
function createScenario(
  name: string,
  run: (context: TestContext, library: SeededLibrary) => unknown,
): FaultScenario {
  return { name, prepare: (_context, library) => (context) => run(context, library) };
}

const CURATION_SCENARIOS: FaultScenario[] = [
  createScenario('splitting a chunk', (context, { sectionId }) => {
    const spans = [0, 1].map((ordinal) => ({
      firstParagraphOrdinal: ordinal,
      lastParagraphOrdinal: ordinal,
      excluded: false,
    }));
    saveChunkEdits(context, {
      sectionId,
      layoutVersion: getSectionChunks(context, sectionId).layoutVersion,
      spans,
    });
  }),
  createScenario('excluding a chunk', (context, { chunkId }) => setChunkExcluded(context, chunkId, true)),
  createScenario('setting weights', (context, { pdfSourceId }) =>
    setSectionWeights(context, { sourceId: pdfSourceId, weight: 2 }),
  ),
  createScenario('editing a citation', (context, { pdfSourceId }) =>
    updateCitation(context, pdfSourceId, {
      title: 'Log',
      authors: '',
      year: '',
      publisher: '',
      customLabel: '',
    }),
  ),
  createScenario('saving a check', (context, { chunkId }) =>
    saveCheck(context, { chunkId, query: 'harbor', mode: 'semantic' }),
  ),
  {
    ...createScenario('applying a chunk range', (context, { corpusId }) =>
      applyChunkRange(context, { corpusId, range: NARROW_RANGE }),
    ),
    // The range and each source are separate transactions.
    listPartialStates: (oldState, newState) => [
      { ...oldState, 'Field Notes': newState['Field Notes'] },
      { ...newState, 'Field Notes/harbor.pdf': oldState['Field Notes/harbor.pdf'] },
    ],
  },
  {
    name: 'embedding',
    async prepare(context, { corpusId }) {
      await applyChunkRange(context, { corpusId, range: NARROW_RANGE });
      return (context) => embedCorpus(context, corpusId);
    },
  },
  createScenario('deleting a source', (context, { epubSourceId }) => deleteSource(context, epubSourceId)),
  createScenario('deleting a corpus', (context, { corpusId }) => deleteCorpus(context, corpusId)),
];

const PUBLISHING_SCENARIOS: FaultScenario[] = [
  createScenario('exporting', (context, { corpusId }) => exportCorpus(context, { corpusId })),
  createScenario('generating a key', (context) => generateSigningKey(context)),
  createScenario('backing up', async (context, { corpusId }) =>
    saveBackupFile(context, await createBackup(context, corpusId)),
  ),
  {
    name: 'restoring',
    async prepare(context, { corpusId }) {
      const backup = await createBackupBytes(context, corpusId);
      await deleteCorpus(context, corpusId);
      return (context) => restoreBackup(context, createMemoryByteSource(backup));
    },
  },
  {
    name: 'adding two later bundles',
    async prepare(context, { corpusId }) {
      const backup = await createBackupBytes(context, corpusId);
      const laterExports = [
        await exportCorpus(context, { corpusId }),
        await exportCorpus(context, { corpusId }),
      ];
      const files = laterExports.map(({ filePath }) =>
        createMemoryByteSource(context.fileStore.readFile(filePath)),
      );
      await deleteCorpus(context, corpusId);
      await restoreBackup(context, createMemoryByteSource(backup));
      return (context) => adoptBundles(context, { corpusId, files });
    },
  },
];

export const FAULT_SCENARIOS = [...IMPORT_SCENARIOS, ...CURATION_SCENARIOS, ...PUBLISHING_SCENARIOS];
