import nodeCrypto from 'node:crypto';
import { createMemorySecretStore } from '../../scripts/node-adapters/memory-secret-store';
import { openSampleDocument } from '../../scripts/node-adapters/node-file';
import { createNodePdfEngine } from '../../scripts/node-adapters/node-pdf-engine';
import { createNodeSqliteClient } from '../../scripts/node-adapters/node-sqlite-client';
import { createIncomingFileQueue } from '../../src/platform/incoming-file-queue';
import { createOpensslCryptoProvider } from '../../src/platform/openssl-crypto-provider';
import type { Services } from '../../src/platform/services';
import { createFakeDocumentPicker, createFakeShareSheet } from './fake-external-files';
import {
  createFakeAppState,
  createFakeClipboard,
  createFakeHaptics,
  createFakeKeepAwake,
} from './fake-system-services';
import { createHashedEmbedder } from './hashed-embedder';
import { createLoopVectorScorer } from './loop-vector-scorer';
import { createMemoryFileStore } from './memory-file-store';

export type TestServices = ReturnType<typeof createDefaultServices>;

function createDefaultServices(overrides: Partial<Services>) {
  const fileStore = createMemoryFileStore();
  return {
    sqliteClient: overrides.sqliteClient ?? createNodeSqliteClient(':memory:'),
    fileStore,
    documentPicker: createFakeDocumentPicker(),
    incomingFiles: createIncomingFileQueue(),
    shareSheet: createFakeShareSheet(overrides.fileStore ?? fileStore),
    crypto: createOpensslCryptoProvider(nodeCrypto),
    secretStore: createMemorySecretStore(),
    clipboard: createFakeClipboard(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    appState: createFakeAppState(),
    pdfEngine: createNodePdfEngine(),
    PdfEngineHost: () => null,
    embedder: createHashedEmbedder(),
    vectorScorer: createLoopVectorScorer(),
    openSampleDocument,
  } satisfies Services;
}

/**
 * Real SQLite, crypto and PDFium in memory, with fakes for the rest. To simulate a restart, pass the
 * `sqliteClient`, `fileStore` and `secretStore` of earlier services.
 */
export function createTestServices<Overrides extends Partial<Services>>(
  overrides?: Overrides,
): TestServices & Overrides {
  return Object.assign(createDefaultServices(overrides ?? {}), overrides);
}
