import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createMemoryByteSource } from '../src/domain/byte-source';
import { verifyBundle } from '../src/domain/bundle/verify-bundle';
import { createTestServices } from './fakes/test-services';
import { replaceText } from './fixtures/bundle-fixture';
import { createExportableCorpus } from './fixtures/exportable-corpus';

const PAGE = readFileSync('docs/bundle-format.md', 'utf8');
const TEST_VECTOR = new TextEncoder().encode(getCodeBlock('text'));

function getCodeBlock(language: string): string {
  return PAGE.split(`\`\`\`${language}\n`)[1].split('\n```')[0];
}

/** Runs the page's script, unchanged, on `bundleBytes`. */
function runPageVerifier(bundleBytes: Uint8Array): { status: number | null; stdout: string } {
  const directory = mkdtempSync(path.join(tmpdir(), 'bundle-format-'));
  writeFileSync(path.join(directory, 'verify.mjs'), getCodeBlock('js'));
  writeFileSync(path.join(directory, 'test.corpus'), bundleBytes);
  const { status, stdout } = spawnSync(process.execPath, ['verify.mjs', 'test.corpus'], {
    cwd: directory,
    encoding: 'utf8',
  });
  rmSync(directory, { recursive: true });
  return { status, stdout };
}

async function exportBundle(): Promise<{ bytes: Uint8Array; fingerprint: string }> {
  const { context, exportVersion } = await createExportableCorpus({ title: 'Notes “語” 🙂' });
  const { filePath, keyFingerprint } = await exportVersion('Line one\nLine "two"');
  return { bytes: context.fileStore.readFile(filePath), fingerprint: keyFingerprint };
}

describe("the page's verifier", () => {
  it('accepts an exported bundle', async () => {
    const { bytes, fingerprint } = await exportBundle();

    expect(runPageVerifier(bytes)).toEqual({ status: 0, stdout: `valid ${fingerprint}\n` });
  });

  it('rejects an exported bundle after one character changes', async () => {
    const { bytes } = await exportBundle();

    expect(runPageVerifier(replaceText(bytes, 'bank', 'tank'))).toEqual({ status: 1, stdout: 'invalid\n' });
  });

  it('accepts the test vector', () => {
    expect(runPageVerifier(TEST_VECTOR).status).toBe(0);
  });
});

it("the app verifies the page's test vector, with the hashes that the page states", async () => {
  const source = createMemoryByteSource(TEST_VECTOR);

  const { sha256, unsigned } = await verifyBundle(source, createTestServices().crypto, {
    checkpoint: async () => {},
  });

  expect(PAGE).toContain(`\`${sha256}\``);
  expect(PAGE).toContain(`\`${createHash('sha256').update(unsigned.bytes).digest('hex')}\``);
});
