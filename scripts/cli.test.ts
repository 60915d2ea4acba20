import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createEpub } from '../test/fixtures/epub-fixture';
import { createPdf } from '../test/fixtures/pdf-fixture';
import { createProse } from '../test/fixtures/text-fixture';

const workingDirectory = mkdtempSync(path.join(tmpdir(), 'cli-test-'));

function resolveFile(fileName: string): string {
  return path.join(workingDirectory, fileName);
}

/** Runs the CLI as npm does when it is called from `workingDirectory`. */
function runCli(...args: string[]): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, ['scripts/run-script.mjs', 'scripts/cli.ts', ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: workingDirectory },
  });
}

afterAll(() => rmSync(workingDirectory, { recursive: true }));

describe('a bundle built from an EPUB and a PDF', () => {
  let build: SpawnSyncReturns<string>;

  beforeAll(async () => {
    const chapters = [{ heading: 'Economy', paragraphs: [createProse(150)] }];
    writeFileSync(resolveFile('book.epub'), createEpub({ title: 'Walden', chapters }));
    writeFileSync(resolveFile('paper.pdf'), await createPdf({ pages: [[createProse(150, 2)]] }));
    build = runCli('build', '--output', 'out.corpus', 'book.epub', 'paper.pdf');
  });

  it('is reported with its timings and chunk count', () => {
    expect(JSON.parse(build.stdout)).toEqual({
      extractMs: expect.any(Number),
      embedMs: expect.any(Number),
      exportMs: expect.any(Number),
      chunkCount: 2,
    });
  });

  it('passes verify', () => {
    expect(runCli('verify', 'out.corpus').status).toBe(0);
  });

  it('fails verify after one character changes', () => {
    const bundleText = readFileSync(resolveFile('out.corpus'), 'utf8');
    writeFileSync(resolveFile('changed.corpus'), bundleText.replace('Economy', 'Econome'));

    expect(runCli('verify', 'changed.corpus')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/signature|signed/),
    });
  });
});

it('exits 1 with the message that users see for a rejected file', async () => {
  writeFileSync(resolveFile('scan.pdf'), await createPdf({ pages: [[]] }));

  const result = runCli('build', '--output', 'scan.corpus', 'scan.pdf');

  expect(result).toMatchObject({ status: 1, stderr: 'This PDF has no selectable text\n' });
  expect(existsSync(resolveFile('scan.corpus'))).toBe(false);
});

it.each([[['publish']], [['build', '--unknown']]])('prints the usage for the arguments %j', (args) => {
  expect(runCli(...args)).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage:') });
});
