import { eq } from 'drizzle-orm';
import { encodeBundle, replaceText, signBundle } from '../../../test/fixtures/bundle-fixture';
import { createExportableCorpus } from '../../../test/fixtures/exportable-corpus';
import { corpusExports } from '../../db/schema/exports';
import { generateSigningKey } from '../keys/signing-keys';
import { checkExport } from './check-export';

it('verifies a version that was signed with a replaced key', async () => {
  const { context, exportVersion } = await createExportableCorpus();
  const { id } = await exportVersion();
  await generateSigningKey(context);

  expect(await checkExport(context, id)).toBe('verified');
});

it('reports a missing file', async () => {
  const { context, exportVersion } = await createExportableCorpus();
  const { id, filePath } = await exportVersion();
  await context.fileStore.deletePath(filePath);

  expect(await checkExport(context, id)).toBe('missing');
});

it('reports a file with one changed character', async () => {
  const { context, exportVersion } = await createExportableCorpus();
  const { id, filePath } = await exportVersion();
  context.fileStore.writeFile(filePath, replaceText(context.fileStore.readFile(filePath), 'chalk', 'chalx'));

  expect(await checkExport(context, id)).toBe('altered');
});

it('reports a file that another key has signed again', async () => {
  const { context, exportVersion, readBundle } = await createExportableCorpus();
  const row = await exportVersion();
  const resignedBundle = signBundle({ ...readBundle(row), signature: undefined });
  context.fileStore.writeFile(row.filePath, encodeBundle(resignedBundle));

  expect(await checkExport(context, row.id)).toBe('altered');
});

it('reports a version that does not link to the recorded one before it', async () => {
  const { context, exportVersion } = await createExportableCorpus();
  await exportVersion();
  const { id } = await exportVersion();
  context.database
    .update(corpusExports)
    .set({ sha256: '0'.repeat(64) })
    .where(eq(corpusExports.version, 1))
    .run();

  expect(await checkExport(context, id)).toBe('chain-broken');
});
