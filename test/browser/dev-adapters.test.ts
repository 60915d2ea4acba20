import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildSync } from 'esbuild';
import type { Browser, Page } from 'playwright-core';
import { copyVendorFiles } from '../../dev/vendor-files';
import { launchChromium } from '../../scripts/browser/chromium';
import { buildEngineHtml } from '../../scripts/pdf-engine/engine-html';
import { DEV_ADAPTER_CONTRACTS } from '../contracts/dev-adapters-page';
import { createPdfEngineFixtures } from '../contracts/pdf-engine-fixtures';

// A secure context, which OPFS needs. Every request is answered by the route below.
const ORIGIN = 'https://adapters.test';

const publicDirectory = mkdtempSync(path.join(tmpdir(), 'dev-adapters-'));
let bodiesByName: Record<string, Uint8Array | string>;
let browser: Browser;
let page: Page;

beforeAll(async () => {
  copyVendorFiles(publicDirectory);
  const { outputFiles } = buildSync({
    entryPoints: ['test/contracts/dev-adapters-page.ts'],
    bundle: true,
    write: false,
    globalName: 'adapters',
  });
  bodiesByName = {
    'index.html': '<!doctype html><meta charset="utf-8"><body><script src="/adapters.js"></script>',
    'adapters.js': outputFiles[0].text,
    engineHtml: buildEngineHtml(),
    pdfiumWasm: readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm')),
    encoder: readFileSync('assets/model/encoder.onnx'),
    scorer: readFileSync('assets/model/scorer.onnx'),
    vocabulary: readFileSync('assets/model/vocabulary.txt'),
    ...(await createPdfEngineFixtures()),
  };
  browser = await launchChromium();
});

beforeEach(async () => {
  page = await browser.newPage();
  await page.route('**', (route) => {
    const name = new URL(route.request().url()).pathname.slice(1);
    if (name.startsWith('vendor/')) return route.fulfill({ path: path.join(publicDirectory, name) });
    const contentType = name.endsWith('.html') ? 'text/html' : undefined;
    return route.fulfill({ body: Buffer.from(bodiesByName[name] ?? ''), contentType });
  });
  await page.goto(`${ORIGIN}/index.html`);
});

afterEach(() => page.close());

afterAll(async () => {
  await browser.close();
  rmSync(publicDirectory, { recursive: true });
});

describe.each(Object.entries(DEV_ADAPTER_CONTRACTS))('%s', (title, contract) => {
  it.each(contract.map(({ name, expected }, index) => [name, expected, index]))(
    '%s',
    async (_name, expected, index) => {
      const result = await page.evaluate(
        `adapters.DEV_ADAPTER_CONTRACTS[${JSON.stringify(title)}][${index}].run()`,
      );

      expect(result).toEqual(expected);
    },
  );
});

describe('saving the sqlite-wasm database', () => {
  /** Runs `statements` on a newly loaded page and returns the rows of the last one, once all is saved. */
  async function runAfterReload(...statements: string[]): Promise<unknown> {
    await page.reload();
    const rows = await page.evaluate(`adapters.openSqliteClient().then((client) =>
      ${JSON.stringify(statements)}.map((sql) => client.prepareSync(sql).executeSync([]).getAllSync()).pop())`);
    await page.locator('html:not([data-saving])').waitFor({ state: 'attached' });
    return rows;
  }

  it('keeps the commits of several page loads', async () => {
    await runAfterReload('CREATE TABLE t (a)', 'INSERT INTO t VALUES (1)');
    await runAfterReload('INSERT INTO t VALUES (5)', 'CREATE TABLE u AS SELECT zeroblob(1000000)');

    expect(await runAfterReload('SELECT a FROM t')).toEqual([{ a: 1 }, { a: 5 }]);
  });

  it('does not keep a transaction that was rolled back', async () => {
    await runAfterReload('CREATE TABLE t (a)', 'BEGIN', 'INSERT INTO t VALUES (1)', 'ROLLBACK');

    expect(await runAfterReload('SELECT a FROM t')).toEqual([]);
  });
});
