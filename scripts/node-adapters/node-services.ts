import nodeCrypto from 'node:crypto';
import path from 'node:path';
import { createOnnxEmbedder } from '../../src/domain/embedding/onnx-embedder';
import { createOnnxVectorScorer } from '../../src/domain/search/vector-scorer';
import { createOpensslCryptoProvider } from '../../src/platform/openssl-crypto-provider';
import type { Services } from '../../src/platform/services';
import { createMemorySecretStore } from './memory-secret-store';
import { openSampleDocument } from './node-file';
import { createNodeFileStore } from './node-file-store';
import { createNodeOnnxRuntime } from './node-onnx-runtime';
import { createNodePdfEngine } from './node-pdf-engine';
import { createNodeSqliteClient } from './node-sqlite-client';

/**
 * The real model, parser, SQLite and signatures, stored under `dataDirectory`. There is no user, so every
 * dialog is cancelled, and the signing key lasts as long as the process.
 */
export function createNodeServices(dataDirectory: string): Services {
  const fileStore = createNodeFileStore(path.join(dataDirectory, 'files'));
  const onnxRuntime = createNodeOnnxRuntime();
  return {
    sqliteClient: createNodeSqliteClient(path.join(dataDirectory, 'library.db')),
    fileStore,
    documentPicker: { pickFiles: async () => [] },
    incomingFiles: { subscribe: () => () => {} },
    shareSheet: { shareFile: async () => {}, saveToDirectory: async () => false },
    crypto: createOpensslCryptoProvider(nodeCrypto),
    secretStore: createMemorySecretStore(),
    clipboard: { copyText: async () => {} },
    haptics: { playHaptic: () => {} },
    keepAwake: { acquireWakeLock: () => () => {} },
    appState: { isForeground: () => true, subscribe: () => () => {} },
    pdfEngine: createNodePdfEngine(),
    PdfEngineHost: () => null,
    embedder: createOnnxEmbedder(onnxRuntime),
    vectorScorer: createOnnxVectorScorer(onnxRuntime),
    openSampleDocument,
  };
}
