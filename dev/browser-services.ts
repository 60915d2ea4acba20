import { Asset } from 'expo-asset';
import { createOnnxEmbedder } from '../src/domain/embedding/onnx-embedder';
import { createOnnxVectorScorer } from '../src/domain/search/vector-scorer';
import { BUNDLED_ASSETS, SAMPLE_DOCUMENT_NAME } from '../src/platform/bundled-assets';
import { createPdfEngine } from '../src/platform/pdf-engine-client/create-pdf-engine';
import { createFrameConnection } from '../src/platform/pdf-engine-client/frame-connection';
import type { Services } from '../src/platform/services';
import { openBlob, openExternalBlob } from './adapters/blob-files';
import { createBrowserOnnxRuntime } from './adapters/browser-onnx-runtime';
import {
  browserAppState,
  browserClipboard,
  browserHaptics,
  browserKeepAwake,
  browserSecretStore,
} from './adapters/browser-system-services';
import { createDownloadShareSheet } from './adapters/download-share-sheet';
import { createDroppedFiles } from './adapters/dropped-files';
import { fileInputPicker } from './adapters/file-input-picker';
import { createEngineIframe } from './adapters/engine-iframe';
import { nobleCryptoProvider } from './adapters/noble-crypto-provider';
import { createOpfsFileStore } from './adapters/opfs-file-store';
import { createWasmSqliteClient } from './adapters/wasm-sqlite-client';

function getAssetUrl(name: keyof typeof BUNDLED_ASSETS): string {
  return Asset.fromModule(BUNDLED_ASSETS[name]).uri;
}

async function fetchAsset(name: keyof typeof BUNDLED_ASSETS): Promise<Blob> {
  const response = await fetch(getAssetUrl(name));
  if (!response.ok) throw new Error(`Asset "${name}" returned status ${response.status}`);
  return response.blob();
}

export async function createBrowserServices(): Promise<Services> {
  const rootDirectory = await navigator.storage.getDirectory();
  const fileStore = createOpfsFileStore(await rootDirectory.getDirectoryHandle('data', { create: true }));
  const onnxRuntime = createBrowserOnnxRuntime(fetchAsset);
  const engineConnection = createFrameConnection({
    readEngineHtml: async () => (await fetchAsset('engineHtml')).text(),
    openPdfiumWasm: async () => openBlob(await fetchAsset('pdfiumWasm')),
    createFrame: createEngineIframe,
    appState: browserAppState,
  });
  return {
    sqliteClient: await createWasmSqliteClient(
      await rootDirectory.getFileHandle('library.db', { create: true }),
    ),
    fileStore,
    documentPicker: fileInputPicker,
    incomingFiles: createDroppedFiles(),
    shareSheet: createDownloadShareSheet(fileStore),
    crypto: nobleCryptoProvider,
    secretStore: browserSecretStore,
    clipboard: browserClipboard,
    haptics: browserHaptics,
    keepAwake: browserKeepAwake,
    appState: browserAppState,
    pdfEngine: createPdfEngine(engineConnection),
    // The iframe attaches itself to the document.
    PdfEngineHost: () => null,
    embedder: createOnnxEmbedder(onnxRuntime),
    vectorScorer: createOnnxVectorScorer(onnxRuntime),
    openSampleDocument: async () =>
      openExternalBlob(SAMPLE_DOCUMENT_NAME, await fetchAsset('sampleDocument')),
  };
}
