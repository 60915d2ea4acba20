import nodeCrypto from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createMemorySecretStore } from '../../scripts/node-adapters/memory-secret-store';
import { openExternalFile } from '../../scripts/node-adapters/node-file';
import { createNodeFileStore } from '../../scripts/node-adapters/node-file-store';
import { createNodeOnnxRuntime } from '../../scripts/node-adapters/node-onnx-runtime';
import { createNodePdfEngine } from '../../scripts/node-adapters/node-pdf-engine';
import { createNodeSqliteClient } from '../../scripts/node-adapters/node-sqlite-client';
import { createOpensslCryptoProvider } from '../../src/platform/openssl-crypto-provider';
import { createExternalFile } from '../fakes/fake-external-files';
import { createMemoryFileStore, createStoredFile } from '../fakes/memory-file-store';
import { describeContract } from './contract';
import { CRYPTO_PROVIDER_CONTRACT } from './crypto-provider-contract';
import { EXTERNAL_FILE_CONTRACT, EXTERNAL_FILE_FIXTURE } from './external-file-contract';
import { FILE_STORE_CONTRACT } from './file-store-contract';
import { ONNX_RUNTIME_CONTRACT } from './onnx-runtime-contract';
import { PDF_ENGINE_CONTRACT } from './pdf-engine-contract';
import { createPdfEngineFixtures } from './pdf-engine-fixtures';
import { SECRET_STORE_CONTRACT } from './secret-store-contract';
import { SQLITE_CLIENT_CONTRACT } from './sqlite-client-contract';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'contracts-'));
const createDirectory = () => mkdtempSync(path.join(rootDirectory, 'case-'));
const pendingPdfFixtures = createPdfEngineFixtures();

afterAll(() => rmSync(rootDirectory, { recursive: true }));

describeContract('better-sqlite3 SqliteClient', SQLITE_CLIENT_CONTRACT, () =>
  createNodeSqliteClient(':memory:'),
);
describeContract('node:fs FileStore', FILE_STORE_CONTRACT, () => createNodeFileStore(createDirectory()));
describeContract('in-memory FileStore', FILE_STORE_CONTRACT, createMemoryFileStore);
describeContract("the phone's CryptoProvider on node:crypto", CRYPTO_PROVIDER_CONTRACT, () =>
  createOpensslCryptoProvider(nodeCrypto),
);
describeContract('in-memory SecretStore', SECRET_STORE_CONTRACT, createMemorySecretStore);
describeContract('onnxruntime-node OnnxRuntime', ONNX_RUNTIME_CONTRACT, createNodeOnnxRuntime);
describeContract('node:fs ExternalFile', EXTERNAL_FILE_CONTRACT, () => {
  const filePath = path.join(createDirectory(), EXTERNAL_FILE_FIXTURE.name);
  writeFileSync(filePath, EXTERNAL_FILE_FIXTURE.bytes);
  return openExternalFile(filePath);
});
describeContract('in-memory ExternalFile', EXTERNAL_FILE_CONTRACT, () =>
  createExternalFile(EXTERNAL_FILE_FIXTURE.name, EXTERNAL_FILE_FIXTURE.bytes),
);
describeContract('in-process PdfEngine', PDF_ENGINE_CONTRACT, async () => {
  const fixtures = await pendingPdfFixtures;
  return { engine: createNodePdfEngine(), openFixture: (name) => createStoredFile(fixtures[name]) };
});
