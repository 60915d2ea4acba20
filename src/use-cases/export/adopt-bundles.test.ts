import { eq, gt } from 'drizzle-orm';
import { decodeBundle, replaceText, signBundle, encodeBundle } from '../../../test/fixtures/bundle-fixture';
import { createExportableCorpus, type ExportableCorpus } from '../../../test/fixtures/exportable-corpus';
import { listSourceManifests } from '../../db/queries/export-rows';
import { corpora } from '../../db/schema/corpora';
import { corpusExports, type CorpusExport } from '../../db/schema/exports';
import { createMemoryByteSource } from '../../domain/byte-source';
import { checkExport } from '../verify/check-export';
import { openBundle } from '../verify/open-bundle';
import { adoptBundles } from './adopt-bundles';
import { getHistory } from './get-history';

interface RestoredCorpus extends ExportableCorpus {
  /** The original row and file of each version, by version. */
  originals: Record<number, CorpusExport & { bytes: Uint8Array }>;
  adoptFiles(...files: Uint8Array[]): Promise<CorpusExport[]>;
  listVersions(): number[];
}

/** Exports versions 1 to 3, then returns the corpus to its state after version 1, as a restore does. */
async function createRestoredCorpus(): Promise<RestoredCorpus> {
  const corpus = await createExportableCorpus();
  const { context, corpusId } = corpus;
  const originals: RestoredCorpus['originals'] = {};
  for (const version of [1, 2, 3]) {
    const row = await corpus.exportVersion();
    originals[version] = { ...row, bytes: context.fileStore.readFile(row.filePath) };
  }
  await context.fileStore.deletePath(originals[2].filePath);
  await context.fileStore.deletePath(originals[3].filePath);
  context.database.delete(corpusExports).where(gt(corpusExports.version, 1)).run();
  context.database.update(corpora).set({ nextVersion: 2 }).where(eq(corpora.id, corpusId)).run();
  return {
    ...corpus,
    originals,
    adoptFiles: (...files) => adoptBundles(context, { corpusId, files: files.map(createMemoryByteSource) }),
    listVersions: () => getHistory(context, corpusId).map((entry) => entry.version),
  };
}

it('continues the chain after bundles supplied in any order', async () => {
  const { adoptFiles, originals, exportVersion } = await createRestoredCorpus();

  await adoptFiles(originals[3].bytes, originals[2].bytes);

  expect(await exportVersion()).toMatchObject({ version: 4, previousSha256: originals[3].sha256 });
});

it('continues the chain after the newest bundle alone', async () => {
  const { adoptFiles, originals, exportVersion } = await createRestoredCorpus();

  await adoptFiles(originals[3].bytes);

  expect(await exportVersion()).toMatchObject({ version: 4, previousSha256: originals[3].sha256 });
});

it('fills a gap without lowering the next version', async () => {
  const { adoptFiles, originals, exportVersion } = await createRestoredCorpus();
  await adoptFiles(originals[3].bytes);

  await adoptFiles(originals[2].bytes);

  expect((await exportVersion()).version).toBe(4);
});

it('restores the original bytes of a reformatted copy', async () => {
  const { context, adoptFiles, originals } = await createRestoredCorpus();
  const indentedJson = JSON.stringify(decodeBundle(originals[2].bytes), null, 2);

  const [row] = await adoptFiles(new TextEncoder().encode(indentedJson));

  expect([row.sha256, await checkExport(context, row.id)]).toEqual([originals[2].sha256, 'verified']);
});

it('records the manifests that an export records', async () => {
  const { context, adoptFiles, originals } = await createRestoredCorpus();
  const [expected] = listSourceManifests(context.database, originals[1].id);

  const [row] = await adoptFiles(originals[2].bytes);

  expect(listSourceManifests(context.database, row.id)).toEqual([{ ...expected, exportId: row.id }]);
});

it('remembers a key that was generated after the backup', async () => {
  const { context, adoptFiles, originals } = await createRestoredCorpus();
  const bytes = encodeBundle(signBundle({ ...decodeBundle(originals[2].bytes), signature: undefined }));

  await adoptFiles(bytes);

  expect((await openBundle(context, createMemoryByteSource(bytes))).signer).toBe('imported');
});

it('skips known and repeated versions', async () => {
  const { adoptFiles, originals, listVersions } = await createRestoredCorpus();

  await adoptFiles(originals[1].bytes, originals[2].bytes, originals[2].bytes);

  expect(listVersions()).toEqual([2, 1]);
});

it('adds nothing when one file is tampered', async () => {
  const { context, adoptFiles, originals, listVersions } = await createRestoredCorpus();
  const filesBefore = await context.fileStore.listFiles();

  const adoption = adoptFiles(originals[2].bytes, replaceText(originals[3].bytes, 'chalk', 'chaff'));

  await expect(adoption).rejects.toMatchObject({ code: 'bundle-signature-invalid' });
  expect([listVersions(), await context.fileStore.listFiles()]).toEqual([[1], filesBefore]);
});

it('rejects a bundle of another corpus with the same title', async () => {
  const { adoptFiles } = await createRestoredCorpus();
  const other = await createRestoredCorpus();

  await expect(adoptFiles(other.originals[3].bytes)).rejects.toMatchObject({ code: 'bundle-other-corpus' });
});

it.each([2, 3])('rejects the original version %i after another version 2 was exported', async (version) => {
  const { adoptFiles, originals, exportVersion } = await createRestoredCorpus();
  await exportVersion('Diverged');

  await expect(adoptFiles(originals[version].bytes)).rejects.toMatchObject({ code: 'bundle-chain-conflict' });
});
