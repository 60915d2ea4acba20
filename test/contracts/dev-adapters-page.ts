// test/browser/dev-adapters.test.ts bundles this module and runs its cases inside Chromium.
import { openBlob, openExternalBlob } from '../../dev/adapters/blob-files';
import { createBrowserOnnxRuntime } from '../../dev/adapters/browser-onnx-runtime';
import { browserAppState, browserSecretStore } from '../../dev/adapters/browser-system-services';
import { createEngineIframe } from '../../dev/adapters/engine-iframe';
import { nobleCryptoProvider } from '../../dev/adapters/noble-crypto-provider';
import { createOpfsFileStore } from '../../dev/adapters/opfs-file-store';
import { createWasmSqliteClient } from '../../dev/adapters/wasm-sqlite-client';
import { createPdfEngine } from '../../src/platform/pdf-engine-client/create-pdf-engine';
import { createFrameConnection } from '../../src/platform/pdf-engine-client/frame-connection';
import type { ContractCase } from './contract';
import { CRYPTO_PROVIDER_CONTRACT } from './crypto-provider-contract';
import { EXTERNAL_FILE_CONTRACT, EXTERNAL_FILE_FIXTURE } from './external-file-contract';
import { FILE_STORE_CONTRACT } from './file-store-contract';
import { ONNX_RUNTIME_CONTRACT } from './onnx-runtime-contract';
import { PDF_ENGINE_CONTRACT, type PdfEngineSubject } from './pdf-engine-contract';
import { SECRET_STORE_CONTRACT } from './secret-store-contract';
import { SQLITE_CLIENT_CONTRACT } from './sqlite-client-contract';

const fetchBlob = async (name: string) => (await fetch(`/${name}`)).blob();

/** @public The persistence tests call it inside the page. */
export async function openSqliteClient() {
  const directory = await navigator.storage.getDirectory();
  return createWasmSqliteClient(await directory.getFileHandle('library.db', { create: true }));
}

async function createPdfEngineSubject(): Promise<PdfEngineSubject> {
  const names = ['book', 'padded', 'protected', 'damaged'];
  const blobs = await Promise.all(names.map(fetchBlob));
  const connection = createFrameConnection({
    readEngineHtml: async () => (await fetchBlob('engineHtml')).text(),
    openPdfiumWasm: async () => openBlob(await fetchBlob('pdfiumWasm')),
    createFrame: createEngineIframe,
    appState: browserAppState,
  });
  return { engine: createPdfEngine(connection), openFixture: (name) => openBlob(blobs[names.indexOf(name)]) };
}

function bindContract<Subject>(
  contract: ContractCase<Subject>[],
  createSubject: () => Subject | Promise<Subject>,
) {
  return contract.map((testCase) => ({ ...testCase, run: async () => testCase.run(await createSubject()) }));
}

export const DEV_ADAPTER_CONTRACTS = {
  'sqlite-wasm SqliteClient': bindContract(SQLITE_CLIENT_CONTRACT, openSqliteClient),
  'OPFS FileStore': bindContract(FILE_STORE_CONTRACT, async () =>
    createOpfsFileStore(await navigator.storage.getDirectory()),
  ),
  'noble CryptoProvider': bindContract(CRYPTO_PROVIDER_CONTRACT, () => nobleCryptoProvider),
  'localStorage SecretStore': bindContract(SECRET_STORE_CONTRACT, () => browserSecretStore),
  'Blob ExternalFile': bindContract(EXTERNAL_FILE_CONTRACT, () =>
    openExternalBlob(EXTERNAL_FILE_FIXTURE.name, new Blob([EXTERNAL_FILE_FIXTURE.bytes])),
  ),
  'onnxruntime-web OnnxRuntime': bindContract(ONNX_RUNTIME_CONTRACT, () =>
    createBrowserOnnxRuntime(fetchBlob),
  ),
  'iframe PdfEngine': bindContract(PDF_ENGINE_CONTRACT, createPdfEngineSubject),
};
