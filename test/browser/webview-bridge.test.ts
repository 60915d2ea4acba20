import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { createElement } from 'react';
import { create, type ReactTestRenderer } from 'react-test-renderer';
import { launchChromium } from '../../scripts/browser/chromium';
import { buildEngineHtml } from '../../scripts/pdf-engine/engine-html';
import { createWebViewBridge } from '../../src/platform/device/webview-bridge';
import { createPdfEngine } from '../../src/platform/pdf-engine-client/create-pdf-engine';
import { REQUEST_TIMEOUT_MS } from '../../src/platform/pdf-engine-client/engine-channel';
import { createFrameConnection } from '../../src/platform/pdf-engine-client/frame-connection';
import { describeContract } from '../contracts/contract';
import {
  PDF_ENGINE_CONTRACT,
  readPageTexts,
  withFixture,
  type PdfEngineSubject,
} from '../contracts/pdf-engine-contract';
import { createPdfEngineFixtures } from '../contracts/pdf-engine-fixtures';
import { chromiumWebViews } from '../fakes/chromium-webview';
import { createFakeAppState } from '../fakes/fake-system-services';
import { createStoredFile } from '../fakes/memory-file-store';

jest.mock('react-native', () => ({ View: 'View', StyleSheet: { create: (styles: unknown) => styles } }));
jest.mock('react-native-webview', () => jest.requireActual('../fakes/chromium-webview'));
// Silences the renderer's deprecation notice, as React Native's Jest preset does.
Object.assign(globalThis, { IS_REACT_NATIVE_TEST_ENVIRONMENT: true });

const html = buildEngineHtml();
const wasmFile = createStoredFile(readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm')));
let fixtures: Awaited<ReturnType<typeof createPdfEngineFixtures>>;
let renderer: ReactTestRenderer;
let subject: PdfEngineSubject;

const getCurrentPage = (): Page => chromiumWebViews.pages[chromiumWebViews.pages.length - 1];
const readFirstPage = () => withFixture(subject, 'book', (pdf) => readPageTexts(pdf, 1, 1));

async function killRenderProcess(): Promise<void> {
  const page = getCurrentPage();
  const session = await page.context().newCDPSession(page);
  const crashed = page.waitForEvent('crash');
  // The command never answers, because its process dies.
  session.send('Page.crash').catch(() => {});
  await crashed;
}

beforeAll(async () => {
  fixtures = await createPdfEngineFixtures();
  chromiumWebViews.browser = await launchChromium();
});

beforeEach(() => {
  Object.assign(chromiumWebViews, { pages: [], initScript: '' });
  const { Host, createFrame } = createWebViewBridge();
  renderer = create(createElement(Host));
  const connection = createFrameConnection({
    readEngineHtml: async () => html,
    openPdfiumWasm: async () => wasmFile,
    createFrame,
    appState: createFakeAppState(),
  });
  subject = { engine: createPdfEngine(connection), openFixture: (name) => createStoredFile(fixtures[name]) };
});

afterEach(() => renderer.unmount());
afterAll(() => chromiumWebViews.browser?.close());

describeContract("the phone's PdfEngine", PDF_ENGINE_CONTRACT, () => subject);

describe("the phone's WebView bridge", () => {
  it('mounts no WebView before the first document', () => {
    expect(renderer.toJSON()).toBeNull();
  });

  it('reuses one WebView for successive documents', async () => {
    await readFirstPage();
    await readFirstPage();

    expect(chromiumWebViews.pages).toHaveLength(1);
  });

  it('reads a file only as base64 ranges of 768 KiB', async () => {
    const file = createStoredFile(fixtures.padded);
    const readRange = jest.spyOn(file, 'readRange');
    const readRangeBase64 = jest.spyOn(file, 'readRangeBase64');

    await subject.engine.withDocument(
      file,
      async () => {},
      async () => {},
    );

    expect(readRange).not.toHaveBeenCalled();
    expect(readRangeBase64.mock.calls).toEqual([
      [0, 786_432],
      [786_432, 786_432],
      [1_572_864, 786_432],
    ]);
  });

  it('resumes in a new WebView after the process is killed', async () => {
    const texts = await withFixture(subject, 'book', async (pdf) => {
      await killRenderProcess();
      return readPageTexts(pdf, 5, 1);
    });

    expect(texts).toEqual(['Page 5']);
    expect(chromiumWebViews.pages).toHaveLength(2);
  });

  it('reports a second kill during the same document', async () => {
    const result = withFixture(subject, 'book', async (pdf) => {
      await killRenderProcess();
      await pdf.readPages(1, 1);
      await killRenderProcess();
      await pdf.readPages(2, 1);
    });

    await expect(result).rejects.toMatchObject({ code: 'pdf-engine-crashed' });
  });

  it('does not count a kill between documents', async () => {
    await readFirstPage();
    await killRenderProcess();

    const texts = await withFixture(subject, 'book', async (pdf) => {
      await killRenderProcess();
      return readPageTexts(pdf, 2, 1);
    });

    expect(texts).toEqual(['Page 2']);
  });

  it('times out when the page hangs, then reads the next document', async () => {
    const result = withFixture(subject, 'book', async (pdf) => {
      await getCurrentPage().evaluate('void (window.handleEngineRequest = () => { for (;;); })');
      jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
      const image = pdf.renderPage(1, 100);
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
      jest.useRealTimers();
      return image;
    });

    await expect(result).rejects.toMatchObject({ code: 'pdf-engine-timeout' });
    expect(await readFirstPage()).toEqual(['Page 1']);
  });

  it('reports a WebView without WebAssembly', async () => {
    chromiumWebViews.initScript = 'delete window.WebAssembly';

    await expect(readFirstPage()).rejects.toMatchObject({ code: 'pdf-engine-unsupported' });
  });

  it.each([
    ['about:blank', true],
    ['https://example.com/', false],
    ['file:///data/library.db', false],
  ])('answers a navigation to %s with %s', async (url, isAllowed) => {
    await readFirstPage();

    const { props } = renderer.root.find((node) => 'onShouldStartLoadWithRequest' in node.props);

    expect(props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  it.each([
    ['connect-src', "fetch('https://engine.test/').catch(() => {})"],
    ['img-src', "new Image().src = 'https://engine.test/'"],
    [
      'script-src-elem',
      "document.head.append(Object.assign(document.createElement('script'), { src: 'https://engine.test/' }))",
    ],
  ])('blocks a load under %s', async (directive, script) => {
    await readFirstPage();
    await getCurrentPage().route('**', (route) => route.abort());

    const violatedDirective = await getCurrentPage().evaluate(`new Promise((resolve) => {
      document.addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
      ${script};
    })`);

    expect(violatedDirective).toBe(directive);
  });
});
