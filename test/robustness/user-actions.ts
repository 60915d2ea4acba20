import assert from 'node:assert/strict';
import { createMemoryByteSource } from '../../src/domain/byte-source';
import type { ErrorCode } from '../../src/domain/errors/error-messages';
import { createBackup } from '../../src/use-cases/backup/create-backup';
import { restoreBackup } from '../../src/use-cases/backup/restore-backup';
import { applyChunkRange } from '../../src/use-cases/chunk-edits/apply-chunk-range';
import { getSectionChunks } from '../../src/use-cases/chunk-edits/get-section-chunks';
import { saveChunkEdits } from '../../src/use-cases/chunk-edits/save-chunk-edits';
import { setChunkExcluded } from '../../src/use-cases/chunk-edits/set-chunk-excluded';
import { updateCitation } from '../../src/use-cases/citation/update-citation';
import { createCorpus } from '../../src/use-cases/corpora/create-corpus';
import { deleteCorpus } from '../../src/use-cases/corpora/delete-corpus';
import { embedCorpus } from '../../src/use-cases/embedding/embed-corpus';
import { exportCorpus } from '../../src/use-cases/export/export-corpus';
import { saveExtraction } from '../../src/use-cases/extraction/save-extraction';
import { importSource } from '../../src/use-cases/import/import-source';
import { retryImport } from '../../src/use-cases/import/retry-import';
import { generateSigningKey } from '../../src/use-cases/keys/signing-keys';
import { saveCheck } from '../../src/use-cases/saved-checks/save-check';
import { searchCorpus } from '../../src/use-cases/search/search-corpus';
import { deleteSource } from '../../src/use-cases/sources/delete-source';
import { setSectionWeights } from '../../src/use-cases/weights/set-section-weights';
import { createExternalFile } from '../fakes/fake-external-files';
import type { TestContext } from '../fixtures/seed-corpus';
import { NARROW_RANGE } from './documents';
import { readBackupModel, type LibraryModel } from './library-model';
import type { LibraryRows } from './library-rows';

export interface ActionInput {
  context: TestContext;
  model: LibraryModel;
  /** The library as the screens showed it before this step, so concurrent actions work from outdated rows. */
  rows: LibraryRows;
  /** Files outside the app. */
  documents: readonly { name: string; bytes: Uint8Array }[];
  backups: Uint8Array[];
  signal: AbortSignal;
  /** Picks one of `items`, always the same. If there is none, it skips the action. */
  choose<Item>(items: readonly Item[]): Item;
}

interface UserAction {
  /** The relative frequency. */
  weight: number;
  /** The refusals that the action can meet even if nothing else is running. */
  expectedErrorCodes?: ErrorCode[];
  run(input: ActionInput): void | Promise<void>;
}

async function runExport({ context, model, rows, signal, choose }: ActionInput): Promise<void> {
  const corpusId = choose(rows.corpora).id;
  const { version, sha256 } = await exportCorpus(context, { corpusId }, { signal });
  const exportCount = model.get(corpusId)?.exportHashes.push(sha256) ?? version;
  assert.equal(version, exportCount, 'version must follow the last export');
}

function runChunkEdit({ context, rows, choose }: ActionInput): void {
  const { sectionId } = choose(rows.chunks);
  const { layoutVersion, rows: paragraphs } = getSectionChunks(context, sectionId);
  const boundaryOrdinal = choose([...paragraphs.keys()]);
  const spans = [
    { firstParagraphOrdinal: 0, lastParagraphOrdinal: boundaryOrdinal - 1, excluded: false },
    { firstParagraphOrdinal: boundaryOrdinal, lastParagraphOrdinal: paragraphs.length - 1, excluded: false },
  ];
  saveChunkEdits(context, {
    sectionId,
    layoutVersion,
    spans: boundaryOrdinal === 0 ? spans.slice(1) : spans,
  });
}

export const USER_ACTIONS: Record<string, UserAction> = {
  createCorpus: {
    weight: 1,
    run({ context, model }) {
      model.set(createCorpus(context, { title: 'Notes' }).id, { sourceIds: new Set(), exportHashes: [] });
    },
  },
  deleteCorpus: {
    weight: 1,
    async run({ context, model, rows, choose }) {
      const { id } = choose(rows.corpora);
      await deleteCorpus(context, id);
      model.delete(id);
    },
  },
  importSource: {
    weight: 4,
    async run({ context, model, rows, documents, signal, choose }) {
      const corpusId = choose(rows.corpora).id;
      const { name, bytes } = choose(documents);
      const input = {
        corpusId,
        file: createExternalFile(name, bytes),
        allowDuplicate: choose([true, false, true]),
      };
      const result = await importSource(context, input, { signal });
      if (result.outcome === 'imported') model.get(corpusId)?.sourceIds.add(result.source.id);
    },
  },
  retryImport: {
    weight: 2,
    async run({ context, rows, signal, choose }) {
      await retryImport(context, choose(rows.sources.filter(({ status }) => status === 'error')).id, {
        signal,
      });
    },
  },
  deleteSource: {
    weight: 2,
    async run({ context, model, rows, choose }) {
      const { id, corpusId } = choose(rows.sources);
      await deleteSource(context, id);
      model.get(corpusId)?.sourceIds.delete(id);
    },
  },
  saveExtraction: {
    weight: 4,
    async run({ context, rows, signal, choose }) {
      const sourceId = choose(rows.sources.filter(({ status }) => status !== 'error')).id;
      await saveExtraction(context, { sourceId, settings: { pageEnd: choose([null, null, 1]) } }, { signal });
    },
  },
  saveChunkEdits: { weight: 3, run: runChunkEdit },
  setChunkExcluded: {
    weight: 1,
    run({ context, rows, choose }) {
      const { id, excluded } = choose(rows.chunks);
      setChunkExcluded(context, id, !excluded);
    },
  },
  setSectionWeights: {
    weight: 1,
    run({ context, rows, choose }) {
      const { id, sourceId } = choose(rows.sections);
      setSectionWeights(context, { sourceId, sectionIds: [id], weight: choose([0, 0.5, 1, 2, 3]) });
    },
  },
  updateCitation: {
    weight: 1,
    expectedErrorCodes: ['citation-label-taken'],
    run({ context, rows, choose }) {
      const form = {
        title: 'Log',
        authors: '',
        year: '',
        publisher: '',
        customLabel: choose(['', '', 'log']),
      };
      updateCitation(context, choose(rows.sources).id, form);
    },
  },
  applyChunkRange: {
    weight: 2,
    async run({ context, rows, signal, choose }) {
      const range = choose([NARROW_RANGE, NARROW_RANGE, { chunkMinWords: 40, chunkMaxWords: 100 }]);
      await applyChunkRange(context, { corpusId: choose(rows.corpora).id, range }, { signal });
    },
  },
  embedCorpus: {
    weight: 5,
    run: ({ context, rows, signal, choose }) => embedCorpus(context, choose(rows.corpora).id, { signal }),
  },
  searchCorpus: {
    weight: 2,
    async run({ context, rows, signal, choose }) {
      const input = { corpusId: choose(rows.corpora).id, query: 'lantern waits', mode: 'hybrid' } as const;
      const { results } = await searchCorpus(context, input, { signal });
      const isSearchable = results.every(({ chunk }) => chunk.status === 'embedded' && !chunk.excluded);
      assert.ok(isSearchable, 'every result must be embedded and not excluded');
    },
  },
  saveCheck: {
    weight: 1,
    async run({ context, rows, choose }) {
      await saveCheck(context, { chunkId: choose(rows.chunks).id, query: 'waits', mode: 'hybrid' });
    },
  },
  exportCorpus: {
    weight: 5,
    expectedErrorCodes: ['export-no-chunks', 'export-unembedded-chunks'],
    run: runExport,
  },
  embedAndExport: {
    weight: 4,
    expectedErrorCodes: ['export-no-chunks'],
    async run(input) {
      await embedCorpus(input.context, input.choose(input.rows.corpora).id, { signal: input.signal });
      await runExport(input);
    },
  },
  generateSigningKey: { weight: 1, run: async ({ context }) => void (await generateSigningKey(context)) },
  createBackup: {
    weight: 2,
    async run({ context, rows, backups, signal, choose }) {
      const backup = await createBackup(context, choose(rows.corpora).id, { signal });
      // The next backup, or any deletion, removes the file.
      const file = await context.fileStore.openFile(backup.path);
      if (file) backups.push(await file.readRange(0, file.byteCount));
    },
  },
  restoreBackup: {
    weight: 3,
    expectedErrorCodes: ['backup-corpus-exists'],
    async run({ context, model, backups, signal, choose }) {
      const backup = choose(backups);
      const { corpusId } = await restoreBackup(context, createMemoryByteSource(backup), { signal });
      model.set(corpusId, readBackupModel(backup));
    },
  },
};
