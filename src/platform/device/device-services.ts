import { Linking } from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';
import { createOnnxEmbedder } from '../../domain/embedding/onnx-embedder';
import { createOnnxVectorScorer } from '../../domain/search/vector-scorer';
import { SAMPLE_DOCUMENT_NAME } from '../bundled-assets';
import { createOpensslCryptoProvider } from '../openssl-crypto-provider';
import { createPdfEngine } from '../pdf-engine-client/create-pdf-engine';
import { createFrameConnection } from '../pdf-engine-client/frame-connection';
import type { Services } from '../services';
import { loadAssetFile, readAssetText } from './device-assets';
import { deviceDocumentPicker } from './device-document-picker';
import { openBundledFile } from './device-external-file';
import { createDeviceFileStore } from './device-file-store';
import { createDeviceIncomingFiles } from './device-incoming-files';
import { deviceOnnxRuntime } from './device-onnx-runtime';
import { deviceShareSheet } from './device-share-sheet';
import { createDeviceSqliteClient } from './device-sqlite-client';
import {
  createDeviceKeepAwake,
  deviceAppState,
  deviceClipboard,
  deviceHaptics,
  deviceSecretStore,
} from './device-system-services';
import { openLocalFile } from './local-files';
import { deleteOrphanedCopies } from './temporary-copies';
import { createWebViewBridge } from './webview-bridge';

/** Loads neither the model nor PDFium; each loads on first use. */
export async function createDeviceServices(): Promise<Services> {
  const launchUrl = await Linking.getInitialURL();
  deleteOrphanedCopies(launchUrl);
  const webViewBridge = createWebViewBridge();
  const engineConnection = createFrameConnection({
    readEngineHtml: () => readAssetText('engineHtml'),
    openPdfiumWasm: async () => openLocalFile(await loadAssetFile('pdfiumWasm')),
    createFrame: webViewBridge.createFrame,
    appState: deviceAppState,
  });
  return {
    sqliteClient: createDeviceSqliteClient(),
    fileStore: createDeviceFileStore(),
    documentPicker: deviceDocumentPicker,
    incomingFiles: createDeviceIncomingFiles(launchUrl),
    shareSheet: deviceShareSheet,
    crypto: createOpensslCryptoProvider(QuickCrypto),
    secretStore: deviceSecretStore,
    clipboard: deviceClipboard,
    haptics: deviceHaptics,
    keepAwake: createDeviceKeepAwake(),
    appState: deviceAppState,
    pdfEngine: createPdfEngine(engineConnection),
    PdfEngineHost: webViewBridge.Host,
    embedder: createOnnxEmbedder(deviceOnnxRuntime),
    vectorScorer: createOnnxVectorScorer(deviceOnnxRuntime),
    openSampleDocument: async () =>
      openBundledFile(SAMPLE_DOCUMENT_NAME, await loadAssetFile('sampleDocument')),
  };
}
